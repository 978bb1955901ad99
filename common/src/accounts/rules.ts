/** The rules of the account forms. Each error message is an AccountRuleError to translate. */
import Joi from 'joi';
import { countCodePoints, countUtf8Bytes } from '../text/codePoints';

export const MIN_PASSWORD_LENGTH = 8;
/** The limit of bcrypt. */
const MAX_PASSWORD_BYTES = 72;
const CODE_LENGTH = 6;

export type AccountRuleError =
  'emailInvalid' | 'passwordRequired' | 'passwordTooShort' | 'passwordTooLong' | 'codeInvalid';

export interface CredentialsForm {
  email: string;
  password: string;
}

export interface PasswordChangeForm {
  currentPassword: string;
  newPassword: string;
}

function buildMessages(fallback: AccountRuleError): Joi.LanguageMessages {
  return { '*': fallback, 'string.max': 'passwordTooLong' satisfies AccountRuleError };
}

// joi's email() rejects international domains on Hermes; the server checks the rest.
const emailRule = Joi.string()
  .trim()
  .lowercase()
  .pattern(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/)
  .required()
  .messages(buildMessages('emailInvalid'));

// joi's max() with an encoding needs Node's Buffer.
const passwordRule = Joi.string()
  .custom((password: string, helpers) =>
    countUtf8Bytes(password) > MAX_PASSWORD_BYTES ? helpers.error('string.max') : password,
  )
  .required()
  .messages(buildMessages('passwordRequired'));

const newPasswordRule = passwordRule
  .custom((password: string, helpers) =>
    countCodePoints(password) < MIN_PASSWORD_LENGTH ? helpers.error('string.min') : password,
  )
  .messages(buildMessages('passwordTooShort'));

const codeRule = Joi.string()
  .replace(/\s/g, '')
  .pattern(new RegExp(`^\\d{${CODE_LENGTH}}$`))
  .required()
  .messages(buildMessages('codeInvalid'));

export const signInSchema = Joi.object<CredentialsForm>({
  email: emailRule,
  password: passwordRule,
});

/** For creating an account and for resetting a password. */
export const newCredentialsSchema = Joi.object<CredentialsForm>({
  email: emailRule,
  password: newPasswordRule,
});

export const codeSchema = Joi.object<{ code: string }>({ code: codeRule });

export const passwordChangeSchema = Joi.object<PasswordChangeForm>({
  currentPassword: passwordRule,
  newPassword: newPasswordRule,
});
