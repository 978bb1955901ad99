.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
  gap: var(--space-lg);
  & img {
    width: 100%;
    aspect-ratio: 3 / 2;
    margin-bottom: var(--space-xs);
    border-radius: var(--radius-tile);
    background: var(--color-surface-variant);
    object-fit: cover;
  }
}
.actions {
  display: flex;
  & > :last-child {
    margin-left: auto;
  }
}
