import { getPathCoordinate, type WalkPath } from '@vieiro/common/walk/path';
import {
  findCurrentDay,
  getOffRouteCue,
  locateOnPath,
  resolveMarkKm,
  type CurrentDay,
  type OffRouteCue,
} from '@vieiro/common/walk/position';
import { useEffect, useMemo } from 'react';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { getSourceKey, selectActiveWalk, setLastMark, type WalkMark } from '../../store/walkSlice';
import { useCurrentPosition } from '../device/useCurrentPosition';
import { useCurrentTime } from '../device/useCurrentTime';
import type { PositionState } from '../device/usePosition';
import { useAppDispatch, useAppSelector } from '../useAppStore';

/** A coarser fix, such as one from a phone mast, would give a wrong km mark. */
const MAX_ACCURACY_M = 500;
/** The stored mark follows in steps, which spares the storage and ignores a fix's jitter. */
const MARK_STEP_KM = 0.2;
/** Rounding the km mark keeps the lists from being rebuilt for every fix. */
const KM_STEPS_PER_KM = 50;

export interface WalkLocation extends CurrentDay {
  km: number;
  /** False when `km` is the stored mark: the last fix on the route, or the chosen village. */
  isLive: boolean;
  offRouteCue: OffRouteCue | null;
}

export interface WalkProgress {
  /** Null unless the pilgrim is on the walk, or it is the active one. */
  location: WalkLocation | null;
  isActive: boolean;
  /** There is a usable fix, and it is too far from the walk to have a km mark. */
  isFarAway: boolean;
  position: PositionState;
  timeMs: number;
}

export function createWalkMark(path: WalkPath, km: number): WalkMark {
  return { ...getPathCoordinate(path, km), km };
}

/** Follows the pilgrim along `walk`, which must have days, while the screen is visible. */
export function useWalkProgress({ path, days, source }: LoadedWalk): WalkProgress {
  const dispatch = useAppDispatch();
  const position = useCurrentPosition();
  const timeMs = useCurrentTime();
  const storedWalk = useAppSelector(selectActiveWalk);
  const isActive = storedWalk !== null && getSourceKey(storedWalk.source) === getSourceKey(source);
  const { startKm, lastKm } = useMemo(
    () => ({
      startKm: isActive ? resolveMarkKm(path, storedWalk.start) : undefined,
      lastKm: isActive ? resolveMarkKm(path, storedWalk.lastMark) : undefined,
    }),
    [isActive, path, storedWalk],
  );
  const fix = position.fix && position.fix.accuracyM <= MAX_ACCURACY_M ? position.fix : null;
  const projection = fix && locateOnPath(path, fix, lastKm);
  const liveKm = projection && Math.round(projection.km * KM_STEPS_PER_KM) / KM_STEPS_PER_KM;

  useEffect(() => {
    if (liveKm === null || lastKm === undefined) return;
    if (Math.abs(liveKm - lastKm) >= MARK_STEP_KM)
      dispatch(setLastMark(createWalkMark(path, liveKm)));
  }, [dispatch, lastKm, liveKm, path]);

  const km = liveKm ?? lastKm;
  const progress = { isActive, isFarAway: fix !== null && !projection, position, timeMs };
  if (km === undefined) return { ...progress, location: null };
  const currentDay = findCurrentDay(days, km, timeMs, startKm);
  const offRouteCue =
    fix && projection && !currentDay.hasArrived ? getOffRouteCue(path, fix, projection) : null;
  return { ...progress, location: { ...currentDay, km, isLive: liveKm !== null, offRouteCue } };
}
