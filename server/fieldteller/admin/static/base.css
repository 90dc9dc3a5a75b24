/* Tokens, type and utility classes. /admin/brand.css overrides --brand.
   The receipt check inlines this file and components.css, so addresses are absolute. */

@font-face {
  font-family: Outfit;
  font-weight: 400;
  font-display: swap;
  src: url('/admin/static/fonts/Outfit_400Regular.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 600;
  font-display: swap;
  src: url('/admin/static/fonts/Outfit_600SemiBold.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url('/admin/static/fonts/Outfit_700Bold.ttf');
}

:root {
  --background: #eceae4;
  --card: #f9f8f5;
  --inset: #e2e0da;
  --border: #dddbd4;
  --input-border: #c8c6be;
  --hover: #f2f0eb;
  --text: #111111;
  --secondary: #5a5a5a;
  --placeholder: #6e6c66;
  --success: #166534;
  --warning: #92400e;
  --danger: #b91c1c;
  --info: #1d4ed8;
  --brand: #111111;
  --radius-tile: 12px;
  --radius-control: 14px;
  --radius-card: 16px;
  --radius-hero: 24px;
  --control-height: 46px;
  --card-padding: 20px;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    400 16px/1.35 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -0.4px;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 18px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input,
select {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.secondary {
  color: var(--secondary);
}
.note {
  color: var(--secondary);
  font-size: 14px;
  font-weight: 400;
}
.overline {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.centred {
  text-wrap: balance;
  text-align: center;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.text-warning {
  color: var(--warning);
}
.link {
  color: var(--brand);
  font-weight: 600;
}
.link:hover {
  text-decoration: underline;
}

.tone-brand {
  --tone: var(--brand);
}
.tone-neutral {
  --tone: var(--secondary);
}
.tone-success {
  --tone: var(--success);
}
.tone-warning {
  --tone: var(--warning);
}
.tone-danger {
  --tone: var(--danger);
}
.tone-info {
  --tone: var(--info);
}
