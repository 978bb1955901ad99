import { joiResolver } from '@hookform/resolvers/joi';
import { SessionEndedError } from '@vieiro/common/accounts/authClient';
import { MIN_PASSWORD_LENGTH, type AccountRuleError } from '@vieiro/common/accounts/rules';
import { getErrorCode } from '@vieiro/common/api/errors';
import type Joi from 'joi';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { classifyRequestFailure } from '../../lib/apiClient';
import { useFailureMessage } from '../format/useFailureMessage';

const ERROR_KEYS = {
  invalid_credentials: 'errors.wrongCredentials',
  invalid_code: 'errors.wrongCode',
  invalid_input: 'errors.emailInvalid',
  rate_limited: 'errors.tooManyAttempts',
} as const;

/** Validates with one of the shared account schemas and translates its messages. */
export function useAccountResolver<Values extends FieldValues>(
  schema: Joi.ObjectSchema<Values>,
): Resolver<Values> {
  const { t } = useTranslation('account');
  const resolve: Resolver<Values> = joiResolver(schema);
  return async (...args) => {
    const result = await resolve(...args);
    for (const error of Object.values(result.errors) as FieldError[]) {
      error.message = t(`errors.${error.message as AccountRuleError}`, {
        min: MIN_PASSWORD_LENGTH,
      });
    }
    return result;
  };
}

/** Returns a function that explains a failed account request in the user's language. */
export function useAccountFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation('account');
  const getFailureMessage = useFailureMessage();
  return (error) => {
    if (error instanceof SessionEndedError) return t('expired.title');
    const code = getErrorCode(error) ?? '';
    return code in ERROR_KEYS
      ? t(ERROR_KEYS[code as keyof typeof ERROR_KEYS])
      : getFailureMessage(classifyRequestFailure(error));
  };
}
