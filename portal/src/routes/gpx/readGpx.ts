/** Reads a GPX file into the line and the profile of a personal route. */
import { computeDistanceM, encodeGeometry, type Coordinate } from '@vieiro/common/geo/coordinates';
import { projectCoordinate } from '@vieiro/common/geo/mercator';
import { clampValue, interpolateValue } from '@vieiro/common/geo/plane';
import type { LineProfile } from '@vieiro/common/plan/personalRoute';
import simplify from 'simplify-js';
import { GpxError, MAX_GPX_SIZE_MB } from './gpxError';
import { parseGpx, type GpxPoint } from './parseGpx';

const MAX_POINT_COUNT = 5000;
const MAX_SAMPLE_COUNT = 2000;
const SAMPLE_SPACING_M = 50;
/** A change of elevation below this is GPS noise. */
const CLIMB_THRESHOLD_M = 5;
const MIN_LENGTH_M = 10;
const MIN_GAP_M = 500;
/** About one metre. */
const MIN_TOLERANCE_DEGREES = 0.00001;

export interface GpxLine {
  name: string;
  geometry: string;
  profile: LineProfile | null;
  /** The number of places where segments that do not meet were joined by a straight line. */
  gapCount: number;
}

function simplifyLine(points: GpxPoint[]): Coordinate[] {
  const unitsPerDegree =
    projectCoordinate({ lat: 0, lng: 1 }).x - projectCoordinate({ lat: 0, lng: 0 }).x;
  let line = points.map((point) => {
    const { x, y } = projectCoordinate(point);
    return { lat: point.lat, lng: point.lng, x, y };
  });
  for (let degrees = MIN_TOLERANCE_DEGREES; line.length > MAX_POINT_COUNT; degrees *= 2) {
    line = simplify(line, degrees * unitsPerDegree) as typeof line;
  }
  return line;
}

function measureClimb(elevationsM: number[]): Omit<LineProfile, 'elevationsM'> {
  const climb = { ascentM: 0, descentM: 0 };
  let referenceM = elevationsM[0]!;
  for (const elevationM of elevationsM) {
    const changeM = elevationM - referenceM;
    if (Math.abs(changeM) < CLIMB_THRESHOLD_M) continue;
    climb[changeM > 0 ? 'ascentM' : 'descentM'] += Math.abs(changeM);
    referenceM = elevationM;
  }
  return climb;
}

/** Returns null unless most points have a plausible elevation. Some planners write 0 for none. */
function buildProfile(points: GpxPoint[], distancesM: number[]): LineProfile | null {
  const known = points.flatMap(({ elevationM = 0 }, index) =>
    elevationM !== 0 && elevationM >= -500 && elevationM <= 9000
      ? { elevationM, distanceM: distancesM[index]! }
      : [],
  );
  if (known.length < 2 || known.length < points.length / 2) return null;
  const lengthM = distancesM.at(-1)!;
  const stepCount = Math.min(MAX_SAMPLE_COUNT - 1, Math.ceil(lengthM / SAMPLE_SPACING_M));
  let endIndex = 1;
  const elevationsM = Array.from({ length: stepCount + 1 }, (_, step) => {
    const distanceM = (lengthM * step) / stepCount;
    while (endIndex < known.length - 1 && known[endIndex]!.distanceM < distanceM) endIndex++;
    const [start, end] = [known[endIndex - 1]!, known[endIndex]!];
    const fraction = (distanceM - start.distanceM) / (end.distanceM - start.distanceM || 1);
    return Math.round(
      interpolateValue(start.elevationM, end.elevationM, clampValue(fraction, 0, 1)),
    );
  });
  return { elevationsM, ...measureClimb(elevationsM) };
}

/** Rejects with GpxError. */
export async function readGpx(file: Pick<File, 'size' | 'text'>): Promise<GpxLine> {
  if (file.size > MAX_GPX_SIZE_MB * 1e6) throw new GpxError('tooLarge');
  const { name, segments } = parseGpx((await file.text()).trim());
  const points = segments.flat();
  let lengthM = 0;
  const distancesM = points.map(
    (point, index) => (lengthM += computeDistanceM(points[index - 1] ?? point, point)),
  );
  if (lengthM < MIN_LENGTH_M) throw new GpxError('noLine');
  const gaps = segments
    .slice(1)
    .filter(
      (segment, index) => computeDistanceM(segments[index]!.at(-1)!, segment[0]!) > MIN_GAP_M,
    );
  return {
    name,
    geometry: encodeGeometry(simplifyLine(points)),
    profile: buildProfile(points, distancesM),
    gapCount: gaps.length,
  };
}
