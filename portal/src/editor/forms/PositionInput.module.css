.map {
  height: 20rem;
  /* A crosshair marks the centre, where Enter puts the pin. */
  & > :focus-visible::after {
    content: '';
    position: absolute;
    inset: calc(50% - 20px);
    z-index: 700;
    background:
      linear-gradient(var(--color-text) 0 0) center / 100% 2px no-repeat,
      linear-gradient(var(--color-text) 0 0) center / 2px 100% no-repeat;
    pointer-events: none;
  }
}
.pin {
  border: 3px solid var(--color-on-highlight);
  border-radius: 50%;
  background: var(--color-highlight);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--color-highlight) 35%, transparent);
}
