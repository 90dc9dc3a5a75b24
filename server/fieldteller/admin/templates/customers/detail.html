{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/transactions.html" as transaction_ui with context %}
{% block title %}Customer{% endblock %}
{% block content %}
{% call ui.page_header(customer.full_name, "Customer · " ~ branch.name, "/admin/customers") %}
  {{ ui.link_button("Correct details", "/admin/customers/%s/edit" % customer.id, "pencil", "secondary") }}
{% endcall %}
<div class="columns">
  <section class="card">
    {{ ui.card_header("Details") }}
    <dl class="details">
      {{ ui.detail("Phone", customer.phone | phone_number) }}
      {{ ui.detail("E-mail", customer.email or "None") }}
      {{ ui.detail(customer.id_type | label, customer.id_number) }}
      {{ ui.detail("Date of birth", customer.date_of_birth | date) }}
      {{ ui.detail("Address", customer.address) }}
      {{ ui.detail("Registered" if registering_agent else "Imported", customer.created_at | time) }}
      {% if registering_agent %}{{ ui.detail("Registered by", ui.link(registering_agent.name, "/admin/agents/" ~ registering_agent.id)) }}{% endif %}
    </dl>
  </section>
  <div class="stack">
    {% for account in accounts %}
    {% set path = "/admin/customers/accounts/" ~ account.id %}
    {% set number = account.account_number | account_number %}
    <section class="card padded stack">
      <header class="actions actions-spread">{{ ui.identity(ui.icon_tile("wallet"), account.product | label ~ " account", number) }}{{ ui.account_pill(account) }}</header>
      {{ ui.large_amount(balances[account.id]) }}
      <div class="actions actions-spread">
        {{ ui.link_button("Statement", path ~ "/statement", "document-text", "secondary") }}
        {% if account.status == "frozen" %}
        {% call forms.confirm_button("Unfreeze", path ~ "/unfreeze", "Unfreeze account %s?" % number, "snow", is_destructive=false) %}
          <p>Agents can collect cash into it, and transfer to and from it, again.</p>
        {% endcall %}
        {% else %}
        {% call forms.confirm_button("Freeze", path ~ "/freeze", "Freeze account %s?" % number, "snow") %}
          <p>No collection or transfer can use it. Cash that an offline agent takes for it will arrive as failed.</p>
        {% endcall %}
        {% endif %}
      </div>
    </section>
    {% else %}
    <section class="card">{{ ui.empty_state("wallet", "No account yet", "An agent opens one in the app, and a supervisor approves it.") }}</section>
    {% endfor %}
  </div>
</div>
<section class="card">
  {{ ui.card_header("Latest transactions") }}
  {% if transactions %}
  {{ transaction_ui.table(transactions) }}
  {% else %}
  {{ ui.empty_state("receipt", "No transactions yet", "Collections and transfers will appear here.", is_compact=true) }}
  {% endif %}
</section>
{% endblock %}
