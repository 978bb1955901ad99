import { buildProfileGeometry, listAxisTicks } from '../../src/geo/elevationProfile';

const PLOT = { left: 0, top: 0, right: 200, bottom: 100 };

describe('buildProfileGeometry', () => {
  it('stretches a hilly stage over the plot', () => {
    expect(buildProfileGeometry([300, 900, 600], PLOT).linePath).toBe('M0 88L100 0L200 44');
  });

  it('draws a 20 m rise as a tenth of the span', () => {
    expect(buildProfileGeometry([400, 420], PLOT).linePath).toBe('M0 48.4L200 39.6');
  });

  it('closes the area along the bottom of the plot', () => {
    expect(buildProfileGeometry([400, 400], PLOT).areaPath).toBe('M0 44L200 44L200 100L0 100Z');
  });

  it('locates a point between two samples on the line', () => {
    expect(buildProfileGeometry([300, 900, 600], PLOT).getPointAt(0.25)).toEqual({ x: 50, y: 44 });
  });

  it('returns null for a single sample', () => {
    expect(buildProfileGeometry([400], PLOT)).toBeNull();
  });
});

describe('listAxisTicks', () => {
  it('uses the smallest round step that keeps the gap', () => {
    expect(listAxisTicks(24, 3, 1)).toEqual([0, 5, 10, 15, 20]);
  });

  it('drops a tick that would touch the end label', () => {
    expect(listAxisTicks(22, 3, 4)).toEqual([0, 5, 10, 15]);
  });

  it('uses fractional steps on a short stage', () => {
    expect(listAxisTicks(1, 0.15, 0.3)).toEqual([0, 0.2, 0.4, 0.6]);
  });
});
