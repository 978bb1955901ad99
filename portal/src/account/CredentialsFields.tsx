import { MIN_PASSWORD_LENGTH, type CredentialsForm } from '@vieiro/common/accounts/rules';
import type { ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../components/Field';
import { useRuleMessage } from './accountMessages';

interface CredentialsFieldsProps {
  control: Control<CredentialsForm>;
  passwordLabel: string;
  isNewPassword?: boolean;
}

export function CredentialsFields({
  control,
  passwordLabel,
  isNewPassword = false,
}: CredentialsFieldsProps): ReactNode {
  const { t } = useTranslation('account');
  const describeRule = useRuleMessage();
  const { errors } = useFormState({ control });
  return (
    <>
      <TextField
        label={t('email')}
        type="email"
        autoComplete="username"
        error={describeRule(errors.email)}
        {...control.register('email')}
      />
      <TextField
        label={passwordLabel}
        type="password"
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        hint={isNewPassword ? t('passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
        error={describeRule(errors.password)}
        {...control.register('password')}
      />
    </>
  );
}
