import { FALLBACK_LANGUAGES, type Language } from '../languages';
import { getWeekdayIndex, toMadridTime, type IsoDate } from '../time/madrid';

export type DistanceUnit = 'km' | 'mi';

type DateKey = `date.${'short' | 'long' | 'withWeekday' | 'months' | 'weekdays'}`;
export type TranslateDate = (key: DateKey, values?: Record<string, string | number>) => string;

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const NO_BREAK_SPACE = '\u00a0';

export interface Formatter {
  distanceUnit: DistanceUnit;
  /** Converts kilometres to `distanceUnit`. */
  convertKm: (km: number) => number;
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** "22.0 km". */
  formatDistance: (km: number, fractionDigits?: number) => string;
  /** "120 m", "7.1 km" or "27 km", by magnitude. */
  formatProximity: (distanceM: number) => string;
  formatElevation: (elevationM: number) => string;
  /** "4 h 35" or "40 min". */
  formatDuration: (durationMin: number) => string;
  /** "10 €" or "12.50 €". */
  formatPrice: (priceEur: number) => string;
  formatSize: (sizeBytes: number) => string;
  /** "09:05"; wraps past midnight. */
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** The time of day in Europe/Madrid. */
  formatTime: (timeMs: number) => string;
  /** `month` is 1 to 12. */
  formatMonth: (month: number) => string;
  /** `weekdayIndex` 0 is Monday. */
  formatWeekday: (weekdayIndex: number) => string;
  /** "18 May". */
  formatDate: (date: IsoDate) => string;
  formatDateWithYear: (date: IsoDate) => string;
  formatDateWithWeekday: (date: IsoDate) => string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Month and weekday names come from the translations, since a phone or browser may lack Galician data. */
export function createFormatter(
  language: Language,
  distanceUnit: DistanceUnit,
  t: TranslateDate,
): Formatter {
  const isMetric = distanceUnit === 'km';
  const monthNames = t('date.months').split(',');
  const weekdayNames = t('date.weekdays').split(',');
  const numberFormats = new Map<number, Intl.NumberFormat>();

  function formatNumber(value: number, fractionDigits = 0): string {
    const numberFormat =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat([language, ...FALLBACK_LANGUAGES], {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(fractionDigits, numberFormat);
    return numberFormat.format(value);
  }

  function formatQuantity(value: number, unit: string, fractionDigits = 0): string {
    return formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;
  }

  function convertKm(km: number): number {
    return isMetric ? km : km / KM_PER_MILE;
  }

  function formatDistance(km: number, fractionDigits = 1): string {
    return formatQuantity(convertKm(km), distanceUnit, fractionDigits);
  }

  function formatShortLength(lengthM: number, step: number): string {
    const length = isMetric ? lengthM : lengthM / METRES_PER_FOOT;
    return formatQuantity(Math.round(length / step) * step, isMetric ? 'm' : 'ft');
  }

  function formatProximity(distanceM: number): string {
    if (distanceM < (isMetric ? 995 : 160)) return formatShortLength(distanceM, 10);
    return formatDistance(distanceM / 1000, distanceM < 20_000 ? 1 : 0);
  }

  function formatDuration(durationMin: number): string {
    const totalMin = Math.round(durationMin);
    if (totalMin < 60) return formatQuantity(totalMin, 'min');
    const hours = formatQuantity(Math.floor(totalMin / 60), 'h');
    return totalMin % 60 === 0 ? hours : hours + NO_BREAK_SPACE + padTwoDigits(totalMin % 60);
  }

  function formatSize(sizeBytes: number): string {
    return sizeBytes < 1e6
      ? formatQuantity(sizeBytes / 1e3, 'kB')
      : formatQuantity(sizeBytes / 1e6, 'MB', 1);
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return `${padTwoDigits(Math.floor(minuteOfDay / 60) % 24)}:${padTwoDigits(minuteOfDay % 60)}`;
  }

  function formatMonth(month: number): string {
    return monthNames[month - 1] ?? '';
  }

  function formatWeekday(weekdayIndex: number): string {
    return weekdayNames[weekdayIndex] ?? '';
  }

  function formatDate(date: IsoDate): string {
    const month = formatMonth(Number(date.slice(5, 7)));
    return t('date.short', { day: Number(date.slice(8, 10)), month });
  }

  return {
    distanceUnit,
    convertKm,
    formatNumber,
    formatDistance,
    formatProximity,
    formatElevation: (elevationM) => formatShortLength(elevationM, 1),
    formatDuration,
    formatPrice: (priceEur) => formatQuantity(priceEur, '€', Number.isInteger(priceEur) ? 0 : 2),
    formatSize,
    formatMinuteOfDay,
    formatTime: (timeMs) => formatMinuteOfDay(toMadridTime(timeMs).minuteOfDay),
    formatMonth,
    formatWeekday,
    formatDate,
    formatDateWithYear: (date) =>
      t('date.long', { date: formatDate(date), year: date.slice(0, 4) }),
    formatDateWithWeekday: (date) =>
      t('date.withWeekday', {
        weekday: formatWeekday(getWeekdayIndex(date)),
        date: formatDate(date),
      }),
  };
}
