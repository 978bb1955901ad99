import type { Stage } from '@vieiro/common/api/types';
import { computeDistanceM } from '@vieiro/common/geo/coordinates';
import type { WalkDay } from '@vieiro/common/walk/days';
import { getPathCoordinate, type WalkPath } from '@vieiro/common/walk/path';

const MAX_JOIN_DISTANCE_M = 2000;

/** Adds `stage` in walking order among the chosen stages of its route, or else at the end. */
export function addStage(stageIds: string[], stage: Stage, stages: Stage[]): string[] {
  if (stageIds.includes(stage.id)) return stageIds;
  const siblings = stageIds.map((id) =>
    stages.find((other) => other.id === id && other.routeId === stage.routeId),
  );
  const laterIndex = siblings.findIndex((sibling) => sibling && sibling.startKm > stage.startKm);
  const index =
    laterIndex >= 0 ? laterIndex : siblings.findLastIndex(Boolean) + 1 || stageIds.length;
  return stageIds.toSpliced(index, 0, stage.id);
}

export function toggleStage(stageIds: string[], stage: Stage, stages: Stage[]): string[] {
  if (stageIds.includes(stage.id)) return stageIds.filter((id) => id !== stage.id);
  return addStage(stageIds, stage, stages);
}

export function moveStage(stageIds: string[], index: number, offset: -1 | 1): string[] {
  return stageIds.toSpliced(index, 1).toSpliced(index + offset, 0, stageIds[index]!);
}

/** Returns the pairs of consecutive days whose lines do not meet. */
export function listGaps(path: WalkPath, days: WalkDay[]): [WalkDay, WalkDay][] {
  return days.slice(1).flatMap((day, index): [WalkDay, WalkDay][] => {
    const [before, after] = [-0.01, 0.01].map((km) => getPathCoordinate(path, day.startKm + km));
    return computeDistanceM(before!, after!) > MAX_JOIN_DISTANCE_M ? [[days[index]!, day]] : [];
  });
}
