import { PALETTES, type ColorScheme } from '@vieiro/common/tokens';
import type { MapStyleElement } from 'react-native-maps';

/** Google's business icons would be mistaken for the guide's pins. */
const HIDE_BUSINESSES = { featureType: 'poi.business', stylers: [{ visibility: 'off' }] };
const { dark } = PALETTES;

export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: [HIDE_BUSINESSES],
  dark: [
    HIDE_BUSINESSES,
    { elementType: 'geometry', stylers: [{ color: dark.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: dark.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: dark.land }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#3B4C54' }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: dark.border }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: dark.sea }] },
  ],
};
