import { decodeOutline, type OutlineLayer } from '@vieiro/common/geo/outline';
import { buildSvgPath, type Point } from '@vieiro/common/geo/plane';
import { Shape } from '@vieiro/common/geo/shapes';

import type { MapLine } from '../../native/mapProps';
import type { Frame } from './frame';

/** Outside this range, municipal borders are clutter or too coarse to be right. */
const BORDER_ZOOM_RANGE = { min: 7.5, max: 14 };

export interface BasePaths {
  /** The frame with the land cut out; fill it with the even-odd rule. */
  sea: string;
  regionalBorder: string;
  municipalBorders: string;
}

/** All lines of one style, clipped to a frame. */
export interface LineGroup {
  key: string;
  color: string;
  isDashed: boolean;
  isMuted: boolean;
  parts: Point[][];
}

const outlineShapes: Partial<Record<OutlineLayer, Shape[]>> = {};
const shapesByPoints = new WeakMap<MapLine['points'], Shape>();

function getOutlineShapes(layer: OutlineLayer): Shape[] {
  return (outlineShapes[layer] ??= decodeOutline(layer).map((points) => new Shape(points)));
}

function getLineShape({ points }: MapLine): Shape {
  const shape = shapesByPoints.get(points) ?? new Shape(points);
  shapesByPoints.set(points, shape);
  return shape;
}

export function buildBasePaths({ worldRect, zoom, width, height }: Frame): BasePaths {
  const buildBorderPath = (layer: OutlineLayer) =>
    buildSvgPath(getOutlineShapes(layer).flatMap((shape) => shape.clipAsLine(worldRect, zoom)));
  const hasBorders = zoom <= BORDER_ZOOM_RANGE.max;
  const landRings = getOutlineShapes('land').map((shape) => shape.clipAsRing(worldRect, zoom));
  return {
    sea: `M0 0H${width}V${height}H0Z${buildSvgPath(landRings)}`,
    regionalBorder: hasBorders ? buildBorderPath('regionalBorder') : '',
    municipalBorders:
      hasBorders && zoom >= BORDER_ZOOM_RANGE.min ? buildBorderPath('municipalBorders') : '',
  };
}

/** Returns one group per style that is visible in `frame`, muted groups first. */
export function buildLineGroups(lines: MapLine[], { worldRect, zoom }: Frame): LineGroup[] {
  const groups = new Map<string, LineGroup>();
  for (const line of lines) {
    const parts = getLineShape(line).clipAsLine(worldRect, zoom);
    if (parts.length === 0) continue;
    const { color, isDashed = false, isMuted = false } = line;
    const key = `${color}-${isDashed}-${isMuted}`;
    const group = groups.get(key) ?? { key, color, isDashed, isMuted, parts: [] };
    group.parts.push(...parts);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => +second.isMuted - +first.isMuted);
}
