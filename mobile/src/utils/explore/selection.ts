import type { ResourceCategory, ResourceType } from '@vieiro/common/api/types';
import type { ResourceFilter } from '../../offline/resourceFilter';
import type { CategoryEntry } from '../../offline/resourceSearch';
import { listSearchPrefixes } from '../searchText';
import type { ExploreType } from './listing';

export const EXPLORE_TOGGLES = ['openNow', 'myRoute', 'official', 'favourites'] as const;
export type ExploreToggle = (typeof EXPLORE_TOGGLES)[number];

/** What the pilgrim has typed and chosen. */
export interface ExploreSelection {
  query: string;
  types: ExploreType[];
  /** Each narrows its own type and leaves the other chosen types whole. */
  categories: CategoryEntry[];
  toggles: ExploreToggle[];
}

export const EMPTY_SELECTION: ExploreSelection = {
  query: '',
  types: [],
  categories: [],
  toggles: [],
};

export interface FilterContext {
  timeMs: number;
  favouriteIds: string[];
  /** Null without an active walk. */
  walkStageIds: string[] | null;
  /** Each category's search text in the app's language. */
  categoryTexts: { category: ResourceCategory; searchText: string }[];
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Deselecting a type also deselects its categories. */
export function toggleType(selection: ExploreSelection, type: ExploreType): ExploreSelection {
  return {
    ...selection,
    types: toggleItem(selection.types, type),
    categories: selection.categories.filter((entry) => entry.type !== type),
  };
}

export function toggleCategory(
  selection: ExploreSelection,
  entry: CategoryEntry,
): ExploreSelection {
  const others = selection.categories.filter(({ category }) => category !== entry.category);
  const wasSelected = others.length < selection.categories.length;
  return { ...selection, categories: wasSelected ? others : [...others, entry] };
}

function isResourceType(type: ExploreType): type is ResourceType {
  return type !== 'event' && type !== 'offer';
}

function buildKinds({ types, categories }: ExploreSelection): ResourceFilter['kinds'] {
  if (types.length === 0) return undefined;
  return {
    types: types
      .filter(isResourceType)
      .filter((type) => !categories.some((entry) => entry.type === type)),
    categories: categories.map(({ category }) => category),
  };
}

export function buildResourceFilter(
  selection: ExploreSelection,
  { timeMs, favouriteIds, walkStageIds, categoryTexts }: FilterContext,
): ResourceFilter {
  const { query, toggles } = selection;
  return {
    kinds: buildKinds(selection),
    searchTerms: listSearchPrefixes(query).map((prefix) => ({
      prefix,
      categories: categoryTexts
        .filter(({ searchText }) => searchText.includes(prefix))
        .map(({ category }) => category),
    })),
    openAtMs: toggles.includes('openNow') ? timeMs : undefined,
    isOfficialHostel: toggles.includes('official'),
    resourceIds: toggles.includes('favourites') ? favouriteIds : undefined,
    stageIds: toggles.includes('myRoute') ? (walkStageIds ?? undefined) : undefined,
  };
}
