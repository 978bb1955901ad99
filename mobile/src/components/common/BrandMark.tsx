import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';

const SCALLOP_RIBS = [-78, -52, -26, 0, 26, 52, 78]
  .map((angleDegrees) => {
    const angle = (angleDegrees * Math.PI) / 180;
    return `M24 35l${19 * Math.sin(angle) * 0.9} ${-22 * Math.cos(angle)}`;
  })
  .join('');

export function BrandMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Svg width={48} height={48} aria-hidden>
        <Rect width={48} height={48} rx={13} fill={colors.hero} />
        <Path d={SCALLOP_RIBS} stroke={colors.highlight} strokeWidth={2.4} strokeLinecap="round" />
      </Svg>
      <AppText variant="display">Vieiro</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
