import type { UseQueryResult } from '@tanstack/react-query';
import { adaptColor } from '@vieiro/common/tokens';
import { useMemo } from 'react';
import type { ResourceFilter } from '../../offline/resourceFilter';
import { listResourcePoints, type ResourcePoint } from '../../offline/resourceSearch';
import { listStages } from '../../offline/stages';
import { useTheme } from '../../styles/theme';
import {
  buildRouteMapLayers,
  mergeRouteTowns,
  type RouteMapLayers,
} from '../../utils/routeMapLayers';
import { useContentQuery } from '../content/useContentQuery';
import { useRoutes } from '../content/useRoutes';

export function useResourcePoints(filter: ResourceFilter): UseQueryResult<ResourcePoint[]> {
  return useContentQuery({
    key: ['resourcePoints', filter],
    sections: ['routes', 'resources'],
    keepsPreviousData: true,
    read: (database) => listResourcePoints(database, filter),
  });
}

/** The lines and villages of every route. The guide's first route is drawn on top. */
export function useAllRouteLayers(): Pick<RouteMapLayers, 'lines' | 'towns'> {
  const { scheme } = useTheme();
  const routes = useRoutes().data;
  const { data: stages } = useContentQuery({
    key: ['allStages'],
    sections: (routes ?? []).map(({ id }) => `routes/${id}` as const),
    read: listStages,
    isEnabled: routes !== undefined,
  });
  return useMemo(() => {
    const layers = (routes ?? []).map(({ id, color }) => {
      const routeStages = stages?.filter(({ routeId }) => routeId === id) ?? [];
      return buildRouteMapLayers(routeStages, adaptColor(color, scheme));
    });
    const towns = mergeRouteTowns(layers.map((layer) => layer.towns));
    return { lines: layers.reverse().flatMap((layer) => layer.lines), towns };
  }, [routes, scheme, stages]);
}
