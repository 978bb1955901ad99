import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { projectCoordinate } from '@vieiro/common/geo/mercator';
import { GALICIA_CORNERS } from '@vieiro/common/geo/outline';
import {
  clampValue,
  computeBounds,
  containsPoint,
  containsRect,
  expandRect,
  getRectCenter,
  interpolateValue,
  type Point,
  type Rect,
  type Size,
} from '@vieiro/common/geo/plane';
import { MIN_TOUCH_SIZE, SPACING } from '@vieiro/common/tokens';

import type { MapInsets } from '../../native/mapProps';

/** `x` and `y` are the world coordinates of the viewport's centre. */
export interface Camera extends Point {
  zoom: number;
}

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
export const MAX_ZOOM = 19;
/** The drawing extends this far beyond the viewport, so that a pan reveals finished content. */
export const OVERSCAN_PX = 160;

const MAX_FIT_ZOOM = 15;
const FIT_PADDING_PX = { x: 40, y: 28 };
const CORNER_BUTTON_PITCH_PX = MIN_TOUCH_SIZE + SPACING.sm;
const CORNER_HEIGHT_PX = CORNER_BUTTON_PITCH_PX + SPACING.md;
const MIN_FIT_SIZE_PX = 48;
/** A drawing that is magnified by more zoom levels than this is replaced during the gesture. */
const MAX_MAGNIFICATION_LEVELS = 0.75;
const GALICIA_BOUNDS = computeBounds(GALICIA_CORNERS.map(projectCoordinate));
/** The limits of the camera's centre: Galicia and the approaches from Porto, León and Oviedo. */
const CENTER_BOUNDS = computeBounds(
  [
    { lat: 41, lng: -9.6 },
    { lat: 44, lng: -5.5 },
  ].map(projectCoordinate),
);

function computeFitZoom(bounds: Rect, width: number, height: number): number {
  const scaleX = Math.max(MIN_FIT_SIZE_PX, width) / (bounds.right - bounds.left);
  const scaleY = Math.max(MIN_FIT_SIZE_PX, height) / (bounds.bottom - bounds.top);
  return Math.log2(Math.min(scaleX, scaleY));
}

function fitBounds(bounds: Rect, size: Size, insets: MapInsets): Camera {
  const width = size.width - 2 * FIT_PADDING_PX.x;
  const height = size.height - insets.top - insets.bottom - 2 * FIT_PADDING_PX.y;
  const zoom = Math.min(MAX_FIT_ZOOM, computeFitZoom(bounds, width, height));
  const center = getRectCenter(bounds);
  return { x: center.x, y: center.y + (insets.bottom - insets.top) / 2 / 2 ** zoom, zoom };
}

/** Returns the part of `viewport` under the corner buttons; `scale` is pixels per unit. */
export function computeCornerRect(viewport: Rect, insets: MapInsets, scale = 1): Rect {
  const { bottom, cornerButtonCount = 0 } = insets;
  const width = cornerButtonCount > 0 ? cornerButtonCount * CORNER_BUTTON_PITCH_PX + SPACING.lg : 0;
  return {
    ...viewport,
    left: viewport.right - width / scale,
    top: viewport.bottom - (bottom + CORNER_HEIGHT_PX) / scale,
  };
}

/** Fits the `coordinates` that the map covers clear of the insets; without any, fits Galicia. */
export function fitCamera(coordinates: Coordinate[], size: Size, insets: MapInsets): Camera {
  const points = coordinates
    .map(projectCoordinate)
    .filter((point) => containsPoint(CENTER_BOUNDS, point));
  const bounds = points.length > 0 ? computeBounds(points) : GALICIA_BOUNDS;
  const camera = fitBounds(bounds, size, insets);
  const corner = computeCornerRect(computeWorldRect(camera, size, 0), insets, 2 ** camera.zoom);
  if (!points.some((point) => containsPoint(corner, point))) return camera;
  const bottom = insets.bottom + CORNER_HEIGHT_PX + SPACING.sm - FIT_PADDING_PX.y;
  return fitBounds(bounds, size, { ...insets, bottom });
}

/** The lowest zoom shows all of Galicia with a margin. */
export function computeMinZoom(size: Size, insets: MapInsets): number {
  return fitCamera([], size, insets).zoom - 0.25;
}

function limitCenter({ x, y, zoom }: Camera): Camera {
  return {
    x: clampValue(x, CENTER_BOUNDS.left, CENTER_BOUNDS.right),
    y: clampValue(y, CENTER_BOUNDS.top, CENTER_BOUNDS.bottom),
    zoom,
  };
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: Camera, offset: Point): Camera {
  const scale = 2 ** camera.zoom;
  return limitCenter({ ...camera, x: camera.x - offset.x / scale, y: camera.y - offset.y / scale });
}

/** Zooms while the point that is `focalOffset` pixels from the viewport's centre stays fixed. */
export function zoomCamera(
  camera: Camera,
  levelChange: number,
  focalOffset: Point,
  minZoom: number,
): Camera {
  const zoom = clampValue(camera.zoom + levelChange, Math.min(minZoom, camera.zoom), MAX_ZOOM);
  const shift = 2 ** -camera.zoom - 2 ** -zoom;
  return limitCenter({
    x: camera.x + focalOffset.x * shift,
    y: camera.y + focalOffset.y * shift,
    zoom,
  });
}

/** Interpolates the visible rectangle linearly, which keeps the focal point of a zoom fixed. */
export function interpolateCamera(from: Camera, to: Camera, fraction: number): Camera {
  return {
    x: interpolateValue(from.x, to.x, fraction),
    y: interpolateValue(from.y, to.y, fraction),
    zoom: -Math.log2(interpolateValue(2 ** -from.zoom, 2 ** -to.zoom, fraction)),
  };
}

/** Returns the world rectangle of the viewport, extended by `marginPx` on each side. */
export function computeWorldRect(camera: Camera, size: Size, marginPx: number): Rect {
  const scale = 2 ** camera.zoom;
  const halfWidth = size.width / 2 / scale;
  const halfHeight = size.height / 2 / scale;
  const viewport = {
    left: camera.x - halfWidth,
    top: camera.y - halfHeight,
    right: camera.x + halfWidth,
    bottom: camera.y + halfHeight,
  };
  return expandRect(viewport, marginPx / scale);
}

/** Returns the view transform that makes a drawing for `drawn` look as it would from `live`. */
export function computeLayerTransform(drawn: Camera, live: Camera): Point & { scale: number } {
  return {
    x: (drawn.x - live.x) * 2 ** live.zoom,
    y: (drawn.y - live.y) * 2 ** live.zoom,
    scale: 2 ** (live.zoom - drawn.zoom),
  };
}

/** True when the drawing for `drawn` is too magnified for `live`, or does not cover its view. */
export function requiresRedraw(drawn: Camera, live: Camera, size: Size): boolean {
  return (
    live.zoom - drawn.zoom > MAX_MAGNIFICATION_LEVELS ||
    !containsRect(computeWorldRect(drawn, size, OVERSCAN_PX), computeWorldRect(live, size, 0))
  );
}
