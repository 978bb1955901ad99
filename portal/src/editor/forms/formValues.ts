/** Converts between API values and the values that inputs hold. */
import type { Schemas } from '@vieiro/common/api/types';
import { LANGUAGES, type Language, type LocalizedText } from '@vieiro/common/languages';
import { MINUTES_PER_DAY } from '@vieiro/common/schedule/status';

export type TextByLanguage = Record<Language, string>;
export type Season = Schemas['Season'];

export interface ScheduleRuleValue {
  days: number[];
  /** HH:MM. An end that is not after its start is on the next day. */
  intervals: { start: string; end: string }[];
  season: Season | null;
}

export function fillLanguages(text?: LocalizedText | null): TextByLanguage {
  return Object.fromEntries(LANGUAGES.map((code) => [code, text?.[code] ?? ''])) as TextByLanguage;
}

export function isTextByLanguage(value: unknown): value is LocalizedText {
  return typeof value === 'object' && value !== null && LANGUAGES.some((code) => code in value);
}

export function toNumberText(value?: number | null): string {
  return value?.toString() ?? '';
}

/** Accepts a decimal comma. Blank text is null. */
export function parseNumber(text: string): number | null {
  return text.trim() ? Number(text.replace(',', '.')) : null;
}

export function splitItems(text: string, separator: string): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function toTimeText(minuteOfDay: number): string {
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}

export function parseTimeText(text: string): number {
  return Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
}

export function toScheduleValue(rules?: Schemas['ScheduleRule'][] | null): ScheduleRuleValue[] {
  return (rules ?? []).map(({ days, intervals, season }) => ({
    days,
    intervals: intervals.map(({ startMin, endMin }) => ({
      start: toTimeText(startMin),
      end: toTimeText(endMin),
    })),
    season: season ?? null,
  }));
}

export function toScheduleRules(rules: ScheduleRuleValue[]): Schemas['ScheduleRule'][] {
  return rules.map((rule) => ({
    ...rule,
    intervals: rule.intervals.map(({ start, end }) => ({
      startMin: parseTimeText(start),
      endMin: parseTimeText(end) + (end <= start ? MINUTES_PER_DAY : 0),
    })),
  }));
}

/** Adds or removes `item` and keeps the order of the others. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
