import type { Stage } from '@vieiro/common/api/types';
import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import type { MapLine, MapProps, MapTown } from '../native/mapProps';

export type RouteMapLayers = Required<Pick<MapProps, 'focusPoints' | 'lines' | 'towns'>>;

function buildLine(stage: Stage, color: string, isMuted: boolean): MapLine {
  return {
    id: stage.id,
    points: decodeGeometry(stage.geometry),
    color,
    isDashed: stage.mode === 'boat' || stage.trackQuality === 'approximate',
    isMuted,
  };
}

/** A town where two stages meet is listed once. */
function listTowns(stages: Stage[], color: string): MapTown[] {
  const towns = new Map<string, MapTown>();
  for (const { id, villages } of stages) {
    villages.forEach(({ name, lat, lng }, index) => {
      const isStageEnd = index === 0 || index === villages.length - 1;
      const ringColor = isStageEnd ? color : undefined;
      const town = { name: shortenTownName(name), lat, lng, ringColor };
      towns.set(isStageEnd ? name : `${id}/${index}`, town);
    });
  }
  return [...towns.values()];
}

/** Draws and frames `focusStages`, with the rest of `allStages` as muted context. */
export function buildRouteMapLayers(
  allStages: Stage[],
  focusStages: Stage[],
  color: string,
): RouteMapLayers {
  const contextStages = allStages.filter((stage) => !focusStages.includes(stage));
  const focusLines = focusStages.map((stage) => buildLine(stage, color, false));
  return {
    focusPoints: focusLines.flatMap((line) => line.points),
    lines: [...contextStages.map((stage) => buildLine(stage, color, true)), ...focusLines],
    towns: listTowns(focusStages, color),
  };
}
