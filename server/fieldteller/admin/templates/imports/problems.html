{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}Import{% endblock %}
{% block content %}
{% call ui.page_header("Import customers", "Step 2 of 3 · Check", "/admin/import") %}
  {{ ui.link_button("Choose a corrected file", "/admin/import", "cloud-upload") }}
{% endcall %}
{{ ui.step_bar(3, 2) }}
{{ ui.banner("Nothing was imported. Correct %s and try again." % report.problem_count | count_of("problem"), "danger") }}
<section class="card">
  {% call ui.table("Problems") %}
  <thead><tr><th>Row</th><th>Column</th><th>Problem</th></tr></thead>
  <tbody>
    {% for problem in report.problems %}
    <tr>
      <td><strong>{{ problem.row_number or "Whole file" }}</strong></td>
      <td>{{ ui.pill(problem.column) if problem.column else "" }}</td>
      <td class="wrap">{{ problem.message }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% if report.problem_count > report.problems | length %}<p class="card-footer note">These are the first {{ report.problems | length }}.</p>{% endif %}
</section>
{% endblock %}
