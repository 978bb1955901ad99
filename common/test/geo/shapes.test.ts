import { computeMetersPerPixel, projectCoordinate, unprojectPoint } from '../../src/geo/mercator';
import { buildSvgPath } from '../../src/geo/plane';
import { Shape } from '../../src/geo/shapes';

const WORLD_RECT = { left: 100, top: 100, right: 110, bottom: 110 };

function createShape(...worldPoints) {
  return new Shape(worldPoints.map(([x, y]) => unprojectPoint({ x, y })));
}

describe('Web Mercator', () => {
  it('projects Santiago onto its map tile', () => {
    const { x, y } = projectCoordinate({ lat: 42.8806, lng: -8.5446 });
    expect([x, y].map((value) => Math.floor((value * 2 ** 10) / 256))).toEqual([487, 376]);
  });

  it('halves the equatorial resolution at latitude 60', () => {
    expect(computeMetersPerPixel(60, 10)).toBeCloseTo(76.35, 1);
  });
});

describe('Shape', () => {
  it('clips a line to the rectangle, in pixels from its corner', () => {
    const line = createShape([90, 105], [120, 105]);
    expect(buildSvgPath(line.clipAsLine(WORLD_RECT, 2))).toBe('M0 20L40 20');
  });

  it('splits a line that leaves and returns', () => {
    const line = createShape([105, 102], [120, 102], [120, 108], [105, 108]);
    expect(buildSvgPath(line.clipAsLine(WORLD_RECT, 0))).toBe('M5 2L10 2M10 8L5 8');
  });

  it('drops a bend until the zoom makes it visible', () => {
    const line = createShape([101, 105], [105, 105.1], [109, 105]);
    expect([0, 5].map((zoom) => line.clipAsLine(WORLD_RECT, zoom)[0].length)).toEqual([2, 3]);
  });

  it('reduces a surrounding ring to the rectangle', () => {
    const ring = createShape([90, 90], [120, 90], [120, 120], [90, 120]);
    const corners = ring.clipAsRing(WORLD_RECT, 0).map(({ x, y }) => `${x},${y}`);
    expect(corners.sort()).toEqual(['0,0', '0,10', '10,0', '10,10']);
  });
});
