import { addDays, DAY_MS, fromMadridTime, HOUR_MS, toMadridTime } from '@vieiro/common/time/madrid';
import type { IsoDate } from '@vieiro/common/time/madrid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { Stepper } from '../common/Stepper';

const USUAL_DEPARTURE_MINUTE = 8 * 60;
const MAX_SHIFT_MS = 7 * DAY_MS;

/** Returns 08:00 on `plannedDate` unless that date has passed, and otherwise the next 08:00. */
export function getUsualDepartureMs(timeMs: number, plannedDate: IsoDate | null): number {
  const { date: today, minuteOfDay } = toMadridTime(timeMs);
  const nextDate = minuteOfDay < USUAL_DEPARTURE_MINUTE ? today : addDays(today, 1);
  const date = plannedDate && plannedDate >= today ? plannedDate : nextDate;
  return fromMadridTime({ date, minuteOfDay: USUAL_DEPARTURE_MINUTE });
}

interface DepartureStepperProps {
  departureMs: number;
  usualDepartureMs: number;
  onChange: (departureMs: number) => void;
}

export function DepartureStepper(props: DepartureStepperProps): ReactNode {
  const { departureMs, usualDepartureMs, onChange } = props;
  const { t } = useTranslation('walk');
  const { formatDateWithWeekday, formatTime } = useFormat();
  const date = formatDateWithWeekday(toMadridTime(departureMs).date);
  return (
    <Stepper
      label={t('departure')}
      value={departureMs}
      valueText={`${date} · ${formatTime(departureMs)}`}
      min={usualDepartureMs - DAY_MS}
      max={usualDepartureMs + MAX_SHIFT_MS}
      step={HOUR_MS}
      onChange={onChange}
    />
  );
}
