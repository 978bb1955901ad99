import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const HEIGHT_RATIO = 1.8;

/** Fades a photo into the page colour behind the status bar, whose icons follow the theme. */
export function StatusBarScrim(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top * HEIGHT_RATIO;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset="0.45" stopColor={colors.background} stopOpacity={0.65} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
