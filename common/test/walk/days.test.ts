import { buildStageWalk, getDestination, sumDaysKm } from '../../src/walk/days';
import { estimateDurationMin, measureEffort } from '../../src/walk/effort';
import { placeResources } from '../../src/walk/placement';
import { buildLineResource, buildLineStage } from './fixtures';

const HILL = buildLineStage(
  'hill',
  { Sarria: 0, Rente: 2, Portomarín: 10 },
  { elevationsM: [400, 700, 600], ascentM: 300, descentM: 100 },
);
const PLAIN = buildLineStage('plain', { Portomarín: 10, Palas: 30 });

describe('a stage that is joined midway', () => {
  const { days, path } = buildStageWalk([
    buildLineStage('abres', { Abres: 0, Mondoñedo: 30 }),
    buildLineStage('main', { Lourenzá: 21, Arroxo: 24, Mondoñedo: 30, Abadín: 46 }),
  ]);

  it('counts the shared stretch once', () => {
    expect(sumDaysKm(days)).toBe(46);
  });

  it('starts at the junction', () => {
    expect(days[1]).toMatchObject({ fromName: 'Mondoñedo', toName: 'Abadín', km: 16 });
  });

  it('leaves out the villages before the junction', () => {
    expect(path.villages.map(({ name }) => name)).toEqual(['Abres', 'Mondoñedo', 'Abadín']);
  });

  it('leaves out the resources before the junction', () => {
    const resources = [
      buildLineResource('before', 'main', 24),
      buildLineResource('on', 'main', 35),
    ];
    expect(placeResources(path, resources)).toMatchObject([{ resource: { id: 'on' }, km: 35 }]);
  });
});

describe('a stage that ends at a cape beyond the start of the next', () => {
  const { days, path } = buildStageWalk([
    buildLineStage('cape', { Corcubión: 0, Fisterra: 11, Cabo: 14 }, { toName: 'Fisterra' }),
    buildLineStage('coast', { Fisterra: 11, Muxía: 38 }),
  ]);

  it('includes the way back in the path', () => {
    expect(path.lengthKm).toBe(44);
  });

  it('keeps the published length of both stages', () => {
    expect(days.map(({ km }) => km)).toEqual([14, 27]);
  });

  it('spends the night in the town', () => {
    expect(getDestination(days[0])).toMatchObject({ name: 'Fisterra', km: 11 });
  });
});

describe('a walk in reverse', () => {
  const { days, path } = buildStageWalk([HILL, PLAIN], true);

  it('swaps the order and the ends of the stages', () => {
    expect(days.map(({ fromName, toName }) => [fromName, toName])).toEqual([
      ['Palas', 'Portomarín'],
      ['Portomarín', 'Sarria'],
    ]);
  });

  it('swaps climb and descent', () => {
    expect(days[1].climb).toEqual({ ascentM: 100, descentM: 300 });
  });

  it('mirrors the profile', () => {
    expect([days[1].elevationsM[0], days[1].elevationsM.at(-1)]).toEqual([600, 400]);
  });

  it('mirrors the km marks of the villages', () => {
    expect(days[1].villages.map(({ name, km }) => [name, km])).toEqual([
      ['Portomarín', 20],
      ['Rente', 28],
      ['Sarria', 30],
    ]);
  });

  it('mirrors the order of the resources', () => {
    const resources = [buildLineResource('a', 'hill', 1), buildLineResource('b', 'hill', 9)];
    expect(placeResources(path, resources).map(({ km }) => km)).toEqual([21, 29]);
  });
});

describe('effort', () => {
  const { path } = buildStageWalk([HILL, PLAIN]);

  it('measures the climb that is left from a km mark', () => {
    expect(measureEffort(path, { startKm: 2.5, endKm: 10 }).ascentM).toBe(150);
  });

  it('adds an hour for each 600 m of climb', () => {
    expect(estimateDurationMin(path, { fromKm: 0, toKm: 10 }, 4)).toBe(180);
  });

  it('climbs the descents on the way back', () => {
    expect(estimateDurationMin(path, { fromKm: 10, toKm: 0 }, 4)).toBeCloseTo(160);
  });

  it('has no climb for a stage whose ascent is not known', () => {
    const { days } = buildStageWalk([{ ...PLAIN, ascentM: null, elevationsM: [] }]);
    expect(days[0].climb).toBeNull();
  });
});

it('lists a resource near two stages once', () => {
  const placements = [
    { stageId: 'hill', distanceAlongRouteKm: 10, distanceFromTrackM: 300 },
    { stageId: 'plain', distanceAlongRouteKm: 10.3, distanceFromTrackM: 20 },
  ];
  const hostel = buildLineResource('hostel', 'hill', 10, { placements });
  const items = placeResources(buildStageWalk([HILL, PLAIN]).path, [hostel]);
  expect(items.map(({ offsetM }) => offsetM)).toEqual([20]);
});

it('reaches a resource just past the end of a day from that end', () => {
  const { path } = buildStageWalk([HILL]);
  const items = placeResources(path, [buildLineResource('hostel', 'hill', 2.3)], {
    startKm: 0,
    endKm: 2,
  });
  expect(items).toMatchObject([{ km: 2, offsetM: 300 }]);
});
