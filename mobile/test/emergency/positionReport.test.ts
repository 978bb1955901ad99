import { encodeGeometry, type Coordinate } from '@vieiro/common/geo/coordinates';
import {
  buildPositionMessage,
  buildPositionSentence,
  findSurroundings,
  type Geography,
} from '../../src/utils/emergency/positionReport';
import { buildRoute, buildStage } from '../support/contentFixtures';

const MORGADE = { lat: 42.78, lng: -7.52 };
const STAGE = buildStage({
  geometry: encodeGeometry([MORGADE, { lat: 42.78, lng: -7.521 }]),
  villages: [{ name: 'Morgade', ...MORGADE, km: 0, municipalityId: 'sarria' }],
});
const GEOGRAPHY: Geography = {
  routes: [buildRoute(), buildRoute({ id: 'silver', name: { es: 'Vía de la Plata' } })],
  stages: [{ ...STAGE, routeId: 'silver' }, STAGE],
  municipalities: [{ id: 'sarria', name: 'Sarria' }],
};

function buildSquareBoundary({ lat, lng }: Coordinate) {
  const offsets = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
  ] as const;
  return [
    encodeGeometry(
      offsets.map(([north, east]) => ({ lat: lat + north / 100, lng: lng + east / 100 })),
    ),
  ];
}

function describePosition(
  position: Coordinate,
  { geography = GEOGRAPHY, routeId = null as string | null, ageMs = 0 } = {},
) {
  return buildPositionSentence(findSurroundings(position, geography, routeId), ageMs);
}

it('names the route, the village and its municipality', () => {
  expect(describePosition(MORGADE)).toBe(
    'Estoy en el Camino Francés, cerca de Morgade, concello de Sarria.',
  );
});

it("names the pilgrim's own route on a shared stretch", () => {
  expect(describePosition(MORGADE, { routeId: 'silver' })).toMatch(/^Estoy en la Vía de la Plata,/);
});

it('names no route away from the track, and gives the distance to the village', () => {
  expect(describePosition({ lat: 42.8, lng: -7.52 }, { routeId: 'french' })).toBe(
    'Estoy a 2,2 km de Morgade, concello de Sarria.',
  );
});

it("prefers the boundary that holds the position to the village's municipality", () => {
  const municipalities = [
    ...GEOGRAPHY.municipalities,
    { id: 'paradela', name: 'Paradela', boundary: buildSquareBoundary(MORGADE) },
  ];
  expect(describePosition(MORGADE, { geography: { ...GEOGRAPHY, municipalities } })).toMatch(
    /concello de Paradela\.$/,
  );
});

it("omits the village's municipality when its boundary excludes the position", () => {
  const municipalities = [
    { id: 'sarria', name: 'Sarria', boundary: buildSquareBoundary({ lat: 42.7, lng: -7.52 }) },
  ];
  expect(describePosition(MORGADE, { geography: { ...GEOGRAPHY, municipalities } })).toBe(
    'Estoy en el Camino Francés, cerca de Morgade.',
  );
});

it('names nothing far from every route', () => {
  expect(describePosition({ lat: 40.42, lng: -3.7 })).toBe('Estoy en estas coordenadas.');
});

it('reports an old fix with its age', () => {
  expect(describePosition(MORGADE, { ageMs: 40 * 60_000 })).toMatch(
    /^Hace 40 minutos estaba en el Camino/,
  );
});

it('sends the coordinates and their accuracy after the sentence', () => {
  const fix = { ...MORGADE, accuracyM: 6.4, timestampMs: 0 };
  expect(buildPositionMessage('Estoy aquí.', fix)).toBe(
    'Estoy aquí.\n42.78000 N, 7.52000 W (±6 m)',
  );
});
