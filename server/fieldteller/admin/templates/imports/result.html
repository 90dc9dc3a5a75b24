{% extends "layouts/page.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}Import{% endblock %}
{% block content %}
{{ ui.page_header("Import customers", "Step 3 of 3 · Done") }}
{{ ui.step_bar(3, 3) }}
{% if report.new_account_count %}
{% set title = "Imported " ~ report.new_account_count | count_of("account") %}
{% set text = "%s, and opening balances of %s." % (report.new_customer_count | count_of("new customer"), report.opening_balance_total_minor | money) %}
{% else %}
{% set title, text = "Nothing new to import", "Every account in this file is already here, so nothing changed." %}
{% endif %}
<section class="card">
  {% call ui.empty_state("checkmark-circle", title, text) %}{{ ui.link_button("See the customers", "/admin/customers") }}{% endcall %}
</section>
{% endblock %}
