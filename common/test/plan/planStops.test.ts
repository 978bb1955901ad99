import type { Resource } from '../../src/api/types';
import { listBedVillages } from '../../src/plan/bedVillages';
import { planStops, type PlanTarget } from '../../src/plan/planStops';
import { buildWalkPath } from '../../src/walk/path';
import { buildLineResource, buildLineStage, SUMMER_ONLY } from '../walk/fixtures';

const STAGE = buildLineStage('way', { A: 0, B: 8, C: 14, D: 19, E: 30, F: 41, G: 46, H: 60 });
const PATH = buildWalkPath([STAGE]);

function buildBeds(overridesByKm: Record<number, Parameters<typeof buildLineResource>[3]> = {}) {
  return STAGE.villages.map(({ name, km }) =>
    buildLineResource(name, 'way', km, overridesByKm[km]),
  );
}

function planStopNames(
  target: PlanTarget,
  beds: Resource[] = buildBeds(),
  startDate = '2027-05-18',
) {
  const [start, end] = [PATH.villages[0], PATH.villages[7]];
  const bedVillages = listBedVillages(PATH, beds);
  const stops = planStops({ path: PATH, bedVillages, start, end, startDate, target });
  return stops.map(({ name }) => name).join('');
}

it('makes days of about the daily distance', () => {
  expect(planStopNames({ dailyKm: 15 })).toBe('ACEGH');
});

it('makes the asked number of even days', () => {
  expect(planStopNames({ dayCount: 3 })).toBe('ADFH');
});

it('makes one day when the daily distance covers the walk', () => {
  expect(planStopNames({ dailyKm: 60 })).toBe('AH');
});

it.each([
  ['is out of season', SUMMER_ONLY],
  ['is reported closed', { reportedClosed: true }],
  ['is 1.9 km off the path', { offsetM: 1900 }],
])('does not stop where the only bed %s', (_, overrides) => {
  expect(planStopNames({ dayCount: 4 }, buildBeds({ 14: overrides }))).toBe('ADEGH');
});

it('prefers a village with a hostel to one with a hotel that splits the days a little better', () => {
  const stage = buildLineStage('way', { A: 0, B: 14, C: 15, D: 30 });
  const path = buildWalkPath([stage]);
  const hotel = buildLineResource('C', 'way', 15, { type: 'lodging', category: 'hotel' });
  const bedVillages = listBedVillages(path, [buildLineResource('B', 'way', 14), hotel]);
  const [start, , , end] = path.villages;
  const request = { path, bedVillages, start, end, startDate: '2027-05-18' };
  expect(planStops({ ...request, target: { dayCount: 2 } })[1].name).toBe('B');
});

it('checks the season on the night that is spent there', () => {
  const beds = buildBeds({ 30: SUMMER_ONLY });
  expect(planStopNames({ dayCount: 4 }, beds, '2027-05-31')).toBe('ACEGH');
});

it('makes fewer days than asked for when the beds run out', () => {
  expect(planStopNames({ dayCount: 10 }, [buildLineResource('E', 'way', 30)])).toBe('AEH');
});

it('does not stop in a village that a boat passes', () => {
  const boatPath = buildWalkPath([{ ...STAGE, mode: 'boat' }]);
  const names = listBedVillages(boatPath, buildBeds()).map(({ village }) => village.name);
  expect(names).toEqual(['A', 'H']);
});

it.each([
  [{ dailyKm: NaN }, 'dailyKm=NaN is outside 5 to 60'],
  [{ dayCount: 0 }, 'dayCount=0 is outside 1 to 60'],
])('refuses the target %o', (target, expectedMessage) => {
  expect(() => planStopNames(target)).toThrow(expectedMessage);
});
