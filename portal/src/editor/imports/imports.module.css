.dropZone {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  padding: var(--space-xxl) var(--space-lg) var(--space-lg);
  border: 2px dashed color-mix(in srgb, var(--color-accent) 50%, transparent);
  border-radius: var(--radius-hero);
  background: var(--color-surface);
  text-align: center;
  & > p {
    max-width: 36rem;
  }
  & > a {
    padding-block: var(--space-md);
    font-size: 0.875rem;
  }
}
.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  gap: var(--space-lg) var(--space-md);
  & > div {
    display: flex;
    flex-direction: column-reverse;
    padding-left: var(--space-md);
    border-left: 1px solid var(--color-border);
  }
  & dd {
    font-size: 1.5rem;
    font-weight: 600;
    line-height: 1.2;
  }
}
.problems {
  max-height: 24rem;
  overflow-y: auto;
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  & > li {
    padding-block: var(--space-sm);
    border-top: 1px solid var(--color-border);
  }
}
