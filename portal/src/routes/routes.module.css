.savedRoutes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(21rem, 100%), 1fr));
  gap: var(--space-lg);
}

.savedRoute {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;

  & h2 {
    font-size: 1.0625rem;
  }
}

.builder {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg) var(--space-xl);
}

/* In one column, the map moves up between the kinds and the controls. */
.preview {
  display: contents;
}

.kinds,
.map {
  order: -1;
}

.map {
  height: 18rem;
}

@media (width >= 56rem) {
  .builder {
    grid-template: 'kinds preview' auto 'controls preview' 1fr / 29rem minmax(0, 1fr);
  }

  .kinds {
    grid-area: kinds;
  }

  .controls {
    grid-area: controls;
  }

  .preview {
    display: grid;
    gap: var(--space-lg);
    position: sticky;
    top: var(--space-lg);
    grid-area: preview;
  }

  .map {
    height: clamp(18rem, 100dvh - 31rem, 34rem);
  }
}

.kinds {
  display: flex;
  padding: var(--space-xs);
  border-radius: 26px;
  background: var(--color-surface-variant);

  & label {
    position: relative;
    display: flex;
    flex: 1 1 auto;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-height: var(--touch-size);
    padding-inline: var(--space-sm);
    border-radius: var(--radius-pill);
    color: var(--color-text-muted);
    font-size: 0.875rem;
    font-weight: 600;
  }

  & label:has(:checked) {
    background: var(--color-surface);
    color: var(--color-accent);
  }
}

.dropZone {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-lg);
  border: 2px dashed var(--color-accent);
  border-radius: var(--radius-tile);
  color: var(--color-accent);
  text-align: center;

  &:hover {
    background: var(--color-accent-soft);
  }
}

/* A transparent native input covers its label. */
:is(.kinds label, .dropZone) {
  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  &:has(:focus-visible) {
    outline: 3px solid var(--color-accent);
  }
}

.saveForm {
  align-items: start;

  & > :first-child {
    flex: 1 1 16rem;
  }

  /* The height of the field's label. */
  & > button {
    margin-top: 26px;
  }
}

.list > li + li {
  border-top: 1px solid var(--color-border);
}

.chosenStage,
.day {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  font-size: 0.9375rem;
}

.day {
  padding-block: 10px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.stageName {
  composes: grow;
  padding-block: var(--space-sm);
  line-height: 1.3;
}

.buttons {
  display: flex;
  margin-inline: calc(-1 * var(--space-md));
}

.warning {
  color: var(--color-warning);
}

.number,
.marker,
.startMarker {
  display: grid;
  flex: none;
  place-content: center;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: 0.75rem;
  font-weight: 700;
}

.number {
  width: 28px;
  height: 28px;
}

.map .marker,
.map .startMarker {
  display: grid;
  border: 2px solid var(--color-surface);
}

.map .startMarker {
  border-color: var(--color-on-highlight);
  background: var(--color-highlight);
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: var(--space-md);

  & > div {
    display: flex;
    flex-direction: column-reverse;
    justify-content: flex-end;
  }

  & dd {
    font-size: 1.25rem;
    font-weight: 700;
  }
}

.profile {
  width: 100%;
  height: 90px;

  & path {
    vector-effect: non-scaling-stroke;
  }
}

.profileArea {
  fill: var(--color-accent-soft);
}

.profileLine {
  fill: none;
  stroke: var(--color-accent);
  stroke-width: 2;
  stroke-linejoin: round;
}

.profileStop {
  stroke: var(--color-accent);
  stroke-dasharray: 2 3;
}
