import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  createAccount,
  generateCredentials,
  readMailedCode,
  signInPhone,
  type TestAccount,
} from '../support/accounts';
import { addEntry } from '../support/diary';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  dropFile,
  openPortal,
  signInPortal,
  submitSignInForm,
} from '../support/portal';
import { buildGpxFile, savePersonalRoute, writeDiaryEntry } from '../support/portalData';
import { API_URL } from '../support/stack';

async function submitMailedCodeForm(
  page: Page,
  email: string,
  password: string,
  previousCode?: string,
): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel(/password/i).fill(password);
  await clickButton(page, 'Send me a code');
  await page.getByLabel('Code').fill(await readMailedCode(email, previousCode));
  await clickButton(page, 'Confirm');
}

/** Changes the password to "a-new-password" from outside the browser. */
async function endOtherSessions(page: Page, { headers, password }: TestAccount): Promise<void> {
  const data = { currentPassword: password, newPassword: 'a-new-password' };
  await page.request.put(`${API_URL}/account/password`, { headers, data });
}

test('a route built on the portal appears in the app and opens offline', async ({
  page,
  openApp,
  openIsolatedPage,
}) => {
  const account = await createAccount();
  const phone = await openApp();
  await signInPhone(phone, account);
  await phone.openTab('Routes');

  const portal = await openIsolatedPage();
  await signInPortal(portal, account, '/routes/new');
  await portal.getByLabel('Way', { exact: true }).selectOption('portuguese');
  await portal.getByRole('checkbox', { name: /^O Porriño to Redondela/ }).check();
  await portal.getByRole('checkbox', { name: /^Tui to O Porriño/ }).check();
  await portal.getByLabel('Name of the route').fill('Easter with Marta');
  await clickButton(portal, 'Save route');
  await expect(page.getByText('Easter with Marta')).toBeVisible();

  await phone.setNetwork('offline');
  await phone.relaunch();
  await page.getByText('Easter with Marta').click();
  await expect(page.getByRole('button', { name: /Tui to O Porriño/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /O Porriño to Redondela/ })).toBeVisible();
});

test('a synced diary downloads as a book', async ({ page, openApp, openIsolatedPage }) => {
  const account = await createAccount();
  const phone = await openApp();
  await signInPhone(phone, account);
  await addEntry(phone, 'Boots and stamps.', 2);
  await expect(page.getByText('Synced')).toBeVisible();

  const portal = await openIsolatedPage();
  await signInPortal(portal, account, '/book');
  await expect(portal.getByRole('checkbox', { name: /Boots and stamps/ })).toBeChecked();
  await portal.getByLabel('Title').fill('Spring walk');
  await clickButton(portal, 'Make the book');
  await portal.getByRole('button', { name: 'Download PDF' }).waitFor({ timeout: 60_000 });
  const [download] = await Promise.all([
    portal.waitForEvent('download'),
    clickButton(portal, 'Download PDF'),
  ]);

  expect(download.suggestedFilename()).toBe('Spring walk.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(
    /^%PDF-[^]*\/Title ?\(Spring walk\)/,
  );
});

test('the dates and the ticks choose the entries of a book', async ({ page }) => {
  const account = await createAccount();
  for (const day of [17, 18, 19]) await writeDiaryEntry(account, `2027-05-${day}`, `Day ${day}`);
  await signInPortal(page, account, '/book');
  await page.getByLabel('From').fill('2027-05-18');
  await page.getByRole('checkbox', { name: /Day 19/ }).uncheck();
  await clickButton(page, 'Make the book');
  await expect(page.getByRole('region', { name: 'Your books' })).toContainText('1 entry');
});

test('a plan keeps its rest day when it is opened again', async ({ page }) => {
  await signInPortal(page, await createAccount(), '/routes/new?route=portuguese');
  await page.getByRole('radio', { name: 'Own days' }).check();
  await clickButton(page, 'Show my days');
  await clickButton(page, 'Change day 1');
  await page.getByLabel(/^Rest days/).selectOption('2');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save route');
  await page.getByRole('link', { name: /^Tui to Santiago/ }).click();
  await expect(page.getByText('Then 2 rest days')).toBeVisible();
});

test('a bad GPX file names its problem and keeps the loaded line', async ({ page }) => {
  await signInPortal(page, await createAccount(), '/routes/new?route=french');
  await page.getByRole('radio', { name: 'GPX' }).check();
  await page.getByLabel('Choose a GPX file').setInputFiles(buildGpxFile());
  await page
    .getByLabel('Choose another GPX file')
    .setInputFiles({ ...buildGpxFile(), buffer: Buffer.from('<kml/>') });
  await expect(page.getByRole('alert')).toContainText('That is not a GPX file');
  await clickButton(page, 'Save route');
  await expect(page.getByRole('link', { name: /^Over the hills/ })).toContainText('18 km');
});

test('a dropped GPX file becomes the line', async ({ page }) => {
  await signInPortal(page, await createAccount(), '/routes/new');
  await page.getByRole('radio', { name: 'GPX' }).check();
  await dropFile(page.getByText('Choose a GPX file'), buildGpxFile());
  await expect(page.getByLabel('Name of the route')).toHaveValue('Over the hills');
});

test('an edit that conflicts with another device is saved as a new route', async ({ page }) => {
  const account = await createAccount();
  const id = await savePersonalRoute(account, 'Spring', ['french-3']);
  await signInPortal(page, account, `/routes/${id}`);
  await page.getByLabel('Name of the route').fill('Autumn');
  await savePersonalRoute(account, 'Summer', ['french-4'], id);
  await clickButton(page, 'Save route');
  await clickButton(page, 'Save as a new route');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Autumn', 'Summer']);
});

test('a deleted route leaves the list', async ({ page }) => {
  const account = await createAccount();
  await signInPortal(
    page,
    account,
    `/routes/${await savePersonalRoute(account, 'Spring', ['french-3'])}`,
  );
  await clickButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Where will you walk?')).toBeVisible();
});

test('a route that another device has changed is not deleted unseen', async ({ page }) => {
  const account = await createAccount();
  const id = await savePersonalRoute(account, 'Spring', ['french-3']);
  await signInPortal(page, account, `/routes/${id}`);
  await clickButton(page, 'Delete');
  await savePersonalRoute(account, 'Summer', ['french-4'], id);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('alert')).toContainText('changed on another device');
});

test('leaving an unsaved route asks first', async ({ page }) => {
  await signInPortal(page, await createAccount(), '/routes/new');
  await clickButton(page, 'Add all stages');
  await page.getByRole('link', { name: 'Diary book' }).click();
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('heading', { name: 'Your stages' })).toBeVisible();
});

test('an unsaved route survives the end of the session', async ({ page }) => {
  const account = await createAccount();
  await signInPortal(page, account, '/routes/new?route=french');
  await page.getByLabel('Name of the route').fill('Autumn');
  await endOtherSessions(page, account);
  await clickButton(page, 'Save route');
  await page.getByLabel('Password').fill('a-new-password');
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Save route');
  await expect(page.getByRole('link', { name: /^Autumn/ })).toBeVisible();
});

test('an unsaved route survives the end of the session in another tab', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  await signInPortal(page, account, '/routes/new?route=french');
  await page.getByLabel('Name of the route').fill('Autumn');
  await endOtherSessions(page, account);
  await openPortal(await context.newPage(), '/routes');
  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
  await expect(page.getByLabel('Name of the route')).toHaveValue('Autumn');
});

test('Escape does not dismiss the request to sign in again', async ({ page }) => {
  const account = await createAccount();
  await signInPortal(page, account, '/routes/new?route=french');
  await endOtherSessions(page, account);
  await clickButton(page, 'Save route');
  await page.getByLabel('Password').press('Escape');
  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
});

test("signing out closes the account's pages in another tab", async ({ page, context }) => {
  await signInPortal(page, await createAccount(), '/routes');
  const otherTab = await context.newPage();
  await openPortal(otherTab, '/account');
  await clickButton(otherTab, 'Sign out');
  await expect(page).toHaveURL(/\/sign-in$/);
});

test('a mailed code creates an account', async ({ page }) => {
  const { email, password } = generateCredentials();
  await openPortal(page, '/create-account');
  await submitMailedCodeForm(page, email, password);
  await expect(page.getByText('Where will you walk?')).toBeVisible();
});

test('a mailed code resets the password', async ({ page }) => {
  const { email } = await createAccount();
  await openPortal(page, '/reset-password');
  await submitMailedCodeForm(page, email, 'a-new-password', await readMailedCode(email));
  await expect(page.getByText('Where will you walk?')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page }) => {
  const account = await createAccount();
  await signInPortal(page, account, '/account');
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete everything');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await page.getByRole('link', { name: 'Sign in' }).click();
  await submitSignInForm(page, account);
  await expect(page.getByRole('alert')).toHaveText('The e-mail or the password is wrong.');
});

test("the next account in a browser sees none of the previous one's routes", async ({ page }) => {
  const account = await createAccount();
  await savePersonalRoute(account, 'Spring', ['french-3']);
  await signInPortal(page, account, '/routes');
  await expect(page.getByRole('link', { name: /^Spring/ })).toBeVisible();
  await page.getByRole('link', { name: 'Account' }).click();
  await clickButton(page, 'Sign out');
  await page.route(`${API_URL}/personal-routes`, (route) => route.abort());
  await page.getByRole('link', { name: 'Sign in' }).click();
  await submitSignInForm(page, await createAccount());
  await expect(page.getByText('There is no connection')).toBeVisible();
});

test('a pilgrim cannot open the editing pages', async ({ page }) => {
  await signInPortal(page, await createAccount(), '/editor');
  await expect(page.getByText('For editors only')).toBeVisible();
});

test('the chosen language survives a reload', async ({ page }) => {
  await openPortal(page);
  await page.getByLabel('Language').selectOption('gl');
  await page.reload();
  await expect(page.getByRole('link', { name: 'Crear unha conta' })).toBeVisible();
});
