{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% block content %}
{{ ui.page_header("Settings", "These apply to every branch, and reach the app at once.") }}
<nav class="tabs" aria-label="Settings">
  {% for name, label in [("branding", "Branding"), ("region", "Currency and time zone"), ("limits", "Limits and loans")] %}
  <a href="/admin/settings/{{ name }}" aria-current="{{ 'page' if request.url.path.endswith(name) else 'false' }}">{{ label }}</a>
  {% endfor %}
</nav>
{% block tab %}{% endblock %}
{% endblock %}
