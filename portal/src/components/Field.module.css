.label {
  font-size: 0.875rem;
  font-weight: 600;
}

.control {
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 10px var(--space-md);
  border: 1px solid color-mix(in srgb, var(--color-text-muted) 70%, var(--color-surface));
  border-radius: var(--radius-tile);
  background: var(--color-surface);
  resize: vertical;

  &:focus-visible {
    outline-width: 2px;
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  &:disabled {
    opacity: 0.6;
  }
}

.error {
  color: var(--color-danger);
  font-size: 0.875rem;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--touch-size);
  cursor: pointer;

  & > input {
    flex: none;
    width: 20px;
    height: 20px;
    margin: 0;
  }
}
