{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Exports{% endblock %}
{% block content %}
{% set files = [
  ("transactions", "swap-horizontal", "Transactions", "Postings and reversals by the time they reached the bank, so a late sync is never missed."),
  ("customers", "people", "New customers", "Customers whom agents registered. Imported customers are left out."),
  ("accounts", "wallet", "New accounts", "Accounts that supervisors approved, each with its holder’s details."),
  ("loans", "cash", "Approved loans", "Loans for your core system to pay out, with their terms and settlement account."),
] %}
{{ ui.page_header("Exports", "CSV files for the bank’s core system.") }}
<form class="card form" action="/admin/exports/transactions.csv" novalidate>
  {% call forms.section("Period", "Whole days in %s. A file that includes today is named “partial”, because it can still grow. Export that day again tomorrow." % bank.time_zone | replace("_", " ")) %}
    <div class="field-pair">{{ forms.field(form.date_from) }}{{ forms.field(form.date_to) }}</div>
  {% endcall %}
  <ul class="rows">
    {% for kind, icon_name, title, description in files %}
    <li>
      {{ ui.identity(ui.icon_tile(icon_name), title, description) }}
      <button class="button button-secondary" formaction="/admin/exports/{{ kind }}.csv" aria-label="Download {{ kind }}">{{ ui.icon("download-outline") }}Download</button>
    </li>
    {% endfor %}
  </ul>
</form>
{% endblock %}
