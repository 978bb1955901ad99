.filters {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
  & > * {
    flex: 1 1 9rem;
    @media (width >= 36rem) {
      max-width: 16rem;
    }
  }
  & > :has([type='search']) {
    flex: 3 1 18rem;
    max-width: none;
  }
}
.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
}
