.layout {
  display: grid;
  grid-template-columns: 11.5rem minmax(0, 1fr);
  align-items: start;
  gap: var(--space-xxl);
}
.navigation {
  position: sticky;
  top: var(--space-lg);
  display: flex;
  flex-direction: column;
  & > a {
    display: flex;
    flex: none;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--touch-size);
    padding-inline: var(--space-lg) var(--space-md);
    border-radius: var(--radius-pill);
    color: var(--color-text-muted);
    font-size: 0.9375rem;
    font-weight: 600;
    text-decoration: none;
    white-space: nowrap;
    outline-offset: -3px;
  }
  & > a:hover {
    color: var(--color-accent);
  }
  & > a[aria-current] {
    background: var(--color-accent-soft);
    color: var(--color-accent);
  }
  @media (width >= 60rem) {
    & > [data-starts-group] {
      margin-top: var(--space-md);
    }
  }
}
.count {
  margin-left: auto;
  padding-inline: 7px;
  border-radius: var(--radius-pill);
  background: var(--color-highlight);
  color: var(--color-on-highlight);
  font-size: 0.8125rem;
}
@media (width < 60rem) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
    gap: var(--space-xl);
  }
  .navigation {
    position: relative;
    top: 0;
    flex-direction: row;
    gap: var(--space-sm);
    margin: calc(-1 * var(--space-sm)) calc(-1 * var(--space-lg)) 0;
    padding-inline: var(--space-lg);
    overflow-x: auto;
    & > a {
      gap: var(--space-sm);
      border: 1px solid var(--color-border);
      background: var(--color-surface);
    }
  }
}
