import { RADIUS, SPACING } from '@vieiro/common/tokens';
import type { WalkDay } from '@vieiro/common/walk/days';
import { estimateDurationMin } from '@vieiro/common/walk/effort';
import type { WalkPath } from '@vieiro/common/walk/path';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPaceKmh } from '../../store/walkSlice';
import { defineStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ElevationProfile } from './ElevationProfile';

interface StageListItemProps {
  path: WalkPath;
  day: WalkDay;
  dayNumber: number;
  /** Already adapted to the colour scheme. */
  color: string;
  /** Replaces the sparkline. With large text it goes below the number. */
  trailing?: ReactNode;
  onPress: () => void;
}

function useDayFacts(path: WalkPath, day: WalkDay): string {
  const { t } = useTranslation('guide');
  const { formatDistance, formatElevation, formatDuration } = useFormat();
  const paceKmh = useAppSelector(selectPaceKmh);
  const range = { fromKm: day.startKm, toKm: day.endKm };
  const isOnFoot = day.mode === 'foot';
  const boatLeg = day.legs.find(({ stage }) => stage.mode === 'boat');
  const boatText = boatLeg && formatDistance(boatLeg.endKm - boatLeg.startKm);
  const facts = [
    formatDistance(day.km),
    boatText && (isOnFoot ? t('partByBoat', { distance: boatText }) : t('byBoat')),
    isOnFoot && day.climb && `↑\u00a0${formatElevation(day.climb.ascentM)}`,
    isOnFoot && day.date && formatDuration(estimateDurationMin(path, range, paceKmh)),
    day.isAsPublished && day.stage?.difficulty && t(`difficulty.${day.stage.difficulty}`),
  ];
  return facts.filter(Boolean).join(' · ');
}

/** A stage or a plan's day. `children` follow its figures. */
export function StageListItem({
  path,
  day,
  dayNumber,
  color,
  trailing,
  onPress,
  children,
}: PropsWithChildren<StageListItemProps>): ReactNode {
  const { formatDateWithWeekday } = useFormat();
  const name = useFormatFromTo()(day);
  const facts = useDayFacts(path, day);
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const sparkline = (
    <View aria-hidden style={styles.sparkline}>
      {day.mode === 'boat' ? (
        <Sailboat size={24} color={color} style={styles.boat} />
      ) : (
        <ElevationProfile
          elevationsM={day.elevationsM}
          lengthKm={day.km}
          color={color}
          height={28}
          accessibilityLabel={name}
        />
      )}
    </View>
  );
  return (
    <Touchable onPress={onPress} style={[styles.row, day.date !== null && styles.planRow]}>
      <View style={styles.leading}>
        <View style={[styles.number, { backgroundColor: color }]}>
          <AppText variant="secondaryStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {dayNumber}
          </AppText>
        </View>
        {hasLargeText && trailing}
      </View>
      <View style={styles.texts}>
        {day.date && (
          <AppText variant="label" color="textMuted">
            {formatDateWithWeekday(day.date)}
          </AppText>
        )}
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {facts}
        </AppText>
        {children}
      </View>
      {!hasLargeText && (trailing ?? sparkline)}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: 60,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  planRow: { paddingVertical: SPACING.md },
  leading: { alignItems: 'center', gap: SPACING.md },
  number: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  sparkline: { width: 60 },
  boat: { alignSelf: 'center' },
}));
