import { useNavigation } from '@react-navigation/native';
import { shortenTownName } from '@vieiro/common/routes/routeStages';
import type { WalkDay } from '@vieiro/common/walk/days';
import { findNearestVillage } from '@vieiro/common/walk/path';
import type { DayWarning } from '@vieiro/common/walk/warnings';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Sunset from 'lucide-react-native/icons/sunset';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResourceName } from '../../hooks/explore/useResourceName';
import { useFormat } from '../../hooks/format/useFormat';
import { Notice } from '../common/Notice';

function WarningNotice({ day, warning }: { day: WalkDay; warning: DayWarning }): ReactNode {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const { formatDistance, formatTime } = useFormat();
  const getResourceName = useResourceName();
  if (warning.kind === 'afterSunset') {
    const times = { arrival: formatTime(warning.arrivalMs), sunset: formatTime(warning.sunsetMs) };
    return (
      <Notice
        tone="warning"
        Icon={Sunset}
        title={t('warnings.afterSunset')}
        text={t('warnings.afterSunsetText', times)}
      />
    );
  }
  if (warning.kind === 'doorClosed') {
    const { resource, timeMs } = warning.arrival;
    return (
      <Notice
        tone="warning"
        Icon={DoorClosed}
        title={t('warnings.doorClosed', { time: formatTime(warning.closesAtMs) })}
        text={t('warnings.doorClosedText', {
          name: getResourceName(resource),
          arrival: formatTime(timeMs),
        })}
        action={{
          label: t('warnings.openHostel'),
          onPress: () => navigation.navigate('Resource', { resourceId: resource.id }),
        }}
      />
    );
  }
  const { kind, startKm, endKm } = warning;
  const getVillageName = (km: number) =>
    shortenTownName(findNearestVillage(day.villages, km)?.name ?? '');
  return (
    <Notice
      tone={kind === 'noConfirmedFood' ? 'info' : 'warning'}
      Icon={kind === 'noWater' ? DropletOff : UtensilsCrossed}
      title={t(`warnings.${kind}`, { distance: formatDistance(endKm - startKm) })}
      text={t('warnings.gapText', { from: getVillageName(startKm), to: getVillageName(endKm) })}
    />
  );
}

export function DayWarnings({
  day,
  warnings,
}: {
  day: WalkDay;
  warnings: DayWarning[];
}): ReactNode {
  return warnings.map((warning) => (
    <WarningNotice key={warning.kind} day={day} warning={warning} />
  ));
}
