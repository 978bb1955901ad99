import { MIN_PASSWORD_LENGTH, type AccountRuleError } from '@vieiro/common/accounts/rules';
import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/errors';
import { ErrorNotice, Notice } from '../components/Notice';

/** Returns a function that translates the error of a field of an account form. */
export function useRuleMessage(): (error?: FieldError) => string | undefined {
  const { t } = useTranslation('account');
  return (error) =>
    error && t(`rules.${error.message as AccountRuleError}`, { length: MIN_PASSWORD_LENGTH });
}

export function AccountErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('account');
  if (error instanceof ApiError) {
    if (error.code === 'invalid_credentials' || error.code === 'invalid_code') {
      return <Notice tone="danger">{t(`errors.${error.code}`)}</Notice>;
    }
    if (error.fields.some(({ field }) => field === 'email')) {
      return <Notice tone="danger">{t('rules.emailInvalid')}</Notice>;
    }
  }
  return <ErrorNotice error={error} />;
}
