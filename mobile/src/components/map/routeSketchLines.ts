import { decodeGeometry } from '@vieiro/common/geo/coordinates';

import encodedLines from '../../assets/routeSketch.generated.json';
import type { SketchLine } from './GaliciaSketch';

/** The routes' main lines in their light-scheme colours, for use before any content exists. */
export const ROUTE_SKETCH_LINES: SketchLine[] = encodedLines.map(({ color, geometry }) => ({
  color,
  points: decodeGeometry(geometry),
}));
