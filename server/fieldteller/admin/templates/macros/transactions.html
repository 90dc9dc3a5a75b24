{# Import `with context`. #}
{% import "macros/ui.html" as ui with context %}

{% macro status_pill(transaction) %}
{% if transaction.reversed_at %}{{ ui.pill("Reversed") }}
{% elif transaction.status == "failed" %}{{ ui.pill("Failed", "danger") }}
{% else %}{{ ui.pill("Posted", "success") }}
{% endif %}
{% endmacro %}

{% macro type_tile(transaction) %}
{% if transaction.reversed_at %}{{ ui.icon_tile("arrow-undo", "neutral") }}
{% elif transaction.status == "failed" %}{{ ui.icon_tile("alert", "danger") }}
{% elif transaction.type == "transfer" %}{{ ui.icon_tile("swap-horizontal", "info") }}
{% else %}{{ ui.icon_tile("arrow-down", "success") }}
{% endif %}
{% endmacro %}

{% macro describe(transaction) %}
{%- if transaction.failure_reason %}{{ transaction.failure_reason | label }}
{%- elif transaction.type == "transfer" %}Transfer to {{ transaction.to_customer_name }}
{%- else %}Collection · {{ transaction.to_account | account_number }}
{%- endif %}
{% endmacro %}

{% macro amount(transaction) %}
{% if transaction.reversed_at %}<s class="secondary">{{ transaction.amount_minor | amount }}</s>
{% else %}<strong>{{ transaction.amount_minor | amount }}</strong>
{% endif %}
{% endmacro %}

{% macro table(transactions) %}
{% call ui.table("Transactions") %}
<thead><tr><th>Customer</th><th>Agent</th><th>Time</th><th class="number">Amount, {{ bank.currency }}</th><th>Status</th></tr></thead>
<tbody>
  {% for transaction in transactions %}
  <tr>
    <td>{{ ui.identity(type_tile(transaction), transaction.customer_name, describe(transaction), "/admin/transactions/" ~ transaction.id) }}</td>
    <td>{{ transaction.agent_name }}</td>
    <td class="time">{{ transaction.created_at | time }}</td>
    <td class="number">{{ amount(transaction) }}</td>
    <td>{{ status_pill(transaction) }}</td>
  </tr>
  {% endfor %}
</tbody>
{% endcall %}
{% endmacro %}

{% macro short_list(transactions) %}
<ul class="rows">
  {% for transaction in transactions %}
  <li>
    {{ ui.identity(type_tile(transaction), transaction.customer_name, describe(transaction), "/admin/transactions/" ~ transaction.id) }}
    <div class="number">{% if transaction.reversed_at %}{{ status_pill(transaction) }} {% endif %}{{ amount(transaction) }}<p class="note">{{ transaction.created_at | time }}</p></div>
  </li>
  {% endfor %}
</ul>
{% endmacro %}
