import { addDays, toMadridTime } from '@vieiro/common/time/madrid';
import { getDestination, type WalkDay } from '@vieiro/common/walk/days';
import type { ReactNode } from 'react';
import { useCurrentDate } from '../../hooks/device/useCurrentTime';
import { useWeather } from '../../hooks/weather/useWeather';
import { WarningNotice } from './WarningNotice';

/** The gravest official warning at the day's destination that starts by tomorrow. */
export function TodayWeatherWarning({ day }: { day: WalkDay }): ReactNode {
  const town = getDestination(day)?.name;
  const { forecast } = useWeather(town ? { town } : null);
  const tomorrow = addDays(useCurrentDate(), 1);
  const warning = forecast?.warnings?.find(
    ({ startsAt }) => toMadridTime(Date.parse(startsAt)).date <= tomorrow,
  );
  return warning ? <WarningNotice warning={warning} town={town} /> : null;
}
