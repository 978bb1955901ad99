import { sumDaysAscentM, sumDaysKm, type WalkDay } from '@vieiro/common/walk/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { FigureRow, type Figure } from '../common/FigureRow';

export function RouteFigures({ days }: { days: WalkDay[] }): ReactNode {
  const { t } = useTranslation('guide');
  const { formatDistance, formatElevation, formatNumber } = useFormat();
  const ascentM = sumDaysAscentM(days);
  const figures: Figure[] = [
    { value: formatDistance(sumDaysKm(days), 0), label: t('figures.distance') },
    {
      value: formatNumber(days.length),
      label: t(days[0]?.date ? 'figures.days' : 'figures.stages', { count: days.length }),
    },
  ];
  if (ascentM !== null)
    figures.push({ value: formatElevation(ascentM), label: t('figures.climb') });
  return <FigureRow figures={figures} />;
}
