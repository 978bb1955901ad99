import type { UseQueryResult } from '@tanstack/react-query';
import type { Route } from '@vieiro/common/api/types';
import type { RouteWithStages } from '@vieiro/common/routes/routeStages';
import { getRoute, listRoutes } from '../../offline/routes';
import { listRouteStages } from '../../offline/stages';
import { useContentQuery } from './useContentQuery';

export function useRoutes(): UseQueryResult<Route[]> {
  return useContentQuery({ key: ['routes'], sections: ['routes'], read: listRoutes });
}

/** The data is null if the route has left the guide. */
export function useRouteWithStages(routeId: string): UseQueryResult<RouteWithStages | null> {
  return useContentQuery({
    key: ['route', routeId],
    sections: ['routes', `routes/${routeId}`],
    read: async (database) => {
      const route = await getRoute(database, routeId);
      return route && { route, stages: await listRouteStages(database, routeId) };
    },
  });
}
