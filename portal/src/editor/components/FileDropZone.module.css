:where(.zone) {
  border-radius: var(--radius-card);
}
.active {
  --color-surface: var(--color-accent-soft);
  outline: 3px solid var(--color-accent);
  outline-offset: -2px;
}
