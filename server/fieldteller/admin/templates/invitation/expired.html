{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}Invitation{% endblock %}
{% block content %}
{{ ui.empty_state("time", "This link no longer works", "It has been used, replaced or has expired. If you still need a password, ask your bank’s administrator for a new invitation.", is_compact=true) }}
{% endblock %}
