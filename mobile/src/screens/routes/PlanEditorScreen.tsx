import { useState, type ReactNode } from 'react';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { PlanEditor } from '../../components/plan/PlanEditor';
import { useBedVillages } from '../../hooks/plan/useBedVillages';
import { useWalk } from '../../hooks/walk/useWalk';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import type { ScreenProps } from '../../navigation/screenParams';

function LoadedPlanEditor({ walk }: { walk: LoadedWalk }): ReactNode {
  const { bedVillages, query } = useBedVillages(walk.path);
  const choice = 'routeId' in walk.source ? walk.source : walk.personalRoute?.plan;
  if (!bedVillages || !choice) return <FallbackScreen kind="modal" query={query} />;
  return <PlanEditor walk={walk} choice={choice} bedVillages={bedVillages} />;
}

/** Makes a plan for an official route, or edits a saved one. */
export function PlanEditorScreen({ route: { params } }: ScreenProps<'PlanEditor'>): ReactNode {
  const walkQuery = useWalk(params.source);
  // The editor keeps the version that it opened, whatever a sync or an update brings meanwhile.
  const [walk, setWalk] = useState<LoadedWalk | null>(null);
  if (!walk && walkQuery.data?.days.length) setWalk(walkQuery.data);
  if (!walk) return <FallbackScreen kind="modal" query={walkQuery} />;
  return <LoadedPlanEditor walk={walk} />;
}
