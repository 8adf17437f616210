/* Page structure: a tab bar on phones, a sidebar from 900px. */
.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1040px;
  margin: 0 auto;
  padding: 24px 16px calc(var(--tab-bar-height) + 24px);
}

.page-header {
  display: grid;
  gap: 6px;
}

.page-header :is(p, .button-row):empty {
  display: none;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.back-link,
.text-link {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
}

.back-link {
  justify-self: start;
  margin: -16px 0 -4px;
  color: var(--text-secondary);
}

.skip-link:not(:focus) {
  position: absolute;
  clip-path: inset(50%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack > :is(h1, h2) + p {
  margin-top: -10px;
}

section.stack {
  gap: 12px;
}

.narrow {
  max-width: 560px;
}

.columns {
  display: grid;
  gap: 24px;
  align-items: start;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 220px), 1fr));
  gap: 16px 12px;
}

.section-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 8px;
}

.section-header a {
  flex: none;
  margin: -14px 0;
  padding: 14px 0 14px 12px;
  font-size: 0.875rem;
}

.standalone {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 20px;
  max-width: 440px;
  min-height: 92dvh;
  margin: 0 auto;
  padding: 24px 16px;
}

.standalone > :is(.brand, .text-link) {
  align-self: center;
  text-align: center;
}

.standalone h1 {
  font-size: 1.5rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
}

.brand strong {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.sidebar {
  display: none;
}

.tab-bar {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  display: flex;
  height: var(--tab-bar-height);
  padding-bottom: env(safe-area-inset-bottom);
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.tab-bar a {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 2px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  white-space: nowrap;
}

.tab-bar a[aria-current] {
  color: var(--primary);
}

.action-bar {
  position: sticky;
  bottom: calc(var(--tab-bar-height) + 12px);
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 10px 10px 16px;
  border: 1px solid var(--primary);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 22%);
}

.columns > :is(section, .stack) > .section-header:first-child,
.columns > .stack > section:first-child > .section-header {
  margin-top: 0;
}

.action-bar .button {
  flex: none;
}

@media (min-width: 900px) {
  :root {
    --tab-bar-height: 0px;
  }

  .shell {
    display: grid;
    grid-template-columns: 256px 1fr;
  }

  .page {
    width: 100%;
    padding: 40px;
  }

  .columns {
    grid-template-columns: 3fr 2fr;
  }

  .tab-bar {
    display: none;
  }

  .sidebar {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    gap: 2px;
    height: 100dvh;
    padding: 24px 12px;
    overflow-y: auto;
    border-right: 1px solid var(--border);
    background: var(--surface);
  }

  .sidebar .brand {
    padding: 16px 12px 24px;
  }

  .sidebar > a {
    display: flex;
    flex: none;
    align-items: center;
    gap: 12px;
    min-height: 48px;
    padding: 0 12px;
    border-radius: 14px;
    color: var(--text-secondary);
  }

  .sidebar > a:hover {
    background: var(--surface-raised);
  }

  .sidebar > a[aria-current] {
    background: var(--primary-container);
    color: var(--primary);
  }

  .sidebar-footer {
    display: grid;
    gap: 8px;
    margin-top: auto;
    padding-top: 16px;
    text-align: center;
  }
}

.hero {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}

.hero .row-text {
  flex: 1 1 280px;
  gap: 4px;
}

.submit-bar {
  position: sticky;
  bottom: var(--tab-bar-height);
  display: grid;
  margin: -12px 0;
  padding: 12px 0;
  background: var(--background);
}

@media (max-width: 599px) {
  .hero > *,
  .page-heading > .button-row:has(.button) {
    flex-grow: 1;
  }
}
