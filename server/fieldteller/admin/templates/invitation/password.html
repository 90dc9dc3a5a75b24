{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Choose your password{% endblock %}
{% block content %}
{{ ui.identity(ui.avatar(invitee.name), invitee.name, invitee.email) }}
{% call forms.post_form(form) %}
  <input hidden autocomplete="username" value="{{ invitee.email }}">
  {{ forms.field(form.new_password) }}
  {{ forms.field(form.repeated_password) }}
  <button class="button button-primary">Set password</button>
{% endcall %}
{% endblock %}
