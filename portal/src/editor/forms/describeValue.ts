import type { Schemas } from '@vieiro/common/api/types';
import { CHOICE_LABELS, DAY_LABELS, formatCount, getResourceName, MONTH_LABELS } from '../labels';
import { isTextByLanguage, type ScheduleRuleValue, type Season } from './formValues';

const EMPTY_LABEL = '(empty)';

/** Returns the value of the form field `name` as one line of text. */
export function describeValue(name: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value == null || value === '') return EMPTY_LABEL;
  if (typeof value !== 'object') return CHOICE_LABELS[name]?.[String(value)] ?? String(value);
  if (Array.isArray(value)) return describeList(name, value) || EMPTY_LABEL;
  if (name === 'season') return describeSeason(value as Season);
  if (name === 'resource') return getResourceName(value as Schemas['ResourceSummary']);
  const texts = isTextByLanguage(value) ? Object.values(value).filter(Boolean) : [];
  return texts.join(' / ') || EMPTY_LABEL;
}

function describeList(name: string, items: unknown[]): string {
  switch (name) {
    case 'schedule':
      return (items as ScheduleRuleValue[]).map(describeScheduleRule).join('; ');
    case 'photos':
      return (items as Schemas['GalleryPhoto'][])
        .map(({ credit }) => `Photo by ${credit}`)
        .join('; ');
    case 'photoUrls':
      return formatCount(items.length, 'photo');
    default:
      return items.map((item) => describeValue(name, item)).join(', ');
  }
}

function describeScheduleRule({ days, intervals, season }: ScheduleRuleValue): string {
  const dayNames = days.map((day) => DAY_LABELS[day]).join(' ');
  const hours = intervals.map(({ start, end }) => `${start}–${end}`).join(', ') || 'closed';
  return `${dayNames} ${hours}${season ? ` (${describeSeason(season)})` : ''}`;
}

function describeSeason({ start, end }: Season): string {
  return [start, end]
    .map(
      (monthDay) =>
        `${Number(monthDay.slice(3))} ${MONTH_LABELS[Number(monthDay.slice(0, 2)) - 1]}`,
    )
    .join(' to ');
}
