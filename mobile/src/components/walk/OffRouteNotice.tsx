import type { OffRouteCue } from '@vieiro/common/walk/position';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { Notice } from '../common/Notice';

export function OffRouteNotice({ cue }: { cue: OffRouteCue | null | undefined }): ReactNode {
  const { t } = useTranslation('walk');
  const { formatProximity } = useFormat();
  if (!cue) return null;
  const text = t('offRouteCue', {
    distance: formatProximity(cue.distanceM),
    direction: t(`compass.${cue.direction}`),
  });
  return <Notice Icon={Compass} text={text} />;
}
