import type { Stage } from '../api/types';
import { computeDistanceM, decodeGeometry, type Coordinate } from './coordinates';
import { sampleElevation } from './elevationProfile';
import { clampValue, interpolateValue } from './plane';

export interface TrackPoint extends Coordinate {
  /** Distance from the stage start, from 0 to the stage's `trackKm`. */
  km: number;
}

/** Points in walking order; `km` never decreases. */
export type StageTrack = TrackPoint[];

type TrackFields = Pick<Stage, 'geometry' | 'trackKm' | 'trackQuality' | 'villages'>;

/** A vertex of the line whose km mark is known. */
interface Anchor {
  index: number;
  km: number;
}

/** Returns the index of the first point from `startIndex` on that is nearest to `target`. */
function findNearestIndex(points: Coordinate[], target: Coordinate, startIndex = 0): number {
  const distancesM = points.slice(startIndex).map((point) => computeDistanceM(point, target));
  return startIndex + distancesM.indexOf(Math.min(...distancesM));
}

/** An approximate line is shorter than the path, so its villages' km marks are anchors too. */
function listAnchors(stage: TrackFields, points: Coordinate[]): Anchor[] {
  const anchors = [{ index: 0, km: 0 }];
  if (stage.trackQuality === 'approximate') {
    for (const village of stage.villages.slice(1, -1)) {
      const index = findNearestIndex(points, village, anchors[anchors.length - 1]!.index);
      anchors.push({ index, km: village.km });
    }
  }
  return [...anchors, { index: points.length - 1, km: stage.trackKm }];
}

/** Between two anchors, km marks are proportional to the haversine distance along the line. */
export function buildStageTrack(stage: TrackFields): StageTrack {
  const points = decodeGeometry(stage.geometry);
  let lengthM = 0;
  const distancesM = points.map((point, index) => {
    lengthM += computeDistanceM(points[index - 1] ?? point, point);
    return lengthM;
  });
  const anchors = listAnchors(stage, points);
  let endAnchorIndex = 1;
  return points.map(({ lat, lng }, index) => {
    while (anchors[endAnchorIndex]!.index < index) endAnchorIndex++;
    const start = anchors[endAnchorIndex - 1]!;
    const end = anchors[endAnchorIndex]!;
    const sectionM = distancesM[end.index]! - distancesM[start.index]!;
    const fraction =
      sectionM === 0 ? 0 : (distancesM[index]! - distancesM[start.index]!) / sectionM;
    return { lat, lng, km: interpolateValue(start.km, end.km, fraction) };
  });
}

/** A `km` outside the track gives the nearer end. */
export function getCoordinateAtKm(track: StageTrack, km: number): Coordinate {
  if (track.length === 0) throw new RangeError(`track has no points to locate km=${km} on`);
  let startIndex = 0;
  let endIndex = track.length - 1;
  while (endIndex - startIndex > 1) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (track[middleIndex]!.km <= km) startIndex = middleIndex;
    else endIndex = middleIndex;
  }
  const start = track[startIndex]!;
  const end = track[endIndex]!;
  const segmentKm = end.km - start.km;
  const fraction = segmentKm === 0 ? 0 : clampValue((km - start.km) / segmentKm, 0, 1);
  return {
    lat: interpolateValue(start.lat, end.lat, fraction),
    lng: interpolateValue(start.lng, end.lng, fraction),
  };
}

/** Returns metres, or null when the stage has no elevation samples. */
export function getElevationAtKm(
  stage: Pick<Stage, 'elevationsM' | 'trackKm'>,
  km: number,
): number | null {
  return sampleElevation(stage.elevationsM, stage.trackKm > 0 ? km / stage.trackKm : 0);
}
