import fc from 'fast-check';
import { encodeGeometry } from '../../src/geo/coordinates';
import { buildStageWalk } from '../../src/walk/days';
import { buildLegTrack, buildWalkPath } from '../../src/walk/path';
import {
  findCurrentDay,
  findStageAtPosition,
  getOffRouteCue,
  getUpcomingStartDate,
  locateOnPath,
  resolveMarkKm,
} from '../../src/walk/position';
import {
  buildTrackIndex,
  projectPositionOntoTrack,
  scanTrackSegments,
} from '../../src/walk/trackIndex';
import { buildLineStage, getCoordinate } from './fixtures';

const MADRID = { lat: 40.4168, lng: -3.7038 };
const STAGE = buildLineStage('french-6', { Melide: 0, Boente: 6, Arzúa: 14 });
const PATH = buildWalkPath([STAGE]);

describe('the km mark', () => {
  it('is right at once after 2 km without a fix', () => {
    expect(locateOnPath(PATH, getCoordinate(5), 3)?.km).toBeCloseTo(5, 2);
  });

  it('is right at once when the stage is walked backwards', () => {
    expect(locateOnPath(PATH, getCoordinate(5), 9)?.km).toBeCloseTo(5, 2);
  });

  it('does not exist in Madrid', () => {
    expect(locateOnPath(PATH, MADRID, 3)).toBeNull();
  });

  it('follows a stored mark to its new km after a content update', () => {
    const longerPath = buildWalkPath([{ ...STAGE, trackKm: 21 }]);
    expect(resolveMarkKm(longerPath, { ...getCoordinate(6), km: 6 })).toBeCloseTo(9, 2);
  });
});

describe('an out-and-back spur from km 10 to km 14', () => {
  const corners = [
    [0, 0],
    [10, 0],
    [10, 2],
    [10, 0],
    [20, 0],
  ];
  const geometry = encodeGeometry(corners.map(([north, east]) => getCoordinate(north, east)));
  const path = buildWalkPath([buildLineStage('spur', { Start: 0, End: 24 }, { geometry })]);

  it.each([
    [10.4, 10.5],
    [13.3, 13.5],
  ])('after km %d, a fix on the spur is at km %d', (previousKm, expectedKm) => {
    expect(locateOnPath(path, getCoordinate(10, 0.5), previousKm)?.km).toBeCloseTo(expectedKm, 2);
  });

  it('turns round with a pilgrim who turned just short of the end', () => {
    expect(locateOnPath(path, getCoordinate(10, 1.7), 11.9)?.km).toBeCloseTo(12.3, 2);
  });
});

it('the index agrees with a scan of every segment, near the line and far from it', () => {
  const points = Array.from({ length: 300 }, (_, index) =>
    getCoordinate(index / 100 + Math.sin(index / 5) / 8, Math.cos(index / 7) / 4),
  );
  const path = buildWalkPath([{ ...STAGE, geometry: encodeGeometry(points) }]);
  const index = buildTrackIndex(path.legs.map(buildLegTrack));
  const kmBetween = (min: number, max: number) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((metres) => metres / 1000);
  fc.assert(
    fc.property(kmBetween(-1, 4), kmBetween(-1, 1), kmBetween(0, 14), (north, east, previousKm) => {
      const position = getCoordinate(north, east);
      const expectedKm = scanTrackSegments(index, position, previousKm).km;
      expect(projectPositionOntoTrack(position, index, previousKm).km).toBeCloseTo(expectedKm, 6);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

describe('the stage at a position', () => {
  const stages = [STAGE, { ...STAGE, id: 'primitive-6', routeId: 'primitive' }];

  it('belongs to the active route where routes share the way', () => {
    expect(findStageAtPosition(stages, getCoordinate(14), ['primitive-6'])?.id).toBe('primitive-6');
  });

  it('is the nearest one when the active route is elsewhere', () => {
    expect(findStageAtPosition(stages, getCoordinate(14), ['winter-1'])?.id).toBe('french-6');
  });

  it('does not exist in Madrid', () => {
    expect(findStageAtPosition(stages, MADRID, ['primitive-6'])).toBeNull();
  });
});

describe('the off-route cue 200 m east of the line', () => {
  function getCue(path: typeof PATH, accuracyM: number) {
    const fix = { ...getCoordinate(5, 0.2), accuracyM };
    return getOffRouteCue(path, fix, locateOnPath(path, fix)!);
  }

  it('gives the distance and the direction back', () => {
    expect(getCue(PATH, 10)).toEqual({ distanceM: expect.closeTo(200, -1), direction: 'w' });
  });

  it('is absent when the fix is accurate to 100 m only', () => {
    expect(getCue(PATH, 100)).toBeNull();
  });

  it('is absent on an approximate line', () => {
    expect(getCue(buildWalkPath([{ ...STAGE, trackQuality: 'approximate' }]), 10)).toBeNull();
  });
});

describe('the current day in the town between two stages', () => {
  const { days } = buildStageWalk([STAGE, buildLineStage('french-7', { Arzúa: 14, Arca: 32 })]);
  const afternoonMs = Date.parse('2027-05-18T15:00+02:00');

  it('is the stage just walked in the afternoon', () => {
    expect(findCurrentDay(days, 14.1, afternoonMs)).toEqual({ dayIndex: 0, hasArrived: true });
  });

  it('is the next stage in the morning', () => {
    const morningMs = Date.parse('2027-05-19T07:00+02:00');
    expect(findCurrentDay(days, 13.9, morningMs)).toEqual({ dayIndex: 1, hasArrived: false });
  });

  it('is the next stage for a pilgrim whose walk starts there', () => {
    expect(findCurrentDay(days, 14, afternoonMs, 14)).toEqual({ dayIndex: 1, hasArrived: false });
  });
});

describe('the upcoming start date', () => {
  const [day] = buildStageWalk([STAGE]).days;
  const EVENING_MS = Date.parse('2027-05-17T18:00+02:00');

  it('is tomorrow in the start town in the evening', () => {
    expect(getUpcomingStartDate(day, 0.5, EVENING_MS)).toBe('2027-05-18');
  });

  it('is absent in the start town in the afternoon', () => {
    expect(getUpcomingStartDate(day, 0.5, Date.parse('2027-05-17T17:59+02:00'))).toBeNull();
  });

  it('is absent for a pilgrim who is on the way in the evening', () => {
    expect(getUpcomingStartDate(day, 1, EVENING_MS)).toBeNull();
  });

  it('is the date of a day that is planned for later', () => {
    expect(getUpcomingStartDate({ ...day, date: '2027-05-20' }, 0, EVENING_MS)).toBe('2027-05-20');
  });
});
