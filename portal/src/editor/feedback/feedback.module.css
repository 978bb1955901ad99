.message {
  --gap: var(--space-md);
  padding-block: var(--space-lg);
  overflow-wrap: anywhere;
}
.text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.resource {
  position: relative;
}
.comments > li {
  padding-block: var(--space-md);
  border-top: 1px solid var(--color-border);
}
.legend {
  font-size: 0.875rem;
  & > li {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  & span {
    width: 14px;
    height: 14px;
    border-radius: var(--space-xs);
  }
}
.bar {
  display: block;
  width: 100%;
  height: 28px;
  border-radius: var(--space-sm);
  & rect {
    stroke: var(--color-surface);
    stroke-width: 2;
  }
}
.question {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: var(--space-xs) var(--space-md);
  & > svg {
    grid-column: 1 / -1;
  }
  & strong {
    font-size: 1.25rem;
    line-height: 1;
  }
}
.trend {
  width: 100%;
  height: 10px;
  border-radius: var(--radius-pill);
  background: var(--color-surface-variant);
}
