import type { Resource } from '@vieiro/common/api/types';
import { computeDistanceM, type Coordinate } from '@vieiro/common/geo/coordinates';
import type { ResourcePage } from '../../offline/resourceSearch';
import { buildSearchText, listSearchPrefixes } from '../searchText';
import type { ExploreListing } from './listing';
import type { ExploreSelection } from './selection';

export type ExploreRow = { id: string; distanceM: number | null } & (
  { kind: 'resource'; resource: Resource } | { kind: 'listing'; listing: ExploreListing }
);

/** Events and offers appear under their own chips, and in a search across all types. */
export function filterListings(
  listings: ExploreListing[],
  { query, types, toggles }: ExploreSelection,
  walkStageIds: string[] | null,
): ExploreListing[] {
  if (toggles.some((toggle) => toggle !== 'myRoute')) return [];
  const prefixes = listSearchPrefixes(query);
  const stageIds = toggles.includes('myRoute') ? walkStageIds : null;
  return listings.filter((listing) => {
    const isTypeIncluded = types.length > 0 ? types.includes(listing.type) : prefixes.length > 0;
    if (!isTypeIncluded) return false;
    if (stageIds && !listing.stageIds.some((stageId) => stageIds.includes(stageId))) return false;
    const searchText = buildSearchText([listing.title, listing.detail]);
    return prefixes.every((prefix) => searchText.includes(prefix));
  });
}

/** Distinct from every resource id. */
export function getListingRowId({ type, id }: ExploreListing): string {
  return `${type}:${id}`;
}

/**
 * With an `origin`, merges listings and resources by distance; a listing beyond the last loaded
 * resource waits for the next page. Without one, chosen listings lead and found ones follow.
 */
export function buildRows(
  { resources, totalCount }: ResourcePage,
  listings: ExploreListing[],
  { origin, areListingsChosen }: { origin: Coordinate | null; areListingsChosen: boolean },
): ExploreRow[] {
  const measureDistance = (point: Coordinate) => origin && computeDistanceM(origin, point);
  const resourceRows = resources.map((resource): ExploreRow => ({
    kind: 'resource',
    id: resource.id,
    distanceM: measureDistance(resource),
    resource,
  }));
  const listingRows = listings.map((listing): ExploreRow => ({
    kind: 'listing',
    id: getListingRowId(listing),
    distanceM: measureDistance(listing),
    listing,
  }));
  const isComplete = resources.length >= totalCount;
  if (!origin) {
    if (areListingsChosen) return [...listingRows, ...resourceRows];
    return isComplete ? [...resourceRows, ...listingRows] : resourceRows;
  }
  const maxDistanceM = isComplete ? Infinity : (resourceRows.at(-1)?.distanceM ?? 0);
  return [...resourceRows, ...listingRows.filter((row) => row.distanceM! <= maxDistanceM)].sort(
    (first, second) => first.distanceM! - second.distanceM!,
  );
}
