{% extends "layouts/public.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Back office sign-in{% endblock %}
{% block content %}
{% call forms.post_form(form) %}
  {{ forms.field(form.email) }}
  {{ forms.field(form.password) }}
  <button class="button button-primary">Sign in</button>
{% endcall %}
<p class="note centred">Forgot your password? Another administrator can reset it.</p>
{% endblock %}
