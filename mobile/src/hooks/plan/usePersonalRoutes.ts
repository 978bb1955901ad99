import { useMutation, useQuery } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { PersonalRoute } from '@vieiro/common/plan/personalRoute';
import { CONTENT_QUERY_KEY } from '../../lib/content/contentUpdater';
import { savePlanEdit, type PlanEdit } from '../../lib/personalRoutes/planEditing';
import {
  deletePersonalRoute,
  getPersonalRouteSummary,
  listPersonalRoutes,
  type PersonalRouteSummary,
} from '../../offline/personalRoutes';
import { endWalk, selectWalkedPersonalRouteId } from '../../store/walkSlice';
import { useAccountId } from '../account/useAccountId';
import { useRuntime } from '../useRuntime';
import { WALK_QUERY_KEY } from '../walk/useWalk';

const LIST_QUERY_KEY = ['personalRoutes'];

/** Every writer of the personal_routes table calls this. */
export async function invalidatePersonalRoutes(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY }),
    queryClient.invalidateQueries({ queryKey: [CONTENT_QUERY_KEY, WALK_QUERY_KEY] }),
  ]);
}

export function usePersonalRoutes(): UseQueryResult<PersonalRoute[]> {
  const { database } = useRuntime().services;
  const userId = useAccountId();
  return useQuery({
    queryKey: [...LIST_QUERY_KEY, userId],
    queryFn: () => listPersonalRoutes(database, userId),
  });
}

export function usePersonalRouteSummary(): PersonalRouteSummary | undefined {
  const { database } = useRuntime().services;
  const userId = useAccountId();
  return useQuery({
    queryKey: [...LIST_QUERY_KEY, userId, 'summary'],
    queryFn: () => getPersonalRouteSummary(database, userId),
  }).data;
}

/** The mutation's data is the saved route's id. */
export function useSavePlanEdit(): UseMutationResult<string, Error, PlanEdit> {
  const { services, queryClient } = useRuntime();
  const userId = useAccountId();
  return useMutation({
    mutationFn: (edit) => savePlanEdit(services.database, userId, edit),
    onSuccess: () => invalidatePersonalRoutes(queryClient),
  });
}

/** Deleting the route that is being walked ends the walk. */
export function useDeletePersonalRoute(): UseMutationResult<void, Error, string> {
  const { services, store, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (id) => deletePersonalRoute(services.database, id),
    onSuccess: (_, id) => {
      if (selectWalkedPersonalRouteId(store.getState()) === id) store.dispatch(endWalk());
      void invalidatePersonalRoutes(queryClient);
    },
  });
}
