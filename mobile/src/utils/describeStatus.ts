import type { ResourceStatus, StatusChange } from '@vieiro/common/schedule/status';
import { getWeekdayIndex } from '@vieiro/common/time/madrid';
import type { ColorName } from '@vieiro/common/tokens';
import type { TFunction } from 'i18next';
import type { Formatter } from '@vieiro/common/format/createFormatter';

export interface StatusDescription {
  text: string;
  color: ColorName;
}

/** A closing time before this minute of the next day reads as tonight's. */
const NIGHT_END_MIN = 7 * 60;

interface StatusWording {
  /** A hostel's hours are admission hours: guests stay after the door closes. */
  isHostel: boolean;
  t: TFunction<'resource'>;
  format: Formatter;
}

function formatChange({ date, minuteOfDay }: StatusChange, format: Formatter) {
  return {
    time: format.formatMinuteOfDay(minuteOfDay),
    weekday: format.formatWeekday(getWeekdayIndex(date)),
  };
}

function describeOpen(
  closesAt: StatusChange | null,
  { isHostel, t, format }: StatusWording,
): string {
  if (!closesAt) return t('status.alwaysOpen');
  const { dayOffset, minuteOfDay } = closesAt;
  const isTonight = dayOffset === 0 || (dayOffset === 1 && minuteOfDay < NIGHT_END_MIN);
  if (!isTonight) return t('status.openUntilDay', formatChange(closesAt, format));
  return t(isHostel ? 'status.doorCloses' : 'status.openUntil', formatChange(closesAt, format));
}

function describeClosed(
  opensAt: StatusChange | null,
  { t, format }: StatusWording,
): StatusDescription {
  if (!opensAt) return { text: t('status.closed'), color: 'danger' };
  const values = formatChange(opensAt, format);
  if (opensAt.dayOffset === 0) return { text: t('status.opensAt', values), color: 'warning' };
  if (opensAt.dayOffset === 1) return { text: t('status.opensTomorrow', values), color: 'danger' };
  const text =
    opensAt.dayOffset < 7
      ? t('status.opensOnDay', values)
      : t('status.closedUntil', { date: format.formatDate(opensAt.date) });
  return { text, color: 'danger' };
}

export function describeStatus(status: ResourceStatus, wording: StatusWording): StatusDescription {
  const { t, format } = wording;
  switch (status.kind) {
    case 'open':
      return { text: describeOpen(status.closesAt, wording), color: 'success' };
    case 'closed':
      return describeClosed(status.opensAt, wording);
    case 'outOfSeason': {
      const date = format.formatDate(status.reopensOn);
      return { text: t('status.closedUntil', { date }), color: 'danger' };
    }
    case 'reportedClosed':
      return { text: t('status.reportedClosed'), color: 'danger' };
    case 'unknown':
      return { text: t('status.unknown'), color: 'textMuted' };
  }
}
