import type { Resource } from '@vieiro/common/api/types';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { SPACING } from '@vieiro/common/tokens';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import { useFormat } from '../../hooks/format/useFormat';
import { useLocalizeText } from '../../hooks/format/useLanguage';
import type { ResourceStage } from '../../utils/resourceStage';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ResourceStatusText } from './ResourceStatusText';
import { CATEGORY_ICONS } from './resourceStyle';

const MIN_REMAINING_KM = 1;

interface ResourceHeadingProps {
  resource: Resource;
  name: string;
  resourceStage: ResourceStage | null;
}

export function ResourceHeading({
  resource,
  name,
  resourceStage,
}: ResourceHeadingProps): ReactNode {
  const { t } = useTranslation('resource');
  const { formatDistance } = useFormat();
  const localizeText = useLocalizeText();
  const timeMs = useCurrentTime();
  const { category, official, town } = resource;
  const details = [
    town && !name.includes(town) && town,
    resourceStage &&
      t('stage.name', {
        route: localizeText(resourceStage.routeWithStages.route.name),
        number: resourceStage.stageNumber,
      }),
    resourceStage &&
      resourceStage.remainingKm >= MIN_REMAINING_KM &&
      t('stage.remaining', {
        distance: formatDistance(resourceStage.remainingKm, 0),
        town: shortenTownName(resourceStage.destinationName),
      }),
  ].filter(Boolean);
  return (
    <View style={styles.heading}>
      {official && category === 'public_hostel' ? (
        <Badge
          Icon={BadgeCheck}
          label={t('officialHostel')}
          background="highlight"
          color="onHighlight"
        />
      ) : (
        <Badge Icon={CATEGORY_ICONS[category]} label={t(`category.${category}`)} />
      )}
      <AppText selectable role="heading" variant="title">
        {name}
      </AppText>
      {details.length > 0 && (
        <AppText variant="secondary" color="textMuted">
          {details.join(' · ')}
        </AppText>
      )}
      <ResourceStatusText resource={resource} timeMs={timeMs} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
