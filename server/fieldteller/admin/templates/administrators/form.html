{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Invite an administrator{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), back_path="/admin/administrators") }}
{% call forms.post_form(form, "card form") %}
  {% call forms.section("Person", "They can see every customer, and change everything that you can.") %}
    {{ forms.field(form.name) }}
    {{ forms.field(form.email) }}
  {% endcall %}
  {{ forms.footer("Send invitation", "/admin/administrators") }}
{% endcall %}
{% endblock %}
