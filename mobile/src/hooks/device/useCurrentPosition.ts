import { MINUTE_MS } from '@vieiro/common/time/madrid';
import { useCurrentTime } from './useCurrentTime';
import { usePosition, type PositionState } from './usePosition';

/** A walker covers about 200 m in this time. */
const MAX_CURRENT_FIX_AGE_MS = 3 * MINUTE_MS;

/** Like usePosition, except that an old fix counts as no fix. */
export function useCurrentPosition(isEnabled = true): PositionState {
  const position = usePosition(isEnabled);
  const timeMs = useCurrentTime();
  const isOld = position.fix !== null && timeMs - position.fix.timestampMs > MAX_CURRENT_FIX_AGE_MS;
  return isOld ? { ...position, fix: null } : position;
}
