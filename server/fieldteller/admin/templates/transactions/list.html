{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/transactions.html" as transaction_ui with context %}
{% block title %}Transactions{% endblock %}
{% block content %}
{% call ui.page_header("Transactions", "Every collection and transfer, newest first.") %}
  {{ ui.link_button("Export", "/admin/exports", "download-outline", "secondary") }}
{% endcall %}
{% if transactions or request.query_params %}
{% call forms.filter_bar() %}
  {% for control in [form.type, form.status, form.branch_id, form.agent_id, form.account_number, form.date_from, form.date_to, form.min_amount_minor, form.max_amount_minor] %}
  {{ forms.field(control) }}
  {% endfor %}
{% endcall %}
{% endif %}
<section class="card">
  {% if transactions %}
  {{ transaction_ui.table(transactions) }}
  {% elif request.query_params %}
  {{ ui.no_matches() }}
  {% else %}
  {{ ui.empty_state("receipt", "No transactions yet", "Agents’ collections and transfers will appear here.") }}
  {% endif %}
</section>
{{ ui.pagination(next_cursor) }}
{% endblock %}
