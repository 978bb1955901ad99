.switch {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--touch-size);
  padding-inline: var(--space-sm);
  border-radius: var(--radius-pill);
  color: var(--color-text-muted);
  font-size: 0.875rem;
  font-weight: 600;

  &:hover {
    color: var(--color-accent);
  }

  &:has(:focus-visible) {
    outline: 3px solid var(--color-accent);
  }

  & select {
    position: absolute;
    inset: 0;
    width: 100%;
    background: var(--color-surface);
    color: var(--color-text);
    font-size: 1rem;
    opacity: 0;
    cursor: pointer;
  }
}
