/** Geometry of the square picture of Galicia that the route lines are sketched on. */
import simplify from 'simplify-js';

import type { Coordinate } from './coordinates';
import { projectCoordinate } from './mercator';
import { decodeOutline, GALICIA_CORNERS } from './outline';
import { buildSvgPath, computeBounds, getRectCenter, type Point } from './plane';

const FILL_RATIO = 0.96;
const SIMPLIFY_TOLERANCE_PX = 0.3;
const BOUNDS = computeBounds(GALICIA_CORNERS.map(projectCoordinate));
const CENTER = getRectCenter(BOUNDS);
const SPAN = Math.max(BOUNDS.right - BOUNDS.left, BOUNDS.bottom - BOUNDS.top);

const silhouettePathsBySize = new Map<number, string>();

export function projectOntoSketch(coordinate: Coordinate, size: number): Point {
  const { x, y } = projectCoordinate(coordinate);
  const scale = (size * FILL_RATIO) / SPAN;
  return { x: size / 2 + (x - CENTER.x) * scale, y: size / 2 + (y - CENTER.y) * scale };
}

export function buildSketchPath(lines: Coordinate[][], size: number): string {
  const projectedLines = lines.map((line) => line.map((point) => projectOntoSketch(point, size)));
  return buildSvgPath(projectedLines.map((line) => simplify(line, SIMPLIFY_TOLERANCE_PX)));
}

export function getSilhouettePath(size: number): string {
  const path = silhouettePathsBySize.get(size) ?? buildSketchPath(decodeOutline('galicia'), size);
  silhouettePathsBySize.set(size, path);
  return path;
}
