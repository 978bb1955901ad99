.frame {
  overflow-x: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}
.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  & th {
    height: var(--touch-size);
    padding: 0 var(--space-lg);
    color: var(--color-text-muted);
    font-size: 0.8125rem;
    text-align: left;
    white-space: nowrap;
  }
  & th > button {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
    min-height: var(--touch-size);
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
    outline-offset: -3px;
  }
  & th[aria-sort] {
    color: var(--color-accent);
  }
  & time {
    white-space: nowrap;
  }
  & td {
    padding: 10px var(--space-lg);
  }
  & tbody tr {
    position: relative;
    border-top: 1px solid var(--color-border);
  }
  & tbody tr:has(a:hover, a:active) {
    background: var(--color-background);
  }
}
/* A row becomes a card: its first cell on one line and the others below. */
@media (width < 44rem) {
  .table {
    & tr {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: var(--space-xs) var(--space-md);
      padding-inline: var(--space-lg);
    }
    & thead tr {
      flex-wrap: nowrap;
      overflow-x: auto;
    }
    & tbody tr {
      padding-block: var(--space-md);
      font-size: 0.875rem;
    }
    & :is(th, td) {
      padding: 0;
    }
    & th:not(:has(button)),
    & td:empty {
      display: none;
    }
    & td:first-child {
      width: 100%;
      font-size: 1rem;
    }
  }
}
