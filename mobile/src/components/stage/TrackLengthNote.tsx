import type { WalkDay } from '@vieiro/common/walk/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { AppText } from '../common/AppText';

const MIN_DIFFERENCE_KM = 0.5;

/** Explains a profile and a timeline that do not end at the stage's official length. */
export function TrackLengthNote({ day }: { day: WalkDay }): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance } = useFormat();
  const trackKm = day.endKm - day.startKm;
  if (day.kmSource !== 'official' || Math.abs(day.km - trackKm) < MIN_DIFFERENCE_KM) return null;
  return (
    <AppText variant="caption" color="textMuted">
      {t('stage.trackLength', {
        official: formatDistance(day.km),
        measured: formatDistance(trackKm),
      })}
    </AppText>
  );
}
