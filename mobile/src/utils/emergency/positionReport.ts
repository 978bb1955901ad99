/** Describes a position to an emergency operator, in Spanish whatever the app's language. */
import type { ContentPackage, Resource, Stage, Village } from '@vieiro/common/api/types';
import { computeDistanceM, decodeGeometry, type Coordinate } from '@vieiro/common/geo/coordinates';
import { localizeText } from '@vieiro/common/languages';
import { MINUTE_MS } from '@vieiro/common/time/madrid';
import type { PositionFix } from '../../native/services';
import { formatCoordinates } from '../formatCoordinates';
import { sortCareCentres } from './careCentres';

export type Geography = Pick<ContentPackage, 'routes' | 'stages' | 'municipalities'>;

export interface Surroundings {
  routeName: string | null;
  village: { name: string; distanceM: number } | null;
  municipalityName: string | null;
}

/** An older fix is reported in the past tense. */
export const STALE_FIX_AGE_MS = 5 * MINUTE_MS;

const MAX_TRACK_DISTANCE_M = { surveyed: 250, approximate: 1500 };
/** Only stages with a village this near are decoded. */
const STAGE_SEARCH_RADIUS_M = 15_000;
const MAX_VILLAGE_DISTANCE_M = 5000;
const MAX_TOWN_DISTANCE_M = 20_000;
const CLOSE_VILLAGE_DISTANCE_M = 1000;

function isOnStage(position: Coordinate, stage: Stage): boolean {
  const isWithin = (points: Coordinate[], radiusM: number) =>
    points.some((point) => computeDistanceM(position, point) <= radiusM);
  return (
    isWithin(stage.villages, STAGE_SEARCH_RADIUS_M) &&
    isWithin(decodeGeometry(stage.geometry), MAX_TRACK_DISTANCE_M[stage.trackQuality])
  );
}

/** Where routes share the path, the pilgrim's own is named, or else the first of the guide. */
function findRouteName(
  position: Coordinate,
  { routes, stages }: Geography,
  activeRouteId: string | null,
): string | null {
  const routeIds = stages
    .filter((stage) => isOnStage(position, stage))
    .map(({ routeId }) => routeId);
  const nearbyRoutes = routes.filter(({ id }) => routeIds.includes(id));
  const route = nearbyRoutes.find(({ id }) => id === activeRouteId) ?? nearbyRoutes[0];
  return route ? localizeText(route.name, 'es') : null;
}

function findNearestVillage(
  position: Coordinate,
  stages: Stage[],
): (Village & { distanceM: number }) | null {
  let nearest = null;
  for (const village of stages.flatMap((stage) => stage.villages)) {
    const distanceM = computeDistanceM(position, village);
    if (distanceM <= (nearest?.distanceM ?? MAX_VILLAGE_DISTANCE_M))
      nearest = { ...village, distanceM };
  }
  return nearest;
}

/** The even-odd rule, so a ring inside another is a hole. */
function isInsideBoundary({ lat, lng }: Coordinate, boundary: string[]): boolean {
  let isInside = false;
  for (const ring of boundary.map(decodeGeometry)) {
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length]!;
      if (start.lat > lat === end.lat > lat) return;
      const fraction = (lat - start.lat) / (end.lat - start.lat);
      if (lng < start.lng + fraction * (end.lng - start.lng)) isInside = !isInside;
    });
  }
  return isInside;
}

/** The village's municipality stands in only when it has no boundary that could rule it out. */
function findMunicipalityName(
  position: Coordinate,
  { municipalities }: Geography,
  village: Village | null,
): string | null {
  const municipality =
    municipalities.find(({ boundary }) => boundary && isInsideBoundary(position, boundary)) ??
    municipalities.find(({ id, boundary }) => !boundary && id === village?.municipalityId);
  return municipality?.name ?? null;
}

export function findSurroundings(
  position: Coordinate,
  geography: Geography,
  activeRouteId: string | null,
): Surroundings {
  const village = findNearestVillage(position, geography.stages);
  return {
    routeName: findRouteName(position, geography, activeRouteId),
    village: village && { name: village.name, distanceM: village.distanceM },
    municipalityName: findMunicipalityName(position, geography, village),
  };
}

/** Before the guide is downloaded, the bundled care centres are the only known locations. */
export function findSurroundingsFromCentres(
  position: Coordinate,
  centres: Resource[],
): Surroundings {
  const [nearest] = sortCareCentres(centres, position);
  const name = nearest?.resource.town;
  const distanceM = nearest?.distanceM ?? Infinity;
  return {
    routeName: null,
    village: name && distanceM <= MAX_TOWN_DISTANCE_M ? { name, distanceM } : null,
    municipalityName: null,
  };
}

function describeVillage({ name, distanceM }: NonNullable<Surroundings['village']>): string {
  if (distanceM < CLOSE_VILLAGE_DISTANCE_M) return `cerca de ${name}`;
  return `a ${(distanceM / 1000).toFixed(1).replace('.', ',')} km de ${name}`;
}

function describeSubject(fixAgeMs: number): string {
  if (fixAgeMs < STALE_FIX_AGE_MS) return 'Estoy';
  const ageMin = Math.floor(fixAgeMs / MINUTE_MS);
  return `Hace ${ageMin < 120 ? `${ageMin} minutos` : `${Math.floor(ageMin / 60)} horas`} estaba`;
}

/** "Estoy en el Camino Francés, cerca de Morgade, concello de Sarria." */
export function buildPositionSentence(
  { routeName, village, municipalityName }: Surroundings,
  fixAgeMs: number,
): string {
  const parts = [
    routeName && `en ${/^(Vía|Ruta|Senda|Variante)\s/.test(routeName) ? 'la' : 'el'} ${routeName}`,
    village && describeVillage(village),
    municipalityName && `${routeName || village ? '' : 'en el '}concello de ${municipalityName}`,
  ].filter(Boolean);
  return `${describeSubject(fixAgeMs)} ${parts.join(', ') || 'en estas coordenadas'}.`;
}

export function buildPositionMessage(sentence: string, fix: PositionFix): string {
  const coordinates = formatCoordinates(fix).replaceAll('\u00A0', ' ');
  return `${sentence}\n${coordinates} (±${Math.round(fix.accuracyM)} m)`;
}
