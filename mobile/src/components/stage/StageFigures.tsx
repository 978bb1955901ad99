import type { Stage } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { FigureRow, type Figure } from '../common/FigureRow';

/** A figure that is not the official one is labelled as measured or estimated. */
export function StageFigures({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance, formatDuration, formatElevation } = useFormat();
  const figures: Figure[] = [
    {
      value: formatDistance(stage.km),
      label: t(`figures.${stage.kmSource === 'official' ? 'distance' : stage.kmSource}`),
    },
  ];
  if (stage.durationMin != null) {
    figures.push({
      value: formatDuration(stage.durationMin),
      label: t(stage.durationSource === 'official' ? 'figures.walking' : 'figures.estimated'),
    });
  }
  if (stage.mode === 'foot' && stage.ascentM != null && stage.descentM != null) {
    figures.push(
      { value: `↑\u00a0${formatElevation(stage.ascentM)}`, label: t('figures.climb') },
      { value: `↓\u00a0${formatElevation(stage.descentM)}`, label: t('figures.descent') },
    );
  }
  return <FigureRow figures={figures} />;
}
