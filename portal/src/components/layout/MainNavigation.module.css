.navigation {
  display: flex;
  gap: var(--space-xs);
}

.link {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--touch-size);
  padding-inline: var(--space-lg);
  border-radius: var(--radius-pill);
  color: var(--color-text-muted);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;

  &:hover {
    color: var(--color-accent);
  }

  &[aria-current='page'] {
    background: var(--color-accent-soft);
    color: var(--color-accent);
  }
}

.signIn {
  order: 1;
}

@media (width < 56rem) {
  .navigation {
    order: 1;
    width: 100%;
  }

  .link {
    flex: 1 1 auto;
    flex-direction: column;
    gap: 0;
    padding: 6px var(--space-xs);
    border-radius: var(--radius-tile);
    font-size: 0.75rem;
    text-align: center;
  }
}
