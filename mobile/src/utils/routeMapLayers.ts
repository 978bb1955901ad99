import type { Route, Stage, Village } from '@vieiro/common/api/types';
import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { adaptColor, PALETTES, type ColorScheme } from '@vieiro/common/tokens';
import type { WalkDay } from '@vieiro/common/walk/days';
import { buildLegTrack, isSameVillage, KM_TOLERANCE, type Leg } from '@vieiro/common/walk/path';
import type { MapLine, MapProps, MapTown } from '../native/mapProps';

export type RouteMapLayers = Required<Pick<MapProps, 'focusPoints' | 'lines' | 'towns'>>;

/** Returns the colour of the stage's route, or the accent colour for a custom line. */
function getStageColor(routes: Route[], stage: Stage | undefined, scheme: ColorScheme): string {
  const route = routes.find(({ id }) => id === stage?.routeId);
  return route ? adaptColor(route.color, scheme) : PALETTES[scheme].accent;
}

export function getDayColor(routes: Route[], day: WalkDay, scheme: ColorScheme): string {
  return getStageColor(routes, day.legs[0]?.stage, scheme);
}

function buildLine(stage: Stage, color: string, points = decodeGeometry(stage.geometry)): MapLine {
  const isDashed = stage.mode === 'boat' || stage.trackQuality === 'approximate';
  return { id: stage.id, points, color, isDashed };
}

/** A village that several sections share is listed once, with a ring if one of them ends there. */
function listTowns(sections: { villages: Village[]; color: string }[]): MapTown[] {
  const towns = new Map<string, MapTown>();
  for (const { villages, color } of sections) {
    villages.forEach(({ name, lat, lng }, index) => {
      const isEnd = index === 0 || index === villages.length - 1;
      const town = { name: shortenTownName(name), lat, lng, ringColor: isEnd ? color : undefined };
      towns.set(isEnd ? name : `${name}/${lat}`, town);
    });
  }
  const endTowns = [...towns.values()].filter((town) => town.ringColor);
  return [...towns.values()].filter(
    (town) => town.ringColor || !endTowns.some((endTown) => isSameVillage(endTown, town)),
  );
}

/** Draws all of `stages` alike. */
export function buildRouteMapLayers(stages: Stage[], color: string): RouteMapLayers {
  const lines = stages.map((stage) => buildLine(stage, color));
  const towns = listTowns(stages.map(({ villages }) => ({ villages, color })));
  return { focusPoints: lines.flatMap((line) => line.points), lines, towns };
}

/** Lists each town once, in the order in which names get room: towns of more routes come first. */
export function mergeRouteTowns(townsByRoute: MapTown[][]): MapTown[] {
  const entries = new Map<string, { town: MapTown; routeCount: number }>();
  for (const town of townsByRoute.flat()) {
    const key = town.ringColor ? town.name : `${town.lat},${town.lng}`;
    const entry = entries.get(key) ?? { town, routeCount: 0 };
    entry.routeCount += 1;
    entries.set(key, entry);
  }
  return [...entries.values()]
    .sort((first, second) => second.routeCount - first.routeCount)
    .map(({ town }) => town);
}

function coversStage({ stage, startKm, endKm }: Leg): boolean {
  return stage.trackKm - (endKm - startKm) < KM_TOLERANCE;
}

/** Draws and frames `days`, with the rest of the routes' stages as muted context. */
export function buildDayMapLayers(
  { routes, routeStages }: { routes: Route[]; routeStages: Stage[] },
  days: WalkDay[],
  scheme: ColorScheme,
): RouteMapLayers {
  const getColor = (stage: Stage) => getStageColor(routes, stage, scheme);
  const legs = days.flatMap((day) => day.legs);
  const focusLines = legs.map((leg, index) => ({
    ...buildLine(leg.stage, getColor(leg.stage), buildLegTrack(leg)),
    id: `leg-${index}`,
  }));
  const contextLines = routeStages
    .filter((stage) => !legs.some((leg) => leg.stage === stage && coversStage(leg)))
    .map((stage) => ({ ...buildLine(stage, getColor(stage)), isMuted: true }));
  return {
    focusPoints: focusLines.flatMap((line) => line.points),
    lines: [...contextLines, ...focusLines],
    towns: listTowns(days.map((day) => ({ ...day, color: getDayColor(routes, day, scheme) }))),
  };
}
