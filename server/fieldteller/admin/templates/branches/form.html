{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ branch.name if branch else "Add a branch" }}{% endblock %}
{% block content %}
{% call ui.page_header(self.title(), back_path="/admin/branches") %}
  {% if branch %}{{ ui.link_button("See its agents", "/admin/agents?branch_id=" ~ branch.id, "id-card", "secondary") }}{% endif %}
{% endcall %}
{% call forms.post_form(form, "card form") %}
  {% call forms.section("Branch", "Use the same name in your import file.") %}{{ forms.field(form.name) }}{% endcall %}
  {% if branch %}
  {% call forms.section("Approvals", "Nobody decides their own submission, or one above their approval limit.") %}
    {{ forms.field(form.covering_supervisor_id) }}
  {% endcall %}
  {% endif %}
  {{ forms.footer("Save" if branch else "Add branch", "/admin/branches") }}
{% endcall %}
{% endblock %}
