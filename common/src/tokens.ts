/** Design tokens of the app and the portal. LOOK.md says where each is used. */

export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#F6F3EB',
  surface: '#FFFEFA',
  surfaceVariant: '#EAE4D4',
  text: '#20262B',
  textMuted: '#566168',
  border: '#DDD7C7',
  accent: '#00707A',
  accentSoft: '#DCEBE8',
  onAccent: '#FFFFFF',
  hero: '#00565E',
  onHero: '#FFFFFF',
  onHeroMuted: '#A9F0E6',
  highlight: '#F5C518',
  onHighlight: '#20262B',
  success: '#1F7A3A',
  warning: '#8F5A00',
  warningSoft: '#F6E9C2',
  danger: '#B3261E',
  dangerSoft: '#F6DFD9',
  emergency: '#B3261E',
  land: '#EFEBDD',
  sea: '#C9E1E8',
  scrim: 'rgba(15, 21, 24, 0.62)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0F1518',
  surface: '#182125',
  surfaceVariant: '#243036',
  text: '#E9EFF1',
  textMuted: '#A3B2B9',
  border: '#2B383E',
  accent: '#4FDCCE',
  accentSoft: '#203F40',
  onAccent: '#04222B',
  success: '#6FD08C',
  warning: '#F0B95B',
  warningSoft: '#372E17',
  danger: '#FF8F86',
  dangerSoft: '#3B2222',
  land: '#1B262A',
  sea: '#0C1A22',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The light scheme's colour of each type of listing. Pass it to adaptColor. */
export const TYPE_COLORS = {
  hostel: '#00707A',
  food: '#B25E00',
  lodging: '#6B4FBB',
  attraction: '#84653A',
  amenity: '#2563B8',
  health: '#1F7A3A',
  emergency: '#B3261E',
  event: '#B03A7A',
  offer: '#667300',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, card: 16, hero: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

const DARK_SCHEME_WHITE_RATIO = 0.38;

/** Returns a #RRGGBB content colour, such as a route's, lightened for the dark scheme. */
export function adaptColor(hexColor: string, scheme: ColorScheme): string {
  if (scheme === 'light') return hexColor;
  const channels = [1, 3, 5].map((start) => {
    const value = parseInt(hexColor.slice(start, start + 2), 16);
    return Math.round(value + (255 - value) * DARK_SCHEME_WHITE_RATIO).toString(16);
  });
  return `#${channels.join('')}`;
}
