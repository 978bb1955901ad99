/** The services between the pilgrim and the end of the day. */
import { estimateArrival, estimateArrivalMs, isKnownClosed, listNearestArrivals } from './arrival';
import type { Arrival, Departure } from './arrival';
import type { PathVillage } from './path';
import { groupByVillage, type PathResource } from './placement';
import {
  getServiceKind,
  listVillageServices,
  SERVICE_KINDS,
  VILLAGE_RADIUS_KM,
  type ServiceKind,
} from './services';

/** What lies this little behind the pilgrim is still at hand. */
export const LOOK_BACK_KM = 0.1;
/** A service farther from the line than this is not on the way. */
export const MAX_WAYSIDE_DETOUR_M = 500;

/** The least distance between two listed wayside services of one kind. */
const WAYSIDE_SPACING_KM = 1.5;

export interface VillageAhead {
  village: PathVillage;
  distanceKm: number;
  arrivalMs: number;
  /** The village's own services, in walking order. */
  services: PathResource[];
  /** The kinds of which at least one is not known to be closed on arrival. */
  kinds: ServiceKind[];
}

export function listItemsAhead(items: PathResource[], km: number): PathResource[] {
  return items.filter((item) => item.km >= km - LOOK_BACK_KM);
}

function findNearestService(
  departure: Departure,
  items: PathResource[],
  kind: ServiceKind,
  lookBackKm: number,
): Arrival | null {
  const minKm = departure.km - lookBackKm;
  const candidates = items.filter(
    (item) => item.km >= minKm && getServiceKind(item.resource) === kind,
  );
  return listNearestArrivals(departure, candidates, 1)[0] ?? null;
}

/** Returns the nearest service of `kind` ahead that is not known to be closed on arrival. */
export function findNextService(
  departure: Departure,
  items: PathResource[],
  kind: ServiceKind,
): Arrival | null {
  return findNearestService(departure, items, kind, LOOK_BACK_KM);
}

/** For a pilgrim who has arrived: also finds what lies back in the town that they walked through. */
export function findServiceInTown(
  departure: Departure,
  items: PathResource[],
  kind: ServiceKind,
): Arrival | null {
  return findNearestService(departure, items, kind, VILLAGE_RADIUS_KM);
}

export function listVillagesAhead(
  departure: Departure,
  villages: PathVillage[],
  items: PathResource[],
): VillageAhead[] {
  return groupByVillage(villages, items)
    .filter(({ village }) => village.km >= departure.km - LOOK_BACK_KM)
    .map((group) => {
      const { village } = group;
      const services = listVillageServices(group);
      const kinds = SERVICE_KINDS.filter((kind) =>
        services.some(
          (item) =>
            getServiceKind(item.resource) === kind &&
            !isKnownClosed(estimateArrival(departure, item)),
        ),
      );
      const km = Math.max(village.km, departure.km);
      const arrivalMs = estimateArrivalMs(departure, km);
      return { village, distanceKm: km - departure.km, arrivalMs, services, kinds };
    });
}

/** Keeps a city's outskirts short. A closed service never displaces one that may be open. */
function filterServicesBySpacing(arrivals: Arrival[]): Arrival[] {
  const lastKmByGroup = new Map<string, number>();
  return arrivals.filter((arrival) => {
    const group = `${getServiceKind(arrival.resource)}/${isKnownClosed(arrival)}`;
    if (arrival.km - (lastKmByGroup.get(group) ?? -Infinity) < WAYSIDE_SPACING_KM) return false;
    lastKmByGroup.set(group, arrival.km);
    return true;
  });
}

/** Returns the services ahead that lie beside the path and belong to no village. */
export function listWaysideServices(
  departure: Departure,
  villages: PathVillage[],
  items: PathResource[],
): Arrival[] {
  const villageServices = new Set(groupByVillage(villages, items).flatMap(listVillageServices));
  const arrivals = listItemsAhead(items, departure.km)
    .filter((item) => item.offsetM <= MAX_WAYSIDE_DETOUR_M && !villageServices.has(item))
    .filter(({ resource }) => getServiceKind(resource) !== null)
    .map((item) => estimateArrival(departure, item));
  return filterServicesBySpacing(arrivals);
}
