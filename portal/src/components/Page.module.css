.page {
  --gap: var(--space-xl);
}

.narrow {
  max-width: 30rem;
  margin-inline: auto;
}

.back {
  display: flex;
  align-items: center;
  align-self: start;
  min-height: var(--touch-size);
  margin: calc(-1 * var(--space-md)) 0 calc(-1 * var(--space-xs)) calc(-1 * var(--space-xs));
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
