.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}
.shell main {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  max-width: 1080px;
  margin-inline: auto;
  padding: 32px;
}
section > h2 {
  margin-bottom: 12px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px 12px;
  background: var(--surface);
  border-right: 1px solid var(--border);
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 8px;
  font-size: 1.3rem;
}
.brand .logo {
  width: 36px;
}
.wordmark {
  font-weight: 800;
  letter-spacing: -0.02em;
}
.wordmark span {
  color: var(--accent-text);
}
nav {
  display: grid;
  gap: 4px;
}
nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--text-muted);
  font-weight: 600;
}
nav a:hover {
  color: var(--text);
}
nav a[aria-current] {
  background: color-mix(in srgb, var(--accent) 14%, transparent);
  color: var(--accent-text);
}
.account {
  display: grid;
  justify-items: start;
  margin-top: auto;
  padding-inline: 12px;
}

.centered {
  display: grid;
  place-content: center;
  justify-items: center;
  grid-template-columns: minmax(0, 400px);
  gap: 16px;
  min-height: 100vh;
  padding: 16px;
  text-align: center;
}
.centered .logo {
  width: 112px;
}
.centered .card {
  width: 100%;
  padding: 24px;
  text-align: start;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.grow {
  flex: 1;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  align-items: start;
  gap: 24px 16px;
}
.columns.equal {
  align-items: stretch;
}
.columns.narrow {
  grid-template-columns: repeat(auto-fit, minmax(min(270px, 100%), 1fr));
  gap: 16px;
}

@media (max-width: 760px) {
  .shell {
    display: block;
  }
  .shell main {
    padding: 16px 16px 32px;
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 8px;
    height: auto;
    padding: 8px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  nav {
    grid-area: 2 / 1 / 3 / 3;
    grid-template-columns: repeat(4, 1fr);
  }
  nav a {
    flex-direction: column;
    gap: 2px;
    padding: 8px 0;
    font-size: 0.75rem;
  }
  .account .muted,
  .hero .logo {
    display: none;
  }
}
