{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/transactions.html" as transaction_ui with context %}
{% block title %}{{ transaction.type | label }}{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), "Receipt no. " ~ transaction.id | receipt_number, "/admin/transactions", transaction_ui.status_pill(transaction)) }}
{% if transaction.failure_reason %}
{{ ui.banner(transaction.failure_reason | label ~ ". The account was not credited, so the agent and their supervisor settle this cash with the customer.", "danger") }}
{% elif transaction.reversed_at %}
{{ ui.banner("A supervisor approved its reversal, so the money was taken back out of the account that it was paid to.") }}
{% endif %}
<div class="columns">
  <section class="card">
    <div class="padded inline">{{ transaction_ui.type_tile(transaction) }}{{ ui.large_amount(transaction.amount_minor) }}</div>
    <dl class="details">
      {{ ui.detail("Customer", ui.link(transaction.customer_name, "/admin/customers/" ~ transaction.customer_id)) }}
      {% if transaction.from_account %}
      {{ ui.detail("From account", transaction.from_account | account_number) }}
      {{ ui.detail("Paid to", transaction.to_customer_name) }}
      {% endif %}
      {{ ui.detail("To account", ui.link(transaction.to_account | account_number, "/admin/customers/accounts/%s/statement" % transaction.account_id)) }}
      {{ ui.detail("Reference", transaction.reference or "None") }}
      {{ ui.detail("Agent", ui.link(transaction.agent_name, "/admin/agents/" ~ transaction.agent_id)) }}
      {{ ui.detail("Branch", branch.name) }}
    </dl>
  </section>
  <section class="card">
    {{ ui.card_header("Record") }}
    <dl class="details">
      {{ ui.detail("Approved by the agent", transaction.created_at | time) }}
      {{ ui.detail("Reached the bank", record.recorded_at | time) }}
      {% if transaction.reversed_at %}{{ ui.detail("Reversed", transaction.reversed_at | time) }}{% endif %}
      {% if record.owed_minor %}{{ ui.detail("Still owed to the customer", record.owed_minor | money) }}{% endif %}
      {% if record.recollection_id %}
      {{ ui.detail("Collected again as", ui.link(record.recollection_id | receipt_number, "/admin/transactions/" ~ record.recollection_id)) }}
      {% endif %}
      {{ ui.detail("Business date", transaction.business_date | date) }}
      {{ ui.detail("Location", "Not recorded" if none in (transaction.lat, transaction.lng) else "%.5f, %.5f" % (transaction.lat, transaction.lng)) }}
      {% if transaction.original_transaction_id %}
      {{ ui.detail("Replaces", ui.link(transaction.original_transaction_id | receipt_number, "/admin/transactions/" ~ transaction.original_transaction_id)) }}
      {% endif %}
      {{ ui.detail("ID", transaction.id) }}
    </dl>
  </section>
</div>
{% endblock %}
