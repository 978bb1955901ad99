import { Signpost } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../components/Button';
import { EmptyState } from '../components/States';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <title>{`${t('notFound.title')} · Vieiro`}</title>
      <EmptyState
        icon={Signpost}
        title={t('notFound.title')}
        text={t('notFound.text')}
        action={<LinkButton to="/">{t('actions.home')}</LinkButton>}
      />
    </>
  );
}
