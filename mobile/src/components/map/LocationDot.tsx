import type { Point } from '@vieiro/common/geo/plane';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';

const HALO_SIZE = 32;
const HALO_ALPHA_HEX = '4D';

interface LocationDotProps {
  /** `position` is the pilgrim; `marker` is the point selected on the elevation profile. */
  kind: 'position' | 'marker';
  /** Centres the dot on this point of its parent. */
  point?: Point;
  accessibilityLabel?: string;
}

/** The same dot marks a location on the maps and the elevation profile. */
export function LocationDot({ kind, point, accessibilityLabel }: LocationDotProps) {
  const { colors } = useTheme();
  const isPosition = kind === 'position';
  const dotColors = isPosition
    ? { backgroundColor: colors.highlight, borderColor: colors.onHighlight }
    : { backgroundColor: colors.text, borderColor: colors.surface };
  return (
    <View
      testID={`${kind}-dot`}
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : 'img'}
      aria-label={accessibilityLabel}
      style={[
        styles.halo,
        isPosition && { backgroundColor: colors.highlight + HALO_ALPHA_HEX },
        point && {
          position: 'absolute',
          left: point.x - HALO_SIZE / 2,
          top: point.y - HALO_SIZE / 2,
        },
      ]}
    >
      <View style={[styles.dot, dotColors]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2.5 },
});
