import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { newCredentialsSchema, type CredentialsForm } from '@vieiro/common/accounts/rules';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { publicApi, readData } from '../api/client';
import { Button, LinkButton } from '../components/Button';
import { Card } from '../components/Card';
import { Page } from '../components/Page';
import { useLanguage } from '../hooks/useLanguage';
import { AccountErrorNotice } from './accountMessages';
import { auth } from './auth';
import { CodeForm } from './CodeForm';
import { CredentialsFields } from './CredentialsFields';

const ENDPOINTS = {
  register: { requestPath: '/auth/register', confirmPath: '/auth/verify' },
  reset: { requestPath: '/auth/forgot-password', confirmPath: '/auth/reset-password' },
} as const;

/** Creates an account or resets a password: the credentials first, then the mailed code. */
export function MailedCodePage({ purpose }: { purpose: keyof typeof ENDPOINTS }): ReactNode {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { state } = useLocation();
  const { requestPath, confirmPath } = ENDPOINTS[purpose];
  const [credentials, setCredentials] = useState<CredentialsForm | null>(null);
  const { control, handleSubmit } = useForm<CredentialsForm>({
    resolver: joiResolver(newCredentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  async function requestCode({ email }: CredentialsForm): Promise<void> {
    await publicApi.POST(requestPath, { body: { email, language } });
  }

  async function confirmCode(values: CredentialsForm, code: string): Promise<void> {
    const body = { ...values, code, language };
    await auth.startSession(await readData(publicApi.POST(confirmPath, { body })));
  }

  const request = useMutation({
    mutationFn: requestCode,
    onSuccess: (_data, values) => setCredentials(values),
  });

  if (credentials) {
    return (
      <Page
        title={t('code.title')}
        subtitle={t('code.text', { email: credentials.email })}
        isNarrow
      >
        <CodeForm
          confirmCode={(code) => confirmCode(credentials, code)}
          resendCode={() => requestCode(credentials)}
        />
        <Button variant="quiet" onClick={() => setCredentials(null)}>
          {t('code.changeEmail')}
        </Button>
      </Page>
    );
  }
  return (
    <Page title={t(`${purpose}.title`)} subtitle={t(`${purpose}.text`)} isNarrow>
      <Card>
        <form
          className="stack"
          noValidate
          onSubmit={handleSubmit((values) => request.mutate(values))}
        >
          <CredentialsFields
            control={control}
            passwordLabel={t(purpose === 'reset' ? 'newPassword' : 'password')}
            isNewPassword
          />
          <AccountErrorNotice error={request.error} />
          <Button type="submit" isBusy={request.isPending}>
            {t('code.send')}
          </Button>
        </form>
      </Card>
      <LinkButton to="/sign-in" state={state} variant="quiet">
        {t(`${purpose}.signIn`)}
      </LinkButton>
    </Page>
  );
}
