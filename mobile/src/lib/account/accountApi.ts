import type { TokenPair } from '@vieiro/common/accounts/authClient';
import type { CredentialsForm } from '@vieiro/common/accounts/rules';
import type { Language } from '@vieiro/common/languages';
import type { AxiosInstance } from 'axios';

const CODE_PATHS = {
  registration: { request: '/auth/register', confirm: '/auth/verify' },
  passwordReset: { request: '/auth/forgot-password', confirm: '/auth/reset-password' },
};

export type CodePurpose = keyof typeof CODE_PATHS;

/** The password stays on the device until it is sent with the mailed code. */
export interface CodeChallenge extends CredentialsForm {
  purpose: CodePurpose;
  language: Language;
}

export async function logIn(api: AxiosInstance, credentials: CredentialsForm): Promise<TokenPair> {
  return (await api.post<TokenPair>('/auth/login', credentials)).data;
}

export async function requestCode(api: AxiosInstance, challenge: CodeChallenge): Promise<void> {
  const { purpose, email, language } = challenge;
  await api.post(CODE_PATHS[purpose].request, { email, language });
}

export async function confirmCode(
  api: AxiosInstance,
  { purpose, ...fields }: CodeChallenge,
  code: string,
): Promise<TokenPair> {
  return (await api.post<TokenPair>(CODE_PATHS[purpose].confirm, { ...fields, code })).data;
}
