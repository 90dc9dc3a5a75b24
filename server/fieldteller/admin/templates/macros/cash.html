{# Import `with context`. #}
{% import "macros/ui.html" as ui with context %}

{# Cash that has been held for a day or longer stands out. #}
{% macro held_for(held_since) %}
{% if held_since is none %}<span class="secondary">Nothing held</span>
{% elif (held_since | elapsed).days %}{{ ui.pill(held_since | elapsed | duration, "warning") }}
{% else %}{{ held_since | elapsed | duration }}
{% endif %}
{% endmacro %}

{# `cash` is one agent's row or the totals of several. #}
{% macro cells(cash, cash_on_hand_minor, owed_to_agents_minor) %}
<td>{{ held_for(cash.held_since) }}</td>
<td class="number">{% if cash.open_handover_minor %}{{ cash.open_handover_minor | amount }}{% else %}<span class="secondary">None</span>{% endif %}</td>
<td class="number {{ 'text-warning' if cash.owed_to_customers_minor else 'secondary' }}">{{ cash.owed_to_customers_minor | amount }}</td>
<td class="number">
  {% if owed_to_agents_minor and not cash_on_hand_minor %}
  <strong>{{ owed_to_agents_minor | amount }}</strong> <p class="note text-warning">Owed by the branch</p>
  {% else %}
  <strong>{{ cash_on_hand_minor | amount }}</strong>
  {% if owed_to_agents_minor %}<p class="note text-warning">{{ owed_to_agents_minor | amount }} owed by the branch</p>{% endif %}
  {% endif %}
</td>
{% endmacro %}

{% macro agent_card(cash) %}
<section class="card">
  {{ ui.card_header("Cash", link_label="All agents", link_path="/admin/cash") }}
  <dl class="details">
    {{ ui.detail("Owed by the branch" if cash.cash_on_hand_minor < 0 else "Cash on hand", cash.cash_on_hand_minor | abs | money) }}
    {{ ui.detail("Held for", held_for(cash.held_since)) }}
    {{ ui.detail("Owed to customers", cash.owed_to_customers_minor | money) }}
    {{ ui.detail("Open handover", cash.open_handover_minor | money if cash.open_handover_minor else "None") }}
  </dl>
</section>
{% endmacro %}

{% macro handovers_card(handovers) %}
{% set styles = {"submitted": ("Waiting to be counted", "time", "info"), "approved": ("Received", "checkmark", "success"), "rejected": ("Rejected", "alert", "danger")} %}
<section class="card">
  {{ ui.card_header("Latest handovers") }}
  {% if handovers %}
  <ul class="rows">
    {% for handover in handovers %}
    {% set title, icon_name, tone = styles[handover.status] %}
    {% set subtitle %}
      {% if handover.status == "rejected" %}{{ handover.decided_by_name }} counted {{ handover.counted_amount_minor | amount }}
      {% elif handover.status == "approved" %}Counted by {{ handover.decided_by_name }}
      {% else %}Declared by {{ handover.requester_name }}
      {% endif %}
    {% endset %}
    <li>
      {{ ui.identity(ui.icon_tile(icon_name, tone), title, subtitle) }}
      <div class="number"><strong>{{ handover.amount_minor | amount }}</strong><p class="note">{{ (handover.decided_at or handover.created_at) | time }}</p></div>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("cash", "No handovers yet", "They appear once the agent declares cash in the app.", is_compact=true) }}
  {% endif %}
</section>
{% endmacro %}
