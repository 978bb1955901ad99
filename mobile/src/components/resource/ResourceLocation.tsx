import { useNavigation } from '@react-navigation/native';
import type { Resource } from '@vieiro/common/api/types';
import { listCornersAround, METERS_PER_DEGREE } from '@vieiro/common/geo/coordinates';
import { adaptColor, SPACING } from '@vieiro/common/tokens';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePosition } from '../../hooks/device/usePosition';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormatFromTo } from '../../hooks/format/useFormatFromTo';
import { useTheme } from '../../styles/theme';
import type { ResourceStage } from '../../utils/resourceStage';
import { buildRouteMapLayers } from '../../utils/routeMapLayers';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { GuideMap } from '../map/GuideMap';
import { buildResourcePin } from './resourceStyle';

const ON_ROUTE_DISTANCE_M = 60;
/** The map shows at least this much around the resource, and always the nearest track. */
const MAP_MARGIN_M = 500;
/** Without a track, the frame is wide enough to show borders or coast. */
const NO_TRACK_OFFSET_M = 8000;

interface ResourceLocationProps {
  resource: Resource;
  name: string;
  resourceStage: ResourceStage | null;
}

function ResourceMap({ resource, name, resourceStage }: ResourceLocationProps): ReactNode {
  const { t } = useTranslation('guide');
  const { scheme } = useTheme();
  const { fix } = usePosition();
  const layers = useMemo(() => {
    const offsetM = resourceStage?.placement.distanceFromTrackM ?? NO_TRACK_OFFSET_M;
    const radiusDegrees = (offsetM + MAP_MARGIN_M) / METERS_PER_DEGREE;
    const { route, stages } = resourceStage?.routeWithStages ?? {};
    return {
      ...(route && stages && buildRouteMapLayers(stages, adaptColor(route.color, scheme))),
      pins: [buildResourcePin(resource, name)],
      focusPoints: listCornersAround(resource, radiusDegrees),
    };
  }, [name, resource, resourceStage, scheme]);
  return (
    <View style={styles.map}>
      <GuideMap
        {...layers}
        isInteractive={false}
        position={fix}
        accessibilityLabel={t('map.label', { name })}
      />
    </View>
  );
}

function StageRow({ resourceStage }: { resourceStage: ResourceStage }): ReactNode {
  const { t } = useTranslation('resource');
  const navigation = useNavigation();
  const { formatDistance, formatProximity } = useFormat();
  const formatFromTo = useFormatFromTo();
  const { routeId, variantId, stage, kmMark, placement } = resourceStage;
  const offsetM = placement.distanceFromTrackM;
  // The distance from an approximate line is not the distance from the path.
  const offsetText =
    stage.trackQuality === 'approximate'
      ? t('stage.nearRoute')
      : t(offsetM <= ON_ROUTE_DISTANCE_M ? 'stage.onRoute' : 'stage.offRoute', {
          distance: formatProximity(offsetM),
        });
  return (
    <ListRow
      Icon={RouteIcon}
      title={formatFromTo(stage)}
      detail={`${t('stage.mark', { distance: formatDistance(kmMark) })} · ${offsetText}`}
      onPress={() => navigation.navigate('Stage', { routeId, stageId: stage.id, variantId })}
    />
  );
}

/** A small map, with the resource's stage, km mark and distance from the track. */
export function ResourceLocation(props: ResourceLocationProps): ReactNode {
  const { t } = useTranslation('resource');
  return (
    <Section title={t('sections.location')}>
      <Card style={styles.card}>
        <ResourceMap {...props} />
        {props.resourceStage && (
          <View style={styles.stage}>
            <StageRow resourceStage={props.resourceStage} />
          </View>
        )}
      </Card>
      {props.resource.approximatePosition && (
        <AppText variant="secondary" color="textMuted">
          {t('notices.approximatePosition')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: { height: 180, pointerEvents: 'none' },
  stage: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
