import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { signInSchema, type CredentialsForm } from '@vieiro/common/accounts/rules';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { publicApi, readData } from '../api/client';
import { Button } from '../components/Button';
import { AccountErrorNotice } from './accountMessages';
import { auth } from './auth';
import { CredentialsFields } from './CredentialsFields';

interface SignInFormProps {
  email?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ email = '', onSignedIn }: SignInFormProps): ReactNode {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm<CredentialsForm>({
    resolver: joiResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const signIn = useMutation({
    mutationFn: async (body: CredentialsForm) =>
      auth.startSession(await readData(publicApi.POST('/auth/login', { body }))),
    onSuccess: () => onSignedIn?.(),
  });
  return (
    <form className="stack" noValidate onSubmit={handleSubmit((values) => signIn.mutate(values))}>
      <CredentialsFields control={control} passwordLabel={t('password')} />
      <AccountErrorNotice error={signIn.error} />
      <Button type="submit" isBusy={signIn.isPending}>
        {t('signIn.title')}
      </Button>
    </form>
  );
}
