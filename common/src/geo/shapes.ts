/** Lines and rings that are projected once, then simplified per zoom level and clipped per view. */
import { clipPolygon, clipPolyline, type BoundingBox } from 'lineclip';
import simplify from 'simplify-js';

import type { Coordinate } from './coordinates';
import { projectCoordinate } from './mercator';
import { computeBounds, intersectsRect, type Point, type Rect } from './plane';

const SIMPLIFY_TOLERANCE_PX = 0.5;

type Vertex = [x: number, y: number];

export class Shape {
  private readonly points: Point[];
  private readonly bounds: Rect;
  private readonly verticesByLevel = new Map<number, Vertex[]>();

  constructor(coordinates: Coordinate[]) {
    this.points = coordinates.map(projectCoordinate);
    this.bounds = computeBounds(this.points);
  }

  /** Returns the parts of the line inside `worldRect`, in pixels from its top left corner. */
  clipAsLine(worldRect: Rect, zoom: number): Point[][] {
    if (!intersectsRect(this.bounds, worldRect)) return [];
    const parts = clipPolyline(this.getVertices(zoom), toBoundingBox(worldRect));
    return parts.map((part) => toPixels(part, worldRect, zoom));
  }

  /** Returns the part of the ring inside `worldRect`, in pixels from its top left corner. */
  clipAsRing(worldRect: Rect, zoom: number): Point[] {
    if (!intersectsRect(this.bounds, worldRect)) return [];
    return toPixels(clipPolygon(this.getVertices(zoom), toBoundingBox(worldRect)), worldRect, zoom);
  }

  private getVertices(zoom: number): Vertex[] {
    const level = Math.round(zoom);
    let vertices = this.verticesByLevel.get(level);
    if (!vertices) {
      const tolerance = SIMPLIFY_TOLERANCE_PX / 2 ** level;
      vertices = simplify(this.points, tolerance).map(({ x, y }): Vertex => [x, y]);
      this.verticesByLevel.set(level, vertices);
    }
    return vertices;
  }
}

function toBoundingBox({ left, top, right, bottom }: Rect): BoundingBox {
  return [left, top, right, bottom];
}

function toPixels(vertices: Vertex[], { left, top }: Rect, zoom: number): Point[] {
  const scale = 2 ** zoom;
  return vertices.map((vertex) => ({
    x: (vertex[0] - left) * scale,
    y: (vertex[1] - top) * scale,
  }));
}
