{# Import `with context`: the amount and time filters read `bank`, and forms read `csrf_token`. #}

{% macro icon(name) %}<span class="icon" aria-hidden="true">{% include "icons/" ~ name ~ ".svg" %}</span>{% endmacro %}

{# `tone` is brand, neutral, success, warning, danger or info. #}
{% macro icon_tile(name, tone="brand") %}<span class="icon-tile tone-{{ tone }}">{{ icon(name) }}</span>{% endmacro %}

{% macro pill(text, tone="neutral") %}<span class="pill tone-{{ tone }}">{{ text }}</span>{% endmacro %}

{% macro avatar(name) %}<span class="avatar" aria-hidden="true">{{ name | initials }}</span>{% endmacro %}

{% macro logo() %}
{% if bank.logo_hash %}
<img class="logo" src="/branding/logo?v={{ bank.logo_hash }}" alt="">
{% else %}
<span class="logo logo-default">{{ icon("business") }}</span>
{% endif %}
{% endmacro %}

{% macro banner(text, tone="info") %}
<div class="banner tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon({"success": "checkmark-circle", "info": "information-circle"}.get(tone, "alert-circle")) }}
  <p>{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{# The caller's content is the page's actions. #}
{% macro page_header(title, subtitle=none, back_path=none, badge=none) %}
<header class="page-header">
  {% if back_path %}<a class="back" href="{{ back_path }}" aria-label="Back">{{ icon("chevron-back") }}</a>{% endif %}
  <div class="page-title">
    <div class="inline"><h1>{{ title }}</h1>{{ badge or "" }}</div>
    {% if subtitle %}<p class="secondary">{{ subtitle }}</p>{% endif %}
  </div>
  {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</header>
{% endmacro %}

{% macro card_header(title, note=none, link_label=none, link_path=none) %}
<header class="card-header">
  <div><h2>{{ title }}</h2>{% if note %}<p class="note">{{ note }}</p>{% endif %}</div>
  {% if link_label %}<a class="link" href="{{ link_path }}">{{ link_label }}</a>{% endif %}
</header>
{% endmacro %}

{% macro link_button(label, path, icon_name=none, variant="primary") %}
<a class="button button-{{ variant }}" href="{{ path }}">{{ icon(icon_name) if icon_name else "" }}{{ label }}</a>
{% endmacro %}

{% macro empty_state(icon_name, title, text, is_compact=false) %}
<div class="empty {{ 'empty-compact' if is_compact else '' }}">
  <span class="empty-icon">{{ icon(icon_name) }}</span>
  <p class="empty-title">{{ title }}</p>
  <p class="secondary">{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro no_matches() %}
{% call empty_state("search", "Nothing matches", "Change the filters, or clear them to see everything.") %}
  {{ link_button("Clear filters", request.url.path, variant="secondary") }}
{% endcall %}
{% endmacro %}

{# The first cell of a table row. Its link covers the whole row. #}
{% macro identity(leading, title, subtitle=none, path=none) %}
<div class="identity">
  {{ leading }}
  <div>
    {% if path %}<a class="row-link" href="{{ path }}">{{ title }}</a>{% else %}<strong>{{ title }}</strong>{% endif %}
    {% if subtitle %}<p class="note">{{ subtitle }}</p>{% endif %}
  </div>
</div>
{% endmacro %}

{% macro detail(label, value) %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endmacro %}

{% macro link(label, path) %}<a class="link" href="{{ path }}">{{ label }}</a>{% endmacro %}

{% macro large_amount(amount_minor) %}
{% set amount = amount_minor | amount %}
<p class="large-amount {{ 'is-long' if amount | length > 14 else '' }}"><span>{{ bank.currency }}</span> {{ amount }}</p>
{% endmacro %}

{% macro stat(icon_name, label, value, note=none, tone="brand") %}
<div class="card stat">
  {{ icon_tile(icon_name, tone) }}
  <div>
    <p class="note">{{ label }}</p>
    <p class="stat-value">{{ value }}</p>
    {% if note %}<p class="note">{{ note }}</p>{% endif %}
  </div>
</div>
{% endmacro %}

{% macro table(label) %}
<div class="table-scroll" tabindex="0" role="region" aria-label="{{ label }}"><table>{{ caller() }}</table></div>
{% endmacro %}

{% macro pagination(next_cursor) %}
{% set is_first_page = "cursor" not in request.query_params %}
{% if next_cursor or not is_first_page %}
<nav class="pagination" aria-label="Pages">
  {% if not is_first_page %}
  {{ link_button("First page", "?" ~ request.url.remove_query_params("cursor").query, variant="secondary") }}
  {% endif %}
  {% if next_cursor %}
  <a class="button button-secondary" rel="next" href="?{{ request.url.include_query_params(cursor=next_cursor).query }}">Next page{{ icon("chevron-forward") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{# `person` is an agent or an administrator. #}
{% macro access_pill(person, invited_ids) %}
{% if not person.is_active %}{{ pill("Deactivated") }}
{% elif person.id in invited_ids %}{{ pill("Invited", "info") }}
{% elif not person.password_hash %}{{ pill("Needs an invitation", "warning") }}
{% elif person.locked_at | default(none) %}{{ pill("Locked", "danger") }}
{% else %}{{ pill("Active", "success") }}
{% endif %}
{% endmacro %}

{% macro account_pill(account) %}{{ pill(account.status | label, "danger" if account.status == "frozen" else "success") }}{% endmacro %}

{# `total` is none when nothing was collected. #}
{% macro optional_amount(total) %}
{% if total %}<strong>{{ total.amount_minor | amount }}</strong>{% else %}<span class="secondary">{{ 0 | amount }}</span>{% endif %}
{% endmacro %}

{% macro step_bar(step_count, done_count) %}
<div class="step-bar" aria-hidden="true">{% for index in range(step_count) %}<span class="{{ 'is-done' if index < done_count else '' }}"></span>{% endfor %}</div>
{% endmacro %}
