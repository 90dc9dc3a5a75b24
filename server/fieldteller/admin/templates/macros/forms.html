{# Import `with context`. #}
{% import "macros/ui.html" as ui with context %}

{% macro csrf_field() %}<input type="hidden" name="csrf_token" value="{{ csrf_token }}">{% endmacro %}

{# Other arguments become the form's attributes. #}
{% macro post_form(form, class="stack") %}
<form method="post" class="{{ class }}" novalidate{{ kwargs | xmlattr }}>
  {{ csrf_field() }}
  {% for message in form.form_errors %}{{ ui.banner(message, "danger") }}{% endfor %}
  {{ caller() }}
</form>
{% endmacro %}

{# The caller's content goes beside the control. Other arguments become its attributes. #}
{% macro field(control) %}
<div class="field">
  {{ control.label }}
  <div class="control {{ 'control-invalid' if control.errors else '' }}">
    {% if control.currency is defined %}<span class="control-prefix">{{ control.currency }}</span>{% endif %}
    {% if caller is defined %}{{ caller() }}{% endif %}
    {{ control(aria_describedby=control.id ~ "-note", aria_invalid="true" if control.errors else "false", **kwargs) }}
    {% if control.type == "ChoiceField" %}{{ ui.icon("chevron-down") }}{% endif %}
  </div>
  <p id="{{ control.id }}-note" class="{{ 'field-error' if control.errors else 'note' }}">{{ control.errors[0] if control.errors else control.description }}</p>
</div>
{% endmacro %}

{% macro section(title, text) %}
<section class="form-section">
  <div><h2>{{ title }}</h2><p class="note">{{ text }}</p></div>
  <div class="stack">{{ caller() }}</div>
</section>
{% endmacro %}

{# `busy_label` replaces `label` while the request runs. #}
{% macro submit_button(label, variant, busy_label) %}
<button class="button button-{{ variant }}"{{ {"data-busy-label": busy_label} | xmlattr }}>{{ label }}</button>
{% endmacro %}

{% macro footer(submit_label, cancel_path=none, busy_label=none) %}
<footer class="form-footer">
  {% if cancel_path %}{{ ui.link_button("Cancel", cancel_path, variant="secondary") }}{% endif %}
  {{ submit_button(submit_label, "primary", busy_label) }}
</footer>
{% endmacro %}

{% macro filter_bar(submit_label="Filter") %}
<form class="card filter-bar" role="search" novalidate>
  {{ caller() }}
  <div class="actions">
    <button class="button button-primary">{{ submit_label }}</button>
    {% if request.query_params.values() | select | list %}{{ ui.link_button("Clear", request.url.path, variant="secondary") }}{% endif %}
  </div>
</form>
{% endmacro %}

{% macro post_button(label, path, variant="secondary", busy_label=none) %}
<form method="post" action="{{ path }}">{{ csrf_field() }}{{ submit_button(label, variant, busy_label) }}</form>
{% endmacro %}

{# A button that asks `question` in a dialog before it posts to `path`. The caller's content explains the effect. #}
{% macro confirm_button(label, path, question, icon_name, is_destructive=true) %}
{% set dialog_id = path | replace("/", "-") | trim("-") %}
<button type="button" class="button button-secondary {{ 'text-danger' if is_destructive else '' }}" data-dialog="{{ dialog_id }}">{{ label }}</button>
<dialog id="{{ dialog_id }}" aria-labelledby="{{ dialog_id }}-title">
  <form method="post" action="{{ path }}" class="stack">
    {{ csrf_field() }}
    {{ ui.icon_tile(icon_name, "danger" if is_destructive else "brand") }}
    <h2 id="{{ dialog_id }}-title">{{ question }}</h2>
    <div class="stack secondary">{{ caller() }}</div>
    <div class="dialog-actions">
      <button class="button button-secondary" formmethod="dialog">Cancel</button>
      <button class="button button-{{ 'danger' if is_destructive else 'primary' }}">{{ label }}</button>
    </div>
  </form>
</dialog>
{% endmacro %}
