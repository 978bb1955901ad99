import type { UseQueryResult } from '@tanstack/react-query';
import type { Route } from '@vieiro/common/api/types';
import { listWalkStages } from '@vieiro/common/routes/routeStages';
import { listStages } from '../../offline/stages';
import { useContentQuery } from '../content/useContentQuery';

export interface RouteTowns {
  route: Route;
  /** Where its stages start and end in Galicia: the main line in order, then the variants. */
  towns: string[];
}

export function useStageTowns(routes: Route[]): UseQueryResult<RouteTowns[]> {
  return useContentQuery({
    key: ['stageTowns', routes.map(({ id }) => id)],
    sections: routes.map(({ id }) => `routes/${id}` as const),
    read: async (database) => {
      const stages = await listStages(database);
      return routes.map((route) => {
        const names = [null, ...route.variants.map(({ id }) => id)]
          .flatMap((variantId) => listWalkStages({ route, stages }, variantId))
          .flatMap(({ fromName, toName, villages }) =>
            // A first stage can start across the border, where there is no forecast.
            villages[0]?.municipalityId ? [fromName, toName] : [toName],
          );
        return { route, towns: [...new Set(names)] };
      });
    },
  });
}
