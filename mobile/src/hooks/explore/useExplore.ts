import type { UseQueryResult } from '@tanstack/react-query';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResourceFilter } from '../../offline/resourceFilter';
import {
  listCategories,
  searchResources,
  type CategoryEntry,
  type ResourceOrder,
} from '../../offline/resourceSearch';
import { listFirstRouteStageIds } from '../../offline/routes';
import { listCategoryTexts } from '../../utils/explore/categoryTexts';
import type { ExploreListing } from '../../utils/explore/listing';
import { buildRows, filterListings, type ExploreRow } from '../../utils/explore/rows';
import { buildResourceFilter, type ExploreSelection } from '../../utils/explore/selection';
import { useContentQuery } from '../content/useContentQuery';
import { useCurrentTime } from '../device/useCurrentTime';
import { useLiveListings } from '../live/useLiveListings';
import { useStageIdsAheadFirst } from '../walk/useActiveWalk';
import { useFavouriteIds } from './useFavourites';

const FIRST_PAGE_SIZE = 30;
const NO_CATEGORIES: CategoryEntry[] = [];

export interface ExploreResults {
  query: UseQueryResult<unknown>;
  /** Null until the first result. While a new selection is read, the previous rows stay. */
  rows: ExploreRow[] | null;
  totalCount: number;
  filter: ResourceFilter;
  listings: ExploreListing[];
  loadMore: () => void;
}

/** Reading them scans every resource, so the first page of Explore does not wait for that. */
export function useResourceCategories(isEnabled: boolean): CategoryEntry[] {
  const { data } = useContentQuery({
    key: ['categories'],
    sections: ['resources'],
    read: listCategories,
    isEnabled,
  });
  return data ?? NO_CATEGORIES;
}

function useResourceFilter(
  selection: ExploreSelection,
  walkStageIds: string[] | null,
): ResourceFilter {
  const { t } = useTranslation(['resource', 'explore']);
  const timeMs = useCurrentTime();
  const favouriteIds = useFavouriteIds();
  const categories = useResourceCategories(selection.query !== '');
  const categoryTexts = useMemo(() => listCategoryTexts(categories, t), [categories, t]);
  return buildResourceFilter(selection, { timeMs, favouriteIds, walkStageIds, categoryTexts });
}

/** The page doubles as the list scrolls, so it is one query and its count cannot disagree. */
function usePageSize(selection: ExploreSelection): [number, (pageSize: number) => void] {
  const [page, setPage] = useState({ selection, size: FIRST_PAGE_SIZE });
  return [
    page.selection === selection ? page.size : FIRST_PAGE_SIZE,
    (size) => setPage({ selection, size }),
  ];
}

/** Sorts by distance from `origin`, or else along the active walk or the guide's first route. */
export function useExploreResults(
  selection: ExploreSelection,
  origin: Coordinate | null,
): ExploreResults {
  const walkStageIds = useStageIdsAheadFirst();
  const filter = useResourceFilter(selection, walkStageIds);
  const [pageSize, setPageSize] = usePageSize(selection);
  const query = useContentQuery({
    key: ['explore', filter, origin ?? walkStageIds, pageSize],
    sections: ['routes', 'resources'],
    keepsPreviousData: true,
    read: async (database) => {
      const order: ResourceOrder = origin
        ? { kind: 'distance', origin }
        : {
            kind: 'route',
            stageIds: walkStageIds ?? (await listFirstRouteStageIds(database)),
          };
      return searchResources(database, filter, order, pageSize);
    },
  });

  // Reading and formatting them would delay the first page, which has no listings.
  const allListings = useLiveListings(selection.query !== '' || selection.types.length > 0);
  const listings = useMemo(
    () => filterListings(allListings, selection, walkStageIds),
    [allListings, selection, walkStageIds],
  );
  const page = query.data;
  const areListingsChosen = selection.types.length > 0;
  const rows = useMemo(
    () => (page ? buildRows(page, listings, { origin, areListingsChosen }) : null),
    [areListingsChosen, listings, origin, page],
  );
  return {
    query,
    rows,
    totalCount: (page?.totalCount ?? 0) + listings.length,
    filter,
    listings,
    loadMore: () => {
      if (page?.resources.length === pageSize && page.totalCount > pageSize)
        setPageSize(pageSize * 2);
    },
  };
}
