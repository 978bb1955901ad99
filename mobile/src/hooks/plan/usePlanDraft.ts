import { buildPlanDays, resolveStops } from '@vieiro/common/plan/dayPlan';
import type { PathStop, PlanStop } from '@vieiro/common/plan/dayPlan';
import { addDays, type IsoDate } from '@vieiro/common/time/madrid';
import type { WalkDay } from '@vieiro/common/walk/days';
import { useMemo, useState } from 'react';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { useCurrentDate } from '../device/useCurrentTime';

export interface PlanDraft {
  today: IsoDate;
  startDate: IsoDate;
  /** Empty until days have been made. */
  stops: PathStop[];
  days: WalkDay[];
  hasChanges: boolean;
  setStartDate: (date: IsoDate) => void;
  setStops: (stops: PathStop[]) => void;
}

/** The plan being edited. */
export function usePlanDraft({ path, personalRoute }: LoadedWalk): PlanDraft {
  const today = useCurrentDate();
  const [initial] = useState(
    () => personalRoute?.plan ?? { startDate: addDays(today, 1), stops: [] as PlanStop[] },
  );
  const [startDate, setStartDate] = useState(initial.startDate);
  const [planStops, setStops] = useState(initial.stops);
  const stops = useMemo(() => resolveStops(path, planStops).stops, [path, planStops]);
  const days = useMemo(() => buildPlanDays(path, stops, startDate), [path, startDate, stops]);
  const hasChanges =
    planStops !== initial.stops || (stops.length > 0 && startDate !== initial.startDate);
  return { today, startDate, stops, days, hasChanges, setStartDate, setStops };
}
