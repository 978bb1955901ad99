import { useNavigation } from '@react-navigation/native';
import type { Resource } from '@vieiro/common/api/types';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { useFormat } from '../../hooks/format/useFormat';
import { PlaceRow } from './PlaceRow';
import { ResourceStatusText } from './ResourceStatusText';
import { CATEGORY_ICONS, TYPE_STYLES } from './resourceStyle';

interface ResourceListItemProps {
  resource: Resource;
  /** The instant whose status is shown: now, or the expected arrival. */
  timeMs: number;
  distanceM?: number | null;
  /** Replaces the distance. */
  trailingText?: string;
  hasDivider?: boolean;
  /** Replaces the default, which opens the resource's page. */
  onPress?: () => void;
}

export const ResourceListItem = memo(function ResourceListItem({
  resource,
  timeMs,
  distanceM,
  trailingText,
  hasDivider,
  onPress,
}: ResourceListItemProps): ReactNode {
  const { t } = useTranslation('resource');
  const navigation = useNavigation();
  const { formatProximity, formatPrice } = useFormat();
  const name = useResourceName()(resource);
  const { id, type, category, town, bedCount, priceEur } = resource;
  const categoryName = t(`category.${category}`);
  const details = [
    name !== categoryName && categoryName,
    town && !name.includes(town) && shortenTownName(town),
    bedCount && t('bedCount', { count: bedCount }),
    priceEur && formatPrice(priceEur),
  ];
  return (
    <PlaceRow
      Icon={CATEGORY_ICONS[category]}
      color={TYPE_STYLES[type].color}
      title={name}
      detail={details.filter(Boolean).join(' · ')}
      trailingText={trailingText ?? (distanceM == null ? undefined : formatProximity(distanceM))}
      hasDivider={hasDivider}
      onPress={onPress ?? (() => navigation.navigate('Resource', { resourceId: id }))}
    >
      <ResourceStatusText resource={resource} timeMs={timeMs} />
    </PlaceRow>
  );
});
