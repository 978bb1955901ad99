.record {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
  text-align: left;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-tile);
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--color-accent);
}
.text {
  display: flex;
  flex-direction: column;
  line-height: 1.35;
  overflow-wrap: anywhere;
  & > strong {
    font-weight: 600;
  }
}
.link {
  color: inherit;
  text-decoration: none;
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
