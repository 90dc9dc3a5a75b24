{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/cash.html" as cash_ui with context %}
{% import "macros/chart.html" as charts with context %}
{% import "macros/transactions.html" as transaction_ui with context %}
{% block title %}Agent{% endblock %}

{% macro limit(name) %}{{ profile[name] | money }}{% if agent[name] is none %} <span class="note">default</span>{% endif %}{% endmacro %}

{% block content %}
{% set path = "/admin/agents/" ~ agent.id %}
{% set last_sync = last_synced_at | time if last_synced_at else "Never" %}
{% call ui.page_header(agent.name, "%s · %s · %s" % (agent.role | label, profile.branch_name, agent.email), "/admin/agents", ui.access_pill(agent, invited_ids)) %}
  {{ ui.link_button("Edit", path ~ "/edit", "pencil", "secondary") }}
{% endcall %}
{% if agent.is_active and not agent.password_hash and agent.id not in invited_ids %}
{{ ui.banner("%s can’t sign in until you send a new invitation. After a lost phone, first check that their mailbox is safe. Last sync: %s." % (agent.name, last_sync), "warning") }}
{% elif agent.is_active and agent.locked_at %}
{{ ui.banner("Locked after 5 wrong PINs. Signing in again unlocks the account. If the PIN is forgotten, reset it below.", "warning") }}
{% endif %}
<div class="summary">
  {{ charts.today_card(chart) }}
  {{ ui.stat("sync", "Last sync", last_sync) }}
  {{ ui.stat("phone-portrait-outline", "Last sign-in", last_signed_in_at | time if last_signed_in_at else "Never") }}
</div>
<div class="columns">
  {{ cash_ui.agent_card(cash) }}
  {{ cash_ui.handovers_card(handovers) }}
  <div class="stack">
    <section class="card">
      {{ ui.card_header("Limits", link_label="Change", link_path=path ~ "/edit") }}
      <dl class="details">
        {{ ui.detail("One transaction", limit("transaction_limit_minor")) }}
        {{ ui.detail("Collections in a day", limit("daily_collection_limit_minor")) }}
        {{ ui.detail("Transfers in a day", limit("daily_transfer_limit_minor")) }}
        {% if agent.role == "supervisor" %}{{ ui.detail("Approval limit", limit("approval_limit_minor")) }}{% endif %}
        {% if covered_branches %}{{ ui.detail("Also covers", covered_branches | map(attribute="name") | join(", ")) }}{% endif %}
      </dl>
    </section>
    {% include "agents/access.html" %}
  </div>
  <section class="card">
    {{ ui.card_header("Latest transactions", link_label="See all", link_path="/admin/transactions?agent_id=" ~ agent.id) }}
    {% if transactions %}
    {{ transaction_ui.short_list(transactions) }}
    {% else %}
    {{ ui.empty_state("receipt", "No transactions yet", "Their collections and transfers will appear here.") }}
    {% endif %}
  </section>
</div>
{{ charts.chart_card(chart, "&agent_id=" ~ agent.id) }}
{% endblock %}
