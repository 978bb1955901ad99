import type { RouteChoice } from '@vieiro/common/plan/dayPlan';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { TextSection } from '../../components/common/TextSection';
import { ApproximateLineNotice } from '../../components/route/ApproximateLineNotice';
import { DirectionPicker } from '../../components/route/DirectionPicker';
import { RouteFigures } from '../../components/route/RouteFigures';
import { VariantPicker } from '../../components/route/VariantPicker';
import { WalkPage } from '../../components/route/WalkPage';
import { StageList } from '../../components/stage/StageList';
import { StartWalkButton } from '../../components/walk/StartWalkButton';
import { useWalk } from '../../hooks/walk/useWalk';
import type { ScreenProps } from '../../navigation/screenParams';

export function RouteOverviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteOverview'>): ReactNode {
  const { t } = useTranslation(['guide', 'plan']);
  const [requestedChoice, setChoice] = useState<RouteChoice>({
    variantId: null,
    isReversed: false,
    ...params,
  });
  // The stages, the map and the planner open the same walk, so they find it loaded.
  const walkQuery = useWalk(requestedChoice, { keepsPreviousData: true });
  const walk = walkQuery.data;
  if (!walk || !('routeId' in walk.source)) return <FallbackScreen query={walkQuery} />;

  const choice = walk.source;
  const route = walk.routes[0]!;
  return (
    <WalkPage walk={walk}>
      <RouteFigures days={walk.days} />
      <VariantPicker
        route={route}
        variantId={choice.variantId}
        onChange={(variantId) => setChoice({ ...choice, variantId })}
      />
      {route.reversible && (
        <DirectionPicker
          days={walk.days}
          isReversed={choice.isReversed}
          onChange={(isReversed) => setChoice({ ...choice, isReversed })}
        />
      )}
      <ButtonRow>
        <StartWalkButton walk={walk} />
        <Button
          variant="secondary"
          label={t('plan:title')}
          onPress={() => navigation.navigate('PlanEditor', { source: choice })}
        />
      </ButtonRow>
      <ApproximateLineNotice days={walk.days} />
      <StageList walk={walk} />
      <TextSection title={t('route.about')} text={route.description} />
      <TextSection title={t('route.notes')} text={route.notes} />
    </WalkPage>
  );
}
