import { hasGuideChanged, type PersonalWalk } from '@vieiro/common/plan/personalRoute';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

/** Says what a content update took out of a saved route. */
export function GuideChangeNotice({ walk }: { walk: PersonalWalk }): ReactNode {
  const { t } = useTranslation('plan');
  const { lostStopNames, lostStageCount } = walk;
  if (!hasGuideChanged(walk)) return null;
  const text =
    lostStageCount > 0
      ? t('changed.stages', { count: lostStageCount })
      : t('changed.stops', { names: lostStopNames.join(', ') });
  return <Notice tone="warning" title={t('changed.title')} text={text} />;
}
