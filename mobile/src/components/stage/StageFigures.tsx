import type { WalkDay } from '@vieiro/common/walk/days';
import { estimateDurationMin } from '@vieiro/common/walk/effort';
import type { WalkPath } from '@vieiro/common/walk/path';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPaceKmh } from '../../store/walkSlice';
import { FigureRow, type Figure } from '../common/FigureRow';

/** A figure that is not the official one is labelled as measured or estimated. */
export const StageFigures = memo(function StageFigures({
  path,
  day,
}: {
  path: WalkPath;
  day: WalkDay;
}): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance, formatDuration, formatElevation } = useFormat();
  const paceKmh = useAppSelector(selectPaceKmh);
  const figures: Figure[] = [
    {
      value: formatDistance(day.km),
      label: t(`figures.${day.kmSource === 'official' ? 'distance' : day.kmSource}`),
    },
  ];
  if (day.mode === 'boat') return <FigureRow figures={figures} />;

  const { stage, climb } = day;
  if (day.isAsPublished && stage?.durationSource === 'official' && stage.durationMin != null) {
    figures.push({ value: formatDuration(stage.durationMin), label: t('figures.walking') });
  } else {
    const durationMin = estimateDurationMin(
      path,
      { fromKm: day.startKm, toKm: day.endKm },
      paceKmh,
    );
    figures.push({ value: formatDuration(durationMin), label: t('figures.atYourPace') });
  }
  if (climb) {
    figures.push(
      { value: `↑\u00a0${formatElevation(climb.ascentM)}`, label: t('figures.climb') },
      { value: `↓\u00a0${formatElevation(climb.descentM)}`, label: t('figures.descent') },
    );
  }
  return <FigureRow figures={figures} />;
});
