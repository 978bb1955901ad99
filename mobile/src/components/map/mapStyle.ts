import type { ColorScheme } from '@vieiro/common/tokens';

export const BORDER_COLORS: Record<
  ColorScheme,
  Record<'municipal' | 'regional' | 'coast', string>
> = {
  light: { municipal: '#DFD9C5', regional: '#C6BFA8', coast: '#B7D3DB' },
  dark: { municipal: '#2A383E', regional: '#3B4C54', coast: '#2C434D' },
};

export const LINE_WIDTH = { normal: 4, muted: 3 };
export const MUTED_LINE_OPACITY = 0.4;
/** Dash and gap lengths. Round caps add one line width to each dash. */
export const LINE_DASH_PATTERN = [5, 8];
