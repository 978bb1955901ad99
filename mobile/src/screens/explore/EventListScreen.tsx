import type { GuideEvent } from '@vieiro/common/api/types';
import { addDays } from '@vieiro/common/time/madrid';
import { SPACING } from '@vieiro/common/tokens';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ListingList } from '../../components/explore/ListingList';
import { useCurrentDate } from '../../hooks/device/useCurrentTime';
import { useFormat } from '../../hooks/format/useFormat';
import { useUpcomingEvents } from '../../hooks/live/useEvents';
import { useEventListings } from '../../hooks/live/useLiveListings';
import { isEventInRange, listEventMonths, type DateRange } from '../../utils/eventDates';

const ANY_DATE = 'any';
const EVENT_KINDS: GuideEvent['kind'][] = ['festival', 'concert', 'workshop', 'other'];

interface DateOption {
  id: string;
  label: string;
  range?: DateRange;
}

function useDateOptions(events: GuideEvent[]): DateOption[] {
  const { t } = useTranslation(['listings', 'weather']);
  const { formatMonth } = useFormat();
  const today = useCurrentDate();
  const tomorrow = addDays(today, 1);
  return [
    { id: ANY_DATE, label: t('events.anyDate') },
    { id: 'today', label: t('weather:today'), range: { first: today, last: today } },
    { id: 'tomorrow', label: t('weather:tomorrow'), range: { first: tomorrow, last: tomorrow } },
    { id: 'week', label: t('events.week'), range: { first: today, last: addDays(today, 6) } },
    ...listEventMonths(events, today).map((month) => ({
      id: month,
      label: `${formatMonth(Number(month.slice(5)))} ${month.slice(0, 4)}`,
      range: { first: `${month}-01`, last: `${month}-31` },
    })),
  ];
}

export function EventListScreen(): ReactNode {
  const { t } = useTranslation('listings');
  const { events, query } = useUpcomingEvents();
  const dateOptions = useDateOptions(events);
  const [dateId, setDateId] = useState(ANY_DATE);
  const [kind, setKind] = useState<GuideEvent['kind'] | null>(null);
  const range = dateOptions.find(({ id }) => id === dateId)?.range;
  const listings = useEventListings(
    events.filter(
      (event) => (!kind || event.kind === kind) && (!range || isEventInRange(event, range)),
    ),
  );

  function clearFilters(): void {
    setDateId(ANY_DATE);
    setKind(null);
  }

  return (
    <Screen title={t('events.title')} isScrollable={false}>
      {events.length > 0 && (
        <View style={styles.filters}>
          <ChipRow>
            {dateOptions.map(({ id, label }) => (
              <Chip
                key={id}
                role="radio"
                label={label}
                isSelected={id === dateId}
                onPress={() => setDateId(id)}
              />
            ))}
          </ChipRow>
          <ChipRow>
            {EVENT_KINDS.map((value) => (
              <Chip
                key={value}
                label={t(`events.kind.${value}`)}
                isSelected={value === kind}
                onPress={() => setKind(value === kind ? null : value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ListingList
        key={`${dateId}:${kind}`}
        listings={listings}
        query={query}
        emptyState={
          <EmptyState
            Icon={PartyPopper}
            title={t(events.length > 0 ? 'events.noMatch' : 'events.empty')}
            action={
              events.length > 0 ? { label: t('events.all'), onPress: clearFilters } : undefined
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
