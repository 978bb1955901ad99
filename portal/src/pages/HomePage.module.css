.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-xxl);
}

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1.25fr) minmax(0, 1fr);
  align-items: center;
  gap: var(--space-xxl);
  padding: clamp(var(--space-xl), 3vw, 40px) clamp(var(--space-xl), 5vw, 64px);
  border-radius: var(--radius-hero);
  background: var(--color-hero);
  color: var(--color-on-hero);

  & h1 {
    font-size: clamp(1.625rem, 4.2vw, 2.875rem);
    line-height: 1.2;
    text-wrap: balance;
  }

  & > svg {
    justify-self: center;
    max-width: 100%;
    height: auto;
  }

  & .heroLink {
    --color-accent: var(--color-on-hero-muted);
    --color-accent-soft: rgb(255 255 255 / 10%);
  }
}

.greeting {
  color: var(--color-on-hero-muted);
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.lead {
  max-width: 32rem;
  margin-bottom: var(--space-sm);
  font-size: 1.125rem;
}

.features,
.routes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: var(--space-lg);
}

.feature {
  --gap: var(--space-sm);
}

.featureIcon {
  margin-bottom: var(--space-xs);
  padding: var(--space-md);
  border-radius: var(--radius-tile);
  background: var(--color-accent-soft);
  color: var(--color-accent);
}

.route {
  display: flex;

  & svg {
    flex: none;
  }
}

@media (width < 48rem) {
  .hero {
    grid-template-columns: minmax(0, 1fr);
  }
}
