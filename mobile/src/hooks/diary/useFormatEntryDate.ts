import type { IsoDate } from '@vieiro/common/time/madrid';
import { toDeviceDate } from '../../utils/diary/entry';
import { useFormat } from '../format/useFormat';
import { useServices } from '../useServices';

/** Returns a function that gives "Tuesday 18 May" this year, and "18 May 2026" in another. */
export function useFormatEntryDate(): (date: IsoDate) => string {
  const { formatDateWithWeekday, formatDateWithYear } = useFormat();
  const { clock } = useServices();
  return (date) => {
    const currentYear = toDeviceDate(clock.getTimeMs()).slice(0, 4);
    return date.startsWith(currentYear) ? formatDateWithWeekday(date) : formatDateWithYear(date);
  };
}
