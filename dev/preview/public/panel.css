.preview-page {
  --text: #f1efe9;
  --secondary-text: #a9aca8;
  --surface: #1f2423;
  --control: #2d3432;
  --border: #343b39;
  --accent: #8fe0bd;
  --semi-bold: PanelSemiBold, system-ui, sans-serif;
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 40px;
  padding: 0 24px;
  background: #141817;
  color: var(--text);
  color-scheme: dark;
  font:
    15px/1.35 PanelRegular,
    system-ui,
    sans-serif;
}
.preview-page :is(h1, h2, h3, p) {
  margin: 0;
  font-weight: normal;
}
.preview-page :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100vh - 52px);
  overflow: hidden;
  border: 10px solid #050606;
  border-radius: 52px;
  background: #eceae4;
  box-shadow:
    0 0 0 2px #48504d,
    0 24px 60px #0009;
  color: #111;
  color-scheme: light;
}
.phone iframe {
  flex: 1;
  min-height: 0;
  border: 0;
}
.phone-status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 44px;
  font-family: var(--semi-bold);
}
.phone-camera {
  width: 104px;
  height: 26px;
  border-radius: 13px;
  background: #050606;
}
.phone-indicators {
  display: flex;
  align-items: center;
  gap: 6px;
}
.phone-home-bar {
  width: 130px;
  height: 5px;
  margin: 7px auto 8px;
  border-radius: 3px;
  background: #111;
}

.panel {
  flex: 0 1 840px;
  box-sizing: border-box;
  height: min(896px, 100vh);
  padding: 16px 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.panel h1 {
  font: 24px var(--semi-bold);
}
.panel h2 {
  color: var(--secondary-text);
  font: 12px var(--semi-bold);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel h3 {
  font: 15px var(--semi-bold);
}
.panel-header,
.panel-row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}
.panel-columns {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 16px;
}
.panel-column {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  gap: 12px;
}
.panel-column:first-child {
  flex-basis: 470px;
}
.panel-section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.panel-section[aria-label='Inbox'] {
  position: sticky;
  top: -16px;
  z-index: 1;
}
.panel-entry {
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
.panel-entry > .panel-buttons {
  margin-top: 6px;
}
.panel-hint {
  color: var(--secondary-text);
  font-size: 13px;
}
.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel-pill {
  margin-left: 4px;
  padding: 2px 8px;
  border-radius: 10px;
  background: #8fe0bd1f;
  color: var(--accent);
  font-size: 11px;
  text-transform: capitalize;
}
.panel-button,
.panel-copy,
.panel select {
  padding: 7px 10px;
  border: 0;
  border-radius: 9px;
  background: var(--control);
  color: var(--text);
  font: inherit;
  font-size: 13px;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.panel :is(.panel-button, .panel-copy, select):hover {
  filter: brightness(1.2);
}
.panel select {
  flex: none;
  width: 132px;
}
.panel-error {
  color: #ffa9a0;
}
.panel-copy {
  position: relative;
  cursor: copy;
}
.panel-copy[data-large='true'] {
  background: var(--accent);
  color: #0d1f18;
  font: 22px var(--semi-bold);
  letter-spacing: 0.1em;
}
.panel-copy[data-copied='true']::after {
  content: 'Copied';
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: inherit;
  background: var(--accent);
  color: #0d1f18;
  font: 13px var(--semi-bold);
  letter-spacing: 0;
}
.panel [role='switch'] {
  appearance: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  background: radial-gradient(circle, #fff 9.5px, transparent 10.5px) left / 26px no-repeat #4a5350;
  transition: background 0.15s;
  cursor: pointer;
}
.panel [role='switch']:checked {
  background-color: #e08a1e;
  background-position: right;
}
.panel-shared-image {
  justify-self: center;
  max-width: 100%;
  max-height: 380px;
  border-radius: 8px;
}
