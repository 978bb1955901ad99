import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listBedVillages, type BedVillage } from '@vieiro/common/plan/bedVillages';
import type { RouteChoice } from '@vieiro/common/plan/dayPlan';
import { buildWalkPath, type WalkPath } from '@vieiro/common/walk/path';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guide } from '../api/contentQueries';
import { Card } from '../components/Card';
import { Checkbox } from '../components/Field';
import { QueryView } from '../components/States';
import { PlanDays } from './PlanDays';
import { PlanForm } from './PlanForm';
import { useResourceLoader } from './queries';
import { listChoiceStages, RouteChoiceFields } from './RouteChoiceFields';
import type { DraftProps } from './useRouteDraft';

function useBeds(
  guide: Guide,
  choice: RouteChoice,
): UseQueryResult<{ path: WalkPath; bedVillages: BedVillage[] }> {
  const loadResources = useResourceLoader();
  return useQuery({
    queryKey: ['content', 'beds', choice.routeId, choice.variantId, choice.isReversed],
    queryFn: async () => {
      const stages = listChoiceStages(guide, choice);
      const path = buildWalkPath(stages, choice.isReversed);
      return { path, bedVillages: listBedVillages(path, await loadResources(stages)) };
    },
    refetchOnWindowFocus: false,
  });
}

export function PlanPanel(props: DraftProps): ReactNode {
  const { guide, draft, walk, updateDraft } = props;
  const { choice, plan } = draft;
  const { t } = useTranslation('routes');
  const choiceBeds = useBeds(guide, choice);
  const planBeds = useBeds(guide, plan ?? choice);
  const isReversible = guide.routes.some(
    (route) => route.id === choice.routeId && route.reversible,
  );
  return (
    <>
      <Card>
        <p className="muted small">{t('plan.hint')}</p>
        <RouteChoiceFields {...props} />
        {isReversible && (
          <Checkbox
            label={t('plan.reversed')}
            checked={choice.isReversed}
            onChange={({ target }) =>
              updateDraft({ choice: { ...choice, isReversed: target.checked } })
            }
          />
        )}
        <QueryView query={choiceBeds}>
          {(beds) => <PlanForm key={JSON.stringify(choice)} {...beds} {...props} />}
        </QueryView>
      </Card>
      {plan && walk.days.length > 0 && (
        <PlanDays
          plan={plan}
          walk={walk}
          bedVillages={planBeds.data?.bedVillages}
          onChange={(changedPlan) => updateDraft({ plan: changedPlan })}
        />
      )}
    </>
  );
}
