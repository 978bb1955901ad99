import { capitalizeText } from '@vieiro/common/text/capitalizeText';
import { addDays, getWeekdayIndex, toMadridTime, type IsoDate } from '@vieiro/common/time/madrid';
import { useTranslation } from 'react-i18next';
import type { WeatherWarning } from '../../utils/weather/forecast';
import { useCurrentDate } from '../device/useCurrentTime';
import { useFormat } from '../format/useFormat';

const UNKNOWN_VALUE = '–';
const KMH_PER_MS = 3.6;

export interface WeatherFormatter {
  formatTemperature: (tempC: number | null) => string;
  formatWind: (windMs: number | null) => string;
  formatRain: (precipMm: number | null) => string;
  /** "Today", "Tomorrow" or the weekday. */
  formatDayName: (date: IsoDate) => string;
  /** The time alone if it is today, else with its date. */
  formatMoment: (timeMs: number) => string;
  formatWarningPeriod: (warning: WeatherWarning) => string;
}

export function useWeatherFormat(): WeatherFormatter {
  const { t } = useTranslation('weather');
  const format = useFormat();
  const today = useCurrentDate();

  function formatDayName(date: IsoDate): string {
    if (date === today) return t('today');
    if (date === addDays(today, 1)) return t('tomorrow');
    const weekday = format.formatWeekday(getWeekdayIndex(date));
    return capitalizeText(weekday);
  }

  return {
    formatDayName,
    // `|| 0` turns the negative zero of -0.4 into 0.
    formatTemperature: (tempC) =>
      tempC === null ? UNKNOWN_VALUE : `${format.formatNumber(Math.round(tempC) || 0)}°`,
    formatWind(windMs) {
      if (windMs === null) return UNKNOWN_VALUE;
      const speed = format.formatNumber(format.convertKm(windMs * KMH_PER_MS));
      return `${speed}\u00a0${format.distanceUnit === 'km' ? 'km/h' : 'mph'}`;
    },
    formatRain: (precipMm) =>
      precipMm === null ? UNKNOWN_VALUE : `${format.formatNumber(precipMm, 1)}\u00a0mm`,
    formatMoment(timeMs) {
      const { date } = toMadridTime(timeMs);
      const time = format.formatTime(timeMs);
      return date === today ? time : `${format.formatDate(date)}, ${time}`;
    },
    formatWarningPeriod({ startsAt, endsAt }) {
      const [startMs, endMs] = [Date.parse(startsAt), Date.parse(endsAt)];
      const startDate = toMadridTime(startMs).date;
      // A warning that ends at midnight belongs to the day before.
      const isOneDay = toMadridTime(endMs - 1).date === startDate;
      const endDay = isOneDay ? '' : `${formatDayName(toMadridTime(endMs).date)} `;
      return t('warning.period', {
        start: `${formatDayName(startDate)} ${format.formatTime(startMs)}`,
        end: endDay + format.formatTime(endMs),
      });
    },
  };
}
