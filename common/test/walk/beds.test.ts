import type { Resource } from '../../src/api/types';
import { findNextBeds } from '../../src/walk/beds';
import { buildWalkPath } from '../../src/walk/path';
import {
  buildDeparture,
  buildHours,
  buildLineResource,
  buildLineStage,
  SUMMER_ONLY,
} from './fixtures';

const STAGES = [
  buildLineStage('first', { Sarria: 0, Portomarín: 20 }),
  buildLineStage('second', { Portomarín: 20, Palas: 45 }),
];
const ORIGIN = buildLineResource('origin', 'first', 10);

function findBeds(
  beds: Resource[],
  { isoTime = '2027-02-09T17:00+01:00', stages = STAGES, origin = ORIGIN } = {},
) {
  return findNextBeds(buildDeparture(buildWalkPath(stages), isoTime), origin, [origin, ...beds])!;
}

function listIdsAhead(...args: Parameters<typeof findBeds>) {
  return findBeds(...args).ahead.map(({ resource }) => resource.id);
}

it('at 17:00 skips a bed out of season and one that closes first, and reaches the third at 19:00', () => {
  const { ahead } = findBeds([
    buildLineResource('A', 'first', 12, SUMMER_ONLY),
    buildLineResource('B', 'first', 16, buildHours(13, 18)),
    buildLineResource('C', 'first', 18, buildHours(13, 22)),
  ]);
  expect(ahead).toMatchObject([
    { resource: { id: 'C' }, distanceKm: 8, timeMs: Date.parse('2027-02-09T19:00+01:00') },
  ]);
});

it('lists the three nearest, also on the next stage', () => {
  const beds = [24, 21, 30, 22].map((km) => buildLineResource(`km-${km}`, 'second', km));
  expect(listIdsAhead(beds)).toEqual(['km-21', 'km-22', 'km-24']);
});

it('lists the nearest bed behind', () => {
  const beds = [3, 8].map((km) => buildLineResource(`km-${km}`, 'first', km));
  expect(findBeds(beds).behind).toMatchObject({ resource: { id: 'km-8' }, distanceKm: 2 });
});

it('keeps a hostel that opens later on the day of arrival', () => {
  const beds = [buildLineResource('hostel', 'first', 12, buildHours(13, 22))];
  expect(listIdsAhead(beds, { isoTime: '2027-02-09T11:00+01:00' })).toEqual(['hostel']);
});

it('skips a hostel that is reached after midnight', () => {
  const beds = [buildLineResource('hostel', 'first', 18, buildHours(13, 22))];
  expect(listIdsAhead(beds, { isoTime: '2027-02-09T23:00+01:00' })).toEqual([]);
});

it('skips a hostel that is reported closed', () => {
  expect(listIdsAhead([buildLineResource('x', 'first', 12, { reportedClosed: true })])).toEqual([]);
});

it('skips a campsite', () => {
  const campsite = buildLineResource('x', 'first', 12, { type: 'lodging', category: 'campsite' });
  expect(listIdsAhead([campsite])).toEqual([]);
});

it('does not offer a bed on the far side of a boat leg', () => {
  const stages = [STAGES[0], { ...STAGES[1], mode: 'boat' as const }];
  expect(listIdsAhead([buildLineResource('far', 'second', 45)], { stages })).toEqual([]);
});

describe('from a lodging 1 km off the path', () => {
  const origin = buildLineResource('origin', 'first', 10, { offsetM: 1000 });

  it('adds the way back to the path', () => {
    const [bed] = findBeds([buildLineResource('next', 'first', 13)], { origin }).ahead;
    expect(bed.distanceKm).toBe(4);
  });

  it('walks straight to a neighbour', () => {
    const neighbour = buildLineResource('next', 'first', 10, { offsetM: 1100 });
    expect(findBeds([neighbour], { origin }).ahead[0].distanceKm).toBeCloseTo(0.1, 2);
  });
});
