import simplify from 'simplify-js';

import { buildSvgPath, clampValue, interpolateValue, type Point, type Rect } from './plane';

/** A smaller vertical span would make a flat stage look hilly. */
const MIN_SPAN_M = 200;
/** The part of the plot's height that stays filled under the lowest point. */
const BASE_RATIO = 0.12;
const SIMPLIFY_TOLERANCE_PX = 0.3;
const TICK_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];

export interface ProfileGeometry {
  linePath: string;
  areaPath: string;
  /** `fraction` runs from 0 at the start to 1 at the end. */
  getPointAt: (fraction: number) => Point;
}

/** Interpolates evenly spaced samples at `fraction` (clamped to 0..1); null without samples. */
export function sampleElevation(elevationsM: number[], fraction: number): number | null {
  if (elevationsM.length === 0) return null;
  const index = clampValue(fraction, 0, 1) * (elevationsM.length - 1);
  const before = elevationsM[Math.floor(index)]!;
  return interpolateValue(before, elevationsM[Math.ceil(index)]!, index % 1);
}

/** Fits evenly spaced samples into `plot`. Returns null for fewer than two samples. */
export function buildProfileGeometry(elevationsM: number[], plot: Rect): ProfileGeometry | null {
  if (elevationsM.length < 2) return null;
  const minM = Math.min(...elevationsM);
  const rangeM = Math.max(...elevationsM) - minM;
  const spanM = Math.max(MIN_SPAN_M, rangeM);
  const floorM = minM - (spanM - rangeM) / 2;
  const floorY = interpolateValue(plot.bottom, plot.top, BASE_RATIO);

  const getPointAt = (fraction: number): Point => ({
    x: interpolateValue(plot.left, plot.right, clampValue(fraction, 0, 1)),
    y: interpolateValue(
      floorY,
      plot.top,
      (sampleElevation(elevationsM, fraction)! - floorM) / spanM,
    ),
  });
  const points = elevationsM.map((_, index) => getPointAt(index / (elevationsM.length - 1)));
  const line = simplify(points, SIMPLIFY_TOLERANCE_PX, true);
  const baseline = [plot.right, plot.left].map((x) => ({ x, y: plot.bottom }));
  return {
    linePath: buildSvgPath([line]),
    areaPath: `${buildSvgPath([[...line, ...baseline]])}Z`,
    getPointAt,
  };
}

/**
 * Returns round values from 0, in the unit of `length`, that are at least `minGap` apart and
 * end at least `endGap` before `length`, which leaves room for a label of the length itself.
 */
export function listAxisTicks(length: number, minGap: number, endGap: number): number[] {
  const step = TICK_STEPS.find((candidate) => candidate >= minGap) ?? length;
  if (step <= 0) return [0];
  const tickCount = Math.max(0, Math.floor((length - endGap) / step)) + 1;
  return Array.from({ length: tickCount }, (_, index) => Math.round(index * step * 10) / 10);
}
