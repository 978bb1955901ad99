import type { Stage } from '../api/types';
import type { IsoDate } from '../time/madrid';
import { isClimbKnown, measureEffort, sampleElevations, type Climb } from './effort';
import { buildWalkPath, clipLegs, KM_TOLERANCE, listVillagesInRange } from './path';
import type { KmRange, Leg, PathVillage, WalkPath } from './path';

/** One day of a walk: an official stage as it is walked, or a day of a plan. */
export interface WalkDay extends KmRange {
  fromName: string;
  toName: string;
  legs: Leg[];
  villages: PathVillage[];
  /** The length shown to pilgrims: the published one for a whole stage, otherwise measured. */
  km: number;
  kmSource: Stage['kmSource'];
  /** `boat` only if no part of the day is on foot. */
  mode: Stage['mode'];
  /** Null if a stage's climb is unknown. */
  climb: Climb | null;
  /** Evenly spaced from `startKm` to `endKm`; may be empty. */
  elevationsM: number[];
  /** Null for a day of a plan. */
  stage: Stage | null;
  /** The day is its whole stage in the published direction, so the stage's figures apply. */
  isAsPublished: boolean;
  /** Null for an official stage. */
  date: IsoDate | null;
}

export interface Walk {
  path: WalkPath;
  days: WalkDay[];
}

export function buildDay(path: WalkPath, range: KmRange): WalkDay {
  const legs = clipLegs(path, range);
  const villages = listVillagesInRange(path, range);
  const { ascentM, descentM, footKm } = measureEffort(path, range);
  return {
    startKm: range.startKm,
    endKm: range.endKm,
    fromName: villages[0]?.name ?? '',
    toName: villages.at(-1)?.name ?? '',
    legs,
    villages,
    km: range.endKm - range.startKm,
    kmSource: 'measured',
    mode: footKm > 0 ? 'foot' : 'boat',
    climb: isClimbKnown(legs)
      ? { ascentM: Math.round(ascentM), descentM: Math.round(descentM) }
      : null,
    elevationsM: sampleElevations(path, range),
    stage: null,
    isAsPublished: false,
    date: null,
  };
}

function buildStageDay(path: WalkPath, leg: Leg): WalkDay {
  const { stage } = leg;
  // Stages that do not join share a km mark, so the villages come from this leg's stage alone.
  const villages = listVillagesInRange(path, leg).filter(({ name }) =>
    stage.villages.some((village) => village.name === name),
  );
  const day = { ...buildDay(path, leg), stage, villages };
  if (stage.trackKm - day.km > KM_TOLERANCE) return day;
  const isForward = leg.fromKm < leg.toKm;
  return {
    ...day,
    fromName: isForward ? stage.fromName : stage.toName,
    toName: isForward ? stage.toName : stage.fromName,
    km: stage.km,
    kmSource: stage.kmSource,
    isAsPublished: isForward,
  };
}

/** Returns the walk whose days are `stages`. A stretch that two of them share counts once. */
export function buildStageWalk(stages: Stage[], isReversed = false): Walk {
  const path = buildWalkPath(stages, isReversed);
  const days = path.legs.filter((leg) => !leg.isReturn).map((leg) => buildStageDay(path, leg));
  return { path, days };
}

export function sumDaysKm(days: WalkDay[]): number {
  return days.reduce((totalKm, day) => totalKm + day.km, 0);
}

/** Returns null if the climb of any day is unknown. */
export function sumDaysAscentM(days: WalkDay[]): number | null {
  if (days.some((day) => day.climb === null)) return null;
  return days.reduce((totalM, day) => totalM + (day.climb?.ascentM ?? 0), 0);
}

/** Returns the ids of the stages that `days` cross, in walking order and each once. */
export function listDayStageIds(days: WalkDay[]): string[] {
  return [...new Set(days.flatMap((day) => day.legs.map((leg) => leg.stage.id)))];
}

/** The village where the night is spent. Fisterra's stage passes it and ends at the cape. */
export function getDestination(day: WalkDay): PathVillage | undefined {
  return (
    day.villages.filter((village) => village.name === day.toName).at(-1) ?? day.villages.at(-1)
  );
}

/** The guide has no timetables, so no time can be estimated across a boat leg. */
export function hasBoatAhead(day: WalkDay, km: number): boolean {
  return day.legs.some((leg) => leg.stage.mode === 'boat' && leg.endKm > km + KM_TOLERANCE);
}
