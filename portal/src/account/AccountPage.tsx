import { useMutation } from '@tanstack/react-query';
import { LogOut, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api } from '../api/client';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Page } from '../components/Page';
import { signOut } from './auth';
import { PasswordCard } from './PasswordCard';
import { useSessionState } from './useCurrentUser';

export function AccountPage(): ReactNode {
  const { t } = useTranslation('account');
  const navigate = useNavigate();
  const { account } = useSessionState();
  const [isConfirming, setIsConfirming] = useState(false);

  /** Leaves this guarded page first; otherwise its guard would redirect to the sign-in page. */
  async function signOutTo(path: string): Promise<void> {
    await navigate(path, { flushSync: true });
    await signOut();
  }

  const deletion = useMutation({
    mutationFn: () => api.DELETE('/account'),
    onSuccess: () => signOutTo('/account-deleted'),
  });

  return (
    <Page title={t('title')} subtitle={account?.email} isNarrow>
      <Button variant="secondary" icon={LogOut} onClick={() => signOutTo('/')}>
        {t('signOut')}
      </Button>
      <PasswordCard />
      <Card title={t('deletion.title')}>
        <p className="muted">{t('deletion.text')}</p>
        <Button variant="danger" icon={Trash2} onClick={() => setIsConfirming(true)}>
          {t('deletion.title')}
        </Button>
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={t('deletion.question')}
          text={t('deletion.text')}
          confirmLabel={t('deletion.confirm')}
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
