import { computeDistanceM } from '../geo/coordinates';
import { SANTIAGO_CATHEDRAL } from '../geo/outline';
import type { WalkDay } from '../walk/days';
import { buildLegTrack, type Leg } from '../walk/path';

export const COMPOSTELA_MIN_KM = 100;
/** Line ends this close count as joined, and as being at the Cathedral. */
const JOIN_DISTANCE_M = 1000;

export interface CompostelaCheck {
  /** The Pilgrim Office decides: `reached` promises no certificate. */
  outcome: 'reached' | 'tooShort' | 'endsElsewhere';
  /** The last unbroken stretch on foot, by the stages' published lengths. */
  footKm: number;
}

/** Counts back from the end to the last boat leg or gap between stages. */
function measureFinalFootKm(legs: Leg[]): number {
  let footKm = 0;
  let followingStart = null;
  for (const leg of [...legs].reverse()) {
    const track = buildLegTrack(leg);
    const isJoined =
      !followingStart || computeDistanceM(track.at(-1)!, followingStart) < JOIN_DISTANCE_M;
    if (leg.stage.mode === 'boat' || !isJoined) break;
    if (!leg.isReturn) footKm += ((leg.endKm - leg.startKm) * leg.stage.km) / leg.stage.trackKm;
    followingStart = track[0]!;
  }
  return Math.round(footKm * 10) / 10;
}

export function checkCompostela(days: WalkDay[]): CompostelaCheck {
  const footKm = measureFinalFootKm(days.flatMap((day) => day.legs));
  const end = days.at(-1)?.villages.at(-1);
  if (!end || computeDistanceM(end, SANTIAGO_CATHEDRAL) > JOIN_DISTANCE_M) {
    return { outcome: 'endsElsewhere', footKm };
  }
  return { outcome: footKm >= COMPOSTELA_MIN_KM ? 'reached' : 'tooShort', footKm };
}
