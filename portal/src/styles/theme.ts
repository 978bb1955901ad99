import { MIN_TOUCH_SIZE, PALETTES, RADIUS, SPACING } from '@vieiro/common/tokens';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function declareVariables(prefix: string, tokens: Record<string, string | number>): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const unit = typeof value === 'number' ? 'px' : '';
      return `--${prefix}-${toKebabCase(name)}: ${value}${unit};`;
    })
    .join('');
}

/** The design tokens as CSS variables, such as `--color-text-muted` and `--space-lg`. */
export const THEME_CSS = `
  :root {
    ${declareVariables('color', PALETTES.light)}
    ${declareVariables('space', SPACING)}
    ${declareVariables('radius', RADIUS)}
    --touch-size: ${MIN_TOUCH_SIZE}px;
  }
  @media (prefers-color-scheme: dark) {
    :root { ${declareVariables('color', PALETTES.dark)} }
  }`;
