import type { Resource } from '@vieiro/common/api/types';
import { createI18n } from '../../src/i18n/createI18n';
import type { Database } from '../../src/native/services';
import { listFavouriteIds, setFavourite } from '../../src/offline/favourites';
import { installPackage } from '../../src/offline/contentPackage';
import { migrateDatabase } from '../../src/offline/migrateDatabase';
import { MIGRATIONS } from '../../src/offline/migrations';
import { listResourcesNearStages } from '../../src/offline/walkResources';
import {
  listCategories,
  listResourcePoints,
  searchResources,
  type ResourceOrder,
} from '../../src/offline/resourceSearch';
import { listCategoryTexts } from '../../src/utils/explore/categoryTexts';
import {
  buildResourceFilter,
  EMPTY_SELECTION,
  type ExploreSelection,
} from '../../src/utils/explore/selection';
import { buildPackage, buildResource } from '../support/contentFixtures';
import { createEmptyDatabase } from '../support/fakeServices';
import { installContent } from '../support/installContent';

const WALK_STAGE_IDS = ['french-3', 'french-4'];
const ALONG_ROUTE: ResourceOrder = { kind: 'route', stageIds: WALK_STAGE_IDS };
const AFTERNOONS = [{ days: [0, 1, 2, 3, 4, 5, 6], intervals: [{ startMin: 780, endMin: 1320 }] }];

function buildPlace(id: string, overrides: Partial<Resource> = {}) {
  return buildResource({ id, name: { gl: id }, type: 'food', category: 'bar', ...overrides });
}

function placeAt(...marks: [stageId: string, km: number][]) {
  return {
    placements: marks.map(([stageId, km]) => ({
      stageId,
      distanceAlongRouteKm: km,
      distanceFromTrackM: 0,
    })),
  };
}

async function createDatabase(resources: Resource[]) {
  return installContent(await createEmptyDatabase(), { resources });
}

async function search(
  database: Database,
  selection: Partial<ExploreSelection>,
  { order = ALONG_ROUTE, limit = 30 } = {},
) {
  const t = createI18n('de').getFixedT('de', ['resource', 'explore']);
  const filter = buildResourceFilter(
    { ...EMPTY_SELECTION, ...selection },
    {
      timeMs: Date.parse('2027-05-18T14:00+02:00'),
      favouriteIds: await listFavouriteIds(database),
      walkStageIds: WALK_STAGE_IDS,
      categoryTexts: listCategoryTexts(await listCategories(database), t),
    },
  );
  const { resources, totalCount } = await searchResources(database, filter, order, limit);
  return { ids: resources.map(({ id }) => id), totalCount };
}

describe('search', () => {
  const resources = [
    buildPlace('Portomarín'),
    buildPlace('Casa Teodora', { town: 'Arzúa' }),
    buildPlace('O Camiño'),
    buildPlace("L'Esprit"),
    buildPlace('100% Galego'),
    buildPlace('1000 Soles'),
    buildPlace('Burgas', { town: 'Ourense', aliases: ['Orense'] }),
    buildPlace('Botica', { type: 'health', category: 'pharmacy', town: 'Arzúa' }),
    buildPlace('Pavillón', { type: 'emergency', category: 'defibrillator' }),
    buildPlace('Consultorio', { type: 'health', category: 'health_centre' }),
  ];

  it.each([
    ['portomarin', ['Portomarín']],
    ['ARZÚA', ['Botica', 'Casa Teodora']],
    ['camino', ['O Camiño']],
    ['l’esprit', ["L'Esprit"]],
    ['100%', ['100% Galego']],
    ['_', []],
    ['Orense', ['Burgas']],
    ['  teo   casa ', ['Casa Teodora']],
    ['apotheke arzua', ['Botica']],
    ['Arzt', ['Consultorio']],
  ])('finds for %j the resources %j', async (query, expectedIds) => {
    const { ids } = await search(await createDatabase(resources), { query });
    expect(ids.sort()).toEqual(expectedIds);
  });
});

describe('filters', () => {
  const resources = [
    buildPlace('bar', { schedule: AFTERNOONS, ...placeAt(['french-3', 1]) }),
    buildPlace('cafe', { category: 'cafe', schedule: AFTERNOONS, reportedClosed: true }),
    buildPlace('official', { type: 'hostel', category: 'public_hostel', official: true }),
    buildPlace('private', {
      type: 'hostel',
      category: 'private_hostel',
      ...placeAt(['silver-1', 1]),
    }),
    buildPlace('centre', { type: 'health', category: 'health_centre', official: true }),
  ];

  it.each<[string, Partial<ExploreSelection>, string[]]>([
    ['a type', { types: ['hostel'] }, ['official', 'private']],
    [
      'a category, within its own type only',
      { types: ['hostel', 'food'], categories: [{ type: 'food', category: 'cafe' }] },
      ['cafe', 'official', 'private'],
    ],
    ['events alone', { types: ['event'] }, []],
    ['open now, without unknown hours', { toggles: ['openNow'] }, ['bar']],
    ['official hostels', { toggles: ['official'] }, ['official']],
    ['my route', { toggles: ['myRoute'] }, ['bar']],
    ['favourites, when there are none', { toggles: ['favourites'] }, []],
  ])('filters by %s', async (_name, selection, expectedIds) => {
    const { ids } = await search(await createDatabase(resources), selection);
    expect(ids.sort()).toEqual(expectedIds);
  });

  it('counts the matches beyond the page', async () => {
    const { ids, totalCount } = await search(await createDatabase(resources), {}, { limit: 2 });
    expect([ids.length, totalCount]).toEqual([2, 5]);
  });
});

describe('order', () => {
  it('lists the walk in order, each resource once, then other routes, then the rest', async () => {
    const database = await createDatabase([
      buildPlace('remote'),
      buildPlace('silver-late', placeAt(['silver-10', 200])),
      buildPlace('silver-early', placeAt(['silver-2', 30])),
      buildPlace('second-day', placeAt(['french-4', 30])),
      buildPlace('stage-end', placeAt(['french-3', 22], ['french-4', 22])),
      buildPlace('first', placeAt(['french-3', 2])),
    ]);
    expect((await search(database, {})).ids).toEqual([
      'first',
      'stage-end',
      'second-day',
      'silver-early',
      'silver-late',
      'remote',
    ]);
  });

  it('fills the page when an earlier stage has already listed a shared resource', async () => {
    const database = await createDatabase([
      buildPlace('stage-end', placeAt(['french-3', 22], ['french-4', 22])),
      buildPlace('second-day', placeAt(['french-4', 30])),
      buildPlace('beyond-page', placeAt(['french-4', 31])),
    ]);
    expect((await search(database, {}, { limit: 2 })).ids).toEqual(['stage-end', 'second-day']);
  });

  it('sorts by distance, where a degree of longitude is shorter than one of latitude', async () => {
    const database = await createDatabase([
      buildPlace('north', { lat: 42.81, lng: -7.6 }),
      buildPlace('east', { lat: 42.8, lng: -7.588 }),
    ]);
    const order: ResourceOrder = { kind: 'distance', origin: { lat: 42.8, lng: -7.6 } };
    expect((await search(database, {}, { order })).ids).toEqual(['east', 'north']);
  });

  it('lists a resource near several of the asked stages once', async () => {
    const database = await createDatabase([
      buildPlace('shared', placeAt(['french-2', 18], ['french-3', 18])),
      buildPlace('elsewhere', placeAt(['primitive-6', 90])),
    ]);
    const resources = await listResourcesNearStages(database, ['french-2', 'french-3'], null);
    expect(resources.map(({ id }) => id)).toEqual(['shared']);
  });
});

describe('after a content update', () => {
  async function createUpdatedDatabase() {
    const database = await createDatabase([
      buildPlace('A', { lat: 42.1, ...placeAt(['french-3', 1]) }),
      buildPlace('B', placeAt(['french-3', 2])),
    ]);
    await setFavourite(database, 'A', true);
    await setFavourite(database, 'B', true);
    return installContent(database, {
      version: 8,
      resources: [buildPlace('A', { lat: 42.2, ...placeAt(['french-3', 5]) })],
    });
  }

  it('lists a moved resource once and a removed one no more', async () => {
    expect(await search(await createUpdatedDatabase(), {})).toEqual({ ids: ['A'], totalCount: 1 });
  });

  it('maps the moved resource at its new position only', async () => {
    expect(await listResourcePoints(await createUpdatedDatabase(), {})).toMatchObject([
      { id: 'A', lat: 42.2 },
    ]);
  });

  it('keeps the favourites that are still in the guide', async () => {
    expect((await search(await createUpdatedDatabase(), { toggles: ['favourites'] })).ids).toEqual([
      'A',
    ]);
  });
});

it('finds the resources that database version 6 stored', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, 6));
  const resources = [buildPlace('morgade', { schedule: AFTERNOONS }), buildPlace('ferreiros')];
  await installPackage(database, buildPackage({ resources }), { sizeBytes: 0, lang: 'en' });
  await migrateDatabase(database);
  const page = await search(database, { query: 'morg', types: ['food'], toggles: ['openNow'] });
  expect(page).toEqual({ ids: ['morgade'], totalCount: 1 });
});
