import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@vieiro/common/tokens';
import { findNextService, findServiceInTown } from '@vieiro/common/walk/ahead';
import type { Arrival, Departure } from '@vieiro/common/walk/arrival';
import { getPathCoordinate } from '@vieiro/common/walk/path';
import type { PathResource } from '@vieiro/common/walk/placement';
import type { ServiceKind } from '@vieiro/common/walk/services';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEmergencyContacts } from '../../hooks/explore/useEmergency';
import { useFormat } from '../../hooks/format/useFormat';
import { findNearestAttendingCentre, hasOutOfHoursCare } from '../../utils/emergency/careCentres';
import { CATEGORY_ICONS, TYPE_STYLES } from '../resource/resourceStyle';
import { SERVICE_STYLES } from './serviceStyle';
import { ServiceTile, type TileStatus } from './ServiceTile';

function ArrivalTile({ kind, arrival }: { kind: ServiceKind; arrival: Arrival | null }): ReactNode {
  const { t } = useTranslation(['walk', 'resource']);
  const navigation = useNavigation();
  const { formatMinuteOfDay } = useFormat();

  function describeStatus({ status }: Arrival): TileStatus | null {
    if (status.kind === 'open') return { text: t('next.open'), color: 'success' };
    if (status.kind === 'closed' && status.opensAt) {
      const time = formatMinuteOfDay(status.opensAt.minuteOfDay);
      return { text: t('next.opensAt', { time }), color: 'warning' };
    }
    return kind === 'water' ? null : { text: t('resource:status.unknown'), color: 'textMuted' };
  }

  const resourceId = arrival?.resource.id;
  return (
    <ServiceTile
      {...SERVICE_STYLES[kind]}
      label={t(`services.${kind}`)}
      distanceM={arrival && arrival.distanceKm * 1000}
      status={arrival && describeStatus(arrival)}
      onPress={resourceId ? () => navigation.navigate('Resource', { resourceId }) : undefined}
    />
  );
}

/** The nearest centre that attends now, in any direction and by straight-line distance. */
function DoctorTile({ departure }: { departure: Departure }): ReactNode {
  const { t } = useTranslation(['walk', 'emergency']);
  const navigation = useNavigation();
  const { careCentres } = useEmergencyContacts();
  const { path, km, timeMs, publicHolidays } = departure;
  const origin = getPathCoordinate(path, km);
  const centre = findNearestAttendingCentre(careCentres, origin, timeMs, publicHolidays);
  if (!centre) return null;
  const resourceId = centre.resource.id;
  return (
    <ServiceTile
      Icon={CATEGORY_ICONS.health_centre}
      color={TYPE_STYLES.emergency.color}
      label={t('services.doctor')}
      distanceM={centre.distanceM}
      status={
        hasOutOfHoursCare(centre.resource)
          ? { text: t('next.outOfHours'), color: 'success' }
          : { text: t('emergency:centres.daytime'), color: 'textMuted' }
      }
      onPress={() => navigation.navigate('Resource', { resourceId })}
    />
  );
}

interface NextServicesProps {
  departure: Departure;
  items: PathResource[];
  kinds: readonly ServiceKind[];
  hasArrived: boolean;
}

/** The next service of each of `kinds`, with its status on arrival, and the nearest doctor. */
export const NextServices = memo(function NextServices({
  departure,
  items,
  kinds,
  hasArrived,
}: NextServicesProps): ReactNode {
  const findService = hasArrived ? findServiceInTown : findNextService;
  return (
    <View testID="next-services" style={styles.grid}>
      {kinds.map((kind) => (
        <ArrivalTile key={kind} kind={kind} arrival={findService(departure, items, kind)} />
      ))}
      <DoctorTile departure={departure} />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
