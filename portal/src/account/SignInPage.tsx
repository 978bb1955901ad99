import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { LinkButton } from '../components/Button';
import { Card } from '../components/Card';
import { Page } from '../components/Page';
import { SignInForm } from './SignInForm';

export function SignInPage(): ReactNode {
  const { t } = useTranslation('account');
  const { state } = useLocation();
  return (
    <Page title={t('signIn.title')} subtitle={t('signIn.text')} isNarrow>
      <Card>
        <SignInForm />
        <LinkButton to="/reset-password" state={state} variant="quiet">
          {t('signIn.forgot')}
        </LinkButton>
      </Card>
      <LinkButton to="/create-account" state={state} variant="secondary">
        {t('register.title')}
      </LinkButton>
    </Page>
  );
}
