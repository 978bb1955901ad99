import type { Stage } from '@vieiro/common/api/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

export function ApproximateLineNotice({ stages }: { stages: Stage[] }): ReactNode {
  const { t } = useTranslation('guide');
  if (stages.every((stage) => stage.trackQuality === 'surveyed')) return null;
  return <Notice text={t('map.approximate')} />;
}
