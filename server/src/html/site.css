*,
::before,
::after {
  box-sizing: border-box;
}

body {
  max-width: var(--page-width, 32rem);
  margin: 0 auto;
  padding: 0 var(--size-gutter) 48px;
  background: var(--color-ground);
  color: var(--color-primary);
  font:
    400 1.0625rem/1.5 'Figtree Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

a {
  color: var(--color-accent);
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

svg {
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.site-header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 20px 0;
  font-size: 1.25rem;
  font-weight: 700;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: var(--size-button);
  padding: 8px 20px;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--color-accent);
  color: var(--color-accent-ink);
  font: inherit;
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.08);
}

.button:active {
  opacity: 0.8;
}

.button-secondary {
  background: var(--color-chip);
  color: var(--color-primary);
  font-weight: 600;
}

.notice {
  display: grid;
  gap: 12px;
  margin-top: clamp(8px, 9vh, 96px);
}

.notice-icon {
  width: 72px;
  height: 72px;
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 50%;
  background: var(--color-chip);
  stroke: var(--color-accent);
}

.notice-icon-check {
  stroke: var(--color-success);
}

.notice-body {
  margin-bottom: 16px;
  color: var(--color-secondary);
}

.field {
  display: grid;
  gap: 8px;
  margin-bottom: 24px;
}

.field label {
  font-size: 0.9375rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: var(--size-row);
  padding: 0 16px;
  border: 1px solid var(--color-muted);
  border-radius: var(--radius-field);
  background: var(--color-raised);
  color: inherit;
  font: inherit;
}

.field-hint {
  color: var(--color-muted);
  font-size: 0.875rem;
}

.field [aria-invalid='true'] {
  border-color: var(--color-danger);
}

.field [aria-invalid='true'] + .field-hint {
  color: var(--color-danger);
}
