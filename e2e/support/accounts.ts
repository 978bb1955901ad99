/** Creates accounts through the API and the mail stand-in. */
import { expect } from '@playwright/test';
import type { components } from '@vieiro/common/api/schema';
import { randomUUID } from 'node:crypto';
import type { Phone } from './phone';
import { API_URL, runOperatorCli } from './stack';

type TokenPair = components['schemas']['TokenPair'];

export interface Credentials {
  email: string;
  password: string;
}

export interface TestAccount extends Credentials, TokenPair {
  /** For API requests as this account. */
  headers: { Authorization: string };
}

export function generateCredentials(): Credentials {
  return {
    email: `pilgrim-${randomUUID().slice(0, 8)}@example.com`,
    password: 'ultreia-et-suseia',
  };
}

async function postJson(path: string, body: object): Promise<Response> {
  const response = await fetch(`${API_URL}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path}: ${response.status} ${await response.text()}`);
  return response;
}

async function toTestAccount(credentials: Credentials, response: Response): Promise<TestAccount> {
  const tokens = (await response.json()) as TokenPair;
  return { ...credentials, ...tokens, headers: { Authorization: `Bearer ${tokens.accessToken}` } };
}

/** Waits for a mail to `email` with a code other than `previousCode`. */
export async function readMailedCode(email: string, previousCode?: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const response = await fetch(`${API_URL}/dev/mail?recipient=${encodeURIComponent(email)}`);
    const { subject = '' } = (await response.json()) as { subject?: string };
    code = /\d{6}/.exec(subject)?.[0] ?? '';
    expect(['', previousCode]).not.toContain(code);
  }).toPass({ timeout: 15_000 });
  return code;
}

export async function createAccount(): Promise<TestAccount> {
  const credentials = generateCredentials();
  await postJson('/auth/register', { email: credentials.email, language: 'en' });
  const code = await readMailedCode(credentials.email);
  return toTestAccount(credentials, await postJson('/auth/verify', { ...credentials, code }));
}

export async function createEditor(): Promise<TestAccount> {
  const credentials = generateCredentials();
  await runOperatorCli('create-editor', credentials.email, '--password', credentials.password);
  return toTestAccount(credentials, await postJson('/auth/login', credentials));
}

/** Submits the sign-in form, in English. */
export async function submitSignIn(phone: Phone, { email, password }: Credentials): Promise<void> {
  const { page } = phone;
  await phone.openTab('More');
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
}

/** Signs in on a phone that has nothing to adopt, and ends on the More tab. */
export async function signInPhone(phone: Phone, credentials: Credentials): Promise<void> {
  await submitSignIn(phone, credentials);
  await expect(phone.page.getByRole('button', { name: credentials.email })).toBeVisible();
}
