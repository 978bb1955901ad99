.layout {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.skipLink {
  position: absolute;
  z-index: 10;
  margin: var(--space-sm);
  padding: var(--space-md);
  border-radius: var(--radius-tile);
  background: var(--color-surface);

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.header {
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.headerContent,
.main {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
  padding-inline: clamp(var(--space-lg), 3vw, var(--space-xxl));
}

.headerContent {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-sm);
  padding-block: 10px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--touch-size);
  margin-right: auto;
  color: inherit;
  font: 700 1.375rem var(--font-title);
  text-decoration: none;
}

.main {
  flex: 1;
  padding-block: clamp(var(--space-xl), 3vw, 40px) 48px;

  &[aria-busy='true'] {
    opacity: 0.5;
    transition: opacity 200ms 200ms;
  }
}

.footer {
  padding: var(--space-xl) var(--space-lg);
  border-top: 1px solid var(--color-border);
  color: var(--color-text-muted);
  font-size: 0.875rem;
  text-align: center;
}
