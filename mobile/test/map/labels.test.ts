import { unprojectPoint } from '@vieiro/common/geo/mercator';
import { createSquare, intersectsRect } from '@vieiro/common/geo/plane';
import fc from 'fast-check';

import { createFrame } from '../../src/utils/map/frame';
import { placeTowns } from '../../src/utils/map/labels';

const SIZE = { width: 400, height: 400 };
const FRAME = createFrame({ x: 122, y: 94, zoom: 12 }, SIZE, 0);
const NO_CONSTRAINTS = { symbols: [], overlays: [], lines: [] };

function createTown(name, x, y, ringColor) {
  const { left, top } = FRAME.worldRect;
  return { name, ringColor, ...unprojectPoint({ x: left + x / 2 ** 12, y: top + y / 2 ** 12 }) };
}

function placeLabel(town, constraints = {}) {
  return placeTowns([town], FRAME, { ...NO_CONSTRAINTS, ...constraints })[0].label;
}

function listNames(towns, frame = FRAME) {
  return placeTowns(towns, frame, NO_CONSTRAINTS).map(({ town }) => town.name);
}

it('puts a name to the right of its dot', () => {
  expect(placeLabel(createTown('Melide', 200, 200)).direction).toEqual({ x: 1, y: 0 });
});

it('puts a name to the left at the right edge', () => {
  expect(placeLabel(createTown('Melide', 390, 200)).direction).toEqual({ x: -1, y: 0 });
});

it('puts a name above a horizontal line', () => {
  const lines = [
    [
      { x: 0, y: 200 },
      { x: 400, y: 200 },
    ],
  ];
  expect(placeLabel(createTown('Melide', 200, 200), { lines }).direction).toEqual({ x: 0, y: -1 });
});

it("puts a name on the side away from another town's dot", () => {
  const towns = [createTown('Melide', 200, 200), createTown('Furelos', 230, 215)];
  expect(placeTowns(towns, FRAME, NO_CONSTRAINTS)[0].label.direction).toEqual({ x: -1, y: 0 });
});

it('puts the name of a town under a pin beside the pin', () => {
  const symbols = [createSquare({ x: 205, y: 200 }, 14)];
  expect(placeLabel(createTown('Melide', 200, 200), { symbols }).rect.left).toBeCloseTo(223);
});

it('keeps the ring of a stage end whose name is covered', () => {
  expect(
    placeLabel(createTown('Melide', 200, 200, 'red'), { overlays: [FRAME.bounds] }),
  ).toBeNull();
});

it('names the first stage end even when other rings surround it', () => {
  const neighbours = [-30, 0, 30].flatMap((dx) =>
    [-20, 0, 20].filter((dy) => dx || dy).map((dy) => createTown('Cea', 200 + dx, 200 + dy, 'red')),
  );
  const towns = [createTown('Santiago', 200, 200, 'red'), ...neighbours];
  expect(placeTowns(towns, FRAME, NO_CONSTRAINTS)[0].label).not.toBeNull();
});

it('prefers a stage end to a village at the same spot', () => {
  const towns = [createTown('Furelos', 202, 200), createTown('Melide', 200, 200, 'red')];
  expect(listNames(towns)).toEqual(['Melide']);
});

it('draws a town that ends one stage and starts the next once', () => {
  const town = createTown('Melide', 200, 200, 'red');
  expect(listNames([town, { ...town }])).toEqual(['Melide']);
});

it('leaves villages out of an overview', () => {
  const overview = createFrame({ x: 122, y: 94, zoom: 9 }, SIZE, 0);
  expect(listNames([createTown('Furelos', 200, 200)], overview)).toEqual([]);
});

it('never overlaps a name with another name or a pin', () => {
  const point = fc.record({ x: fc.nat(400), y: fc.nat(400) });
  const town = fc
    .tuple(fc.constantFrom('Tui', 'Palas de Rei', 'Santiago de Compostela'), point, fc.boolean())
    .map(([name, { x, y }, isStageEnd]) => createTown(name, x, y, isStageEnd ? 'red' : undefined));
  const pin = point.map((center) => createSquare(center, 14));

  const property = fc.property(
    fc.array(town, { minLength: 30 }),
    fc.array(pin),
    (towns, symbols) => {
      const rects = placeTowns(towns, FRAME, { ...NO_CONSTRAINTS, symbols }).flatMap(
        ({ label }) => label?.rect ?? [],
      );
      const overlapping = rects.filter((rect) =>
        [...rects, ...symbols].some((other) => other !== rect && intersectsRect(rect, other)),
      );
      expect(overlapping).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
});
