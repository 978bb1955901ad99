.summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  min-height: 10rem;
  padding: var(--space-lg) clamp(var(--space-xl), 3vw, var(--space-xxl));
  border-radius: var(--radius-hero);
  background: var(--color-hero);
  color: var(--color-on-hero);
  & h2 {
    font-size: 1.5rem;
  }
  & p {
    color: var(--color-on-hero-muted);
  }
  & > svg {
    flex: none;
  }
  @media (width < 36rem) {
    padding-block: var(--space-xl);
    & > svg {
      display: none;
    }
  }
}
.rows > li {
  padding-block: var(--space-md);
  border-top: 1px solid var(--color-border);
  &:last-child {
    padding-bottom: 0;
  }
}
