{% extends "layouts/document.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}{{ heading }}{% endblock %}
{% block body %}
<body>
  <main class="public">
    <div class="card empty">
      <span class="empty-icon">{{ ui.icon("alert-circle") }}</span>
      <h1 class="empty-title">{{ heading }}</h1>
      <p class="secondary">{{ message }}</p>
      {{ ui.link_button("Go to the overview", "/admin/") }}
    </div>
  </main>
</body>
{% endblock %}
