{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Audit log{% endblock %}

{% macro format_value(name, value) %}
{%- if value is none %}none
{%- elif name.endswith("_minor") %}{{ value | amount }}
{%- elif name.endswith("_id") %}{{ names.get(value, value) }}
{%- elif name in ("role", "file") %}{{ value | label }}
{%- else %}{{ value }}
{%- endif %}
{%- endmacro %}

{% macro describe(details) %}
{% for name, (old_value, new_value) in details.get("changes", {}).items() %}
<p class="note">{{ name | label }}: {% if old_value is not none %}from {{ format_value(name, old_value) }} to {% endif %}{{ format_value(name, new_value) }}</p>
{% endfor %}
{% if "fields" in details %}<p class="note">Changed: {{ details.fields | map("label") | join(", ") }}</p>{% endif %}
{% for name, value in details.items() if name not in ("changes", "fields", "agentId", "kind") %}
<p class="note">{{ name | label }}: {{ format_value(name, value) }}</p>
{% endfor %}
{% endmacro %}

{% block content %}
{% set icons = {"transaction": "swap-horizontal", "agent": "id-card", "administrator": "shield-checkmark", "customer": "people", "account": "wallet", "branch": "business", "bank": "settings", "export": "download-outline", "handover": "cash", "reversal": "arrow-undo", "cash_return": "cash"} %}
{% set paths = {"transaction": "/admin/transactions/%s", "customer": "/admin/customers/%s", "agent": "/admin/agents/%s", "branch": "/admin/branches/%s", "account": "/admin/customers/accounts/%s/statement"} %}
{{ ui.page_header("Audit log", "Every sign-in, posting, decision and change. Nobody can edit it.") }}
{% call forms.filter_bar() %}
  {% for control in [form.action, form.actor_id, form.date_from, form.date_to] %}{{ forms.field(control) }}{% endfor %}
{% endcall %}
<section class="card">
  {% if events %}
  {% call ui.table("Audit log") %}
  <thead><tr><th>Event</th><th>Concerns</th><th>Done by</th><th>Time</th></tr></thead>
  <tbody>
    {% for event in events %}
    {% set entity = event.action.partition(".")[0] %}
    {% set subject = event.subject_id | receipt_number if entity == "transaction" else names.get(event.subject_id) %}
    {% set submission = submissions.get(event.subject_id) %}
    {% set action = event.action.replace("submission", submission.kind) if submission else event.action %}
    <tr>
      <td>{{ ui.identity(ui.icon_tile(icons.get(submission.kind if submission else entity, "document-text")), action | label, names.get(event.branch_id)) }}</td>
      <td class="wrap">
        {% if subject %}{{ ui.link(subject, paths[entity] % event.subject_id) if entity in paths else subject }}{% endif %}
        {% if submission %}
        {{ submission.title }}
        {% if submission.amount_minor %}<p class="note">{{ submission.amount_minor | money }}</p>{% endif %}
        {% endif %}
        {{ describe(event.details or {}) }}
      </td>
      <td>{{ names.get(event.actor_id, "Command line") }}</td>
      <td class="time">{{ event.created_at | time }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ ui.no_matches() }}
  {% endif %}
</section>
{{ ui.pagination(next_cursor) }}
{% endblock %}
