:root {
  --font-title: Comfortaa, system-ui, sans-serif;
  --page-width: 1200px;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font:
    1rem/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

:where(h1, h2, h3, p, ul, ol, dl, dd, figure) {
  margin: 0;
}

:where(h1, h2, h3) {
  font-family: var(--font-title);
  line-height: 1.3;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.25rem;
}

h3 {
  font-size: 1.0625rem;
}

:where(ul, ol) {
  padding: 0;
  list-style: none;
}

:where(fieldset) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

:where(a) {
  color: var(--color-accent);
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
  accent-color: var(--color-accent);
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-surface-variant);
  appearance: none;

  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    background: var(--color-accent);
    transition: width 400ms;
  }

  &::-moz-progress-bar {
    background: var(--color-accent);
  }
}

:focus-visible {
  outline: 3px solid var(--color-accent);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.lucide {
  flex: none;
}

/* Layout classes. Set --gap to change the spacing of one element. */
@property --gap {
  syntax: '*';
  inherits: false;
}

:where(.stack) {
  display: flex;
  flex-direction: column;
  gap: var(--gap, var(--space-lg));
  min-width: 0;
}

:where(.row) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap, var(--space-md));
}

:where(.columns) {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column-width, 14rem), 100%), 1fr));
  align-items: start;
  gap: var(--gap, var(--space-lg));
}

.tight {
  --gap: var(--space-xs);
}

.compact {
  --column-width: 10rem;
}

.spread {
  justify-content: space-between;
}

.muted {
  color: var(--color-text-muted);
}

.small {
  font-size: 0.875rem;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
