:where(.frame) {
  height: 24rem;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-hero);
  isolation: isolate;

  /* The frame would clip the map's own focus ring. */
  &:has(> :focus-visible) {
    outline: 3px solid var(--color-accent);
    outline-offset: 2px;
  }
}

.frame .map {
  height: 100%;
  background: var(--color-sea);
  font: inherit;

  & :global(.leaflet-bar) {
    overflow: hidden;
    border: 1px solid var(--color-border);
    border-radius: var(--radius-pill);
  }

  & :global(.leaflet-bar) a {
    width: var(--touch-size);
    height: var(--touch-size);
    border-color: var(--color-border);
    background: var(--color-surface);
    color: var(--color-text);
    line-height: var(--touch-size);
    outline-offset: -8px;
  }

  & :global(.leaflet-control-scale-line) {
    margin: 0 0 var(--space-xs) var(--space-sm);
    border-width: 0 1.5px 1.5px;
    border-color: var(--color-text-muted);
    background: none;
    color: var(--color-text-muted);
    font-size: 0.75rem;
    text-shadow: none;
  }

  & :global(.leaflet-control-attribution) {
    padding: 0 var(--space-lg) 0 var(--space-sm);
    border-top-left-radius: var(--space-sm);
    background: var(--color-surface);
    color: var(--color-text-muted);
    font-size: 0.6875rem;

    & a {
      color: inherit;
      text-decoration: underline;
    }
  }

  & :global(.leaflet-tooltip) {
    padding: 1px var(--space-sm);
    border-color: var(--color-border);
    border-radius: var(--space-sm);
    background: var(--color-surface);
    box-shadow: none;
    color: var(--color-text);
    font-size: 0.8125rem;
    font-weight: 600;

    &::before {
      display: none;
    }
  }

  & :global(.leaflet-interactive):focus:not(:focus-visible) {
    outline: none;
  }
}
