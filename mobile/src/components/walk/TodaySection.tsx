import { SPACING } from '@vieiro/common/tokens';
import { hasBoatAhead } from '@vieiro/common/walk/days';
import { getUpcomingStartDate } from '@vieiro/common/walk/position';
import { listDayWarnings } from '@vieiro/common/walk/warnings';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWalk } from '../../hooks/walk/useWalk';
import { useDayResources, useDeparture } from '../../hooks/walk/useWalkDay';
import { useWalkProgress } from '../../hooks/walk/useWalkProgress';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { endWalk, selectActiveWalk } from '../../store/walkSlice';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { TodayWeatherWarning } from '../weather/TodayWeatherWarning';
import { DayWarnings } from './DayWarnings';
import { NextServices } from './NextServices';
import { OffRouteNotice } from './OffRouteNotice';
import { TodayCard } from './TodayCard';
import { VillageCheckIn } from './VillageCheckIn';
import { WalkSettingsButton } from './WalkSettingsButton';

const TODAY_SERVICE_KINDS = ['bed', 'food'] as const;

function ActiveDay({ walk }: { walk: LoadedWalk }): ReactNode {
  const { t } = useTranslation('walk');
  const { location, isFarAway, timeMs } = useWalkProgress(walk);
  const day = walk.days[location?.dayIndex ?? 0]!;
  const km = Math.min(location?.km ?? day.startKm, day.endKm);
  const hasArrived = location?.hasArrived ?? false;
  const upcomingDate = getUpcomingStartDate(day, km, timeMs);
  const departure = useDeparture(walk.path, km, timeMs);
  const { items } = useDayResources(walk.path, day);
  const warnings = useMemo(() => {
    if (!items || hasArrived || upcomingDate) return [];
    return listDayWarnings(departure, day, items).filter(({ kind }) => kind !== 'noConfirmedFood');
  }, [day, departure, hasArrived, upcomingDate, items]);

  return (
    <View style={styles.section}>
      <TodayCard {...{ walk, day, departure, hasArrived, upcomingDate }} />
      <OffRouteNotice cue={location?.offRouteCue} />
      {items && !isFarAway && !hasBoatAhead(day, km) && (
        <NextServices
          departure={departure}
          items={items}
          kinds={TODAY_SERVICE_KINDS}
          hasArrived={hasArrived}
        />
      )}
      <TodayWeatherWarning day={day} />
      {isFarAway ? (
        <AppText variant="secondary" color="textMuted">
          {t('today.farAway')}
        </AppText>
      ) : (
        <DayWarnings day={day} warnings={warnings} />
      )}
      <View style={styles.actions}>
        {location && !location.isLive && <VillageCheckIn walk={walk} location={location} />}
        <WalkSettingsButton walk={walk} />
      </View>
    </View>
  );
}

/** The active walk's day. Renders nothing without an active walk. */
export function TodaySection(): ReactNode {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const source = useAppSelector((state) => selectActiveWalk(state)?.source ?? null);
  const walk = useWalk(source).data;
  if (!source || walk === undefined) return null;
  if (walk && walk.days.length > 0) return <ActiveDay walk={walk} />;
  return (
    <Notice
      text={t('today.removed')}
      action={{ label: t('settings.end'), onPress: () => dispatch(endWalk()) }}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
