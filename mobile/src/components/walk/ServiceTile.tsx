import { adaptColor, SPACING, type ColorName } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** Per unit of font scale. In a narrower window, a third of a row would break a long word. */
const MIN_GRID_WINDOW_WIDTH = 335;

export interface TileStatus {
  text: string;
  color: ColorName;
}

interface ServiceTileProps {
  Icon: LucideIcon;
  /** The light scheme's colour. */
  color: string;
  label: string;
  /** Null when the guide knows no such service. */
  distanceM: number | null;
  status: TileStatus | null;
  onPress?: () => void;
}

/** A third of a wrapping row, or a whole one when that is too narrow. */
export function ServiceTile(props: ServiceTileProps): ReactNode {
  const { Icon, color, label, distanceM, status, onPress } = props;
  const { t } = useTranslation('walk');
  const { formatProximity } = useFormat();
  const { scheme, colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale < MIN_GRID_WINDOW_WIDTH;
  const isKnown = distanceM !== null;
  return (
    <Card accessible onPress={onPress} style={[styles.tile, isWide && styles.wideTile]}>
      <View style={isWide && styles.wideHeader}>
        <View style={styles.name}>
          <Icon size={16} color={isKnown ? adaptColor(color, scheme) : colors.textMuted} />
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {label}
          </AppText>
        </View>
        <AppText
          variant={isKnown ? 'bodyStrong' : 'secondary'}
          color={isKnown ? 'text' : 'textMuted'}
        >
          {isKnown ? formatProximity(distanceM) : t('noneKnown')}
        </AppText>
      </View>
      {status && (
        <AppText variant="caption" color={status.color}>
          {status.text}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: 2,
  },
  wideTile: { flexBasis: '100%', paddingLeft: SPACING.md, paddingRight: SPACING.md },
  wideHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
