{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/cash.html" as cash_ui with context %}
{% block title %}Cash{% endblock %}

{% macro branch_card(branch_cash) %}
{% set totals = branch_cash.totals %}
<section class="card">
  {{ ui.card_header(branch_cash.branch.name, "Handed over to the branch: " ~ branch_cash.handed_over_minor | money) }}
  {% if branch_cash.rows %}
  {% call ui.table(branch_cash.branch.name) %}
  <thead>
    <tr><th>Agent</th><th>Held for</th><th class="number">Open handover</th><th class="number">Owed to customers</th><th class="number">Cash on hand</th></tr>
  </thead>
  <tbody>
    {% for row in branch_cash.rows %}
    <tr>
      <td>{{ ui.identity(ui.avatar(row.agent_name), row.agent_name, none if row.is_active else "Deactivated", "/admin/agents/" ~ row.agent_id) }}</td>
      {{ cash_ui.cells(row, [row.cash_on_hand_minor, 0] | max, [-row.cash_on_hand_minor, 0] | max) }}
    </tr>
    {% endfor %}
  </tbody>
  <tfoot>
    <tr><td>Total</td>{{ cash_ui.cells(totals, totals.cash_on_hand_minor, totals.owed_to_agents_minor) }}</tr>
  </tfoot>
  {% endcall %}
  {% else %}
  <p class="card-footer note">This branch has no active agents.</p>
  {% endif %}
</section>
{% endmacro %}

{% block content %}
{{ ui.page_header("Cash", "In %s. Collections still queued on a phone are not included." % bank.currency) }}
{% if report.branches %}
{% set totals = report.totals %}
<div class="summary">
  <section class="hero">
    <header><h2>Cash with agents</h2>{% if totals.open_handover_minor %}<span class="pill">{{ totals.open_handover_minor | amount }} waiting to be counted</span>{% endif %}</header>
    {{ ui.large_amount(totals.cash_on_hand_minor) }}
    <footer>
      <span>{{ totals.holder_count | count_of("agent holds", "agents hold") }} cash</span>
      {% if totals.held_since %}<span>Oldest: {{ totals.held_since | elapsed | duration }}</span>{% endif %}
    </footer>
  </section>
  {{ ui.stat("arrow-undo", "Owed to customers", totals.owed_to_customers_minor | money, "From failed and reversed collections", "warning" if totals.owed_to_customers_minor else "brand") }}
  {{ ui.stat("business", "Handed over to branches", report.handed_over_minor | money, "Branches owe agents " ~ totals.owed_to_agents_minor | money if totals.owed_to_agents_minor else "Every approved handover to date") }}
</div>
<div class="stack cash-branches">
  {% for branch_cash in report.branches %}{{ branch_card(branch_cash) }}{% endfor %}
</div>
{% else %}
<section class="card">
  {% call ui.empty_state("cash", "No cash yet", "Add a branch and invite its agents. The cash that they collect will appear here.") %}
    {{ ui.link_button("Add a branch", "/admin/branches/new", "add") }}
  {% endcall %}
</section>
{% endif %}
{% endblock %}
