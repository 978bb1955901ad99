import { useNavigation } from '@react-navigation/native';
import type { BedVillage } from '@vieiro/common/plan/bedVillages';
import { createDayPlan, type RouteChoice } from '@vieiro/common/plan/dayPlan';
import { MAX_ROUTE_NAME_LENGTH } from '@vieiro/common/plan/personalRoute';
import { listDayStageIds } from '@vieiro/common/walk/days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useSavePlanEdit } from '../../hooks/plan/usePersonalRoutes';
import { usePlanDraft } from '../../hooks/plan/usePlanDraft';
import { useServices } from '../../hooks/useServices';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { FormField } from '../common/FormField';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { RouteFigures } from '../route/RouteFigures';
import { CompostelaNotice } from './CompostelaNotice';
import { PlanDayEditor } from './PlanDayEditor';
import { PlanSetup } from './PlanSetup';
import { StartDateRow } from './StartDateRow';

/** Closes the editor onto the saved route. It runs after the render that lifts DiscardGuard. */
function useOpenSavedRoute(personalRouteId: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!personalRouteId) return;
    const params = { screen: 'PersonalRoute', params: { personalRouteId } } as const;
    navigation.navigate('Tabs', { screen: 'RoutesTab', params }, { pop: true });
  }, [navigation, personalRouteId]);
}

interface PlanEditorProps {
  walk: LoadedWalk;
  choice: RouteChoice;
  bedVillages: BedVillage[];
}

export function PlanEditor({ walk, choice, bedVillages }: PlanEditorProps): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const formatFromTo = useFormatFromTo();
  const draft = usePlanDraft(walk);
  const { stops, days } = draft;
  const { clock } = useServices();
  const [isReplanning, setIsReplanning] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: walk.personalRoute?.name ?? '' },
  });
  const saving = useSavePlanEdit();
  useOpenSavedRoute(saving.data);
  const defaultName = formatFromTo({
    fromName: stops[0]?.name ?? '',
    toName: stops.at(-1)?.name ?? '',
  });

  const save = handleSubmit(({ name }) =>
    saving.mutate({
      base: walk.personalRoute,
      content: {
        name: name.trim() || defaultName,
        stageIds: listDayStageIds(days),
        plan: createDayPlan(choice, draft.startDate, stops),
        updatedAt: new Date(clock.getTimeMs()).toISOString(),
      },
    }),
  );

  return (
    <>
      {isReplanning || days.length === 0 ? (
        <PlanSetup
          path={walk.path}
          bedVillages={bedVillages}
          draft={draft}
          onSubmit={(plannedStops) => {
            draft.setStops(plannedStops);
            setIsReplanning(false);
          }}
          onCancel={() => setIsReplanning(false)}
        />
      ) : (
        <Screen
          kind="modal"
          title={t('yourDays')}
          footer={
            <>
              {saving.isError && <Notice tone="danger" text={t('common:failure.device')} />}
              <Button label={t('save')} isBusy={saving.isPending} onPress={save} />
            </>
          }
        >
          <FormField
            control={control}
            name="name"
            label={t('name')}
            placeholder={defaultName}
            maxLength={MAX_ROUTE_NAME_LENGTH}
          />
          <RouteFigures days={days} />
          <PlanDayEditor walk={walk} bedVillages={bedVillages} draft={draft} />
          <CompostelaNotice days={days} />
          <ListGroup>
            <StartDateRow draft={draft} />
            <ListRow Icon={RefreshCw} title={t('replan')} onPress={() => setIsReplanning(true)} />
          </ListGroup>
        </Screen>
      )}
      <DiscardGuard hasChanges={(formState.isDirty || draft.hasChanges) && !saving.isSuccess} />
    </>
  );
}
