import { estimateArrivalMs, type Departure } from '@vieiro/common/walk/arrival';
import { hasBoatAhead, type WalkDay } from '@vieiro/common/walk/days';
import type { PathResource } from '@vieiro/common/walk/placement';
import { getUpcomingStartDate } from '@vieiro/common/walk/position';
import { SERVICE_KINDS } from '@vieiro/common/walk/services';
import { listDayWarnings } from '@vieiro/common/walk/warnings';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { useDeparture } from '../../hooks/walk/useWalkDay';
import type { WalkLocation } from '../../hooks/walk/useWalkProgress';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { AppText } from '../common/AppText';
import { DeferredMount } from '../common/DeferredMount';
import { Notice } from '../common/Notice';
import { AheadTimeline } from './AheadTimeline';
import { DayWarnings } from './DayWarnings';
import { DepartureStepper, getUsualDepartureMs } from './DepartureStepper';
import { NextServices } from './NextServices';
import { VillageCheckIn } from './VillageCheckIn';

interface AheadListsProps {
  day: WalkDay;
  items: PathResource[];
  color: string;
  departure: Departure;
  hasArrived: boolean;
}

function AheadWarnings({
  day,
  items,
  departure,
}: Pick<AheadListsProps, 'day' | 'items' | 'departure'>): ReactNode {
  return <DayWarnings day={day} warnings={listDayWarnings(departure, day, items)} />;
}

/** Memoised, since the page renders again for every fix and while the profile is scrubbed. */
const AheadLists = memo(function AheadLists({ hasArrived, ...props }: AheadListsProps): ReactNode {
  const { day, items, departure } = props;
  return (
    <>
      {!hasBoatAhead(day, departure.km) && (
        <NextServices
          departure={departure}
          items={items}
          kinds={SERVICE_KINDS}
          hasArrived={hasArrived}
        />
      )}
      <DeferredMount>
        {!hasArrived && <AheadWarnings day={day} items={items} departure={departure} />}
        <AheadTimeline {...props} />
      </DeferredMount>
    </>
  );
});

interface AheadPanelProps extends Omit<AheadListsProps, 'hasArrived'> {
  walk: LoadedWalk;
  /** Null when the pilgrim is not on this day: it is then shown from its start, at a chosen time. */
  location: WalkLocation | null;
  isActive: boolean;
}

export function AheadPanel({ walk, location, isActive, ...listProps }: AheadPanelProps): ReactNode {
  const { day } = listProps;
  const { km, timeMs } = listProps.departure;
  const { t } = useTranslation('walk');
  const { formatDistance, formatTime } = useFormat();
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const upcomingDate = location && getUpcomingStartDate(day, km, timeMs);
  const isUnderway = location !== null && upcomingDate === null;
  const usualDepartureMs = getUsualDepartureMs(timeMs, upcomingDate ?? day.date);
  const departure = useDeparture(
    walk.path,
    km,
    isUnderway ? timeMs : (chosenMs ?? usualDepartureMs),
  );

  function renderOrigin(): ReactNode {
    if (hasBoatAhead(day, km)) return <Notice Icon={Sailboat} text={t('boatLeg')} />;
    if (!isUnderway) {
      return (
        <DepartureStepper
          departureMs={departure.timeMs}
          usualDepartureMs={usualDepartureMs}
          onChange={setChosenMs}
        />
      );
    }
    if (location.hasArrived) return <AppText variant="bodyStrong">{t('today.arrived')}</AppText>;
    const time = formatTime(estimateArrivalMs(departure, day.endKm));
    return (
      <AppText variant="bodyStrong">
        {formatDistance(day.endKm - km)} {t('today.toGo')} · {t('today.arriveAbout', { time })}
      </AppText>
    );
  }

  return (
    <>
      <View>
        {renderOrigin()}
        {isActive && location && !location.isLive && (
          <VillageCheckIn walk={walk} location={location} />
        )}
      </View>
      <AheadLists {...listProps} departure={departure} hasArrived={location?.hasArrived ?? false} />
    </>
  );
}
