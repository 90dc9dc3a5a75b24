/* The sidebar, the content column and the grids inside it. */

.shell {
  display: grid;
  grid-template-columns: 264px minmax(0, 1fr);
}
.shell::before {
  grid-area: 1 / 1;
  border-right: 1px solid var(--border);
  background: var(--card);
  content: '';
}
.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 2;
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100dvh;
  padding: 20px 16px 16px;
  overflow-y: auto;
  grid-area: 1 / 1;
}
.sidebar > .identity {
  padding-inline: 6px;
}
.sidebar nav {
  flex: 1;
}
.sidebar .overline {
  padding: 16px 8px 6px;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 8px;
  border-radius: var(--radius-control);
  font-weight: 600;
}
.sidebar nav .icon-tile {
  width: 32px;
  height: 32px;
  border-radius: 10px;
  font-size: 15px;
}
.sidebar nav a:hover {
  background: var(--background);
}
.sidebar nav a[aria-current='page'] {
  background: var(--text);
  color: white;
}
.sidebar nav a[aria-current='page'] .icon-tile {
  --tone: white;
}
.sidebar-account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 4px 0;
  border-top: 1px solid var(--border);
}

.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1240px;
  margin-inline: auto;
  padding: 28px 32px 48px;
}
.page-header {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-bottom: 4px;
}
.page-title {
  flex: 1;
  min-width: 0;
}
.back {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--control-height);
  height: var(--control-height);
  border-radius: var(--radius-control);
  background: var(--inset);
}
.back:hover {
  background: var(--input-border);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.inline {
  display: flex;
  align-items: center;
  gap: 12px;
}
.actions {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
}
.actions-spread {
  justify-content: space-between;
}
.padded {
  padding: var(--card-padding);
}
.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}
.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.stats > * {
  flex: 1 1 280px;
}
.summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  gap: 16px;
}
.summary .hero {
  grid-row: span 2;
}

.public {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 24px;
  max-width: 440px;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 24px 16px;
}
.public > header,
.public > footer {
  display: grid;
  justify-items: center;
  gap: 6px;
  text-align: center;
}
.public .logo {
  width: 76px;
  height: 76px;
  margin-bottom: 12px;
  border-radius: 20px;
  font-size: 32px;
}
.public-name {
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -0.4px;
}
.public > .card {
  padding: 28px 24px;
  border-radius: var(--radius-hero);
}
.public .button-primary {
  min-height: 52px;
}

@media (width < 1100px) {
  .shell {
    grid-template-columns: 104px minmax(0, 1fr);
  }
  .sidebar {
    align-items: center;
    padding-inline: 6px;
  }
  .sidebar-text,
  .wide-only {
    display: none;
  }
  .sidebar nav a {
    flex-direction: column;
    gap: 2px;
    font-size: 12px;
    padding-inline: 4px;
  }
  .content {
    padding: 24px 20px 40px;
  }
  .summary .hero {
    grid-area: auto / 1 / auto / -1;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 700px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    flex-direction: row;
    height: auto;
    padding: 8px;
  }
  .sidebar nav,
  .sidebar ul {
    display: flex;
    white-space: nowrap;
  }
  .sidebar-account {
    padding: 0;
    border: 0;
  }
  .page-header {
    flex-wrap: wrap;
  }
  .page-title {
    flex-basis: 60%;
  }
  .summary {
    grid-template-columns: minmax(0, 1fr);
  }
}
