import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSettingsAction } from '../../hooks/device/useOpenSettingsAction';
import type { PositionState } from '../../hooks/device/usePosition';
import { Notice } from './Notice';

/** Says why there is no position. Renders nothing when there is one, or before the prompt. */
export function LocationNotice({ position }: { position: PositionState }): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const { fix, hasFailed, permission } = position;
  if (permission.status === 'refused') {
    return <Notice Icon={LocateOff} text={t('location.refused')} action={openSettingsAction} />;
  }
  if (fix || permission.status !== 'granted') return null;
  if (hasFailed) return <Notice Icon={LocateOff} text={t('location.unavailable')} />;
  return <Notice Icon={LocateFixed} text={t('location.searching')} />;
}
