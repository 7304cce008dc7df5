.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.tile,
.badge,
.notice {
  background: color-mix(in srgb, var(--fill) 14%, transparent);
  color: var(--tone);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: 7px;
  font-size: 0.75rem;
  font-weight: 700;
}
.badge .icon {
  width: 12px;
  height: 12px;
  stroke-width: 4;
}
.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 14px;
}
.notice .icon {
  margin-top: 2px;
}
.notice div {
  color: var(--text);
}

/* The hero is navy in both modes, so it takes the dark palette. */
.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 24px;
  border-radius: 18px;
  background: var(--hero);
  color: var(--text);
  color-scheme: dark;
}
.hero .muted,
.hero dt {
  color: #c3cde0;
}
.hero h2 {
  margin-bottom: 16px;
  color: var(--accent-text);
  font-size: 1.875rem;
}
.hero .logo {
  width: 144px;
  margin-right: 16px;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px clamp(24px, 4vw, 48px);
}
dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
dd,
.coverage strong {
  font-size: 1.375rem;
  font-weight: 800;
}

.coverage {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 12px;
}
.coverage p {
  grid-column: 1 / -1;
}
.rank {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 12px;
}
progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--fill);
}
progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--fill);
}
.chart {
  width: 100%;
  height: 140px;
  margin-bottom: -8px;
  fill: var(--accent);
}

.list {
  overflow: hidden;
  padding: 0;
}
.list > li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  outline-offset: -2px;
}
.row > div {
  flex: 1;
  min-width: 0;
}
.row .title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
}
.row > .icon {
  color: var(--text-muted);
}
a.row:hover {
  background: color-mix(in srgb, var(--text) 4%, transparent);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 48px 24px;
  text-align: center;
}
.empty .tile {
  width: 64px;
  height: 64px;
  margin-bottom: 12px;
  border-radius: 18px;
}
.empty .icon {
  width: 28px;
  height: 28px;
}
.empty h3,
.dialog h3 {
  font-size: 1.0625rem;
  font-weight: 700;
}

.dialog {
  width: min(420px, 100% - 32px);
  padding: 24px;
  border-radius: 24px;
  color: inherit;
}
.dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
.dialog p {
  margin: 8px 0 24px;
}
.dialog .actions {
  justify-content: end;
}
