import { getPersonalRouteKind } from '@vieiro/common/plan/personalRoute';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { EmptyState } from '../../components/common/EmptyState';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { Screen } from '../../components/common/Screen';
import { CompostelaNotice } from '../../components/plan/CompostelaNotice';
import { GuideChangeNotice } from '../../components/plan/GuideChangeNotice';
import { PersonalRouteActions } from '../../components/plan/PersonalRouteActions';
import { PlanDayNotes } from '../../components/plan/PlanDayNotes';
import { ApproximateLineNotice } from '../../components/route/ApproximateLineNotice';
import { CustomLinePage } from '../../components/route/CustomLinePage';
import { RouteFigures } from '../../components/route/RouteFigures';
import { WalkPage } from '../../components/route/WalkPage';
import { StageList } from '../../components/stage/StageList';
import { StartWalkButton } from '../../components/walk/StartWalkButton';
import { useBedVillages } from '../../hooks/plan/useBedVillages';
import { useWalk } from '../../hooks/walk/useWalk';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import type { ScreenProps } from '../../navigation/screenParams';

function PlanDayList({ walk }: { walk: LoadedWalk }): ReactNode {
  const { bedVillages } = useBedVillages(walk.path);
  return (
    <StageList
      walk={walk}
      renderNotes={(dayIndex) => (
        <PlanDayNotes {...walk} dayIndex={dayIndex} bedVillages={bedVillages} />
      )}
    />
  );
}

export function PersonalRouteScreen({
  navigation,
  route: { params: source },
}: ScreenProps<'PersonalRoute'>): ReactNode {
  const { t } = useTranslation('plan');
  const walkQuery = useWalk(source);
  const walk = walkQuery.data;
  const personalRoute = walk?.personalRoute;
  if (!walk || !personalRoute) return <FallbackScreen query={walkQuery} />;

  const actions = <PersonalRouteActions walk={walk} personalRoute={personalRoute} />;
  const [firstDay] = walk.days;
  if (!firstDay) {
    return (
      <Screen title={personalRoute.name}>
        <EmptyState Icon={Signpost} title={t('changed.title')} text={t('changed.nothingLeft')} />
        {actions}
      </Screen>
    );
  }
  if (getPersonalRouteKind(personalRoute) === 'line') {
    return (
      <CustomLinePage walk={walk} day={firstDay}>
        {actions}
      </CustomLinePage>
    );
  }
  return (
    <WalkPage walk={walk}>
      <RouteFigures days={walk.days} />
      <ButtonRow>
        <StartWalkButton walk={walk} />
        {personalRoute.plan && (
          <Button
            variant="secondary"
            label={t('edit')}
            onPress={() => navigation.navigate('PlanEditor', { source })}
          />
        )}
      </ButtonRow>
      <GuideChangeNotice walk={walk} />
      {personalRoute.plan ? <PlanDayList walk={walk} /> : <StageList walk={walk} />}
      <CompostelaNotice days={walk.days} />
      <ApproximateLineNotice days={walk.days} />
      {actions}
    </WalkPage>
  );
}
