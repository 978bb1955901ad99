.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-xl) var(--space-xxl);
}

.summary > p {
  text-align: center;
}

@media (width >= 48rem) {
  .form {
    grid-template-columns: minmax(0, 1fr) 19rem;
  }

  .summary {
    position: sticky;
    top: var(--space-lg);
  }
}

.list > li + li {
  border-top: 1px solid var(--color-border);
}

.entry {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding-block: var(--space-md);
}

.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  font-size: 0.9375rem;
}

.cover {
  display: grid;
  grid-template: 59% minmax(0, 1fr) / minmax(0, 1fr);
  width: min(100%, 19rem);
  min-height: 0;
  margin-inline: auto;
  aspect-ratio: 148 / 210;
  overflow: hidden;
  border-radius: 3px 10px 10px 3px;
  background: var(--color-hero);
  box-shadow: 0 10px 28px rgb(0 0 0 / 22%);
  color: var(--color-on-hero);

  & img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  & > div {
    display: flex;
    flex-direction: column;
    gap: var(--space-xs);
    padding: var(--space-xl);
    font-size: 0.8125rem;
  }

  & strong {
    overflow: hidden;
    font: 700 1.25rem/1.3 var(--font-title);
  }

  & small {
    margin-top: auto;
    color: var(--color-on-hero-muted);
  }
}

.book {
  --gap: var(--space-md);

  &:not(:first-child) {
    padding-top: var(--space-lg);
  }

  &:not(:last-child) {
    padding-bottom: var(--space-lg);
  }
}

.thumbnail {
  width: 42px;
  height: 58px;
  padding: var(--space-xs);
  border-radius: 2px 6px 6px 2px;
  background: var(--color-hero);
}

.bookText {
  flex: 1 1 8rem;
  min-width: 0;
}
