.group {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  & > legend {
    margin-bottom: var(--space-xs);
    padding: 0;
    font-size: 0.875rem;
    font-weight: 600;
  }
}
.error {
  color: var(--color-danger);
  font-size: 0.875rem;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  padding: 0 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font-size: 0.875rem;
  cursor: pointer;
  &:hover {
    border-color: var(--color-accent);
  }
  &:active {
    filter: brightness(0.9);
  }
  &[data-missing='true'] {
    border: 1px dashed var(--color-warning);
    color: var(--color-warning);
  }
  &[aria-pressed='true'] {
    border-color: var(--color-accent);
    background: var(--color-accent);
    color: var(--color-on-accent);
    font-weight: 600;
  }
}
.sourceNote {
  display: flex;
  align-items: center;
  padding-left: var(--space-md);
  border-radius: var(--radius-tile);
  background: var(--color-accent-soft);
  font-size: 0.8125rem;
  & > p {
    flex: 1;
    padding-block: var(--space-xs);
    overflow-wrap: anywhere;
  }
}
.panel {
  padding: var(--space-lg);
  border-radius: var(--radius-tile);
  background: var(--color-background);
}
.inputRow {
  display: flex;
  align-items: end;
  gap: var(--space-sm);
  & > div {
    flex: 0 1 9rem;
  }
  /* A narrower time input hides its minutes. */
  &:has([type='time']) {
    flex-wrap: wrap;
  }
}
.results {
  border: 1px solid var(--color-border);
  border-radius: var(--radius-tile);
  & button {
    width: 100%;
    padding: var(--space-sm) var(--space-md);
    border: 0;
    border-radius: var(--radius-tile);
    background: none;
    cursor: pointer;
  }
  & button:hover {
    background: var(--color-background);
  }
}
