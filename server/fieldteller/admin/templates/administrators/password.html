{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Change your password{% endblock %}
{% block content %}
{{ ui.page_header(self.title(), back_path="/admin/administrators") }}
{% call forms.post_form(form, "card form") %}
  {% call forms.section("Password", "This signs you out of every other browser.") %}
    {{ forms.field(form.current_password) }}
    {{ forms.field(form.new_password) }}
    {{ forms.field(form.repeated_password) }}
  {% endcall %}
  {{ forms.footer("Change password", "/admin/administrators") }}
{% endcall %}
{% endblock %}
