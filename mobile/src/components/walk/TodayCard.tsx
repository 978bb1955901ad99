import { useNavigation } from '@react-navigation/native';
import { clampValue } from '@vieiro/common/geo/plane';
import type { IsoDate } from '@vieiro/common/time/madrid';
import { RADIUS, SPACING } from '@vieiro/common/tokens';
import { estimateArrivalMs, type Departure } from '@vieiro/common/walk/arrival';
import { hasBoatAhead, type WalkDay } from '@vieiro/common/walk/days';
import { measureEffort } from '@vieiro/common/walk/effort';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useWalkName } from '../../hooks/walk/useWalkName';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { defineStyles, useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ElevationProfile } from '../stage/ElevationProfile';

interface TodayCardProps {
  walk: LoadedWalk;
  day: WalkDay;
  departure: Departure;
  hasArrived: boolean;
  /** The date of a day that starts later than today. */
  upcomingDate: IsoDate | null;
}

function useDetailText({ walk, day, departure, hasArrived, upcomingDate }: TodayCardProps): string {
  const { t } = useTranslation(['walk', 'guide']);
  const { formatDistance, formatElevation, formatTime } = useFormat();
  const formatFromTo = useFormatFromTo();
  if (hasArrived) {
    const nextDay = walk.days[walk.days.indexOf(day) + 1];
    if (!nextDay) return t('today.finished');
    return `${t('today.next', { name: formatFromTo(nextDay) })} · ${formatDistance(nextDay.km)}`;
  }
  if (hasBoatAhead(day, departure.km)) return t('guide:byBoat');
  const { ascentM } = measureEffort(walk.path, { startKm: departure.km, endKm: day.endKm });
  const time = formatTime(estimateArrivalMs(departure, day.endKm));
  const facts = [
    day.climb && t('today.climbLeft', { elevation: formatElevation(ascentM) }),
    !upcomingDate && t('today.arriveAbout', { time }),
  ];
  return facts.filter(Boolean).join(' · ');
}

export function TodayCard(props: TodayCardProps): ReactNode {
  const { walk, day, departure, hasArrived, upcomingDate } = props;
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDistance, formatDateWithWeekday } = useFormat();
  const hasLargeText = useHasLargeText();
  const name = useFormatFromTo()(day);
  const detailText = useDetailText(props);
  const dayIndex = walk.days.indexOf(day);
  const lengthKm = day.endKm - day.startKm;
  const walkName = useWalkName()(walk);
  // With large text the card leaves out what it can, so that the services below stay in view.
  const labels = [
    upcomingDate ? formatDateWithWeekday(upcomingDate) : t('today.label'),
    !hasLargeText && walkName,
    t(day.date ? 'today.day' : 'today.stage', { order: dayIndex + 1 }),
  ];
  return (
    <Card
      testID="today-card"
      variant="hero"
      onPress={() => navigation.navigate('WalkDay', { source: walk.source, dayIndex })}
      style={styles.card}
    >
      <View>
        <AppText variant="label" color="onHeroMuted">
          {labels.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="title" color="onHero">
          {name}
        </AppText>
      </View>
      {day.mode === 'foot' && !hasLargeText && (
        <View aria-hidden>
          <ElevationProfile
            elevationsM={day.elevationsM}
            lengthKm={lengthKm}
            color={colors.onHeroMuted}
            height={52}
            positionKm={clampValue(departure.km - day.startKm, 0, lengthKm)}
            accessibilityLabel={name}
          />
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.texts}>
          <AppText color="onHero">
            <AppText variant="figure" color="onHero" style={styles.distance}>
              {hasArrived ? t('today.arrived') : formatDistance(day.endKm - departure.km)}
            </AppText>
            {!hasArrived && ` ${t('today.toGo')}`}
          </AppText>
          {detailText !== '' && (
            <AppText variant="secondary" color="onHero">
              {detailText}
            </AppText>
          )}
        </View>
        {!hasLargeText && (
          <View style={styles.arrow}>
            <ArrowRight size={24} color={colors.onHighlight} />
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  distance: { fontSize: 24, lineHeight: 30 },
  arrow: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.highlight,
  },
}));
