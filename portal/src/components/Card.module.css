:where(.card) {
  padding: clamp(var(--space-lg), 3vw, var(--space-xl));
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}
