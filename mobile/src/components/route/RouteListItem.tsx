import { SPACING } from '@vieiro/common/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GaliciaSketch, type SketchLine } from '../map/GaliciaSketch';

interface RouteListItemProps {
  name: string;
  detail: string;
  summary: string;
  warning?: string;
  /** Keep the array referentially stable. */
  lines: SketchLine[];
  onPress: () => void;
}

export function RouteListItem({
  name,
  detail,
  summary,
  warning,
  lines,
  onPress,
}: RouteListItemProps): ReactNode {
  const { colors } = useTheme();
  const isStacked = useHasLargeText();
  return (
    <Card onPress={onPress} style={[styles.card, !isStacked && styles.row]}>
      <GaliciaSketch lines={lines} size={80} />
      <View style={[styles.texts, !isStacked && styles.fill]}>
        <AppText variant="heading">{name}</AppText>
        {detail !== '' && (
          <AppText variant="secondary" color="textMuted">
            {detail}
          </AppText>
        )}
        {summary !== '' && <AppText variant="secondaryStrong">{summary}</AppText>}
        {warning && (
          <AppText variant="secondaryStrong" color="warning">
            {warning}
          </AppText>
        )}
      </View>
      {!isStacked && <ChevronRight size={20} color={colors.textMuted} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  fill: { flex: 1 },
});
