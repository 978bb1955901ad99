import { createAccount, generateCredentials } from '../support/accounts';
import { clickButton, openPortal, PORTAL_VARIANTS, signInPortal } from '../support/portal';
import { buildGpxFile, savePersonalRoute, writeDiaryEntry } from '../support/portalData';
import { expect, test as baseTest } from '../support/screenshots';
import { API_URL } from '../support/stack';

const test = baseTest.extend<{ capture: (name: string, heightPt?: number) => Promise<void> }>({
  capture: ({ captureScreen }, provide) =>
    provide((name, heightPt) => captureScreen(name, { heightPt, variants: PORTAL_VARIANTS })),
});

test('signed out', async ({ page, capture }) => {
  await openPortal(page);
  await expect(page.getByRole('link', { name: /French Way/ })).toBeVisible();
  await capture('home', 1300);
  await openPortal(page, '/sign-in');
  await clickButton(page, 'Sign in');
  await capture('sign-in');
  await page.getByRole('link', { name: 'Create an account' }).click();
  await expect(page.getByRole('heading', { name: 'Create an account' })).toBeVisible();
  const { email, password } = generateCredentials();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await capture('create-account');
  await clickButton(page, 'Send me a code');
  await expect(page.getByLabel('Code')).toBeVisible();
  await capture('code');
  await openPortal(page, '/nowhere');
  await expect(page.getByText('No yellow arrow points here')).toBeVisible();
  await capture('not-found');
});

test('route builder', async ({ page, capture }) => {
  await signInPortal(page, await createAccount(), '/routes/new?route=portuguese');
  await expect(page.getByRole('heading', { name: 'Your stages' })).toBeVisible();
  await capture('builder-stages', 1300);
  await page.getByRole('radio', { name: 'Own days' }).check();
  await clickButton(page, 'Show my days');
  await capture('builder-plan', 1500);
  await clickButton(page, 'Change day 2');
  await capture('builder-day');
  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: 'GPX' }).check();
  await page.getByLabel('Choose a GPX file').setInputFiles(buildGpxFile());
  await expect(page.getByText('is on the map')).toBeVisible();
  await capture('builder-gpx');
});

test('saved routes and account', async ({ page, capture }) => {
  const account = await createAccount();
  await signInPortal(page, account, '/routes');
  await expect(page.getByText('Where will you walk?')).toBeVisible();
  await capture('routes-empty');
  await savePersonalRoute(account, 'Easter with Marta', ['french-3', 'french-4', 'french-5']);
  await savePersonalRoute(account, 'On to the sea', ['fisterra-muxia-1', 'fisterra-muxia-2']);
  await page.reload();
  await expect(page.getByRole('link', { name: /On to the sea/ })).toBeVisible();
  await capture('routes');
  await page.route(`${API_URL}/personal-routes`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('There is no connection')).toBeVisible();
  await capture('routes-offline');
  await page.getByRole('link', { name: 'Account' }).click();
  await expect(page.getByLabel('Current password')).toBeVisible();
  await capture('account', 1000);
});

test('book', async ({ page, capture }) => {
  const account = await createAccount();
  await signInPortal(page, account, '/book');
  await expect(page.getByText('Your diary is still empty')).toBeVisible();
  await capture('book-empty');
  await writeDiaryEntry(account, '2027-05-18', 'Fog until Morgade, then sun on the river.');
  await writeDiaryEntry(account, '2027-05-19', 'A long climb, and soup with two Koreans.');
  const book = { title: 'My Camino', entryCount: 2, createdAt: '2027-05-28T10:00:00Z' };
  const json = [
    { ...book, id: '1', status: 'rendering', progressPercent: 42 },
    { ...book, id: '2', status: 'failed', failure: 'rendering_failed' },
    { ...book, id: '3', status: 'ready', sizeBytes: 8_400_000 },
  ];
  await clickButton(page, 'Check again');
  await expect(page.getByLabel('Title')).toBeVisible();
  await capture('book-form');
  await page.route(`${API_URL}/books`, (route) => route.fulfill({ json }));
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('book-jobs');
});
