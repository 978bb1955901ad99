import { SPACING } from '@vieiro/common/tokens';
import type { Arrival } from '@vieiro/common/walk/arrival';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { useFormat } from '../../hooks/format/useFormat';
import { formatPhone, listPhones } from '../../utils/resourceLinks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ResourceListItem } from '../resource/ResourceListItem';

interface BedOptionProps {
  arrival: Arrival;
  onCall: (phone: string) => void;
}

export function BedOption({ arrival, onCall }: BedOptionProps): ReactNode {
  const { resource, distanceKm, timeMs } = arrival;
  const { t } = useTranslation('walk');
  const { formatTime } = useFormat();
  const name = useResourceName()(resource);
  const hasLargeText = useHasLargeText();
  const phones = listPhones(resource);
  return (
    <Card testID="bed-option" style={styles.card}>
      <ResourceListItem resource={resource} timeMs={timeMs} distanceM={distanceKm * 1000} />
      <View style={[styles.footer, hasLargeText && styles.stackedFooter]}>
        <AppText variant="secondary">{t('beds.arrival', { time: formatTime(timeMs) })}</AppText>
        {phones.length === 0 && (
          <AppText variant="secondary" color="textMuted">
            {t('beds.noPhone')}
          </AppText>
        )}
        {phones.map((phone) => (
          <Button
            key={phone}
            variant="link"
            Icon={hasLargeText ? undefined : Phone}
            label={formatPhone(phone)}
            aria-label={t('beds.call', { name, phone: formatPhone(phone) })}
            onPress={() => onCall(phone)}
            style={!hasLargeText && styles.phone}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: SPACING.md },
  phone: { marginLeft: 'auto' },
  stackedFooter: { paddingVertical: SPACING.sm },
  footer: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
