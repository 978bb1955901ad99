.map {
  height: 20rem;
}
.pin {
  border: 3px solid var(--color-on-highlight);
  border-radius: 50%;
  background: var(--color-highlight);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--color-highlight) 35%, transparent);
}
