/* The app's design tokens, and element defaults. */
:root {
  --background: #f6f8f7;
  --surface: #ffffff;
  --surface-raised: #ecf0ee;
  --border: #dfe5e2;
  --text: #101714;
  --text-secondary: #55625c;
  --primary: #0b7553;
  --on-primary: #ffffff;
  --primary-container: #dff3ea;
  --copper: #a9540f;
  --blue: #1d5fc2;
  --violet: #6d3fd1;
  --warning: #7a4b00;
  --warning-container: #fff4d6;
  --error: #b42318;
  --tab-bar-height: calc(60px + env(safe-area-inset-bottom));
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0c0b;
    --surface: #171a19;
    --surface-raised: #212625;
    --border: #2a2f2d;
    --text: #f6f8f7;
    --text-secondary: #a3ada9;
    --primary: #34d399;
    --on-primary: #04231a;
    --primary-container: #0d2b22;
    --copper: #f0a265;
    --blue: #7db7ff;
    --violet: #c4a7ff;
    --warning: #fcd34d;
    --warning-container: #2a1d05;
    --error: #fca5a5;
  }
}

.tone-success {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}

.tone-warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}

.tone-neutral {
  --tone: var(--text-secondary);
  --tone-container: var(--surface-raised);
}

.tone-error {
  --tone: var(--error);
}

.tone-info {
  --tone: var(--blue);
}

.tone-copper {
  --tone: var(--copper);
}

.tone-violet {
  --tone: var(--violet);
}

.tone-error,
.tone-info,
.tone-copper,
.tone-violet {
  --tone-container: color-mix(in srgb, var(--tone) 11%, var(--surface));
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding: 48px 0 160px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 0.9375rem/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
  accent-color: var(--primary);
}

h1 {
  font-size: 1.875rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

h2,
h3 {
  font-size: 1rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

p a {
  text-decoration: underline;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

code {
  font:
    0.8125rem/1.6 ui-monospace,
    monospace;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
}

.secondary,
.caption {
  color: var(--text-secondary);
  font-weight: 400;
}

.caption {
  font-size: 0.8125rem;
}

.amount {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.headline {
  color: var(--primary);
  font-size: clamp(1.75rem, 8.5vw, 2.375rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}
