{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Import{% endblock %}
{% block content %}
{{ ui.page_header("Import customers", "Step 1 of 3 · Choose a file") }}
{{ ui.step_bar(3, 1) }}
{% if bank.region_saved_at is none %}
{% call ui.banner("Opening balances would be recorded in %s, which then can’t change." % bank.currency, "warning") %}
  <a class="banner-link" href="/admin/settings/region">Choose the currency</a>
{% endcall %}
{% endif %}
{% if not branches %}
{% call ui.banner("Add your branches first. Each row names the customer’s branch.", "warning") %}
  <a class="banner-link" href="/admin/branches/new">Add a branch</a>
{% endcall %}
{% endif %}
{% call forms.post_form(form, "card form", enctype="multipart/form-data") %}
  {% call forms.section("Template", "One row for each account. Repeat a customer’s details on each of their rows.") %}
    <div class="inline">
      {{ ui.link_button("Excel template", "/admin/import/template.xlsx", "download-outline", "secondary") }}
      {{ ui.link_button("CSV template", "/admin/import/template.csv", "download-outline", "secondary") }}
    </div>
  {% endcall %}
  {% call forms.section("Your file", "You see a preview before anything is saved. Importing a file twice changes nothing.") %}
    {{ forms.field(form.spreadsheet) }}
  {% endcall %}
  {{ forms.footer("Check the file", busy_label="Checking…") }}
{% endcall %}
<section class="card">
  {{ ui.card_header("Columns", "They may be in any order.") }}
  <dl class="column-guide">
    {% for column in columns %}
    {{ ui.detail(column.heading ~ ("" if column.is_required else " (optional)"), column.example) }}
    {% endfor %}
  </dl>
</section>
{% endblock %}
