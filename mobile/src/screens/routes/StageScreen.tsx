import { listWalkStages } from '@vieiro/common/routes/routeStages';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { HeroScreen } from '../../components/common/HeroScreen';
import { TextSection } from '../../components/common/TextSection';
import { ApproximateLineNotice } from '../../components/route/ApproximateLineNotice';
import { RouteMap } from '../../components/route/RouteMap';
import { StageFigures } from '../../components/stage/StageFigures';
import { StageProfileCard } from '../../components/stage/StageProfileCard';
import { useFormatFromTo } from '../../hooks/useFormatFromTo';
import { useLocalizeText } from '../../hooks/useLanguage';
import { useRouteWithStages } from '../../hooks/useRoutes';
import type { ScreenProps } from '../../navigation/screenParams';

export function StageScreen({ navigation, route: { params } }: ScreenProps<'Stage'>): ReactNode {
  const { t } = useTranslation('guide');
  const localizeText = useLocalizeText();
  const formatFromTo = useFormatFromTo();
  const routeQuery = useRouteWithStages(params.routeId);
  const routeWithStages = routeQuery.data;
  const stage = routeWithStages?.stages.find(({ id }) => id === params.stageId);
  const focusStages = useMemo(() => (stage ? [stage] : []), [stage]);
  if (!routeWithStages || !stage) return <FallbackScreen query={routeQuery} />;

  const { route } = routeWithStages;
  const walkStages = listWalkStages(routeWithStages, params.variantId ?? stage.variantId);
  const stagePosition = t('stage.position', {
    order: walkStages.indexOf(stage) + 1,
    total: walkStages.length,
  });
  const name = formatFromTo(stage);
  return (
    <HeroScreen
      title={name}
      heroHeightRatio={0.36}
      renderHero={(insets) => (
        <RouteMap
          routeWithStages={routeWithStages}
          focusStages={focusStages}
          name={name}
          insets={insets}
          onExpand={() => navigation.navigate('FullScreenMap', params)}
        />
      )}
    >
      <View>
        <AppText variant="label" color="textMuted">
          {localizeText(route.name)} · {stagePosition}
        </AppText>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
      </View>
      <StageFigures stage={stage} />
      <StageProfileCard stage={stage} color={route.color} />
      <ApproximateLineNotice stages={focusStages} />
      <TextSection title={t('route.about')} text={stage.description} />
    </HeroScreen>
  );
}
