import type { WalkDay } from '@vieiro/common/walk/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

export function ApproximateLineNotice({ days }: { days: WalkDay[] }): ReactNode {
  const { t } = useTranslation('guide');
  const legs = days.flatMap((day) => day.legs);
  if (legs.every(({ stage }) => stage.trackQuality === 'surveyed')) return null;
  return <Notice text={t('map.approximate')} />;
}
