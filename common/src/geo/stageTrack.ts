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

/** An approximate line is shorter than the path, so its km marks are those of its villages. */
export function buildStageTrack(stage: TrackFields): StageTrack {
  if (stage.trackQuality === 'approximate') {
    return stage.villages.map(({ lat, lng, km }) => ({ lat, lng, km }));
  }
  const points = decodeGeometry(stage.geometry);
  let lengthM = 0;
  const distancesM = points.map((point, index) => {
    lengthM += computeDistanceM(points[index - 1] ?? point, point);
    return lengthM;
  });
  // Scaling removes the difference from trackKm that the polyline's rounding causes.
  return points.map(({ lat, lng }, index) => ({
    lat,
    lng,
    km: lengthM === 0 ? 0 : (distancesM[index]! / lengthM) * stage.trackKm,
  }));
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
