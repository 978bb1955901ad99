import type { UseQueryResult } from '@tanstack/react-query';
import type { GuideEvent } from '@vieiro/common/api/types';
import type { IsoDate } from '@vieiro/common/time/madrid';
import { useCallback, useMemo } from 'react';
import { EVENTS_QUERY_KEY, listEvents, syncEvents } from '../../lib/events/eventSync';
import { getEventDates } from '../../utils/eventDates';
import { useContentQuery } from '../content/useContentQuery';
import { useCurrentDate, useCurrentTime } from '../device/useCurrentTime';
import { useFormat } from '../format/useFormat';
import { useRuntime } from '../useRuntime';
import { useRemoteSync } from './useRemoteSync';

export function useEventSync(): void {
  const runtime = useRuntime();
  const sync = useCallback(() => syncEvents(runtime), [runtime]);
  useRemoteSync('events', sync);
}

/** The events that have not ended, by start. */
export function useUpcomingEvents(isEnabled = true): {
  events: GuideEvent[];
  query: UseQueryResult<unknown>;
} {
  const timeMs = useCurrentTime();
  const query = useContentQuery({
    key: [EVENTS_QUERY_KEY],
    sections: ['events'],
    read: listEvents,
    isEnabled,
  });
  const events = useMemo(
    () => query.data?.filter(({ endsAt }) => Date.parse(endsAt) >= timeMs) ?? [],
    [query.data, timeMs],
  );
  return { events, query };
}

/** Returns a function that says when an event is, with the year unless it is the current one. */
export function useFormatEventDate(): (event: GuideEvent) => string {
  const format = useFormat();
  const currentYear = useCurrentDate().slice(0, 4);
  return useCallback(
    (event) => {
      const { first, last } = getEventDates(event);
      const isThisYear = first.startsWith(currentYear) && last.startsWith(currentYear);
      const formatDay = (date: IsoDate) => {
        if (!isThisYear) return format.formatDateWithYear(date);
        return first === last ? format.formatDateWithWeekday(date) : format.formatDate(date);
      };
      const formatTime = (time: string) => format.formatTime(Date.parse(time));
      const [start, end] = event.allDay
        ? [formatDay(first), formatDay(last)]
        : [
            `${formatDay(first)}, ${formatTime(event.startsAt)}`,
            `${first === last ? '' : `${formatDay(last)}, `}${formatTime(event.endsAt)}`,
          ];
      return start === end ? start : `${start} – ${end}`;
    },
    [currentYear, format],
  );
}
