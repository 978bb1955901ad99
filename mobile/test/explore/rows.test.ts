import type { ExploreListing } from '../../src/utils/explore/listing';
import { buildRows, filterListings } from '../../src/utils/explore/rows';
import {
  EMPTY_SELECTION,
  toggleType,
  type ExploreSelection,
} from '../../src/utils/explore/selection';
import { buildResource } from '../support/contentFixtures';

const ORIGIN = { lat: 42, lng: -8 };

function buildListing(overrides: Partial<ExploreListing>): ExploreListing {
  return {
    id: '1',
    type: 'event',
    title: 'Festa do Queixo',
    detail: 'Festival · Arzúa',
    dateText: '7 March',
    ...ORIGIN,
    stageIds: ['french-6'],
    onPress: jest.fn(),
    ...overrides,
  };
}

const LISTINGS = [
  buildListing({ lat: 42.2 }),
  buildListing({
    type: 'offer',
    title: 'Menú',
    detail: 'Sarria',
    lat: 42.9,
    stageIds: ['french-3'],
  }),
];
const RESOURCES = [
  buildResource({ id: 'near', lat: 42.1, lng: -8 }),
  buildResource({ id: 'far', lat: 42.3, lng: -8 }),
];

it.each<[string, Partial<ExploreSelection>, string[]]>([
  ['nothing is chosen', {}, []],
  ['the offer chip is chosen', { types: ['offer'] }, ['Menú']],
  ['a search names the town', { query: 'arzua' }, ['Festa do Queixo']],
  ['a search is limited to hostels', { query: 'arzua', types: ['hostel'] }, []],
  ['my route is chosen', { types: ['event', 'offer'], toggles: ['myRoute'] }, ['Menú']],
  ['favourites are chosen', { types: ['event'], toggles: ['favourites'] }, []],
])('filters events and offers when %s', (_name, selection, expectedTitles) => {
  const listings = filterListings(LISTINGS, { ...EMPTY_SELECTION, ...selection }, ['french-3']);
  expect(listings.map(({ title }) => title)).toEqual(expectedTitles);
});

it('merges listings into the resources by distance', () => {
  const rows = buildRows({ resources: RESOURCES, totalCount: 2 }, LISTINGS, {
    origin: ORIGIN,
    areListingsChosen: true,
  });
  expect(rows.map(({ id }) => id)).toEqual(['near', 'event:1', 'far', 'offer:1']);
});

it('holds back a listing that is farther than the loaded page', () => {
  const rows = buildRows({ resources: RESOURCES, totalCount: 50 }, LISTINGS, {
    origin: ORIGIN,
    areListingsChosen: true,
  });
  expect(rows.map(({ id }) => id)).toEqual(['near', 'event:1', 'far']);
});

it('drops the categories of a type that is deselected', () => {
  const selection: ExploreSelection = {
    ...EMPTY_SELECTION,
    types: ['food'],
    categories: [{ type: 'food', category: 'cafe' }],
  };
  expect(toggleType(selection, 'food')).toEqual(EMPTY_SELECTION);
});
