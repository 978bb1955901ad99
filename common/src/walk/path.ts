/** A walk as one line. A "path km" counts from the start of the walk, in walking direction. */
import type { Stage, Village } from '../api/types';
import { computeDistanceM, type Coordinate } from '../geo/coordinates';
import { buildStageTrack, getCoordinateAtKm } from '../geo/stageTrack';
import type { StageTrack } from '../geo/stageTrack';

/** Village names repeat, so two records are one village only within this distance. */
const SAME_VILLAGE_DISTANCE_M = 1500;
/** Km marks closer than this are equal. */
export const KM_TOLERANCE = 0.001;

export interface KmRange {
  startKm: number;
  endKm: number;
}

/** The part of one stage that is walked between the path km `startKm` and `endKm`. */
export interface Leg extends KmRange {
  stage: Stage;
  /** Km marks of the stage. `fromKm` exceeds `toKm` when the stage is walked backwards. */
  fromKm: number;
  toKm: number;
  /** The way back along a dead end, such as Cape Fisterra. It belongs to no official stage. */
  isReturn: boolean;
}

/** `km` is a path km. */
export interface PathVillage extends Village {
  stageId: string;
}

export interface WalkPath {
  legs: Leg[];
  villages: PathVillage[];
  lengthKm: number;
}

type StageSlice = Omit<Leg, keyof KmRange>;
type NamedCoordinate = Coordinate & { name: string };

export function isSameVillage(first: NamedCoordinate, second: NamedCoordinate): boolean {
  return first.name === second.name && computeDistanceM(first, second) < SAME_VILLAGE_DISTANCE_M;
}

function findInnerVillage(stage: Stage, target: Village | undefined): Village | undefined {
  return target && stage.villages.slice(1, -1).find((village) => isSameVillage(village, target));
}

/** A stage that is joined midway starts there; one that is left midway is walked back to there. */
function listStageSlices(stages: Stage[]): StageSlice[] {
  return stages.flatMap((stage, index) => {
    const previousStage = stages[index - 1];
    const slice = { stage, fromKm: 0, toKm: stage.trackKm, isReturn: false };
    if (!previousStage) return [slice];
    const junction = findInnerVillage(stage, previousStage.villages.at(-1));
    if (junction) return [{ ...slice, fromKm: junction.km }];
    const fork = findInnerVillage(previousStage, stage.villages[0]);
    if (!fork) return [slice];
    const fromKm = previousStage.trackKm;
    return [{ stage: previousStage, fromKm, toKm: fork.km, isReturn: true }, slice];
  });
}

export function toStageKm(leg: Leg, pathKm: number): number {
  return leg.fromKm + Math.sign(leg.toKm - leg.fromKm) * (pathKm - leg.startKm);
}

export function toPathKm(leg: Leg, stageKm: number): number {
  return leg.startKm + Math.sign(leg.toKm - leg.fromKm) * (stageKm - leg.fromKm);
}

export function containsKm({ startKm, endKm }: KmRange, km: number): boolean {
  return km > startKm - KM_TOLERANCE && km < endKm + KM_TOLERANCE;
}

function listPathVillages(legs: Leg[]): PathVillage[] {
  const villages = legs
    .filter((leg) => !leg.isReturn)
    .flatMap((leg) =>
      leg.stage.villages
        .map((village) => ({ ...village, stageId: leg.stage.id, km: toPathKm(leg, village.km) }))
        .filter((village) => containsKm(leg, village.km))
        .sort((first, second) => first.km - second.km),
    );
  return villages.filter((village, index) => {
    const previous = villages[index - 1];
    return !previous || !isSameVillage(previous, village);
  });
}

/** `stages` are in their published direction and order, also when `isReversed`. */
export function buildWalkPath(stages: Stage[], isReversed = false): WalkPath {
  const forwardSlices = listStageSlices(stages);
  const slices = isReversed
    ? forwardSlices.map((slice) => ({ ...slice, fromKm: slice.toKm, toKm: slice.fromKm })).reverse()
    : forwardSlices;
  let lengthKm = 0;
  const legs = slices.map((slice) => {
    const startKm = lengthKm;
    lengthKm += Math.abs(slice.toKm - slice.fromKm);
    return { ...slice, startKm, endKm: lengthKm };
  });
  return { legs, villages: listPathVillages(legs), lengthKm };
}

/** Returns the legs inside `range`, cut at its ends. */
export function clipLegs(path: WalkPath, range: KmRange): Leg[] {
  const legs: Leg[] = [];
  for (const leg of path.legs) {
    const startKm = Math.max(leg.startKm, range.startKm);
    const endKm = Math.min(leg.endKm, range.endKm);
    if (endKm - startKm < KM_TOLERANCE) continue;
    const fromKm = toStageKm(leg, startKm);
    legs.push({ ...leg, startKm, endKm, fromKm, toKm: toStageKm(leg, endKm) });
  }
  return legs;
}

/** Where two legs meet, returns the earlier one. A `km` outside the path gives the nearer end. */
export function getLegAtKm(path: WalkPath, km: number): Leg {
  const leg = path.legs.find(({ endKm }) => km <= endKm) ?? path.legs.at(-1);
  if (!leg) throw new RangeError(`path has no legs to locate km=${km} on`);
  return leg;
}

const tracksByStage = new WeakMap<Stage, StageTrack>();

function getStageTrack(stage: Stage): StageTrack {
  const track = tracksByStage.get(stage) ?? buildStageTrack(stage);
  tracksByStage.set(stage, track);
  return track;
}

/** Returns the leg's line in walking order, with path km. */
export function buildLegTrack(leg: Leg): StageTrack {
  const track = getStageTrack(leg.stage);
  const innerPoints = track
    .map(({ lat, lng, km }) => ({ lat, lng, km: toPathKm(leg, km) }))
    .filter(({ km }) => km > leg.startKm + KM_TOLERANCE && km < leg.endKm - KM_TOLERANCE);
  return [
    { ...getCoordinateAtKm(track, leg.fromKm), km: leg.startKm },
    ...(leg.fromKm > leg.toKm ? innerPoints.reverse() : innerPoints),
    { ...getCoordinateAtKm(track, leg.toKm), km: leg.endKm },
  ];
}

export function getPathCoordinate(path: WalkPath, km: number): Coordinate {
  const leg = getLegAtKm(path, km);
  return getCoordinateAtKm(getStageTrack(leg.stage), toStageKm(leg, km));
}

export function listVillagesInRange(path: WalkPath, range: KmRange): PathVillage[] {
  return path.villages.filter((village) => containsKm(range, village.km));
}

/** Nearest along the path; undefined if `villages` is empty. */
export function findNearestVillage(villages: PathVillage[], km: number): PathVillage | undefined {
  let nearest = villages[0];
  for (const village of villages) {
    if (Math.abs(village.km - km) < Math.abs(nearest!.km - km)) nearest = village;
  }
  return nearest;
}
