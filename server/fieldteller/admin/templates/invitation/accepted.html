{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}Invitation{% endblock %}
{% block content %}
{% call ui.empty_state("checkmark-circle", "Your password is set", "Open the FieldTeller app on your phone, and sign in with your e-mail address.", is_compact=true) %}
  {% if bank.app_install_url %}{{ ui.link_button("Install the app", bank.app_install_url, "download-outline") }}{% endif %}
{% endcall %}
{% endblock %}
