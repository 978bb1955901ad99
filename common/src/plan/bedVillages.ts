import type { Resource } from '../api/types';
import { getCalendarDay, getDayIntervals, toDayNumber } from '../schedule/openingHours';
import type { IsoDate } from '../time/madrid';
import { KM_TOLERANCE, type PathVillage, type WalkPath } from '../walk/path';
import { groupByVillage, placeResources } from '../walk/placement';
import { getServiceKind, listVillageServices } from '../walk/services';
import { listStopVillages } from './dayPlan';

export interface BedVillage {
  village: PathVillage;
  beds: Resource[];
}

/** Returns the villages on `path` that have a lodging, in walking order. */
export function listBedVillages(path: WalkPath, resources: Resource[]): BedVillage[] {
  const beds = resources.filter(
    (resource) => getServiceKind(resource) === 'bed' && !resource.reportedClosed,
  );
  return groupByVillage(listStopVillages(path), placeResources(path, beds))
    .map((group) => ({
      village: group.village,
      beds: listVillageServices(group).map(({ resource }) => resource),
    }))
    .filter((bedVillage) => bedVillage.beds.length > 0);
}

/** Returns a test that a lodging is not known to be closed for the whole of `date`. */
export function createInSeasonPredicate(date: IsoDate): (bed: Resource) => boolean {
  const day = getCalendarDay(toDayNumber(date));
  return (bed) => getDayIntervals(bed, day, [])?.length !== 0;
}

/** Counts the lodgings in season on `date` in the village at the path km `km`. */
export function countBedsInSeason(bedVillages: BedVillage[], km: number, date: IsoDate): number {
  const match = bedVillages.find(({ village }) => Math.abs(village.km - km) < KM_TOLERANCE);
  return match?.beds.filter(createInSeasonPredicate(date)).length ?? 0;
}
