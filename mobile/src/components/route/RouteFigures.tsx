import type { Stage } from '@vieiro/common/api/types';
import { sumAscentM, sumLengthKm } from '@vieiro/common/routes/routeStages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { FigureRow, type Figure } from '../common/FigureRow';

export function RouteFigures({ stages }: { stages: Stage[] }): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance, formatElevation, formatNumber } = useFormat();
  const ascentM = sumAscentM(stages);
  const figures: Figure[] = [
    { value: formatDistance(sumLengthKm(stages), 0), label: t('figures.distance') },
    { value: formatNumber(stages.length), label: t('figures.stages') },
  ];
  if (ascentM !== null)
    figures.push({ value: formatElevation(ascentM), label: t('figures.climb') });
  return <FigureRow figures={figures} />;
}
