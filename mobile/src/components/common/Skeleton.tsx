import { RADIUS, SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { defineStyles } from '../../styles/theme';

const CARD_HEIGHTS = [176, 100, 156];

/** Stands in for a list while it loads. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.block, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.detail]} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Stands in for a column of cards while they load. */
export function CardSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.cards}>
      {CARD_HEIGHTS.map((height) => (
        <View key={height} style={[styles.card, { height }]} />
      ))}
    </View>
  );
}

/** Stands in for a picture while it loads; `style` gives its size. */
export function PhotoSkeleton({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={[styles.card, style]} />
  );
}

const useStyles = defineStyles((colors) => ({
  list: { gap: SPACING.xl, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  block: { backgroundColor: colors.surfaceVariant, borderRadius: RADIUS.tile },
  cards: { gap: SPACING.lg },
  card: { backgroundColor: colors.surfaceVariant, borderRadius: RADIUS.card },
  tile: { width: 56, height: 56 },
  lines: { flex: 1, gap: SPACING.md },
  title: { height: 16, width: '70%' },
  detail: { height: 12, width: '45%' },
}));
