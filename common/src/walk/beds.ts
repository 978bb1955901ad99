/** Other beds, for a pilgrim who finds a lodging full or closed. */
import type { Resource } from '../api/types';
import { computeDistanceM } from '../geo/coordinates';
import { listItemsAhead, LOOK_BACK_KM } from './ahead';
import { listNearestArrivals, type Arrival, type Departure } from './arrival';
import { containsKm, type KmRange, type WalkPath } from './path';
import { placeResources, type PathResource } from './placement';
import { getServiceKind } from './services';

const NEXT_BED_COUNT = 3;
/** Lodgings this close along the path are reached directly, without returning to it. */
const SAME_NEIGHBOURHOOD_M = 500;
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

/** Makes the detour to `bed` start at `origin`, which may itself be off the path. */
function addOriginDetour(bed: PathResource, origin: PathResource): PathResource {
  const alongPathM = Math.abs(bed.km - origin.km) * 1000;
  const offsetM =
    alongPathM < SAME_NEIGHBOURHOOD_M
      ? Math.max(0, computeDistanceM(bed.resource, origin.resource) - alongPathM)
      : bed.offsetM + origin.offsetM;
  return { ...bed, offsetM };
}

/** Leaves from `lodging` and omits beds known to be closed. Null if it is not near the path. */
export function findNextBeds(
  conditions: Omit<Departure, 'km'>,
  lodging: Resource,
  resources: Resource[],
): NextBeds | null {
  const { path } = conditions;
  const [origin] = placeResources(path, [lodging]);
  if (!origin) return null;
  const beds = resources.filter(
    (resource) => getServiceKind(resource) === 'bed' && resource.id !== lodging.id,
  );
  const footRange = findFootRange(path, origin.km);
  const items = placeResources(path, beds)
    .filter(({ km }) => containsKm(footRange, km))
    .map((bed) => addOriginDetour(bed, origin));
  const departure = { ...conditions, km: origin.km };
  const itemsBehind = items.filter(({ km }) => km < origin.km - LOOK_BACK_KM);
  return {
    ahead: listNearestArrivals(departure, listItemsAhead(items, origin.km), NEXT_BED_COUNT),
    behind: listNearestArrivals(departure, itemsBehind, 1)[0] ?? null,
  };
}
