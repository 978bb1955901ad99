import type { Resource } from '@vieiro/common/api/types';
import { computeDistanceM, type Coordinate } from '@vieiro/common/geo/coordinates';
import { localizeText } from '@vieiro/common/languages';
import { foldText } from '@vieiro/common/text/foldText';
import { buildResourceSearchText, listSearchPrefixes } from '../searchText';

export interface CareCentre {
  resource: Resource;
  /** Null without a position. */
  distanceM: number | null;
}

export function hasOutOfHoursCare({ category }: Resource): boolean {
  return category === 'out_of_hours' || category === 'emergency_department';
}

/** Sorts by distance from `origin`, or without one by name, ignoring case and accents. */
export function sortCareCentres(resources: Resource[], origin: Coordinate | null): CareCentre[] {
  if (origin) {
    return resources
      .map((resource) => ({ resource, distanceM: computeDistanceM(origin, resource) }))
      .sort((first, second) => first.distanceM - second.distanceM);
  }
  return resources
    .map((resource) => ({ resource, sortKey: foldText(localizeText(resource.name, 'gl')) }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ resource }) => ({ resource, distanceM: null }));
}

export function searchCareCentres(centres: CareCentre[], query: string): CareCentre[] {
  const prefixes = listSearchPrefixes(query);
  if (prefixes.length === 0) return centres;
  return centres.filter(({ resource }) => {
    const searchText = buildResourceSearchText(resource);
    return prefixes.every((prefix) => searchText.includes(prefix));
  });
}
