/** Opens and operates the portal, and describes its screenshot variants. */
import { expect, test, type Locator, type Page } from '@playwright/test';
import type { Language } from '@vieiro/common/languages';
import { readFile, writeFile } from 'node:fs/promises';
import type { Credentials } from './accounts';
import type { Variant } from './screenshots';
import { PORTAL_URL } from './stack';

export interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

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

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses Tab until `target` has the focus, and fails after `maxPressCount` presses. */
export async function tabTo(target: Locator, maxPressCount: number): Promise<void> {
  for (let pressCount = 0; pressCount < maxPressCount; pressCount++) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

export async function getCenter(target: Locator): Promise<{ x: number; y: number }> {
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a file in from outside the browser. Unlike a synthetic event, this reaches a file input. */
export async function dropFile(target: Locator, { name, buffer }: UploadFile): Promise<void> {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, buffer);
  const position = await getCenter(target);
  const session = await target.page().context().newCDPSession(target.page());
  const data = { items: [], files: [filePath], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, data, ...position });
  }
}

/** Clicks `control` and returns the text of the file that it downloads. */
export async function downloadText(control: Locator): Promise<string> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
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
