{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Import{% endblock %}
{% block content %}
{% call ui.page_header("Import customers", "Step 2 of 3 · Check " ~ file_name, "/admin/import") %}
  {{ forms.post_button("Import " ~ report.new_account_count | count_of("account"), "/admin/import/%s/confirm" % import_id, "primary", busy_label="Importing…") }}
{% endcall %}
{{ ui.step_bar(3, 2) }}
{{ ui.banner("No problems in %s. Compare these totals with your core system: an import can’t be undone." % report.row_count | count_of("row"), "success") }}
{% if fixes_currency and report.opening_balance_total_minor %}{{ ui.banner("Importing these balances fixes the bank’s currency as %s." % bank.currency, "warning") }}{% endif %}
<div class="stats">
  {{ ui.stat("people", "New customers", "{:,}".format(report.new_customer_count)) }}
  {{ ui.stat("wallet", "New accounts", "{:,}".format(report.new_account_count), report.unchanged_account_count and "{:,} already imported".format(report.unchanged_account_count)) }}
  {{ ui.stat("cash", "Opening balances", report.opening_balance_total_minor | money) }}
</div>
<section class="card">
  {{ ui.card_header("The first rows, as we read them", report.ignored_headings and "These columns are left out: %s." % report.ignored_headings | join(", ")) }}
  {% call ui.table("First rows") %}
  <thead><tr><th>Customer</th><th>ID and date of birth</th><th>Branch</th><th>Account</th><th class="number">Balance, {{ bank.currency }}</th></tr></thead>
  <tbody>
    {% for row in report.sample_rows %}
    <tr>
      <td>{{ ui.identity(ui.avatar(row.customer.full_name), row.customer.full_name, row.customer.phone | phone_number) }}</td>
      <td>{{ row.customer.id_number }}<p class="note">{{ row.customer.date_of_birth | date }}</p></td>
      <td>{{ row.branch_name }}</td>
      <td>{{ row.account_number | account_number }}<p class="note">{{ row.product | label }} · {{ row.status | label }}</p></td>
      <td class="number"><strong>{{ row.opening_balance_minor | amount }}</strong></td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
</section>
{% endblock %}
