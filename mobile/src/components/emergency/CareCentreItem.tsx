import type { Resource } from '@vieiro/common/api/types';
import { SPACING } from '@vieiro/common/tokens';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { useFormat } from '../../hooks/format/useFormat';
import { hasOutOfHoursCare, type CareCentre } from '../../utils/emergency/careCentres';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { PlaceRow } from '../resource/PlaceRow';
import { CATEGORY_ICONS, TYPE_STYLES } from '../resource/resourceStyle';

interface CareCentreItemProps {
  centre: CareCentre;
  isNearestOutOfHours: boolean;
  onPress: (resource: Resource) => void;
  onCall: (phone: string) => void;
}

export const CareCentreItem = memo(function CareCentreItem({
  centre: { resource, distanceM },
  isNearestOutOfHours,
  onPress,
  onCall,
}: CareCentreItemProps): ReactNode {
  const { t } = useTranslation(['emergency', 'resource']);
  const { formatProximity } = useFormat();
  const name = useResourceName()(resource);
  const { category, phone, town } = resource;
  const isOutOfHours = hasOutOfHoursCare(resource);
  const place = distanceM === null ? town : formatProximity(distanceM);
  return (
    <PlaceRow
      Icon={CATEGORY_ICONS[category]}
      color={TYPE_STYLES.emergency.color}
      title={name}
      onPress={() => onPress(resource)}
      accessory={
        phone ? (
          <IconButton
            variant="outlined"
            color="accent"
            Icon={Phone}
            label={t('resource:callTarget', { target: name })}
            onPress={() => onCall(phone)}
          />
        ) : null
      }
    >
      <AppText variant="secondary" color="textMuted">
        {place ? `${place} · ` : ''}
        <AppText
          variant={isOutOfHours ? 'secondaryStrong' : 'secondary'}
          color={isOutOfHours ? 'success' : 'textMuted'}
        >
          {isOutOfHours ? t(`resource:category.${category}`) : t('centres.daytime')}
        </AppText>
      </AppText>
      {isNearestOutOfHours && (
        <View style={styles.badge}>
          <Badge
            label={t('centres.nearestOutOfHours')}
            background="highlight"
            color="onHighlight"
          />
        </View>
      )}
    </PlaceRow>
  );
});

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
