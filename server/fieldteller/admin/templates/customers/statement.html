{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}Statement{% endblock %}
{% block content %}
{% set icons = {"collection": ("arrow-down", "success"), "transfer": ("swap-horizontal", "info"), "reversal": ("arrow-undo", "neutral")} %}
{% call ui.page_header("Statement", "%s · %s · %s" % (customer.full_name, account.product | label, account.account_number | account_number), "/admin/customers/" ~ customer.id, ui.account_pill(account)) %}
  <div class="number"><p class="note">Balance</p>{{ ui.large_amount(balance_minor) }}</div>
{% endcall %}
<section class="card">
  {% if lines %}
  {% call ui.table("Statement") %}
  <thead><tr><th>Entry</th><th>Posted</th><th class="number">Money in</th><th class="number">Money out</th><th class="number">Balance</th></tr></thead>
  <tbody>
    {% for line in lines %}
    <tr>
      <td>{{ ui.identity(ui.icon_tile(*icons.get(line.kind, ("wallet", "neutral"))), line.kind | label, line.reference, line.transaction_id and "/admin/transactions/" ~ line.transaction_id) }}</td>
      <td class="time">{{ line.posted_at | time }}</td>
      <td class="number">{{ line.amount_minor | amount if line.amount_minor > 0 else "" }}</td>
      <td class="number">{{ line.amount_minor | abs | amount if line.amount_minor < 0 else "" }}</td>
      <td class="number"><strong>{{ line.balance_minor | amount }}</strong></td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ ui.empty_state("document-text", "No entries yet", "Money in and out of this account will appear here.") }}
  {% endif %}
</section>
{{ ui.pagination(next_cursor) }}
{% endblock %}
