:where(.card) {
  padding: clamp(var(--space-lg), 3vw, var(--space-xl));
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

/* A card that is one link. */
.link {
  align-items: center;
  gap: var(--space-md);
  height: 100%;
  padding: var(--space-md);
  color: inherit;
  text-decoration: none;

  &:hover {
    border-color: var(--color-accent);
  }
}
