import {
  computeDistanceM,
  listCornersAround,
  type Coordinate,
} from '@vieiro/common/geo/coordinates';
import { useMemo, useState } from 'react';
import { useCurrentPosition } from './useCurrentPosition';
import type { PositionState } from './usePosition';

/** Farther than this from what the map shows, the camera frames both. */
const NEARBY_DISTANCE_M = 5000;
/** About 800 m: half the side of the area that is framed around the position. */
const CLOSE_UP_DEGREES = 0.007;

export interface PositionFocus {
  position: PositionState;
  focusPoints: Coordinate[];
  /** The user has asked for the position since `defaultPoints` last changed. */
  isRequested: boolean;
  showPosition: () => void;
  cancelRequest: () => void;
}

interface FocusRequest {
  defaultPoints: Coordinate[];
  /** The first fix at or after the request. Later fixes move the dot and not the camera. */
  target: Coordinate | null;
}

function listFocusPoints({ defaultPoints, target }: FocusRequest): Coordinate[] {
  if (!target) return defaultPoints;
  const isNearby = defaultPoints.some(
    (point) => computeDistanceM(point, target) < NEARBY_DISTANCE_M,
  );
  if (!isNearby) return [...defaultPoints, target];
  return listCornersAround(target, CLOSE_UP_DEGREES);
}

/** "Show my position" for a map that frames `defaultPoints` until then. */
export function usePositionFocus(defaultPoints: Coordinate[]): PositionFocus {
  const position = useCurrentPosition();
  const [lastRequest, setLastRequest] = useState<FocusRequest | null>(null);
  const request = lastRequest?.defaultPoints === defaultPoints ? lastRequest : null;
  if (request && !request.target && position.fix) {
    setLastRequest({ defaultPoints, target: position.fix });
  }
  return {
    position,
    focusPoints: useMemo(
      () => (request ? listFocusPoints(request) : defaultPoints),
      [defaultPoints, request],
    ),
    isRequested: request !== null,
    showPosition: () => {
      setLastRequest({ defaultPoints, target: null });
      void position.permission.request();
    },
    cancelRequest: () => setLastRequest(null),
  };
}
