{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Customers{% endblock %}
{% block content %}
{% set is_search = form.search_text.data %}
{{ ui.page_header("Customers", "Every branch’s customers, newest first.") }}
{% if customers or is_search %}
{% call forms.filter_bar("Search") %}{{ forms.field(form.search_text, type="search") }}{% endcall %}
{% endif %}
<section class="card">
  {% if customers %}
  {% call ui.table("Customers") %}
  <thead><tr><th>Name</th><th class="wide-only">ID</th><th>Branch</th><th>Accounts</th></tr></thead>
  <tbody>
    {% for customer in customers %}
    <tr>
      <td>{{ ui.identity(ui.avatar(customer.full_name), customer.full_name, customer.phone | phone_number, "/admin/customers/" ~ customer.id) }}</td>
      <td class="wide-only">{{ customer.id_number }}<p class="note">{{ customer.id_type | label }}</p></td>
      <td>{{ branches[customer.branch_id].name }}</td>
      <td>
        {% for account in accounts[customer.id] %}
        <p>{{ account.account_number | account_number }} <span class="note">{{ account.product | label }}</span> {{ ui.account_pill(account) if account.status == "frozen" else "" }}</p>
        {% else %}
        <span class="secondary">None yet</span>
        {% endfor %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% if has_more_matches %}<p class="card-footer note">These are the first {{ customers | length }} matches. Type more to narrow them down.</p>{% endif %}
  {% elif is_search %}
  {{ ui.empty_state("search", "No customer found", "Try the start of a name, the last digits of a phone, or a full ID or account number.") }}
  {% else %}
  {% call ui.empty_state("people", "No customers yet", "Import the bank’s existing customers, or let agents register them in the app.") %}
    {{ ui.link_button("Import customers", "/admin/import", "cloud-upload") }}
  {% endcall %}
  {% endif %}
</section>
{{ ui.pagination(next_cursor) }}
{% endblock %}
