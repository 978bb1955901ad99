/** Stages on a line that runs due north, so that a km mark gives a coordinate. */
import { buildResource, buildStage } from '../../../mobile/test/support/contentFixtures';
import type { Resource, Stage } from '../../src/api/types';
import { encodeGeometry } from '../../src/geo/coordinates';
import type { Departure } from '../../src/walk/arrival';
import type { WalkPath } from '../../src/walk/path';

const KM_PER_DEGREE = 111.195;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function getCoordinate(northKm: number, eastKm = 0) {
  const lat = 42.5 + northKm / KM_PER_DEGREE;
  return { lat, lng: -7.9 + eastKm / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) };
}

/** `villages` maps each name to its km along the northward line. The stage is level. */
export function buildLineStage(
  id: string,
  villages: Record<string, number>,
  overrides: Partial<Stage> = {},
): Stage {
  const entries = Object.entries(villages);
  const [fromName, startKm] = entries[0];
  const [toName, endKm] = entries[entries.length - 1];
  return buildStage({
    id,
    fromName,
    toName,
    startKm,
    km: endKm - startKm,
    trackKm: endKm - startKm,
    ascentM: 0,
    descentM: 0,
    elevationsM: [400, 400],
    geometry: encodeGeometry([getCoordinate(startKm), getCoordinate(endKm)]),
    villages: entries.map(([name, km]) => ({ name, ...getCoordinate(km), km: km - startKm })),
    ...overrides,
  });
}

/** A hostel, unless overridden, at `km` along the northward line. */
export function buildLineResource(
  id: string,
  stageId: string,
  km: number,
  { offsetM = 0, ...overrides }: Partial<Resource> & { offsetM?: number } = {},
): Resource {
  return buildResource({
    id,
    name: { gl: id },
    ...getCoordinate(km, offsetM / 1000),
    placements: [{ stageId, distanceAlongRouteKm: km, distanceFromTrackM: offsetM }],
    ...overrides,
  });
}

export function buildHours(startHour: number, endHour: number, days = EVERY_DAY) {
  return { schedule: [{ days, intervals: [{ startMin: startHour * 60, endMin: endHour * 60 }] }] };
}

export function buildDeparture(path: WalkPath, isoTime: string, km = 0): Departure {
  return { path, km, timeMs: Date.parse(isoTime), paceKmh: 4, publicHolidays: [] };
}

export const BAR = { type: 'food', category: 'bar' } as const;
export const FOUNTAIN = { type: 'amenity', category: 'water' } as const;
export const SUMMER_ONLY = { season: { start: '06-01', end: '09-30' } };
