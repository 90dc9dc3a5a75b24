{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Agents{% endblock %}
{% block content %}
{% call ui.page_header("Agents", "The field agents and supervisors who use the app.") %}
  {{ ui.link_button("Invite an agent", "/admin/agents/new", "person-add") }}
{% endcall %}
{% if agents or request.query_params %}
{% call forms.filter_bar() %}
  {{ forms.field(form.search_text, type="search") }}
  {{ forms.field(form.branch_id) }}
  {{ forms.field(form.role) }}
{% endcall %}
{% endif %}
<section class="card">
  {% if agents %}
  {% call ui.table("Agents") %}
  <thead><tr><th>Name</th><th>Branch</th><th class="wide-only">Last sign-in</th><th class="number">Today, {{ bank.currency }}</th><th>Status</th></tr></thead>
  <tbody>
    {% for agent in agents %}
    <tr>
      <td>{{ ui.identity(ui.avatar(agent.name), agent.name, agent.email, "/admin/agents/" ~ agent.id) }}</td>
      <td>{{ branches[agent.branch_id].name }}<p class="note">{{ agent.role | label }}</p></td>
      <td class="time wide-only">{{ sign_in_times[agent.id] | time if sign_in_times[agent.id] else "Never" }}</td>
      <td class="number">{{ ui.optional_amount(totals.get(agent.id)) }}</td>
      <td>{{ ui.access_pill(agent, invited_ids) }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% elif request.query_params %}
  {{ ui.no_matches() }}
  {% else %}
  {{ ui.empty_state("id-card", "No agents yet", "Invite one, and they get an e-mail to choose a password and install the app.") }}
  {% endif %}
</section>
{{ ui.pagination(next_cursor) }}
{% endblock %}
