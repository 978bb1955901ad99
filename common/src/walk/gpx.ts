import type { Coordinate } from '../geo/coordinates';
import { getElevationAtKm } from '../geo/stageTrack';
import { escapeXml } from '../text/escapeXml';
import { removeAccents } from '../text/foldText';
import type { WalkDay } from './days';
import { buildLegTrack, toStageKm, type Leg } from './path';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Code points outside XML 1.0's Char production, line breaks and tabs included. */
const INVALID_XML_CHARACTERS = /[^\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function formatName(name: string): string {
  const text = name.replace(INVALID_XML_CHARACTERS, ' ');
  return `<name>${escapeXml(text)}</name>`;
}

function formatPoint(tag: string, { lat, lng }: Coordinate, content: string): string {
  return `<${tag} lat="${lat.toFixed(5)}" lon="${lng.toFixed(5)}">${content}</${tag}>`;
}

function formatSegment(leg: Leg): string[] {
  const points = buildLegTrack(leg).map((point) => {
    const elevationM = getElevationAtKm(leg.stage, toStageKm(leg, point.km));
    const elevation = elevationM === null ? '' : `<ele>${Math.round(elevationM)}</ele>`;
    return formatPoint('trkpt', point, elevation);
  });
  return ['<trkseg>', ...points, '</trkseg>'];
}

export interface GpxDocument {
  name: string;
  days: WalkDay[];
  formatDayName: (day: WalkDay, dayIndex: number) => string;
  /** The credit lines that the tracks' licences require. */
  credits?: string[];
}

/** Returns GPX 1.1 with one track per day and a waypoint at the start and at each day's end. */
export function buildGpx({ name, days, formatDayName, credits = [] }: GpxDocument): string {
  const stops = [days[0]?.villages[0], ...days.map((day) => day.villages.at(-1))];
  const author = credits.length > 0 ? `<author>${formatName(credits.join('; '))}</author>` : '';
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Vieiro" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${formatName(name)}${author}</metadata>`,
    ...stops.flatMap((stop) => (stop ? formatPoint('wpt', stop, formatName(stop.name)) : [])),
    ...days.flatMap((day, dayIndex) => [
      `<trk>${formatName(formatDayName(day, dayIndex))}`,
      ...day.legs.flatMap(formatSegment),
      '</trk>',
    ]),
    '</gpx>',
    '',
  ].join('\n');
}

/** Returns a name that every file system accepts, such as `Sarria-to-Portomarin.gpx`. */
export function buildGpxFileName(name: string): string {
  const words = removeAccents(name).match(/[a-z0-9]+/gi);
  return `${(words ?? ['route']).join('-').slice(0, 60)}.gpx`;
}
