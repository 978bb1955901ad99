import type { GuideEvent } from '@vieiro/common/api/types';
import { toMadridTime, type IsoDate } from '@vieiro/common/time/madrid';

/** Inclusive, in Europe/Madrid. */
export interface DateRange {
  first: IsoDate;
  last: IsoDate;
}

export function getEventDates({ startsAt, endsAt }: GuideEvent): DateRange {
  return {
    first: toMadridTime(Date.parse(startsAt)).date,
    last: toMadridTime(Date.parse(endsAt)).date,
  };
}

export function isEventInRange(event: GuideEvent, range: DateRange): boolean {
  const { first, last } = getEventDates(event);
  return first <= range.last && last >= range.first;
}

/** Returns each YYYY-MM in which one of `events` starts or ends, from `today`'s on. */
export function listEventMonths(events: GuideEvent[], today: IsoDate): string[] {
  const dates = events.map(getEventDates).flatMap(({ first, last }) => [first, last]);
  return [...new Set(dates.filter((date) => date >= today).map((date) => date.slice(0, 7)))].sort();
}
