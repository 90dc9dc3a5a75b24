{% extends "layouts/document.html" %}
{% import "macros/ui.html" as ui with context %}
{% block body %}
<body>
  <main class="public">
    <header>
      {{ ui.logo() }}
      <p class="public-name">{{ bank.name }}</p>
      <h1 class="overline">{{ self.title() }}</h1>
    </header>
    <div class="card stack">
      {% if notice %}{{ ui.banner(notice.text, notice.tone) }}{% endif %}
      {% block content %}{% endblock %}
    </div>
    <footer class="note">FieldTeller</footer>
  </main>
</body>
{% endblock %}
