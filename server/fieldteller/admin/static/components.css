/* The parts that templates/macros/ui.html renders. */

.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: 0 1px 4px rgb(17 17 17 / 5%);
}
section.card {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
.card-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 16px var(--card-padding) 12px;
}
.card-header .link {
  font-size: 14px;
  white-space: nowrap;
}
.card-footer {
  margin-top: auto;
  padding: 12px var(--card-padding);
  border-top: 1px solid var(--border);
}

.icon {
  display: inline-block;
  flex: none;
  width: 1.125em;
  height: 1.125em;
}
.icon svg {
  display: block;
  fill: currentcolor;
}
.icon-tile,
.avatar,
.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-tile);
}
.icon-tile,
.pill,
.banner {
  background: color-mix(in srgb, var(--tone) 10%, transparent);
  color: var(--tone);
}
.avatar {
  border-radius: 50%;
  background: var(--inset);
  font-size: 14px;
  font-weight: 700;
}
.logo {
  object-fit: contain;
}
.logo-default {
  background: var(--brand);
  color: white;
}
.pill {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--radius-control);
  font-size: 14px;
  font-weight: 600;
}
.banner .icon {
  font-size: 18px;
}
.banner p {
  flex: 1;
}
.banner-link {
  text-decoration: underline;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 18px;
  border-radius: var(--radius-control);
  font-weight: 600;
  white-space: nowrap;
}
.button:hover {
  filter: brightness(0.94);
}
.button:active,
.button[aria-disabled='true'] {
  opacity: 0.65;
}
.button-primary {
  background: var(--text);
  color: white;
}
.button-primary:hover {
  background: #333333;
}
.button-secondary {
  background: var(--inset);
}
.button-danger {
  background: var(--danger);
  color: white;
}
.button-text {
  padding: 0 4px;
  color: var(--brand);
}
.text-danger {
  color: var(--danger);
}
.rows > li > .button,
.rows > li > form > .button,
td .actions > .button,
td .actions > form > .button {
  min-height: 40px;
  padding: 0 14px;
  font-size: 14px;
}

.identity {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.identity > div {
  min-width: 0;
  overflow-wrap: anywhere;
}
.row-link {
  font-weight: 600;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
tr:has(.row-link):hover,
.rows > li:has(.row-link):hover {
  background: var(--hover);
}
.rows > li,
.details > div {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px var(--card-padding);
  border-top: 1px solid var(--border);
}
.details dt {
  flex: none;
  color: var(--secondary);
}
.details dd {
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}

.empty {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 64px 24px;
  text-align: center;
}
.public > .empty {
  flex: none;
  padding-block: 40px;
}
.empty-compact {
  padding: 16px 24px 28px;
}
.empty-icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 10px;
  border-radius: 50%;
  background: var(--inset);
  color: var(--secondary);
  font-size: 26px;
}
.empty-compact .empty-icon {
  width: 56px;
  height: 56px;
  font-size: 20px;
}
.empty-title {
  font-size: 18px;
  font-weight: 700;
}
.empty .secondary {
  max-width: 380px;
  text-wrap: balance;
}
.empty .button {
  margin-top: 14px;
}

.hero {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 12px;
  padding: 24px;
  border-radius: var(--radius-hero);
  background: linear-gradient(135deg, var(--brand), color-mix(in srgb, var(--brand) 70%, black));
  color: white;
  --tone: white;
}
.hero :is(header, footer) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.hero h2 {
  font-size: 16px;
  font-weight: 400;
}
.hero footer {
  padding-top: 12px;
  border-top: 1px solid rgb(255 255 255 / 24%);
  font-size: 14px;
}
.large-amount {
  font-size: 32px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: -0.6px;
  line-height: 1.15;
  white-space: nowrap;
}
.large-amount span {
  font-size: 0.55em;
  font-weight: 600;
  letter-spacing: 0;
}
.summary .hero {
  container-type: inline-size;
}
.summary .large-amount {
  font-size: min(46px, 10cqi);
}
.summary .large-amount.is-long {
  font-size: min(46px, 7cqi);
}
.stat {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px var(--card-padding);
}
.stat-value {
  font-size: 22px;
  font-weight: 700;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: flex-start;
  padding: 4px;
  border-radius: var(--radius-card);
  background: var(--inset);
}
.tabs a {
  padding: 10px 18px;
  border-radius: var(--radius-tile);
  font-weight: 600;
}
.tabs a[aria-current='page'] {
  background: var(--text);
  color: white;
}

.step-bar {
  display: flex;
  gap: 6px;
}
.card > .step-bar {
  padding: 0 var(--card-padding) 16px;
}
.step-bar span {
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: var(--input-border);
}
.step-bar .is-done {
  background: var(--brand);
}

dialog {
  width: min(480px, 100vw - 32px);
  margin: auto;
  padding: 28px;
  border: 0;
  border-radius: var(--radius-hero);
  background: var(--card);
  color: var(--text);
}
dialog::backdrop {
  background: rgb(17 17 17 / 55%);
}
dialog h2 {
  font-size: 22px;
  font-weight: 700;
}
dialog strong {
  color: var(--text);
}
.dialog-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 8px;
}
