import { RADIUS, SPACING } from '@vieiro/common/tokens';
import type { ServiceKind } from '@vieiro/common/walk/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useFormat } from '../../hooks/format/useFormat';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { SERVICE_STYLES } from './serviceStyle';

const RING_SIZE = 13;
const LINE_WIDTH = 3;

interface TimelineRowProps {
  title: string;
  distanceKm: number;
  /** Null when no time can be estimated. */
  arrivalMs: number | null;
  kinds: ServiceKind[];
  color: string;
  /** The line under the title, after the time. */
  status?: ReactNode;
  isExpanded?: boolean;
  onPress?: () => void;
}

export function TimelineRow(props: TimelineRowProps): ReactNode {
  const { title, distanceKm, arrivalMs, kinds, color, status, isExpanded, onPress } = props;
  const { t } = useTranslation('walk');
  const { formatDistance, formatTime } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const figures = (
    <View style={isStacked ? styles.inlineFigures : styles.figures}>
      <AppText variant="secondaryStrong">{formatDistance(distanceKm)}</AppText>
      {arrivalMs !== null && (
        <AppText variant="caption" color="textMuted">
          {formatTime(arrivalMs)}
        </AppText>
      )}
    </View>
  );
  const icons = kinds.length > 0 && (
    <View
      role="img"
      aria-label={kinds.map((kind) => t(`services.${kind}`)).join(', ')}
      style={styles.icons}
    >
      {kinds.map((kind) => {
        const { Icon } = SERVICE_STYLES[kind];
        return <Icon key={kind} size={isStacked ? 24 : 17} color={colors.textMuted} />;
      })}
    </View>
  );
  const content = (
    <>
      {!isStacked && figures}
      <View style={styles.rail}>
        <View style={[styles.line, { backgroundColor: color }]} />
        <View style={[styles.ring, { borderColor: color }]} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {status}
        {isStacked && figures}
        {isStacked && icons}
      </View>
      {!isStacked && icons}
    </>
  );
  return onPress ? (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 10 },
  figures: { width: '18%', minWidth: 62, alignItems: 'flex-end' },
  inlineFigures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  rail: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: LINE_WIDTH },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
  icons: { flexDirection: 'row', gap: 6 },
}));
