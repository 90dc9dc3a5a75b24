{# Import `with context`. Coordinates are percentages, so the chart fills its card and its text keeps its size. #}
{% import "macros/ui.html" as ui with context %}

{# Each bar links to that day's transactions, narrowed by `link_query`. #}
{% macro chart_card(chart, link_query="") %}
<section class="card">
  {{ ui.card_header("Collections by day", "%s in the last %d days" % (chart.total.amount_minor | money, chart.bars | length)) }}
  {% if chart.total.count %}
  <div class="chart">
    <svg role="group" aria-label="Collections by day">
      {% for label in chart.axis_labels %}
      {% set y = 100 - 100 * loop.index0 / (loop.length - 1) %}
      <line x1="0" x2="100%" y1="{{ y }}%" y2="{{ y }}%"/>
      <text x="-10" y="{{ y }}%" dy="4" text-anchor="end" aria-hidden="true">{{ label }}</text>
      {% endfor %}
      {% for bar in chart.bars %}
      {% set width = 100 / loop.length %}
      {% set left = width * loop.index0 %}
      <a class="{{ 'chart-today' if loop.last else '' }}" href="/admin/transactions?type=collection&date_from={{ bar.business_date }}&date_to={{ bar.business_date }}{{ link_query }}">
        <title>{{ bar.business_date | date }}: {{ bar.total.amount_minor | money }} in {{ bar.total.count | count_of("collection") }}</title>
        <rect class="chart-target" x="{{ left }}%" width="{{ width }}%" height="100%"/>
        <rect class="chart-bar" x="{{ left + width * 0.18 }}%" y="{{ 100 - bar.height_pct }}%" width="{{ width * 0.64 }}%" height="{{ bar.height_pct }}%" rx="6"/>
        <text x="{{ left + width / 2 }}%" y="100%" dy="20" text-anchor="middle">{{ bar.business_date.strftime("%a") }}</text>
        <text x="{{ left + width / 2 }}%" y="100%" dy="36" text-anchor="middle">{{ bar.business_date.day }}</text>
      </a>
      {% endfor %}
    </svg>
  </div>
  {% else %}
  {{ ui.empty_state("bar-chart", "No collections in these days", "Each day’s total appears here as cash is collected.", is_compact=true) }}
  {% endif %}
</section>
{% endmacro %}

{% macro today_card(chart) %}
{% set today, yesterday = chart.bars[-1], chart.bars[-2] %}
<section class="hero">
  <header><h2>Cash collected today</h2><span class="pill">{{ today.business_date.strftime("%a") }} {{ today.business_date | date }}</span></header>
  {{ ui.large_amount(today.total.amount_minor) }}
  <footer><strong>{{ today.total.count | count_of("collection") }}</strong><span>Yesterday {{ yesterday.total.amount_minor | money }}</span></footer>
</section>
{% endmacro %}
