import { projectCoordinate } from '@vieiro/common/geo/mercator';

import { computeWorldRect } from '../../src/utils/map/camera';
import { computeExpandedCamera, PinIndex } from '../../src/utils/map/clusters';

const CENTER = { lat: 42.88, lng: -8.54 };
const SIZE = { width: 710, height: 1164 };

function createPin(id, latOffset = 0, lngOffset = 0) {
  return { id: String(id), lat: CENTER.lat + latOffset, lng: CENTER.lng + lngOffset };
}

function listSymbols(index, zoom, { center = CENTER, selectedPin } = {}) {
  const worldRect = computeWorldRect({ ...projectCoordinate(center), zoom }, SIZE, 0);
  return index.listSymbols(worldRect, zoom, selectedPin);
}

function describeSymbols(symbols) {
  return symbols.map((symbol) => (symbol.kind === 'pin' ? symbol.pin.id : symbol.pinCount));
}

const NEIGHBOURS = [createPin('hostel'), createPin('cafe', 0.002)];

it('clusters pins that would overlap', () => {
  expect(describeSymbols(listSymbols(new PinIndex(NEIGHBOURS), 10))).toEqual([2]);
});

it('leads a cluster with its lowest-ranked pin', () => {
  const pins = [
    { ...createPin('cafe'), rank: 1 },
    { ...createPin('hostel', 0.002), rank: 0 },
  ];
  expect(listSymbols(new PinIndex(pins), 10)[0].leadingPin.id).toBe('hostel');
});

it('splits a cluster at its expanded camera', () => {
  const index = new PinIndex(NEIGHBOURS);
  const { zoom } = computeExpandedCamera(listSymbols(index, 10)[0], 10);
  expect(describeSymbols(listSymbols(index, zoom)).sort()).toEqual(['cafe', 'hostel']);
});

it('draws the selected pin over its cluster', () => {
  const symbols = listSymbols(new PinIndex(NEIGHBOURS), 10, { selectedPin: NEIGHBOURS[1] });
  expect(describeSymbols(symbols)).toEqual([2, 'cafe']);
});

it('draws a selected pin outside a cluster once', () => {
  const symbols = listSymbols(new PinIndex(NEIGHBOURS), 16, { selectedPin: NEIGHBOURS[0] });
  expect(describeSymbols(symbols)).toEqual(['cafe', 'hostel']);
});

it('separates pins at one address when their cluster is expanded', () => {
  const index = new PinIndex([createPin('hostel'), createPin('cafe')]);
  const { zoom } = computeExpandedCamera(listSymbols(index, 10)[0], 10);
  const [first, second] = listSymbols(index, zoom).map(projectCoordinate);
  expect(Math.hypot(first.x - second.x, first.y - second.y) * 2 ** zoom).toBeGreaterThan(44);
});

it('finds a pin after a long pan at the same zoom', () => {
  const farPin = createPin('far', 0.5);
  const index = new PinIndex([createPin('near'), farPin]);
  listSymbols(index, 15);
  expect(describeSymbols(listSymbols(index, 15, { center: farPin }))).toEqual(['far']);
});

it.each([7, 9, 11, 13, 15, 17, 19])('limits 8,100 pins to 90 symbols at zoom %d', (zoom) => {
  const spacingDegrees = 16 / 2 ** zoom;
  const pins = Array.from({ length: 8100 }, (_, index) =>
    createPin(index, ((index % 90) - 45) * spacingDegrees, (index / 90 - 45) * spacingDegrees),
  );
  const symbolCount = listSymbols(new PinIndex(pins), zoom).length;
  expect(symbolCount).toBeGreaterThan(10);
  expect(symbolCount).toBeLessThanOrEqual(90);
});
