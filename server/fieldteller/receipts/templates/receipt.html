{% import "macros/ui.html" as ui with context %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  {% if bank %}<meta name="theme-color" content="{{ brand_color }}">{% endif %}
  <title>Receipt check{% if bank %} · {{ bank.name }}{% endif %}</title>
  <link rel="icon" href="{{ '/branding/logo?v=' ~ bank.logo_hash if bank and bank.logo_hash else '/admin/static/favicon.svg' }}">
  <style nonce="{{ nonce }}">
    {% include "base.css" %}
    {% include "components.css" %}
    {% include "receipt.css" %}
    {% if bank %}:root { --brand: {{ brand_color }}; }{% endif %}
  </style>
</head>
<body>
  <header class="masthead">
    {% if bank %}{{ ui.logo() }}{% endif %}
    <div>
      {% if bank %}<p class="bank-name">{{ bank.name }}</p>{% endif %}
      <p class="{{ '' if bank else 'bank-name' }}">Receipt check</p>
    </div>
  </header>
  <main>
    <section class="card receipt tone-{{ outcome.tone }}">
      <div class="verdict">
        <span class="seal">{{ ui.icon(outcome.icon) }}</span>
        <h1>{{ outcome.heading }}</h1>
        {% if receipt %}
        {% set amount = receipt.amount_minor | amount %}
        <p class="large-amount {{ 'is-long' if amount | length > 10 else '' }} {{ 'is-void' if receipt.status in ('failed', 'reversed') else '' }}"><span>{{ bank.currency }}</span> {{ amount }}</p>
        {% endif %}
        <p class="secondary">{{ outcome.message }}</p>
      </div>
      {% if receipt %}
      <dl class="details">
        {{ ui.detail("Time", receipt.created_at | time) }}
        {{ ui.detail("Account ending", receipt.account_last_digits) }}
      </dl>
      {% endif %}
    </section>
    {% if receipt and receipt.status == "not_received" %}
    <form method="post">
      <button class="button button-primary">Send it to the bank</button>
      <p class="note centred">It is counted once, even if the agent sends it too.</p>
    </form>
    {% elif outcome.status_code in (429, 500, 503) %}
    <a class="button button-primary" href="">Try again</a>
    {% endif %}
  </main>
  <footer class="note centred">This page never asks for a PIN or password.</footer>
</body>
</html>
