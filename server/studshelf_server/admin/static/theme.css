/* The app's color tokens and type scale. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f4f4f5, #0d1527);
  --surface: light-dark(#ffffff, #1a2744);
  --border: light-dark(#e5e7eb, #26365a);
  --text: light-dark(#111827, #e8edf6);
  --text-muted: light-dark(#5b6472, #9aa9c2);
  --accent: #f59e0b;
  --on-accent: #1c1917;
  --accent-text: light-dark(#a34a06, #fbbf24);
  --success: light-dark(#14713a, #4ade80);
  --info: light-dark(#1d4ed8, #7db4ff);
  --warning: light-dark(#92400e, #fbbf24);
  --danger: light-dark(#b91c1c, #ff8a8a);
  --hero: linear-gradient(135deg, #2b3f6b, #16213b);
}

.accent {
  --tone: var(--accent-text);
  --fill: var(--accent);
}
.success {
  --tone: var(--success);
  --fill: #22c55e;
}
.info {
  --tone: var(--info);
  --fill: #3b82f6;
}
.warning {
  --tone: var(--warning);
  --fill: var(--accent);
}
.danger {
  --tone: var(--danger);
  --fill: var(--danger);
}
.neutral {
  --tone: var(--text-muted);
  --fill: #94a3b8;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}
ul {
  list-style: none;
}
h1 {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 700;
}
h3 {
  font-size: 0.9375rem;
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
code {
  font-family: ui-monospace, monospace;
  font-size: 0.95em;
  white-space: nowrap;
}
.muted {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.error {
  color: var(--danger);
  font-size: 0.8125rem;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
