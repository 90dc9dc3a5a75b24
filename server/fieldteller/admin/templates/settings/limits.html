{% extends "settings/layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Limits and loans{% endblock %}
{% block tab %}
{% call forms.post_form(form, "card form") %}
  {% call forms.section("Default limits", "For each agent who has no limits of their own.") %}
    {{ forms.field(form.transaction_limit_minor) }}
    {{ forms.field(form.daily_collection_limit_minor) }}
    {{ forms.field(form.daily_transfer_limit_minor) }}
  {% endcall %}
  {% call forms.section("Loans", "An application keeps the rate that it was sent with.") %}{{ forms.field(form.annual_rate_pct) }}{% endcall %}
  {{ forms.footer("Save") }}
{% endcall %}
{% endblock %}
