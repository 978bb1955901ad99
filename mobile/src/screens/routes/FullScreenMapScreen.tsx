import { listWalkStages } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { HERO_BAR_HEIGHT } from '../../components/common/HeroScreen';
import { IconButton } from '../../components/common/IconButton';
import { RouteMap } from '../../components/route/RouteMap';
import { useLocalizeText } from '../../hooks/useLanguage';
import { useRouteWithStages } from '../../hooks/useRoutes';
import type { ScreenProps } from '../../navigation/screenParams';

export function FullScreenMapScreen({
  navigation,
  route: { params },
}: ScreenProps<'FullScreenMap'>): ReactNode {
  const { routeId, stageId, variantId } = params;
  const { t } = useTranslation();
  const localizeText = useLocalizeText();
  const safeArea = useSafeAreaInsets();
  const routeQuery = useRouteWithStages(routeId);
  const routeWithStages = routeQuery.data;
  const focusStages = useMemo(() => {
    if (!routeWithStages) return [];
    if (stageId) return routeWithStages.stages.filter((stage) => stage.id === stageId);
    return listWalkStages(routeWithStages, variantId);
  }, [routeWithStages, stageId, variantId]);
  if (!routeWithStages) return <FallbackScreen kind="modal" query={routeQuery} />;

  return (
    <View style={styles.screen}>
      <RouteMap
        routeWithStages={routeWithStages}
        focusStages={focusStages}
        name={localizeText(routeWithStages.route.name)}
        insets={{ top: safeArea.top + HERO_BAR_HEIGHT, bottom: safeArea.bottom }}
      />
      <IconButton
        variant="floating"
        Icon={X}
        label={t('actions.close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: safeArea.top + SPACING.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { position: 'absolute', left: SPACING.lg },
});
