import { useNavigation } from '@react-navigation/native';
import { adaptColor, SPACING, type ColorName } from '@vieiro/common/tokens';
import { findNextService } from '@vieiro/common/walk/ahead';
import type { Arrival, Departure } from '@vieiro/common/walk/arrival';
import type { PathResource } from '@vieiro/common/walk/placement';
import { SERVICE_KINDS, type ServiceKind } from '@vieiro/common/walk/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SERVICE_STYLES } from './serviceStyle';

function ServiceTile({ kind, arrival }: { kind: ServiceKind; arrival: Arrival | null }): ReactNode {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const { formatProximity, formatMinuteOfDay } = useFormat();
  const { scheme, colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { Icon, color } = SERVICE_STYLES[kind];

  function describeStatus({ status }: Arrival): { text: string; color: ColorName } | null {
    if (status.kind === 'open') return { text: t('next.open'), color: 'success' };
    if (status.kind === 'closed' && status.opensAt) {
      const time = formatMinuteOfDay(status.opensAt.minuteOfDay);
      return { text: t('next.opensAt', { time }), color: 'warning' };
    }
    return kind === 'water' ? null : { text: t('next.unknown'), color: 'textMuted' };
  }

  const status = arrival && describeStatus(arrival);
  const resourceId = arrival?.resource.id;
  return (
    <Card
      accessible
      onPress={resourceId ? () => navigation.navigate('Resource', { resourceId }) : undefined}
      style={[styles.tile, hasLargeText && styles.wideTile]}
    >
      <View style={styles.name}>
        <Icon size={16} color={arrival ? adaptColor(color, scheme) : colors.textMuted} />
        <AppText variant="caption" color="textMuted">
          {t(`services.${kind}`)}
        </AppText>
      </View>
      <AppText
        variant={arrival ? 'bodyStrong' : 'secondary'}
        color={arrival ? 'text' : 'textMuted'}
      >
        {arrival ? formatProximity(arrival.distanceKm * 1000) : t('noneKnown')}
      </AppText>
      {status && (
        <AppText variant="caption" color={status.color}>
          {status.text}
        </AppText>
      )}
    </Card>
  );
}

interface NextServicesProps {
  departure: Departure;
  items: PathResource[];
}

/** The next service of each kind, with its status on arrival. */
export function NextServices({ departure, items }: NextServicesProps): ReactNode {
  return (
    <View testID="next-services" style={styles.grid}>
      {SERVICE_KINDS.map((kind) => (
        <ServiceTile key={kind} kind={kind} arrival={findNextService(departure, items, kind)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: SPACING.sm,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
  },
  wideTile: { flexBasis: '100%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
