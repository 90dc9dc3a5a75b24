/* Rules that belong to one page. */

.chart {
  height: 250px;
  padding: 12px var(--card-padding) 56px 64px;
}
.chart svg {
  display: block;
  width: 100%;
  height: 100%;
  overflow: visible;
}
.chart line {
  stroke: var(--border);
}
.chart text {
  fill: var(--secondary);
  font-size: 12px;
}
.chart-target {
  fill: transparent;
}
.chart-bar {
  fill: color-mix(in srgb, var(--brand) 50%, var(--card));
}
.chart :is(a:hover, .chart-today) .chart-bar {
  fill: var(--brand);
}
.chart .chart-today text {
  fill: var(--text);
  font-weight: 700;
}

progress {
  display: block;
  width: 120px;
  height: 6px;
  margin: 6px 0 0 auto;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--inset);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--inset);
}
progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--brand);
}
progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--brand);
}

/* Equal columns keep the figures of every branch aligned. */
.cash-branches table {
  min-width: 560px;
  table-layout: fixed;
}
.cash-branches th:first-child {
  width: 28%;
}

.checklist > li {
  padding-block: 16px;
}

.agent-form:not(:has([value='supervisor']:checked), .supervisor-only .field-error) .supervisor-only {
  display: none;
}

.column-guide {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
  gap: 8px;
  padding: 0 var(--card-padding) var(--card-padding);
}
.column-guide > div {
  padding: 10px 14px;
  border-radius: var(--radius-tile);
  background: var(--background);
}
.column-guide dt {
  font-weight: 600;
}
.column-guide dd {
  color: var(--secondary);
  font-size: 14px;
}

.branding {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  align-items: start;
  gap: 32px;
}
.preview {
  align-items: center;
  gap: 12px;
}
.phone {
  display: grid;
  gap: 12px;
  width: 340px;
  max-width: 100%;
  padding: 24px 14px;
  border: 8px solid var(--text);
  border-radius: 40px;
}
.phone > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  overflow-wrap: anywhere;
}
.phone .hero {
  gap: 6px;
  padding: 18px;
  font-size: 14px;
}
.phone-action {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 18px;
  border-radius: var(--radius-card);
  background: var(--text);
  color: white;
  font-weight: 600;
}
.phone-tiles {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.phone-tiles .card {
  display: grid;
  align-content: start;
  gap: 8px;
  padding: 10px;
  font-size: 14px;
  font-weight: 600;
  line-height: 1.15;
}

@media (width < 1100px) {
  .branding {
    grid-template-columns: minmax(0, 1fr);
  }
}
