/** Resources in walking order. */
import type { Resource } from '../api/types';
import { clampValue } from '../geo/plane';
import { clipLegs, findNearestVillage, toPathKm } from './path';
import type { KmRange, Leg, PathVillage, WalkPath } from './path';
import { MAX_OFFSET_M } from './position';

export interface PathResource {
  resource: Resource;
  /** The path km at which the pilgrim leaves the line for the resource. */
  km: number;
  /** The detour from there, one way. */
  offsetM: number;
}

export interface VillageGroup {
  village: PathVillage;
  items: PathResource[];
}

/** What lies past an end of `leg` is reached from that end, by a longer detour. */
function placeOnLeg(leg: Leg, resource: Resource): PathResource | null {
  const placement = resource.placements.find(({ stageId }) => stageId === leg.stage.id);
  if (!placement) return null;
  const unclampedKm = toPathKm(leg, placement.distanceAlongRouteKm - leg.stage.startKm);
  const km = clampValue(unclampedKm, leg.startKm, leg.endKm);
  const overshootM = Math.round(Math.abs(unclampedKm - km) * 100) * 10;
  const offsetM = placement.distanceFromTrackM + overshootM;
  return overshootM === 0 || offsetM <= MAX_OFFSET_M ? { resource, km, offsetM } : null;
}

/** Returns the resources near `range`, each once, or once per pass around a dead end. */
export function placeResources(
  path: WalkPath,
  resources: Resource[],
  range: KmRange = { startKm: 0, endKm: path.lengthKm },
): PathResource[] {
  const itemsByKey = new Map<string, PathResource>();
  let passIndex = 0;
  for (const leg of clipLegs(path, range)) {
    if (leg.isReturn) {
      passIndex++;
      continue;
    }
    for (const resource of resources) {
      const item = placeOnLeg(leg, resource);
      if (!item) continue;
      const key = `${passIndex}/${resource.id}`;
      if (item.offsetM < (itemsByKey.get(key)?.offsetM ?? Infinity)) itemsByKey.set(key, item);
    }
  }
  return [...itemsByKey.values()].sort(
    (first, second) => first.km - second.km || first.offsetM - second.offsetM,
  );
}

/** Returns one group per village, which holds the items that are nearest to it along the path. */
export function groupByVillage(villages: PathVillage[], items: PathResource[]): VillageGroup[] {
  const itemsByVillage = new Map(villages.map((village) => [village, [] as PathResource[]]));
  for (const item of items) {
    const village = findNearestVillage(villages, item.km);
    if (village) itemsByVillage.get(village)?.push(item);
  }
  return [...itemsByVillage].map(([village, villageItems]) => ({ village, items: villageItems }));
}

export function getDistanceFromVillageKm(village: PathVillage, item: PathResource): number {
  return Math.abs(item.km - village.km) + item.offsetM / 1000;
}
