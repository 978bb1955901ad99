/** Parses GPX without building a document, which takes seconds for a long recording. */
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { SaxesParser } from 'saxes';
import { GpxError } from './gpxError';

export interface GpxPoint extends Coordinate {
  elevationM?: number;
}

export interface GpxSegments {
  name: string;
  segments: GpxPoint[][];
}

/** A receiver without a fix records 0, 0. */
function isValidPoint({ lat, lng }: Coordinate): boolean {
  return Math.abs(lat) <= 85 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Planners often save one way as both a track and a coarser route, so tracks have precedence. */
export function parseGpx(text: string): GpxSegments {
  if (!text) throw new GpxError('empty');
  if (!/<gpx[\s>/]/.test(text)) throw new GpxError('notGpx');

  const track: GpxSegments = { name: '', segments: [] };
  const route: GpxSegments = { name: '', segments: [] };
  const openTagNames: string[] = [];
  let title = '';
  let content = '';
  let points: GpxPoint[] = [];

  const parser = new SaxesParser();
  parser.on('error', () => {
    throw new GpxError('damaged');
  });
  parser.on('text', (chunk) => (content += chunk));
  parser.on('cdata', (chunk) => (content += chunk));
  parser.on('opentag', ({ name, attributes: { lat = '', lon = '' } }) => {
    openTagNames.push(name);
    content = '';
    if (name === 'trkpt' || name === 'rtept') {
      points.push({ lat: parseFloat(lat), lng: parseFloat(lon) });
    }
  });
  parser.on('closetag', ({ name }) => {
    openTagNames.pop();
    const parentName = openTagNames.at(-1);
    if (name === 'ele' && (parentName === 'trkpt' || parentName === 'rtept')) {
      points.at(-1)!.elevationM = parseFloat(content);
    } else if (name === 'trkseg' || name === 'rte') {
      const segment = points.filter(isValidPoint);
      if (segment.length > 1) (name === 'rte' ? route : track).segments.push(segment);
      points = [];
    } else if (name === 'name') {
      if (parentName === 'metadata') title = content.trim();
      if (parentName === 'trk') track.name ||= content.trim();
      if (parentName === 'rte') route.name ||= content.trim();
    }
  });
  parser.write(text).close();

  const { name, segments } = track.segments.length > 0 ? track : route;
  return { name: title || name, segments };
}
