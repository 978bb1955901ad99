import type { DayPlan, RouteChoice } from '@vieiro/common/plan/dayPlan';
import { buildPersonalWalk, getPersonalRouteKind } from '@vieiro/common/plan/personalRoute';
import type { PersonalRouteKind, PersonalWalk } from '@vieiro/common/plan/personalRoute';
import { listDayStageIds } from '@vieiro/common/walk/days';
import { useMemo, useState } from 'react';
import { useSearchParams } from 'react-router';
import type { Guide } from '../api/contentQueries';
import type { SavedRoute } from './queries';

export type RouteCourse = Pick<
  SavedRoute,
  'stageIds' | 'plan' | 'customGeometry' | 'customProfile'
>;

/** Each kind keeps its own fields, so that switching between kinds loses nothing. */
export interface RouteDraft extends RouteCourse {
  kind: PersonalRouteKind;
  /** The official route that the stage list and the planner show. */
  choice: RouteChoice;
  plan: DayPlan | null;
}

export interface DraftProps {
  guide: Guide;
  draft: RouteDraft;
  /** The walk of the draft's current kind. */
  walk: PersonalWalk;
  updateDraft: (changes: Partial<RouteDraft>) => void;
}

function createDraft(
  guide: Guide,
  route: SavedRoute | null,
  linkedRouteId: string | null,
): RouteDraft {
  const firstStage = guide.stages.find(({ id }) => id === route?.stageIds[0]);
  const routeId = route?.plan?.routeId ?? firstStage?.routeId ?? linkedRouteId;
  const officialRoute = guide.routes.find(({ id }) => id === routeId) ?? guide.routes[0]!;
  return {
    kind: route ? getPersonalRouteKind(route) : 'stages',
    choice: {
      routeId: officialRoute.id,
      variantId: route?.plan?.variantId ?? null,
      isReversed: route?.plan?.isReversed ?? false,
    },
    stageIds: route?.stageIds ?? (routeId === officialRoute.id ? officialRoute.stageIds : []),
    plan: route?.plan ?? null,
    customGeometry: route?.customGeometry,
    customProfile: route?.customProfile,
  };
}

function selectCourse({
  kind,
  stageIds,
  plan,
  customGeometry,
  customProfile,
}: RouteDraft): RouteCourse {
  if (kind === 'stages') return { stageIds };
  return kind === 'plan' ? { stageIds: [], plan } : { stageIds: [], customGeometry, customProfile };
}

export function useRouteDraft(
  guide: Guide,
  savedRoute: SavedRoute | null,
): DraftProps & { course: RouteCourse; isChanged: boolean } {
  const [searchParams] = useSearchParams();
  const [initialDraft] = useState(() => createDraft(guide, savedRoute, searchParams.get('route')));
  const [draft, setDraft] = useState(initialDraft);
  const course = selectCourse(draft);
  const walk = useMemo(() => {
    const route = { id: 'draft', name: '', updatedAt: '', ...selectCourse(draft) };
    return buildPersonalWalk(route, guide.routes, guide.stages);
  }, [draft, guide]);
  const courseFields = ['stageIds', 'plan', 'customGeometry'] as const;
  return {
    guide,
    draft,
    walk,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    course: course.plan ? { ...course, stageIds: listDayStageIds(walk.days) } : course,
    isChanged: courseFields.some((name) => draft[name] !== initialDraft[name]),
  };
}
