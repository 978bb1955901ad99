.notice {
  display: flex;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-tile);
  background: var(--color-accent-soft);
  font-size: 0.9375rem;

  & > svg {
    margin-top: 1px;
    color: var(--icon-color, var(--color-accent));
  }

  & > div {
    flex: 1;
    min-width: 0;
  }
}

.success {
  --icon-color: var(--color-success);
}

.warning {
  --icon-color: var(--color-warning);
  background: var(--color-warning-soft);
}

.danger {
  --icon-color: var(--color-danger);
  background: var(--color-danger-soft);
}
