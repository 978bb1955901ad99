import type { Route } from '@vieiro/common/api/types';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { adaptColor, PALETTES } from '@vieiro/common/tokens';
import type { WalkDay } from '@vieiro/common/walk/days';
import { buildLegTrack } from '@vieiro/common/walk/path';
import { useMemo } from 'react';
import { useColorScheme } from '../hooks/useColorScheme';

export interface WalkLine {
  points: Coordinate[];
  color: string;
  isDashed: boolean;
}

/** Returns one line per leg, in its route's colour. A GPX line has the accent colour. */
export function useWalkLines(days: WalkDay[], routes: Route[]): WalkLine[] {
  const scheme = useColorScheme();
  return useMemo(
    () =>
      days
        .flatMap((day) => day.legs)
        .map((leg) => {
          const route = routes.find(({ id }) => id === leg.stage.routeId);
          return {
            points: buildLegTrack(leg),
            color: route ? adaptColor(route.color, scheme) : PALETTES[scheme].accent,
            isDashed: leg.stage.mode === 'boat' || leg.stage.trackQuality === 'approximate',
          };
        }),
    [days, routes, scheme],
  );
}
