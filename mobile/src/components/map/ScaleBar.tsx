import { computeMetersPerPixel, unprojectPoint } from '@vieiro/common/geo/mercator';
import { SPACING } from '@vieiro/common/tokens';
import { Animated, StyleSheet, Text, View } from 'react-native';

import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../styles/theme';
import type { Camera } from '../../utils/map/camera';
import { computeScaleBar } from '../../utils/map/scaleBar';

interface ScaleBarProps {
  camera: Camera;
  /** The map's magnification during a pinch. */
  scale: Animated.Value;
  bottomInset: number;
}

export function ScaleBar({ camera, scale, bottomInset }: ScaleBarProps) {
  const { colors } = useTheme();
  const { distanceUnit, formatNumber } = useFormat();
  const metersPerPixel = computeMetersPerPixel(unprojectPoint(camera).lat, camera.zoom);
  const { value, unit, widthPx } = computeScaleBar(metersPerPixel, distanceUnit);

  return (
    <View aria-hidden style={[styles.container, { bottom: bottomInset + SPACING.md }]}>
      <Text
        testID="map-scale"
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color: colors.textMuted }]}
      >
        {`${formatNumber(value)} ${unit}`}
      </Text>
      <Animated.View
        style={[
          styles.bar,
          { width: widthPx, borderColor: colors.textMuted, transform: [{ scaleX: scale }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  label: { fontSize: 11, marginLeft: 6, marginBottom: -2 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, transformOrigin: 'left' },
});
