.saveBar {
  position: sticky;
  bottom: var(--space-sm);
  z-index: 1;
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: 28px;
  background: var(--color-surface);
  box-shadow: 0 4px 20px rgb(0 0 0 / 14%);
}
.saveRow {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  & > p {
    flex: 1;
    padding-left: var(--space-md);
    color: var(--color-text-muted);
    font-size: 0.875rem;
    font-weight: 600;
    line-height: 1.3;
  }
  & > [data-invalid='true'] {
    color: var(--color-danger);
  }
}
/* Keeps the focused control, or the caret of a text area, clear of the bar. */
html:has(.saveBar) {
  scroll-padding-bottom: 10rem;
}
