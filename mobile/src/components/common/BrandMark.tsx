import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

/** The paths of the app icon, on a tile of 100 units. */
const SCALLOP_RIBS =
  'M34.4,63.4L14.6,55.0M38.0,58.0L19.6,39.6M43.5,54.3L32.6,28.0M50.0,53.0L50.0,23.5M56.5,54.3L67.4,28.0M62.0,58.0L80.4,39.6M65.6,63.4L85.4,55.0';
const SCALLOP_HINGE =
  'M41.5,71a8.5,8.5 0,0 1,17 0q0,2 -2,2.4l-2.6,0.6a4.2,4.2 0,0 1,-7.8 0l-2.6,-0.6q-2,-0.4 -2,-2.4z';

export function BrandMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Svg width={48} height={48} viewBox="0 0 100 100" aria-hidden>
        <Rect width={100} height={100} rx={26} fill={colors.hero} />
        <Path d={SCALLOP_RIBS} stroke={colors.highlight} strokeWidth={5} strokeLinecap="round" />
        <Path d={SCALLOP_HINGE} fill={colors.highlight} />
      </Svg>
      <AppText variant="display">Vieiro</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
