.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: var(--radius-pill);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.neutral {
  background: var(--color-surface-variant);
  color: var(--color-text-muted);
}
.accent {
  background: var(--color-accent-soft);
  color: var(--color-accent);
}
.warning {
  background: var(--color-warning-soft);
  color: var(--color-warning);
}
.danger {
  background: var(--color-danger-soft);
  color: var(--color-danger);
}
