/** Other beds, for a pilgrim who finds a lodging full or closed. */
import type { Resource } from '../api/types';
import { LOOK_BACK_KM } from './ahead';
import { listNearestArrivals, type Arrival, type Departure } from './arrival';
import { containsKm, type KmRange, type WalkPath } from './path';
import { placeResources } from './placement';
import { getServiceKind } from './services';

const NEXT_BED_COUNT = 3;
/** Resources at this much of each end of a boat leg are in the port. */
const PORT_LENGTH_KM = 1;

export interface NextBeds {
  ahead: Arrival[];
  behind: Arrival | null;
}

/** Returns the part of the path that can be reached from `km` without a boat. */
function findFootRange(path: WalkPath, km: number): KmRange {
  const range = { startKm: 0, endKm: path.lengthKm };
  for (const leg of path.legs.filter(({ stage }) => stage.mode === 'boat')) {
    const isBeforeBoat = km < (leg.startKm + leg.endKm) / 2;
    if (isBeforeBoat) range.endKm = Math.min(range.endKm, leg.startKm + PORT_LENGTH_KM);
    else range.startKm = Math.max(range.startKm, leg.endKm - PORT_LENGTH_KM);
  }
  return range;
}

/** Leaves out `origin`, the lodging that the pilgrim stands at, and beds known to be closed. */
export function findNextBeds(
  departure: Departure,
  resources: Resource[],
  origin?: Pick<Resource, 'id'>,
): NextBeds {
  const beds = resources.filter(
    (resource) => getServiceKind(resource) === 'bed' && resource.id !== origin?.id,
  );
  const footRange = findFootRange(departure.path, departure.km);
  const items = placeResources(departure.path, beds).filter(({ km }) => containsKm(footRange, km));
  const boundaryKm = departure.km - LOOK_BACK_KM;
  const itemsAhead = items.filter(({ km }) => km >= boundaryKm);
  const itemsBehind = items.filter(({ km }) => km < boundaryKm);
  return {
    ahead: listNearestArrivals(departure, itemsAhead, NEXT_BED_COUNT),
    behind: listNearestArrivals(departure, itemsBehind, 1)[0] ?? null,
  };
}
