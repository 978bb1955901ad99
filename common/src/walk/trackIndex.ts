/** Position to km mark. A grid answers positions near the line, and an R-tree all others. */
import Flatbush from 'flatbush';

import { METERS_PER_DEGREE, toRadians, type Coordinate } from '../geo/coordinates';
import type { StageTrack } from '../geo/stageTrack';

const CELL_SIZE_M = 60;
/** A cell lists every segment that passes within this distance of it. */
const CELL_MARGIN_M = 60;
/** Exceeds the number of cells in a row, so that a cell's key is a small integer. */
const GRID_ROW_LENGTH = 2 ** 15;
const MAX_GRID_PIECE_M = 120;

/** Where the line passes twice, the pass near the last km mark may be this much farther away. */
const MAX_JUMP_PENALTY_M = 25;
/** A jump of this length costs half the maximum penalty. */
const HALF_PENALTY_JUMP_KM = 0.5;
const BACKWARD_JUMP_WEIGHT = 3;

/** In metres east and north of the index's origin. */
interface Segment {
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  squaredLength: number;
  km: number;
  deltaKm: number;
}

export interface TrackSegments {
  origin: Coordinate;
  metersPerDegreeLng: number;
  segments: Segment[];
}

export interface TrackIndex extends TrackSegments {
  segmentsByCell: Map<number, Segment[]>;
  tree: Flatbush;
}

export interface TrackProjection {
  km: number;
  /** Distance from the position to the line. */
  offsetM: number;
}

/** `tracks` need not join: no segment leads from one to the next. */
export function buildTrackSegments(tracks: StageTrack[]): TrackSegments {
  const middleTrack = tracks[tracks.length >> 1];
  const origin = middleTrack?.[middleTrack.length >> 1];
  if (!origin) throw new RangeError('tracks has no points to index');
  const metersPerDegreeLng = METERS_PER_DEGREE * Math.cos(toRadians(origin.lat));
  const segments = tracks.flatMap((track) =>
    track.slice(1).map((end, index) => {
      const start = track[index]!;
      const deltaX = (end.lng - start.lng) * metersPerDegreeLng;
      const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
      return {
        x: (start.lng - origin.lng) * metersPerDegreeLng,
        y: (start.lat - origin.lat) * METERS_PER_DEGREE,
        deltaX,
        deltaY,
        squaredLength: deltaX ** 2 + deltaY ** 2 || 1,
        km: start.km,
        deltaKm: end.km - start.km,
      };
    }),
  );
  return { origin, metersPerDegreeLng, segments };
}

function listCoveredCells(start: number, delta: number): [first: number, last: number] {
  return [
    Math.floor((Math.min(start, start + delta) - CELL_MARGIN_M) / CELL_SIZE_M),
    Math.floor((Math.max(start, start + delta) + CELL_MARGIN_M) / CELL_SIZE_M),
  ];
}

/** A long segment is entered piece by piece, since its bounding box is mostly far from it. */
function addToGrid(segmentsByCell: Map<number, Segment[]>, segment: Segment): void {
  const pieceCount = Math.ceil(Math.sqrt(segment.squaredLength) / MAX_GRID_PIECE_M);
  const stepX = segment.deltaX / pieceCount;
  const stepY = segment.deltaY / pieceCount;
  for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex++) {
    const [firstColumn, lastColumn] = listCoveredCells(segment.x + pieceIndex * stepX, stepX);
    const [firstRow, lastRow] = listCoveredCells(segment.y + pieceIndex * stepY, stepY);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const key = row * GRID_ROW_LENGTH + column;
        const cellSegments = segmentsByCell.get(key);
        if (!cellSegments) segmentsByCell.set(key, [segment]);
        else if (cellSegments[cellSegments.length - 1] !== segment) cellSegments.push(segment);
      }
    }
  }
}

export function buildTrackIndex(tracks: StageTrack[]): TrackIndex {
  const trackSegments = buildTrackSegments(tracks);
  const segmentsByCell = new Map<number, Segment[]>();
  const tree = new Flatbush(trackSegments.segments.length);
  for (const segment of trackSegments.segments) {
    const { x, y, deltaX, deltaY } = segment;
    addToGrid(segmentsByCell, segment);
    tree.add(
      Math.min(x, x + deltaX),
      Math.min(y, y + deltaY),
      Math.max(x, x + deltaX),
      Math.max(y, y + deltaY),
    );
  }
  tree.finish();
  return { ...trackSegments, segmentsByCell, tree };
}

/** The cost of a segment is its distance plus a penalty for the jump from `previousKm`. */
function selectProjection(
  segments: Segment[],
  x: number,
  y: number,
  previousKm: number,
): TrackProjection & { costM: number } {
  const best = { km: 0, offsetM: Infinity, costM: Infinity };
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index]!;
    const relativeX = x - segment.x;
    const relativeY = y - segment.y;
    const ratio = (relativeX * segment.deltaX + relativeY * segment.deltaY) / segment.squaredLength;
    const fraction = ratio < 0 ? 0 : ratio > 1 ? 1 : ratio;
    const offsetX = relativeX - fraction * segment.deltaX;
    const offsetY = relativeY - fraction * segment.deltaY;
    const offsetM = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
    if (offsetM >= best.costM) continue;
    const km = segment.km + fraction * segment.deltaKm;
    const jumpKm = km < previousKm ? (previousKm - km) * BACKWARD_JUMP_WEIGHT : km - previousKm;
    const costM = offsetM + (MAX_JUMP_PENALTY_M * jumpKm) / (jumpKm + HALF_PENALTY_JUMP_KM);
    if (costM < best.costM) {
      best.km = km;
      best.offsetM = offsetM;
      best.costM = costM;
    }
  }
  return best;
}

/** Tests every segment. For a single lookup, this is faster than building an index. */
export function scanTrackSegments(
  { origin, metersPerDegreeLng, segments }: TrackSegments,
  position: Coordinate,
  previousKm = 0,
): TrackProjection {
  const x = (position.lng - origin.lng) * metersPerDegreeLng;
  const y = (position.lat - origin.lat) * METERS_PER_DEGREE;
  return selectProjection(segments, x, y, previousKm);
}

/** `previousKm` only decides between passes that fit `position` about equally well. */
export function projectPositionOntoTrack(
  position: Coordinate,
  index: TrackIndex,
  previousKm = 0,
): TrackProjection {
  const x = (position.lng - index.origin.lng) * index.metersPerDegreeLng;
  const y = (position.lat - index.origin.lat) * METERS_PER_DEGREE;
  const cellKey = Math.floor(y / CELL_SIZE_M) * GRID_ROW_LENGTH + Math.floor(x / CELL_SIZE_M);
  const cellSegments = index.segmentsByCell.get(cellKey);
  const nearby = cellSegments && selectProjection(cellSegments, x, y, previousKm);
  if (nearby && nearby.costM <= CELL_MARGIN_M) return nearby;

  const findSegments = (maxCount: number, maxDistanceM?: number) =>
    index.tree.neighbors(x, y, maxCount, maxDistanceM).map((item) => index.segments[item]!);
  const { costM } = nearby ?? selectProjection(findSegments(1), x, y, previousKm);
  return selectProjection(findSegments(Infinity, costM + 1), x, y, previousKm);
}
