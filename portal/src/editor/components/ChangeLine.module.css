.line {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-md);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  & > strong {
    flex: 0 0 10rem;
    font-weight: 600;
  }
  & > span {
    flex: 1 1 14rem;
  }
  & del {
    color: var(--color-text-muted);
  }
  & ins {
    padding: 1px var(--space-xs);
    border-radius: var(--space-xs);
    background: var(--color-accent-soft);
    text-decoration: none;
  }
}
