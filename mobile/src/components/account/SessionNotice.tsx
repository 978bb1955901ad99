import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { Notice } from '../common/Notice';

/** Says why the account no longer syncs. Renders nothing while the session is valid. */
export function SessionNotice(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isSessionExpired, isAccountDeleted } = useAppSelector((state) => state.account);
  if (!isSessionExpired) return null;
  if (isAccountDeleted) {
    return <Notice tone="warning" title={t('removed.title')} text={t('removed.text')} />;
  }
  return (
    <Notice
      tone="warning"
      title={t('expired.title')}
      text={t('expired.text')}
      action={{ label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
