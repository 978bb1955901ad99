import { encodeGeometry } from '../../src/geo/coordinates';
import { buildStageTrack, getCoordinateAtKm, getElevationAtKm } from '../../src/geo/stageTrack';

function createStage(lats, fields) {
  const geometry = encodeGeometry(lats.map((lat) => ({ lat, lng: -8 })));
  return { geometry, trackQuality: 'surveyed', villages: [], ...fields };
}

function createApproximateStage(lats, villageMarks) {
  const villages = villageMarks.map(([lat, km]) => ({ name: 'Village', lat, lng: -8, km }));
  return createStage(lats, { trackQuality: 'approximate', villages, trackKm: villages.at(-1).km });
}

function listKmMarks(stage) {
  return buildStageTrack(stage).map(({ km }) => Number(km.toFixed(3)));
}

describe('buildStageTrack', () => {
  it('marks a surveyed track in proportion to distance, ending at trackKm', () => {
    expect(listKmMarks(createStage([42, 42.01, 42.04], { trackKm: 4.4 }))).toEqual([0, 1.1, 4.4]);
  });

  it("gives an approximate line its villages' km marks", () => {
    const stage = createApproximateStage(
      [42, 42.01, 42.04],
      [
        [42, 0],
        [42.01, 3],
        [42.04, 7],
      ],
    );
    expect(listKmMarks(stage)).toEqual([0, 3, 7]);
  });

  it('interpolates the waypoints between two villages', () => {
    const stage = createApproximateStage(
      [42, 42.01, 42.02, 42.04],
      [
        [42, 0],
        [42.01, 3],
        [42.04, 9],
      ],
    );
    expect(listKmMarks(stage)).toEqual([0, 3, 5, 9]);
  });

  it('gives a village that is passed twice both of its marks', () => {
    const marks = [
      [42, 0],
      [42.01, 2],
      [42.02, 5],
      [42.01, 8],
      [42, 10],
    ];
    const stage = createApproximateStage([42, 42.01, 42.02, 42.01, 42], marks);
    expect(listKmMarks(stage)).toEqual([0, 2, 5, 8, 10]);
  });

  it('marks a line without length as km 0', () => {
    expect(listKmMarks(createStage([42, 42], { trackKm: 1 }))).toEqual([0, 0]);
  });
});

describe('getCoordinateAtKm', () => {
  const track = [
    { lat: 42, lng: -8, km: 0 },
    { lat: 43, lng: -8, km: 2 },
    { lat: 43, lng: -7, km: 10 },
  ];

  it.each([
    [1, { lat: 42.5, lng: -8 }],
    [2, { lat: 43, lng: -8 }],
    [4, { lat: 43, lng: -7.75 }],
  ])('interpolates km %d', (km, expected) => {
    expect(getCoordinateAtKm(track, km)).toEqual(expected);
  });

  it.each([
    [-1, { lat: 42, lng: -8 }],
    [99, { lat: 43, lng: -7 }],
  ])('returns the nearer end for km %d', (km, expected) => {
    expect(getCoordinateAtKm(track, km)).toEqual(expected);
  });

  it('rejects an empty track', () => {
    expect(() => getCoordinateAtKm([], 1)).toThrow('track has no points');
  });
});

describe('getElevationAtKm', () => {
  it('interpolates between samples', () => {
    expect(getElevationAtKm({ elevationsM: [400, 500, 300], trackKm: 20 }, 15)).toBe(400);
  });

  it('returns the last sample past the end', () => {
    expect(getElevationAtKm({ elevationsM: [400, 500, 300], trackKm: 20 }, 25)).toBe(300);
  });

  it('returns null without samples', () => {
    expect(getElevationAtKm({ elevationsM: [], trackKm: 20 }, 5)).toBeNull();
  });
});
