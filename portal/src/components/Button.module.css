.button,
.icon {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--touch-size);
  border: 1.5px solid transparent;
  border-radius: var(--radius-pill);
  background: transparent;
  cursor: pointer;
  transition:
    filter 120ms,
    background-color 120ms;

  &:active {
    filter: brightness(0.85);
  }

  &[aria-disabled='true'] {
    opacity: 0.45;
    pointer-events: none;
  }

  &[aria-busy='true'] {
    opacity: 0.85;
  }
}

.button {
  padding: var(--space-sm) 20px;
  font: 700 0.9375rem/1.25 var(--font-title);
  text-align: center;
  text-decoration: none;
}

.icon {
  flex: none;
  width: var(--touch-size);
  padding: 0;
  color: var(--color-text-muted);
}

.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.highlight {
  background: var(--color-highlight);
  color: var(--color-on-highlight);
  outline-color: var(--color-on-hero);
}

.secondary {
  border-color: var(--color-accent);
  color: var(--color-accent);
}

.quiet {
  padding-inline: var(--space-md);
  color: var(--color-accent);
}

.danger {
  border-color: var(--color-danger);
  color: var(--color-danger);
}

@media (hover: hover) {
  :is(.primary, .highlight):hover {
    filter: brightness(1.08);
  }

  :is(.secondary, .quiet, .icon):hover {
    background: var(--color-accent-soft);
  }

  .danger:hover {
    background: var(--color-danger-soft);
  }
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
