import type { RouteChoice } from '@vieiro/common/plan/dayPlan';
import { listWalkStages, type RouteWithStages } from '@vieiro/common/routes/routeStages';
import { useMemo, type ReactNode } from 'react';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { DayPage } from '../../components/stage/DayPage';
import { useRouteWithStages } from '../../hooks/content/useRoutes';
import { useAppSelector } from '../../hooks/useAppStore';
import { buildOfficialWalk } from '../../lib/walk/loadWalk';
import type { ScreenProps, StackParams } from '../../navigation/screenParams';
import { selectActiveWalk, type WalkSource } from '../../store/walkSlice';

/** A stage of the active walk opens in that walk's variant and direction. */
function selectChoice(
  routeWithStages: RouteWithStages,
  { routeId, stageId, variantId }: StackParams['Stage'],
  activeSource: WalkSource | undefined,
): RouteChoice {
  const isOnActiveWalk =
    activeSource &&
    'routeId' in activeSource &&
    activeSource.routeId === routeId &&
    listWalkStages(routeWithStages, activeSource.variantId).some(({ id }) => id === stageId);
  if (isOnActiveWalk) return activeSource;
  const stage = routeWithStages.stages.find(({ id }) => id === stageId);
  return { routeId, variantId: variantId ?? stage?.variantId ?? null, isReversed: false };
}

/** Opens an official stage by its id. */
export function StageScreen({ route: { params } }: ScreenProps<'Stage'>): ReactNode {
  const activeSource = useAppSelector((state) => selectActiveWalk(state)?.source);
  const routeQuery = useRouteWithStages(params.routeId);
  const routeWithStages = routeQuery.data;
  const walk = useMemo(
    () =>
      routeWithStages &&
      buildOfficialWalk(routeWithStages, selectChoice(routeWithStages, params, activeSource)),
    [activeSource, params, routeWithStages],
  );
  const day = walk?.days.find(({ stage }) => stage?.id === params.stageId);
  if (!walk || !day) return <FallbackScreen query={routeQuery} />;
  return <DayPage key={params.stageId} walk={walk} day={day} />;
}
