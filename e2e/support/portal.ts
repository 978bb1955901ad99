/** Opens the portal and describes its screenshot variants. */
import { expect, type Page } from '@playwright/test';
import type { Language } from '@vieiro/common/languages';
import type { Credentials } from './accounts';
import type { Variant } from './screenshots';
import { PORTAL_URL } from './stack';

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

export async function openPortal(page: Page, path = '/'): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${PORTAL_URL}${path}`);
}

export async function submitSignInForm(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the guarded page at `path` and signs in, in English. */
export async function signInPortal(
  page: Page,
  credentials: Credentials,
  path: string,
): Promise<void> {
  await openPortal(page, path);
  await submitSignInForm(page, credentials);
  await expect(page.getByRole('link', { name: 'Account', exact: true })).toBeVisible();
}

function createLanguageSetter(language: Language): Variant['apply'] {
  // The select is forced, because an open dialog makes it inert.
  return async (page) => {
    await page.locator('header select').selectOption(language, { force: true });
  };
}

export const PORTAL_VARIANTS: [Variant, ...Variant[]] = [
  {
    name: 'desktop',
    viewport: DESKTOP_VIEWPORT,
    colorScheme: 'light',
    apply: createLanguageSetter('en'),
  },
  { name: 'desktop-dark', viewport: DESKTOP_VIEWPORT, colorScheme: 'dark' },
  {
    name: 'phone-german',
    viewport: { width: 360, height: 780 },
    colorScheme: 'light',
    apply: createLanguageSetter('de'),
  },
];
