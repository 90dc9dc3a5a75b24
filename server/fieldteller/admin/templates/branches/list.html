{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}Branches{% endblock %}
{% block content %}
{% call ui.page_header("Branches", "A branch with one supervisor needs a covering supervisor to decide their submissions.") %}
  {{ ui.link_button("Add a branch", "/admin/branches/new", "add") }}
{% endcall %}
<section class="card">
  {% if branches %}
  {% set staff_by_branch_id = dict(agents.values() | selectattr("is_active") | groupby("branch_id")) %}
  {% call ui.table("Branches") %}
  <thead><tr><th>Branch</th><th>Supervisors</th><th>Covering supervisor</th><th class="number">Today, {{ bank.currency }}</th></tr></thead>
  <tbody>
    {% for branch in branches %}
    {% set staff = staff_by_branch_id.get(branch.id, []) %}
    {% set supervisors = staff | selectattr("role", "eq", "supervisor") | list %}
    <tr>
      <td>{{ ui.identity(ui.icon_tile("business"), branch.name, staff | length | count_of("person", "people"), "/admin/branches/" ~ branch.id) }}</td>
      <td>{{ supervisors | map(attribute="name") | join(", ") or ui.pill("None", "warning") }}</td>
      <td>
        {% if branch.covering_supervisor_id %}{{ agents[branch.covering_supervisor_id].name }}
        {% elif staff and supervisors | length < 2 %}{{ ui.pill("Needed", "warning") }}
        {% else %}<span class="secondary">Nobody</span>
        {% endif %}
      </td>
      <td class="number">{{ ui.optional_amount(totals.get(branch.id)) }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ ui.empty_state("business", "No branches yet", "Add them before you import customers or invite agents.") }}
  {% endif %}
</section>
{% endblock %}
