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

textarea.control {
  min-height: 4lh;
  max-height: 60dvh;
  field-sizing: content;
}

select.control:not([multiple]) {
  padding-right: 36px;
  background:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%237c8a91' stroke-width='2.5' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E")
      right 10px center / 18px no-repeat,
    var(--color-surface);
  text-overflow: ellipsis;
  appearance: none;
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
