/** Distance, climb and time between two km marks of a path. */
import type { Stage } from '../api/types';
import { sampleElevation } from '../geo/elevationProfile';
import { getElevationAtKm } from '../geo/stageTrack';
import { clipLegs, getLegAtKm, toStageKm, type KmRange, type Leg, type WalkPath } from './path';

/** Speed on level ground. The guide's estimated durations use the same values. */
export const DEFAULT_PACE_KMH = 4.5;
const ASCENT_RATE_M_PER_HOUR = 600;
const PROFILE_SAMPLES_PER_KM = 10;

export interface Climb {
  ascentM: number;
  descentM: number;
}

export interface Effort extends Climb {
  /** Boat legs add nothing to this or to the climb. */
  footKm: number;
}

/** Running totals at each elevation sample. */
interface CumulativeClimb {
  ascentsM: number[];
  descentsM: number[];
}

/** Scales the running total to end at `publishedTotalM`, which was measured on the full track. */
function accumulateRises(elevationsM: number[], publishedTotalM?: number | null): number[] {
  let totalM = 0;
  const totalsM = elevationsM.map((elevationM, index) => {
    totalM += Math.max(0, elevationM - (elevationsM[index - 1] ?? elevationM));
    return totalM;
  });
  if (totalM === 0) return [0, publishedTotalM ?? 0];
  return totalsM.map((valueM) => (valueM * (publishedTotalM ?? totalM)) / totalM);
}

const climbsByStage = new WeakMap<Stage, CumulativeClimb>();

function getCumulativeClimb(stage: Stage): CumulativeClimb {
  const climb = climbsByStage.get(stage) ?? {
    ascentsM: accumulateRises(stage.elevationsM, stage.ascentM),
    descentsM: accumulateRises(
      stage.elevationsM.map((elevationM) => -elevationM),
      stage.descentM,
    ),
  };
  climbsByStage.set(stage, climb);
  return climb;
}

function measureLegClimb({ stage, fromKm, toKm }: Leg): Climb {
  const { ascentsM, descentsM } = getCumulativeClimb(stage);
  const measureChangeM = (totalsM: number[]) =>
    Math.abs(
      sampleElevation(totalsM, toKm / stage.trackKm)! -
        sampleElevation(totalsM, fromKm / stage.trackKm)!,
    );
  return fromKm < toKm
    ? { ascentM: measureChangeM(ascentsM), descentM: measureChangeM(descentsM) }
    : { ascentM: measureChangeM(descentsM), descentM: measureChangeM(ascentsM) };
}

export function measureEffort(path: WalkPath, range: KmRange): Effort {
  const effort = { footKm: 0, ascentM: 0, descentM: 0 };
  for (const leg of clipLegs(path, range)) {
    if (leg.stage.mode === 'boat') continue;
    const { ascentM, descentM } = measureLegClimb(leg);
    effort.footKm += leg.endKm - leg.startKm;
    effort.ascentM += ascentM;
    effort.descentM += descentM;
  }
  return effort;
}

export function isClimbKnown(legs: Leg[]): boolean {
  return legs.every(({ stage }) => stage.mode === 'boat' || stage.ascentM != null);
}

/** Naismith's rule. `toKm` may lie behind `fromKm`; `detourKm` is level ground off the path. */
export function estimateDurationMin(
  path: WalkPath,
  { fromKm, toKm, detourKm = 0 }: { fromKm: number; toKm: number; detourKm?: number },
  paceKmh: number,
): number {
  const range = { startKm: Math.min(fromKm, toKm), endKm: Math.max(fromKm, toKm) };
  const { footKm, ascentM, descentM } = measureEffort(path, range);
  const climbM = fromKm <= toKm ? ascentM : descentM;
  return 60 * ((footKm + detourKm) / paceKmh + climbM / ASCENT_RATE_M_PER_HOUR);
}

/** Returns evenly spaced samples over `range`, or none if a stage in it has no elevations. */
export function sampleElevations(path: WalkPath, range: KmRange): number[] {
  const rangePath = { ...path, legs: clipLegs(path, range) };
  const { legs } = rangePath;
  if (legs.length === 0 || legs.some(({ stage }) => stage.elevationsM.length === 0)) return [];
  const lengthKm = range.endKm - range.startKm;
  const stepCount = Math.ceil(lengthKm * PROFILE_SAMPLES_PER_KM);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const km = range.startKm + (lengthKm * index) / stepCount;
    const leg = getLegAtKm(rangePath, km);
    return getElevationAtKm(leg.stage, toStageKm(leg, km))!;
  });
}
