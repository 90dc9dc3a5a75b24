<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · {{ bank.name if bank is defined else "FieldTeller" }}</title>
  <link rel="icon" href="{{ '/branding/logo?v=' ~ bank.logo_hash if bank is defined and bank.logo_hash else '/admin/static/favicon.svg' }}">
  {% for name in ["base", "layout", "components", "tables", "forms", "pages"] %}
  <link rel="stylesheet" href="/admin/static/{{ name }}.css">
  {% endfor %}
  <link rel="stylesheet" href="/admin/brand.css" id="brand-stylesheet">
  <script type="module" src="/admin/static/admin.js"></script>
</head>
{% block body %}{% endblock %}
</html>
