{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/chart.html" as charts with context %}
{% import "macros/transactions.html" as transaction_ui with context %}
{% block title %}Overview{% endblock %}

{% macro ranking(title, totals, records, list_path, icon_name) %}
<section class="card">
  {{ ui.card_header(title, link_label="See all", link_path=list_path) }}
  {% set ranked = totals.items() | sort(attribute="1.amount_minor", reverse=true) %}
  {% if ranked %}
  <ul class="rows">
    {% for record_id, total in ranked[:6] %}
    {% set name = records[record_id].name %}
    <li>
      {{ ui.identity(ui.avatar(name) if icon_name == "id-card" else ui.icon_tile(icon_name), name, total.count | count_of("collection"), caller(record_id) | trim) }}
      <div class="number">
        <strong>{{ total.amount_minor | amount }}</strong>
        <progress max="{{ ranked[0][1].amount_minor }}" value="{{ total.amount_minor }}" aria-hidden="true"></progress>
      </div>
    </li>
    {% endfor %}
  </ul>
  {% set idle_count = records.values() | rejectattr("id", "in", totals) | rejectattr("is_active", "false") | list | length %}
  {% if idle_count %}<p class="card-footer note">{{ idle_count | count_of("other has", "others have") }} collected nothing yet.</p>{% endif %}
  {% else %}
  {{ ui.empty_state(icon_name, "Nothing collected yet today", "Totals appear as agents’ phones sync.", is_compact=true) }}
  {% endif %}
</section>
{% endmacro %}

{% block content %}
{{ ui.page_header("Overview", "Times are in " ~ bank.time_zone | replace("_", " ") ~ ".") }}
{% if setup_steps | rejectattr("is_done") | list %}{% include "overview/checklist.html" %}{% endif %}
{% if agents %}
<div class="summary">
  {{ charts.today_card(chart) }}
  {{ ui.stat("id-card", "Agents collecting today", "%d of %d" % (agent_totals | length, agents.values() | selectattr("is_active") | list | length)) }}
  {% set stuck_count = undecidable_submissions.total_count %}
  {% set issues = [failure_count and failure_count | count_of("failed collection"), stuck_count and stuck_count | count_of("stuck submission")] | select | list %}
  {% if issues %}
  {{ ui.stat("alert-circle", "Needs attention", issues[0], issues[1:] and "and " ~ issues[1], "warning") }}
  {% else %}
  {{ ui.stat("checkmark-circle", "Needs attention", "Nothing") }}
  {% endif %}
</div>
{{ charts.chart_card(chart) }}
<div class="columns">
  {% call(branch_id) ranking("Today by branch", branch_totals, branches, "/admin/branches", "business") %}
    /admin/transactions?branch_id={{ branch_id }}&amp;date_from={{ today }}
  {% endcall %}
  {% call(agent_id) ranking("Today by agent", agent_totals, agents, "/admin/agents", "id-card") %}
    /admin/agents/{{ agent_id }}
  {% endcall %}
  <section class="card">
    {{ ui.card_header("Failed collections", "Cash that was taken but not credited, in the last %d days" % (chart.bars | length), "See all", "/admin/transactions?status=failed") }}
    {% if failures %}
    {{ transaction_ui.short_list(failures) }}
    {% else %}
    {{ ui.empty_state("checkmark-circle", "None failed", "Every collection reached its account.", is_compact=true) }}
    {% endif %}
  </section>
  {% include "overview/undecidable.html" %}
</div>
{% endif %}
{% endblock %}
