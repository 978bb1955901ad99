import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { adaptColor, SPACING } from '@vieiro/common/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GaliciaSketch } from '../map/GaliciaSketch';

interface RouteListItemProps {
  name: string;
  detail: string;
  summary: string;
  /** Encoded polyline. */
  geometry: string;
  color: string;
  onPress: () => void;
}

export function RouteListItem({
  name,
  detail,
  summary,
  geometry,
  color,
  onPress,
}: RouteListItemProps): ReactNode {
  const { colors, scheme } = useTheme();
  const lines = useMemo(
    () => [{ points: decodeGeometry(geometry), color: adaptColor(color, scheme) }],
    [color, geometry, scheme],
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <GaliciaSketch lines={lines} size={80} />
      <View style={styles.texts}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
        <AppText variant="secondaryStrong">{summary}</AppText>
      </View>
      <ChevronRight size={20} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
