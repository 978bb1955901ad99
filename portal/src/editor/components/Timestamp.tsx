import { toMadridTime } from '@vieiro/common/time/madrid';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';

/** Shows an ISO 8601 timestamp in Europe/Madrid. */
export function Timestamp({
  value,
  hasTime = true,
}: {
  value: string;
  hasTime?: boolean;
}): ReactNode {
  const format = useFormat();
  const timeMs = Date.parse(value);
  return (
    <time dateTime={value}>
      {format.formatDateWithYear(toMadridTime(timeMs).date)}
      {hasTime && `, ${format.formatTime(timeMs)}`}
    </time>
  );
}
