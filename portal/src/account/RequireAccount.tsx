import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useLocation } from 'react-router';
import { queryClient } from '../api/queryClient';
import { Button, LinkButton } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { EmptyState } from '../components/States';
import { signOut } from './auth';
import { SignInForm } from './SignInForm';
import { useSessionState } from './useCurrentUser';

/** Guards its child routes. The server checks the token and the role again on every request. */
export function RequireAccount(): ReactNode {
  const { t } = useTranslation('account');
  const { account, isExpired } = useSessionState();
  const { pathname, search } = useLocation();
  if (!account) return <Navigate to="/sign-in" state={{ returnTo: pathname + search }} replace />;
  return (
    <>
      <Outlet key={account.id} />
      {isExpired && (
        <Dialog title={t('expired.title')}>
          <p className="muted">{t('expired.text')}</p>
          <SignInForm email={account.email} onSignedIn={() => queryClient.invalidateQueries()} />
          <Button variant="quiet" onClick={signOut}>
            {t('signOut')}
          </Button>
        </Dialog>
      )}
    </>
  );
}

export function RequireEditor(): ReactNode {
  const { t } = useTranslation();
  if (useSessionState().account?.role === 'editor') return <Outlet />;
  return (
    <EmptyState
      icon={Lock}
      title={t('forbidden.title')}
      text={t('forbidden.text')}
      action={<LinkButton to="/">{t('actions.home')}</LinkButton>}
    />
  );
}
