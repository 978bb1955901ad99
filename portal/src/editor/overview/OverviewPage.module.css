.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: var(--space-lg);
}
.rows > li {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding-block: var(--space-md);
  border-top: 1px solid var(--color-border);
  & > :first-child {
    flex: 1;
  }
  &:last-child {
    padding-bottom: 0;
  }
  &:has(a:hover) {
    color: var(--color-accent);
  }
  & strong + span {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}
