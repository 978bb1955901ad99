import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteError } from 'react-router';
import { ErrorState } from '../components/States';

/** Shown when a page throws or its code does not load, as happens after a new deployment. */
export function ErrorPage(): ReactNode {
  const { t } = useTranslation();
  const error = useRouteError();
  return (
    <>
      <title>{`${t('failure.title')} · Vieiro`}</title>
      <ErrorState error={error} onRetry={() => location.reload()} />
    </>
  );
}
