button,
input {
  color: inherit;
  font: inherit;
}

.button,
.link {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 700;
  cursor: pointer;
}
.button {
  padding: 0 20px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.link {
  min-width: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent-text);
  font-size: 0.875rem;
}
.button:hover,
.link:hover {
  opacity: 0.88;
}
.button:active,
.link:active {
  opacity: 0.7;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(190px, 100%), 1fr));
  gap: 16px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 22px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}
.field input,
.search input {
  width: 100%;
  min-width: 0;
  height: 46px;
  padding: 0 12px;
  border: 1px solid color-mix(in srgb, var(--text-muted) 40%, transparent);
  border-radius: 12px;
  background: var(--background);
  font-size: 1rem;
}
.field input[aria-invalid] {
  border-color: var(--danger);
}
.field input[type='file'] {
  height: auto;
  padding: 12px;
  border-style: dashed;
  font-size: 0.875rem;
}
::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
::placeholder {
  color: var(--text-muted);
}

.search {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.search input {
  flex: 1 1 280px;
  background: var(--surface);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.checkbox input {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}
