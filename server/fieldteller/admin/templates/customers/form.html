{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Correct details{% endblock %}
{% block content %}
{% set back_path = "/admin/customers/" ~ customer.id %}
{{ ui.page_header(self.title(), customer.full_name, back_path) }}
{% call forms.post_form(form, "card form") %}
  {% call forms.section("Identity", "As written on their ID.") %}
    {{ forms.field(form.full_name) }}
    {{ forms.field(form.date_of_birth) }}
    <div class="field-pair">{{ forms.field(form.id_type) }}{{ forms.field(form.id_number) }}</div>
  {% endcall %}
  {% call forms.section("Contact", "Only the back office can change the e-mail address.") %}
    {{ forms.field(form.phone) }}
    {{ forms.field(form.email) }}
    {{ forms.field(form.address) }}
  {% endcall %}
  {% call forms.section("Branch", "Its agents can find this customer by name.") %}{{ forms.field(form.branch_id) }}{% endcall %}
  {{ forms.footer("Save", back_path) }}
{% endcall %}
{% endblock %}
