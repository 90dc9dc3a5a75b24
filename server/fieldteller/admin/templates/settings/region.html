{% extends "settings/layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Currency and time zone{% endblock %}
{% block tab %}
{% call forms.post_form(form, "card form") %}
  {% if is_currency_fixed %}
  {% call forms.section("Currency", "It can’t change now that it is in use.") %}
    {{ ui.identity(ui.icon_tile("lock-closed", "neutral"), "%s · %s" % (bank.currency, currency_names.get(bank.currency, bank.currency)), "Written as " ~ (1250 * 10 ** bank.minor_units) | money) }}
  {% endcall %}
  {% else %}
  {% call forms.section("Currency", "It is fixed once an amount is recorded, opening balances included, or an agent is able to collect. Limits keep their figures.") %}
    {{ forms.field(form.currency) }}
    {{ forms.field(form.minor_units) }}
  {% endcall %}
  {% endif %}
  {% call forms.section("Business day", "Past transactions keep their dates.") %}{{ forms.field(form.time_zone) }}{% endcall %}
  {{ forms.footer("Save") }}
{% endcall %}
{% endblock %}
