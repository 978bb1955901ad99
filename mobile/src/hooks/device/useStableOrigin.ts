import { computeDistanceM, type Coordinate } from '@vieiro/common/geo/coordinates';
import { useState } from 'react';

const MIN_MOVE_M = 30;

/** Follows `position` in steps, so that GPS jitter does not reorder a list under the finger. */
export function useStableOrigin(position: Coordinate | null): Coordinate | null {
  const [origin, setOrigin] = useState<Coordinate | null>(null);
  if (!position) return null;
  if (origin && computeDistanceM(origin, position) < MIN_MOVE_M) return origin;
  const nextOrigin = { lat: position.lat, lng: position.lng };
  setOrigin(nextOrigin);
  return nextOrigin;
}
