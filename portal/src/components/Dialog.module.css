.dialog {
  width: 32rem;
  padding: var(--space-lg) var(--space-xl) var(--space-xl);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-hero);
  background: var(--color-surface);
  color: inherit;

  &::backdrop {
    background: var(--color-scrim);
  }
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  min-height: var(--touch-size);
  margin-right: calc(-1 * var(--space-md));

  & h2 {
    min-width: 0;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-sm);
}
