import { useMutation } from '@tanstack/react-query';
import type { TokenPair } from '@vieiro/common/accounts/authClient';
import {
  MIN_PASSWORD_LENGTH,
  newCredentialsSchema,
  signInSchema,
  type CredentialsForm,
} from '@vieiro/common/accounts/rules';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccountFailureMessage, useAccountResolver } from '../../hooks/account/useAccountForms';
import { useLanguage } from '../../hooks/format/useLanguage';
import { useRuntime } from '../../hooks/useRuntime';
import {
  logIn,
  requestCode,
  type CodeChallenge,
  type CodePurpose,
} from '../../lib/account/accountApi';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { FormIntroduction } from './FormIntroduction';
import { PasswordField } from './PasswordField';

export type CredentialsMode = 'signIn' | CodePurpose;

const ICONS = { signIn: NotebookPen, registration: UserRoundPlus, passwordReset: KeyRound };

interface CredentialsStepProps {
  mode: CredentialsMode;
  defaultValues: CredentialsForm;
  onChangeMode: (mode: CredentialsMode, email: string) => void;
  onCodeSent: (challenge: CodeChallenge) => void;
  onAuthenticated: (tokens: TokenPair) => Promise<void>;
}

export function CredentialsStep({
  mode,
  defaultValues,
  onChangeMode,
  onCodeSent,
  onAuthenticated,
}: CredentialsStepProps): ReactNode {
  const { t } = useTranslation('account');
  const { api } = useRuntime();
  const language = useLanguage();
  const getFailureMessage = useAccountFailureMessage();
  const isSignIn = mode === 'signIn';
  const resolver = useAccountResolver(isSignIn ? signInSchema : newCredentialsSchema);
  const { control, handleSubmit, setFocus, getValues } = useForm({ resolver, defaultValues });
  const request = useMutation({
    async mutationFn(credentials: CredentialsForm) {
      if (isSignIn) return onAuthenticated(await logIn(api, credentials));
      const challenge = { ...credentials, purpose: mode, language };
      await requestCode(api, challenge);
      return onCodeSent(challenge);
    },
  });
  const submit = handleSubmit((credentials) => {
    if (!request.isPending) request.mutate(credentials);
  });
  const changeMode = (nextMode: CredentialsMode) => onChangeMode(nextMode, getValues('email'));

  return (
    <>
      <FormIntroduction Icon={ICONS[mode]} title={t(`${mode}.title`)} text={t(`${mode}.text`)} />
      <FormField
        control={control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t(mode === 'passwordReset' ? 'fields.newPassword' : 'fields.password')}
        hint={isSignIn ? undefined : t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete={isSignIn ? 'current-password' : 'new-password'}
        onSubmitEditing={submit}
      />
      {request.isError && <Notice tone="danger" text={getFailureMessage(request.error)} />}
      <Button
        label={t(isSignIn ? 'signIn.action' : 'code.send')}
        isBusy={request.isPending}
        onPress={submit}
      />
      {isSignIn ? (
        <>
          <Button
            variant="secondary"
            label={t('registration.action')}
            onPress={() => changeMode('registration')}
          />
          <Button
            variant="link"
            label={t('passwordReset.action')}
            onPress={() => changeMode('passwordReset')}
          />
        </>
      ) : (
        <Button variant="link" label={t('signIn.back')} onPress={() => changeMode('signIn')} />
      )}
    </>
  );
}
