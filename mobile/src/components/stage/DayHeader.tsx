import { SPACING } from '@vieiro/common/tokens';
import type { WalkDay } from '@vieiro/common/walk/days';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import { useWalkName } from '../../hooks/walk/useWalkName';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

export const DayHeader = memo(function DayHeader({
  walk,
  day,
}: {
  walk: LoadedWalk;
  day: WalkDay;
}): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDateWithWeekday } = useFormat();
  const localizeText = useLocalizeText();
  const walkName = useWalkName()(walk);
  const name = useFormatFromTo()(day);
  const { stage, date } = day;
  const numbers = { order: walk.days.indexOf(day) + 1, total: walk.days.length };
  const variant = walk.routes
    .find(({ id }) => id === stage?.routeId)
    ?.variants.find(({ id }) => id === stage?.variantId);
  const badgeLabels = [
    date ? formatDateWithWeekday(date) : null,
    day.isAsPublished && stage?.difficulty ? t(`difficulty.${stage.difficulty}`) : null,
    variant ? localizeText(variant.name) : null,
    day.mode === 'boat' ? t('byBoat') : null,
  ].filter((label) => label !== null);
  return (
    <View>
      <AppText variant="label" color="textMuted">
        {walkName} · {t(date ? 'day.position' : 'stage.position', numbers)}
      </AppText>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        {badgeLabels.map((label) => (
          <View key={label} style={styles.badge}>
            <Badge label={label} />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  badge: { maxWidth: '100%' },
});
