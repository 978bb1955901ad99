import type { Resource } from '../../src/api/types';
import { toMadridTime } from '../../src/time/madrid';
import {
  findNextService,
  findServiceInTown,
  listVillagesAhead,
  listWaysideServices,
} from '../../src/walk/ahead';
import { buildStageWalk } from '../../src/walk/days';
import { placeResources } from '../../src/walk/placement';
import { listDayWarnings } from '../../src/walk/warnings';
import {
  BAR,
  buildDeparture,
  buildHours,
  buildLineResource,
  buildLineStage,
  FOUNTAIN,
} from './fixtures';

const STAGE = buildLineStage('winter-6', { Chantada: 0, Penasillás: 7, Camba: 20, Rodeiro: 26 });
const { path, days } = buildStageWalk([STAGE]);
const MAY_MORNING = '2027-05-18T08:00+02:00';

function buildBar(km: number, overrides: Parameters<typeof buildLineResource>[3] = {}) {
  return buildLineResource(`bar-${km}`, STAGE.id, km, { ...BAR, ...overrides });
}

function listWarnings(isoTime: string, resources: Resource[], km = 0) {
  const departure = buildDeparture(path, isoTime, km);
  return listDayWarnings(departure, days[0], placeResources(path, resources));
}

function findNextFood(resources: Resource[], km = 0) {
  const departure = buildDeparture(path, MAY_MORNING, km);
  return findNextService(departure, placeResources(path, resources), 'food');
}

describe('Chantada to Rodeiro, whose only bar is closed on Sundays', () => {
  const bar = buildBar(7, buildHours(8, 22, [0, 1, 2, 3, 4, 5]));

  it('has no food for the whole stage on Sunday 7 February 2027', () => {
    expect(listWarnings('2027-02-07T14:00+01:00', [bar])).toContainEqual({
      kind: 'noFoodOrWater',
      startKm: 0,
      endKm: 26,
    });
  });

  it('ends after dark when left at 14:00 that day', () => {
    const [warning] = listWarnings('2027-02-07T14:00+01:00', [bar]);
    if (warning.kind !== 'afterSunset') throw new Error(`unexpected kind=${warning.kind}`);
    expect(toMadridTime(warning.arrivalMs).minuteOfDay).toBe(20 * 60 + 30);
    expect(toMadridTime(warning.sunsetMs).minuteOfDay).toBeCloseTo(18 * 60 + 53, -1);
  });

  it('has food until the bar on Monday morning', () => {
    expect(listWarnings('2027-02-08T08:00+01:00', [bar])).toEqual([
      { kind: 'noFoodOrWater', startKm: 7, endKm: 26 },
    ]);
  });
});

describe('gap warnings', () => {
  const everySixKm = [6, 12, 18, 24];

  it('are absent with an open bar every 6 km', () => {
    const bars = everySixKm.map((km) => buildBar(km, buildHours(7, 22)));
    expect(listWarnings(MAY_MORNING, bars)).toEqual([]);
  });

  it('do not count bars with unknown hours as open', () => {
    const bars = everySixKm.map((km) => buildBar(km));
    expect(listWarnings(MAY_MORNING, bars)).toEqual([
      { kind: 'noConfirmedFood', startKm: 0, endKm: 26 },
    ]);
  });

  it('name only food when there are fountains', () => {
    const fountains = everySixKm.map((km) => buildBar(km, FOUNTAIN));
    expect(listWarnings(MAY_MORNING, fountains)).toEqual([
      { kind: 'noFood', startKm: 0, endKm: 26 },
    ]);
  });

  it('do not count a bar that is 1.5 km off the path', () => {
    expect(listWarnings(MAY_MORNING, [buildBar(13, { offsetM: 1500 })])).toMatchObject([
      { startKm: 0, endKm: 26 },
    ]);
  });

  it('ignore the stretch already walked', () => {
    expect(listWarnings(MAY_MORNING, [], 20)).toEqual([]);
  });
});

describe('a hostel at the destination that opens from 13:00 to 22:00', () => {
  const hostel = buildLineResource('hostel', STAGE.id, 26, buildHours(13, 22));
  const listKinds = (isoTime: string) =>
    listWarnings(isoTime, [hostel], 22).map(({ kind }) => kind);

  it('is warned of for an arrival at 22:10', () => {
    expect(listKinds('2027-06-21T21:10+02:00')).toContain('doorClosed');
  });

  it('is warned of, as is the dark, for an arrival after midnight', () => {
    expect(listKinds('2027-06-21T23:30+02:00')).toEqual(['afterSunset', 'doorClosed']);
  });

  it('is not warned of for an arrival at 11:00', () => {
    expect(listKinds('2027-06-21T10:00+02:00')).toEqual([]);
  });
});

describe('the next food', () => {
  it('may be closed now, if it is open on arrival', () => {
    expect(findNextFood([buildBar(8, buildHours(9, 20))])?.status.kind).toBe('open');
  });

  it('is not one that closes before arrival', () => {
    expect(findNextFood([buildBar(8, buildHours(7, 9)), buildBar(12)])?.km).toBe(12);
  });

  it('is chosen by the distance along the path plus the detour', () => {
    expect(findNextFood([buildBar(1, { offsetM: 1800 }), buildBar(2)])?.distanceKm).toBe(2);
  });

  it('is never behind the pilgrim', () => {
    expect(findNextFood([buildBar(4)], 5)).toBeNull();
  });
});

describe('the itinerary from km 5', () => {
  const departure = buildDeparture(path, MAY_MORNING, 5);
  const items = placeResources(path, [
    buildBar(7, buildHours(12, 20)),
    buildBar(13, FOUNTAIN),
    buildBar(20, buildHours(11, 20)),
  ]);

  it('lists the villages ahead with the services that are not closed on arrival', () => {
    const entries = listVillagesAhead(departure, days[0].villages, items);
    expect(
      entries.map(({ village, distanceKm, kinds }) => [village.name, distanceKm, kinds]),
    ).toEqual([
      ['Penasillás', 2, []],
      ['Camba', 15, ['food']],
      ['Rodeiro', 21, []],
    ]);
  });

  it('lists a fountain between villages by itself', () => {
    expect(listWaysideServices(departure, days[0].villages, items)).toMatchObject([
      { distanceKm: 8 },
    ]);
  });
});

describe('in the outskirts of a city', () => {
  function listWaysideIds(resources: Resource[]) {
    const departure = buildDeparture(path, MAY_MORNING, 0);
    const arrivals = listWaysideServices(
      departure,
      days[0].villages,
      placeResources(path, resources),
    );
    return arrivals.map(({ resource }) => resource.id);
  }

  it('lists one wayside service of a kind per 1.5 km', () => {
    const bars = [12, 12.2, 13, 14].map((km) => buildBar(km));
    expect(listWaysideIds(bars)).toEqual(['bar-12', 'bar-14']);
  });

  it('lists the service that follows a closed one', () => {
    const bars = [buildBar(12, { reportedClosed: true }), buildBar(12.2)];
    expect(listWaysideIds(bars)).toEqual(['bar-12', 'bar-12.2']);
  });
});

describe('at the end of the stage', () => {
  function findFoodInTown(resources: Resource[]) {
    const departure = buildDeparture(path, MAY_MORNING, 26);
    return findServiceInTown(departure, placeResources(path, resources), 'food');
  }

  it('finds a bar back in the town', () => {
    expect(findFoodInTown([buildBar(25.5)])?.resource.id).toBe('bar-25.5');
  });

  it('does not offer a bar in the previous village', () => {
    expect(findFoodInTown([buildBar(20)])).toBeNull();
  });
});
