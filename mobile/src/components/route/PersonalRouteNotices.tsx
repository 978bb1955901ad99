import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonalRouteSummary } from '../../hooks/plan/usePersonalRoutes';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSignedInAccount } from '../../store/accountSlice';
import { AdoptionNotice } from '../account/AdoptionNotice';
import { Notice } from '../common/Notice';

/** Says which of "My routes" are only on this phone. */
export function PersonalRouteNotices(): ReactNode {
  const { t } = useTranslation('account');
  const account = useAppSelector(selectSignedInAccount);
  const { anonymousCount = 0, pendingCount = 0 } = usePersonalRouteSummary() ?? {};
  return (
    <>
      {account && anonymousCount > 0 && (
        <AdoptionNotice account={account} text={t('routes.anonymous', { count: anonymousCount })} />
      )}
      {pendingCount > 0 && (
        <Notice Icon={CloudUpload} text={t('routes.pending', { count: pendingCount })} />
      )}
    </>
  );
}
