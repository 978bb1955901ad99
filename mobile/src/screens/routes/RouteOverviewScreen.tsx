import { listWalkStages } from '@vieiro/common/routes/routeStages';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { HeroScreen } from '../../components/common/HeroScreen';
import { TextSection } from '../../components/common/TextSection';
import { ApproximateLineNotice } from '../../components/route/ApproximateLineNotice';
import { RouteFigures } from '../../components/route/RouteFigures';
import { RouteMap } from '../../components/route/RouteMap';
import { VariantPicker } from '../../components/route/VariantPicker';
import { StageListItem } from '../../components/stage/StageListItem';
import { useLocalizeText } from '../../hooks/useLanguage';
import { useRouteWithStages } from '../../hooks/useRoutes';
import type { ScreenProps } from '../../navigation/screenParams';

export function RouteOverviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'RouteOverview'>): ReactNode {
  const { routeId } = params;
  const { t } = useTranslation('guide');
  const localizeText = useLocalizeText();
  const [variantId, setVariantId] = useState<string | null>(null);
  const routeQuery = useRouteWithStages(routeId);
  const routeWithStages = routeQuery.data;
  const walkStages = useMemo(
    () => (routeWithStages ? listWalkStages(routeWithStages, variantId) : []),
    [routeWithStages, variantId],
  );
  if (!routeWithStages) return <FallbackScreen query={routeQuery} />;

  const { route } = routeWithStages;
  const name = localizeText(route.name);
  return (
    <HeroScreen
      title={name}
      heroHeightRatio={0.43}
      renderHero={(insets) => (
        <RouteMap
          routeWithStages={routeWithStages}
          focusStages={walkStages}
          name={name}
          insets={insets}
          onExpand={() => navigation.navigate('FullScreenMap', { routeId, variantId })}
        />
      )}
    >
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <RouteFigures stages={walkStages} />
      <VariantPicker route={route} variantId={variantId} onChange={setVariantId} />
      <ApproximateLineNotice stages={walkStages} />
      <View>
        {walkStages.map((stage, index) => (
          <StageListItem
            key={stage.id}
            stage={stage}
            stageNumber={index + 1}
            color={route.color}
            onPress={() => navigation.navigate('Stage', { routeId, stageId: stage.id, variantId })}
          />
        ))}
      </View>
      <TextSection title={t('route.about')} text={route.description} />
      <TextSection title={t('route.notes')} text={route.notes} />
    </HeroScreen>
  );
}
