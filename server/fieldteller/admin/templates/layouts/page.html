{% extends "layouts/document.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block body %}
<body class="shell" data-idle-timeout-seconds="{{ idle_timeout_seconds }}">
  <a class="skip-link button button-primary" href="#content">Skip to the content</a>
  <aside class="sidebar">
    <div class="identity">
      {{ ui.logo() }}
      <div class="sidebar-text"><strong>{{ bank.name }}</strong><p class="note">Back office</p></div>
    </div>
    <nav aria-label="Sections">
      {% for heading, links in navigation.items() %}
      <p class="overline sidebar-text">{{ heading }}</p>
      <ul>
        {% for link in links %}
        <li><a href="{{ link.path }}" aria-current="{{ 'page' if link.is_current(request.url.path) else 'false' }}">{{ ui.icon_tile(link.icon) }}{{ link.label }}</a></li>
        {% endfor %}
      </ul>
      {% endfor %}
    </nav>
    <form class="sidebar-account" method="post" action="/admin/sign-out">
      {{ forms.csrf_field() }}
      <div class="sidebar-text">{{ ui.identity(ui.avatar(current_administrator.name), current_administrator.name, "Administrator") }}</div>
      <button aria-label="Sign out" title="Sign out">{{ ui.icon_tile("log-out-outline", "danger") }}</button>
    </form>
  </aside>
  <main id="content" class="content">
    {% if notice %}{{ ui.banner(notice.text, notice.tone) }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
{% endblock %}
