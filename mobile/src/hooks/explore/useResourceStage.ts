import type { Resource } from '@vieiro/common/api/types';
import { listRouteStages } from '../../offline/stages';
import {
  locateResourceStage,
  selectPlacement,
  type ResourceStage,
} from '../../utils/resourceStage';
import { useContentQuery } from '../content/useContentQuery';
import { useRoutes } from '../content/useRoutes';
import { useActiveWalk } from '../walk/useActiveWalk';

/** Null while it loads, and for a resource that no route passes. */
export function useResourceStage(resource: Resource): ResourceStage | null {
  const routes = useRoutes().data ?? [];
  const walkPlacement = selectPlacement(resource, routes, useActiveWalk()?.stageIds ?? null);
  const route = routes.find(({ id }) => id === walkPlacement?.routeId);
  const { data } = useContentQuery({
    key: ['resourceStage', walkPlacement],
    sections: route ? [`routes/${route.id}`] : [],
    read: async (database) => {
      if (!walkPlacement || !route) return null;
      const stages = await listRouteStages(database, route.id);
      return locateResourceStage(walkPlacement, { route, stages });
    },
  });
  return data ?? null;
}
