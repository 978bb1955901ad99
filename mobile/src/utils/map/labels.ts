/** Greedy placement of town dots and names. */
import {
  clampValue,
  containsPoint,
  containsRect,
  createSquare,
  expandRect,
  getRectCenter,
  intersectsRect,
  type Point,
  type Rect,
} from '@vieiro/common/geo/plane';

import type { MapTown } from '../../native/mapProps';
import { projectOntoFrame, type Frame } from './frame';
import { LineGrid } from './lineGrid';

const MAX_TOWN_COUNT = 40;
const STAGE_END_STYLE = { radius: 6.5, fontSize: 13 };
const VILLAGE_STYLE = { radius: 4, fontSize: 11.5 };

const MIN_VILLAGE_ZOOM = 10;
const LABEL_GAP_PX = 4;
const LABEL_SPACING_PX = 3;
const EDGE_MARGIN_PX = 6;
/** A name this close to another town's dot could be read as its name. */
const AMBIGUITY_DISTANCE_PX = 14;
/** In cells of hidden line. */
const AMBIGUITY_COST = 3;
const LINE_HEIGHT_RATIO = 1.25;
/** The sides of a dot on which its name can be, in order of preference. */
const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: -1, y: 1 },
];

export interface TownLabel {
  rect: Rect;
  /** The side of the dot that the label is on; each component is -1, 0 or 1. */
  direction: Point;
}

export interface PlacedTown {
  town: MapTown;
  point: Point;
  /** Null for a stage end whose name does not fit. */
  label: TownLabel | null;
}

export interface LabelConstraints {
  /** Pins and other symbols, which a name never overlaps. */
  symbols: Rect[];
  /** Views over the map, which a name never overlaps. */
  overlays: Rect[];
  /** A name avoids these lines where it can. */
  lines: Point[][];
}

export function getTownStyle(town: MapTown): typeof VILLAGE_STYLE {
  return town.ringColor ? STAGE_END_STYLE : VILLAGE_STYLE;
}

/** An upper estimate for the semibold system fonts; text cannot be measured synchronously. */
function estimateTextWidth(text: string, fontSize: number): number {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const emCount =
    0.62 * text.length +
    0.3 * countMatches(/[mwMW]/g) +
    0.12 * countMatches(/[A-ZÁÉÍÓÚÑ]/g) -
    0.25 * countMatches(/[iíjlftrI .,'-]/g);
  return emCount * fontSize;
}

function listCandidates(town: MapTown, anchor: Rect, area: Rect): TownLabel[] {
  const { fontSize } = getTownStyle(town);
  const halfWidth = estimateTextWidth(town.name, fontSize) / 2;
  const halfHeight = (fontSize * LINE_HEIGHT_RATIO) / 2;
  const clearance = expandRect(anchor, LABEL_GAP_PX);
  return DIRECTIONS.map((direction) => {
    const y = locateBeside(clearance.top, clearance.bottom, direction.y, halfHeight);
    // A label above or below clears the anchor vertically, so it can slide to stay in `area`.
    const x =
      direction.y === 0
        ? locateBeside(clearance.left, clearance.right, direction.x, halfWidth)
        : clampValue(
            getRectCenter(anchor).x + direction.x * halfWidth,
            area.left + halfWidth,
            area.right - halfWidth,
          );
    const rect = {
      left: x - halfWidth,
      top: y - halfHeight,
      right: x + halfWidth,
      bottom: y + halfHeight,
    };
    return { rect, direction };
  });
}

/** Returns the centre of an interval that is before (-1), centred on (0) or after (1) another. */
function locateBeside(start: number, end: number, side: number, halfLength: number): number {
  return (start + end) / 2 + side * ((end - start) / 2 + halfLength);
}

/** Stage ends come first, and within each kind the towns that are on screen. */
function listTownsByPriority(towns: MapTown[], frame: Frame): Omit<PlacedTown, 'label'>[] {
  const getRank = ({ town, point }: Omit<PlacedTown, 'label'>) =>
    (containsPoint(frame.viewport, point) ? 0 : 2) + (town.ringColor ? 0 : 1);
  return towns
    .filter((town) => town.ringColor || frame.zoom >= MIN_VILLAGE_ZOOM)
    .map((town) => ({ town, point: projectOntoFrame(town, frame) }))
    .filter(({ point }) => containsPoint(frame.bounds, point))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Returns at most MAX_TOWN_COUNT towns. A village whose name does not fit is left out. */
export function placeTowns(
  towns: MapTown[],
  frame: Frame,
  { symbols, overlays, lines }: LabelConstraints,
): PlacedTown[] {
  const lineGrid = new LineGrid(lines, frame);
  const entries = listTownsByPriority(towns, frame);
  const rings = entries
    .filter(({ town }) => town.ringColor)
    .map(({ point }) => createSquare(point, STAGE_END_STYLE.radius));
  const obstacles = [...symbols, ...overlays];
  const placedRects: Rect[] = [];
  const placedTowns: PlacedTown[] = [];

  for (const { town, point } of entries) {
    if (placedTowns.length === MAX_TOWN_COUNT) break;
    const dot = createSquare(point, getTownStyle(town).radius);
    if (overlapsAny(dot, placedRects)) continue;

    // The name of a town that is under a pin goes beside that pin, which no other town may use.
    const anchor = symbols.find((symbol) => containsPoint(symbol, point)) ?? dot;
    const area = containsPoint(frame.viewport, point) ? frame.viewport : frame.bounds;
    const candidates = listCandidates(town, anchor, expandRect(area, -EDGE_MARGIN_PX)).filter(
      ({ rect }) =>
        containsRect(area, rect) &&
        !overlapsAny(rect, placedRects) &&
        !overlapsAny(rect, obstacles),
    );
    const clearCandidates = candidates.filter(({ rect }) => !overlapsAny(rect, rings));
    // As a last resort the first town's name displaces other rings, which are then left out.
    const mayDisplaceRings = placedTowns.length === 0 && clearCandidates.length === 0;
    const label = selectCheapest(
      mayDisplaceRings ? candidates : clearCandidates,
      ({ rect }) =>
        lineGrid.countCells(rect) + (isNearOtherTown(rect, point, entries) ? AMBIGUITY_COST : 0),
    );
    if (!label && !town.ringColor) continue;

    placedRects.push(anchor);
    if (label) placedRects.push(expandRect(label.rect, LABEL_SPACING_PX));
    placedTowns.push({ town, point, label });
  }
  return placedTowns;
}

function isNearOtherTown(label: Rect, ownPoint: Point, towns: { point: Point }[]): boolean {
  const surroundings = expandRect(label, AMBIGUITY_DISTANCE_PX);
  return towns.some(
    ({ point }) =>
      containsPoint(surroundings, point) && (point.x !== ownPoint.x || point.y !== ownPoint.y),
  );
}

function overlapsAny(rect: Rect, others: Rect[]): boolean {
  return others.some((other) => intersectsRect(rect, other));
}

function selectCheapest<Item>(items: Item[], getCost: (item: Item) => number): Item | null {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))] ?? null;
}
