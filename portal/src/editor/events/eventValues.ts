import type { Schemas } from '@vieiro/common/api/types';
import { addDays, fromMadridTime, toMadridTime } from '@vieiro/common/time/madrid';
import {
  fillLanguages,
  parseTimeText,
  toNumberText,
  toTimeText,
  parseNumber,
} from '../forms/formValues';

type EventFields = Schemas['EventFields'];
export type EventDraft = Schemas['EventDraft'];
export type EventValues = ReturnType<typeof toFieldValues> & Pick<EventDraft, 'resource'>;

const SECOND_MS = 1000;

function splitTimestamp(timestamp?: string): [date: string, time: string] {
  if (!timestamp) return ['', ''];
  const { date, minuteOfDay } = toMadridTime(Date.parse(timestamp));
  return [date, toTimeText(minuteOfDay)];
}

export function toFieldValues(fields: Partial<EventFields>) {
  const [startDate, startTime] = splitTimestamp(fields.startsAt);
  const [endDate, endTime] = splitTimestamp(fields.endsAt);
  return {
    title: fillLanguages(fields.title),
    description: fillLanguages(fields.description),
    kind: fields.kind ?? 'festival',
    startDate,
    startTime,
    endDate,
    endTime,
    allDay: fields.allDay ?? false,
    dateConfirmed: fields.dateConfirmed ?? true,
    cancelled: fields.cancelled ?? false,
    town: fields.town ?? '',
    lat: toNumberText(fields.lat),
    lng: toNumberText(fields.lng),
  };
}

export function toEventValues(draft: EventDraft | null): EventValues {
  return { ...toFieldValues(draft?.fields ?? {}), resource: draft?.resource ?? null };
}

function toTimeMs(date: string, time: string): number {
  return fromMadridTime({ date, minuteOfDay: parseTimeText(time) });
}

/** An all-day event runs from 00:00:00 to 23:59:59 in Europe/Madrid. */
export function toEventFields({
  resource,
  startDate,
  startTime,
  endDate,
  endTime,
  ...values
}: EventValues): EventFields {
  const startMs = toTimeMs(startDate, values.allDay ? '00:00' : startTime);
  const endMs = values.allDay
    ? toTimeMs(addDays(endDate, 1), '00:00') - SECOND_MS
    : toTimeMs(endDate, endTime);
  return {
    ...values,
    resourceId: resource?.id ?? null,
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(endMs).toISOString(),
    lat: parseNumber(values.lat) ?? NaN,
    lng: parseNumber(values.lng) ?? NaN,
  };
}
