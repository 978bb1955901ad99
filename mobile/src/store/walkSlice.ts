import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import type { RouteChoice } from '@vieiro/common/plan/dayPlan';
import { DEFAULT_PACE_KMH } from '@vieiro/common/walk/effort';

export type WalkSource = RouteChoice | { personalRouteId: string };

/** A point on a walk's line. A content update can shift `km`, so the coordinate has precedence. */
export interface WalkMark extends Coordinate {
  km: number;
}

export interface ActiveWalk {
  source: WalkSource;
  start: WalkMark;
  /** Where the pilgrim last was, by a fix or by their own choice of village. */
  lastMark: WalkMark;
}

interface WalkState {
  activeWalk: ActiveWalk | null;
  paceKmh: number;
}

const initialState: WalkState = { activeWalk: null, paceKmh: DEFAULT_PACE_KMH };

export const walkSlice = createSlice({
  name: 'walk',
  initialState,
  reducers: {
    startWalk(state, { payload }: PayloadAction<Omit<ActiveWalk, 'lastMark'>>) {
      state.activeWalk = { ...payload, lastMark: payload.start };
    },
    setLastMark(state, action: PayloadAction<WalkMark>) {
      if (state.activeWalk) state.activeWalk.lastMark = action.payload;
    },
    replaceWalkSource(state, action: PayloadAction<WalkSource>) {
      if (state.activeWalk) state.activeWalk.source = action.payload;
    },
    endWalk(state) {
      state.activeWalk = null;
    },
    setPace(state, action: PayloadAction<number>) {
      state.paceKmh = action.payload;
    },
  },
  selectors: {
    selectActiveWalk: (state) => state.activeWalk,
    selectWalkedPersonalRouteId: ({ activeWalk }) =>
      activeWalk && 'personalRouteId' in activeWalk.source
        ? activeWalk.source.personalRouteId
        : null,
    selectPaceKmh: (state) => state.paceKmh,
  },
});

export const { startWalk, setLastMark, replaceWalkSource, endWalk, setPace } = walkSlice.actions;
export const { selectActiveWalk, selectWalkedPersonalRouteId, selectPaceKmh } = walkSlice.selectors;

/** Equal for two sources that name the same walk. */
export function getSourceKey(source: WalkSource): string {
  if ('personalRouteId' in source) return source.personalRouteId;
  return [source.routeId, source.variantId, source.isReversed].join('/');
}
