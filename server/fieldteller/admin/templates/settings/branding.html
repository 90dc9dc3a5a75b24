{% extends "settings/layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Branding{% endblock %}
{% block tab %}
<div class="branding">
  {% call forms.post_form(form, "card form", enctype="multipart/form-data") %}
    <div class="padded stack">
      {{ forms.field(form.name) }}
      {% call forms.field(form.primary_color, spellcheck="false") %}
        <input type="color" id="color-picker" aria-label="Pick a shade" value="{{ bank.primary_color }}">
      {% endcall %}
      {{ forms.field(form.logo) }}
      {{ forms.field(form.app_install_url, placeholder="https://") }}
    </div>
    {{ forms.footer("Save") }}
  {% endcall %}
  <section class="stack preview">
    <h2 class="overline">Preview</h2>
    <div class="phone" role="img" aria-label="The app’s home screen with your name, logo and colour">
      <header>
        <div><strong id="preview-name">{{ bank.name }}</strong><p class="note">Branch name</p></div>
        <span id="preview-logo">{{ ui.logo() }}</span>
      </header>
      <div class="hero">
        <p>Cash collected today</p>
        {{ ui.large_amount(4250 * 10 ** bank.minor_units) }}
        <strong>12 collections</strong>
      </div>
      <div class="phone-action">{{ ui.icon("cash") }}Collect cash</div>
      <div class="phone-tiles">
        {% for icon_name, label in [("swap-horizontal", "Transfer"), ("person-add", "Open account"), ("time", "History")] %}
        <div class="card">{{ ui.icon_tile(icon_name) }}{{ label }}</div>
        {% endfor %}
      </div>
    </div>
    {% if bank.logo_hash %}
    {% call forms.confirm_button("Remove logo", "/admin/settings/branding/remove-logo", "Remove the logo?", "trash") %}
      <p>The app and receipts show a plain symbol until you upload another.</p>
    {% endcall %}
    {% endif %}
  </section>
</div>
{% endblock %}
