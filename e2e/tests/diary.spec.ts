import { createAccount, signInPhone } from '../support/accounts';
import {
  addEntry,
  addPhotos,
  createServerEntry,
  getButton,
  getEntryTextInput,
  listServerEntries,
  openEditor,
  saveEntry,
} from '../support/diary';
import { expect, test } from '../support/fixtures';
import { launchApp } from '../support/phone';
import { API_URL, PORTAL_URL } from '../support/stack';

const MORGADE = { lat: 42.7822, lng: -7.5213 };
const NO_CONTENT = { hasContent: false };

test('acceptance 2: a new install shows the empty diary with its add button', async ({
  page,
  openApp,
}) => {
  const phone = await openApp();
  await phone.openTab('Diary');
  await expect(page.getByText('Start your diary')).toBeVisible();
  await expect(getButton(phone, 'Add')).toBeVisible();
  await expect(page.getByText('make it a book, you need an account')).toBeVisible();
});

test('acceptance 3: an offline entry with two photos is pending, then synced', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, account);
  await phone.setNetwork('offline');
  await addEntry(phone, 'Fog until nine.', 2);
  await expect(page.getByText('Pending')).toBeVisible();

  await phone.setNetwork('cellular');
  await expect(page.getByText('Synced')).toBeVisible();
  const photo = { remoteUrl: expect.any(String) };
  expect(await listServerEntries(account)).toMatchObject([
    { text: 'Fog until nine.', photos: [photo, photo] },
  ]);
});

test('acceptance 4: an edit shows in the list, and a deletion reaches the server', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, account);
  await addEntry(phone, 'Fog until nine.');
  await getButton(phone, /Fog until nine/).click();
  await getButton(phone, 'Edit').click();
  await getEntryTextInput(phone).fill('Sun from ten.');
  await saveEntry(phone);
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, /Synced Sun from ten/)).toBeVisible();
  expect(await listServerEntries(account)).toMatchObject([{ text: 'Sun from ten.' }]);

  await getButton(phone, /Sun from ten/).click();
  await getButton(phone, 'Edit').click();
  await getButton(phone, 'Delete entry').click();
  await getButton(phone, 'Delete').click();
  await expect(page.getByText('Start your diary')).toBeVisible();
  await expect.poll(() => listServerEntries(account)).toEqual([]);
});

test('acceptance 5: ten photos disable the add buttons and show the limit', async ({
  page,
  openApp,
}) => {
  const phone = await openApp(NO_CONTENT);
  await openEditor(phone);
  await addPhotos(phone, 11, 200);
  await expect(page.getByText('The limit is 10 photos per entry')).toBeVisible();
  await expect(getButton(phone, 'Add photos')).toBeDisabled();
  await expect(getButton(phone, 'Take photo')).toBeDisabled();
});

test('a second device restores each entry and photo once', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const account = await createAccount();
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, account);
  await addEntry(phone, 'Boots and stamps.', 2);
  await expect(page.getByText('Synced')).toBeVisible();

  const tablet = await openSecondDevice(NO_CONTENT);
  await signInPhone(tablet, account);
  await tablet.openTab('Diary');
  await expect(tablet.page.getByText('Boots and stamps.')).toHaveCount(1);
  await expect(tablet.page.getByRole('img', { name: /^Photo \d/ })).toHaveCount(2);
});

test('a refused entry fails, and a retry syncs it', async ({ page, openApp }) => {
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, await createAccount());
  await page.route(`${API_URL}/diary/*`, (route) => route.fulfill({ status: 422, json: {} }));
  await addEntry(phone, 'Fog until nine.');
  await expect(page.getByText('Failed')).toBeVisible();
  await page.unrouteAll();
  await getButton(phone, 'Try again').click();
  await expect(page.getByText('Synced')).toBeVisible();
});

test('a draft survives a kill while the camera is open', async ({ page, openApp }) => {
  const phone = await openApp(NO_CONTENT);
  const text = 'Ultreia! '.repeat(100);
  await openEditor(phone);
  await getEntryTextInput(phone).fill(text);
  await Promise.all([page.waitForEvent('filechooser'), getButton(phone, 'Take photo').click()]);
  await phone.relaunch();
  await phone.openTab('Diary');
  await getButton(phone, 'Continue writing').click();
  await expect(getEntryTextInput(phone)).toHaveValue(text);
});

test('closing the editor asks first, and discarding drops the draft', async ({ page, openApp }) => {
  const phone = await openApp(NO_CONTENT);
  await openEditor(phone);
  await getEntryTextInput(phone).fill('Half a thought');
  await addPhotos(phone, 1);
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Discard').click();
  await getButton(phone, 'Add').click();
  await expect(getEntryTextInput(phone)).toHaveValue('');
  await expect(page.getByText('0 / 10')).toBeVisible();
});

test('text over the limit is kept and its excess is named', async ({ page, openApp }) => {
  const phone = await openApp(NO_CONTENT);
  await openEditor(phone);
  await getEntryTextInput(phone).fill('🐚'.repeat(5002));
  await getButton(phone, 'Save').click();
  await expect(page.getByText('That is 2 characters too many.')).toBeVisible();
  await expect(page.getByText('5,002 / 5,000')).toBeVisible();
});

test('a refused camera explains itself, and the text still saves', async ({ page, openApp }) => {
  const phone = await openApp({ ...NO_CONTENT, permissions: { camera: 'refused' } });
  await openEditor(phone);
  await getEntryTextInput(phone).fill('No photo today.');
  await getButton(phone, 'Take photo').click();
  await expect(getButton(phone, 'Open settings')).toBeVisible();
  await saveEntry(phone);
  await expect(page.getByText('No photo today.')).toBeVisible();
});

test('the stage is filled from the position and can be corrected', async ({ page, openApp }) => {
  const phone = await openApp({ position: MORGADE });
  await openEditor(phone);
  await getEntryTextInput(phone).fill('Yesterday, in fact.');
  await getButton(phone, 'Stage Sarria to Portomarín').click();
  await page.getByRole('radio', { name: /^Portomarín to Palas de Rei/ }).click();
  await saveEntry(phone);
  await expect(getButton(phone, /Portomarín to Palas de Rei Yesterday/)).toBeVisible();
});

test('an entry waits for a new fix instead of taking one from 40 minutes ago', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ position: { ...MORGADE, ageMs: 40 * 60_000 } });
  await openEditor(phone);
  await page.getByRole('checkbox', { name: /My position/ }).click();
  await expect(page.getByText('Looking for your position')).toBeVisible();
  await expect(getButton(phone, 'Stage None chosen')).toBeVisible();
  await phone.setPosition({ lat: 42.8, lng: -7.6 });
  await expect(page.getByRole('checkbox', { name: /42\.80000\sN, 7\.60000\sW/ })).toBeChecked();
});

test('an entry keeps the name of a stage that the guide no longer has', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  await createServerEntry(account, {
    text: 'Rain.',
    stageId: 'removed-1',
    stageName: 'Sarria to Loio',
  });
  const phone = await openApp();
  await signInPhone(phone, account);
  await phone.openTab('Diary');
  await expect(page.getByText('Sarria to Loio')).toBeVisible();
});

test.describe('a phone on New York time', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('shows an entry written just after midnight in Galicia under its date', async ({
    page,
    browser,
    openApp,
  }) => {
    const account = await createAccount();
    const options = { ...NO_CONTENT, time: '2027-05-18T00:30+02:00' };
    const galicianContext = await browser.newContext({ timezoneId: 'Europe/Madrid' });
    const galicianPhone = await launchApp(await galicianContext.newPage(), options);
    await signInPhone(galicianPhone, account);
    await addEntry(galicianPhone, 'Too awake to sleep.');
    await expect(galicianPhone.page.getByText('Synced')).toBeVisible();
    await galicianContext.close();

    const phone = await openApp(options);
    await signInPhone(phone, account);
    await phone.openTab('Diary');
    await expect(page.getByText('Tuesday 18 May')).toBeVisible();
  });
});

test('an anonymous diary is shared as a ZIP file', async ({ openApp }) => {
  const phone = await openApp(NO_CONTENT);
  await addEntry(phone, 'Fog until nine.', 1);
  await getButton(phone, /^Export a copy/).click();
  await expect
    .poll(() => phone.getLog())
    .toContainEqual(expect.objectContaining({ kind: 'sharedFile', mimeType: 'application/zip' }));
});

test('the book card opens the portal', async ({ page, openApp }) => {
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, await createAccount());
  await addEntry(phone, 'Fog until nine.');
  await page.getByRole('link', { name: 'Make it a book 1 entry' }).click();
  await expect.poll(() => phone.listOpenedUrls()).toEqual([`${PORTAL_URL}/book`]);
});

test('a diary of 1,000 entries is restored, and only a screenful is rendered', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  for (let index = 1; index <= 1000; index += 1) {
    await createServerEntry(account, { text: `Entry number ${index}.` });
  }
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, account);
  await phone.openTab('Diary');
  await expect(page.getByText('1000 entries')).toBeVisible({ timeout: 60_000 });
  await page.getByText('Entry number 1000.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(/Entry number 8\d\d\./).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await page.getByText(/Entry number/).count()).toBeLessThan(60);
});
