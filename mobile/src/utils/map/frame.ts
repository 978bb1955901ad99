import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { projectCoordinate } from '@vieiro/common/geo/mercator';
import { expandRect, type Point, type Rect, type Size } from '@vieiro/common/geo/plane';

import { computeWorldRect, type Camera } from './camera';

/** The area that is drawn for one camera. Frame pixels count from its top left corner. */
export interface Frame extends Size {
  zoom: number;
  worldRect: Rect;
  /** The whole frame, in frame pixels. */
  bounds: Rect;
  /** The part that is on screen while no gesture is active, in frame pixels. */
  viewport: Rect;
}

export function createFrame(camera: Camera, size: Size, overscanPx: number): Frame {
  const width = size.width + 2 * overscanPx;
  const height = size.height + 2 * overscanPx;
  const bounds = { left: 0, top: 0, right: width, bottom: height };
  return {
    width,
    height,
    zoom: camera.zoom,
    worldRect: computeWorldRect(camera, size, overscanPx),
    bounds,
    viewport: expandRect(bounds, -overscanPx),
  };
}

export function projectOntoFrame(coordinate: Coordinate, { worldRect, zoom }: Frame): Point {
  const { x, y } = projectCoordinate(coordinate);
  return { x: (x - worldRect.left) * 2 ** zoom, y: (y - worldRect.top) * 2 ** zoom };
}
