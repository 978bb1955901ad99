import { listDayStageIds, type WalkDay } from '@vieiro/common/walk/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingEvents } from '../../hooks/useEvents';
import { useEventListings } from '../../hooks/useLiveListings';
import { ListGroup } from '../common/ListGroup';
import { ListingRow } from '../explore/ListingRow';

const MAX_EVENT_COUNT = 4;

/** The next events within 2 km of the day's stages. Renders nothing when there are none. */
export function StageEvents({ day }: { day: WalkDay }): ReactNode {
  const { t } = useTranslation('listings');
  const stageIds = listDayStageIds([day]);
  const listings = useEventListings(useUpcomingEvents().events)
    .filter((listing) => listing.stageIds.some((stageId) => stageIds.includes(stageId)))
    .slice(0, MAX_EVENT_COUNT);
  if (listings.length === 0) return null;
  return (
    <ListGroup title={t('events.onStage')}>
      {listings.map((listing) => (
        <ListingRow key={listing.id} listing={listing} hasDivider={false} />
      ))}
    </ListGroup>
  );
}
