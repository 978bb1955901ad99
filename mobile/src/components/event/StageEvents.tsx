import { addDays } from '@vieiro/common/time/madrid';
import { listDayStageIds, type WalkDay } from '@vieiro/common/walk/days';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentDate } from '../../hooks/device/useCurrentTime';
import { useUpcomingEvents } from '../../hooks/live/useEvents';
import { useEventListings } from '../../hooks/live/useLiveListings';
import { isEventInRange } from '../../utils/eventDates';
import { ListGroup } from '../common/ListGroup';
import { ListingRow } from '../explore/ListingRow';

const MAX_EVENT_COUNT = 4;
/** Without a planned date, the pilgrim is taken to walk the stage within this many days. */
const UNPLANNED_RANGE_DAYS = 60;

/** The events within 2 km of the day's stages when it is walked. Renders nothing without any. */
export const StageEvents = memo(function StageEvents({ day }: { day: WalkDay }): ReactNode {
  const { t } = useTranslation('listings');
  const stageIds = listDayStageIds([day]);
  const today = useCurrentDate();
  const range =
    day.date && day.date >= today
      ? { first: addDays(day.date, -1), last: addDays(day.date, 1) }
      : { first: today, last: addDays(today, UNPLANNED_RANGE_DAYS) };
  const events = useUpcomingEvents()
    .events.filter((event) => event.stageIds.some((stageId) => stageIds.includes(stageId)))
    .filter((event) => isEventInRange(event, range));
  const listings = useEventListings(events.slice(0, MAX_EVENT_COUNT));
  if (listings.length === 0) return null;
  return (
    <ListGroup title={t('events.onStage')}>
      {listings.map((listing) => (
        <ListingRow key={listing.id} listing={listing} hasDivider={false} />
      ))}
    </ListGroup>
  );
});
