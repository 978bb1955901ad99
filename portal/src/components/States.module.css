.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  max-width: 30rem;
  margin-inline: auto;
  padding-block: 48px;
  text-align: center;

  & > :is(a, button) {
    margin-top: var(--space-sm);
  }
}

.drawing {
  width: 220px;
  margin-bottom: var(--space-sm);
  border-radius: 50%;
  background: var(--color-accent-soft);
}

.arrow {
  fill: none;
  stroke: var(--color-highlight);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.skeleton {
  height: 96px;
  border-radius: var(--radius-card);
  background: var(--color-surface-variant);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
