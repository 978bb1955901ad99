import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../components/Button';
import { EmptyState } from '../components/States';

export function AccountDeletedPage(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  return (
    <>
      <title>{`${t('deletion.doneTitle')} · Vieiro`}</title>
      <EmptyState
        icon={Check}
        title={t('deletion.doneTitle')}
        text={t('deletion.doneText')}
        action={<LinkButton to="/">{t('common:actions.home')}</LinkButton>}
      />
    </>
  );
}
