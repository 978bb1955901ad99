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
import { createFormVariants, expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

const MORGADE = { lat: 42.7822, lng: -7.5213 };
const GONZAR = { lat: 42.8251, lng: -7.6958 };
const FIRST_DAY = 'New boots, a heavy pack and the first stamp. The last hill was the longest.';
const SECOND_DAY =
  'A cold start over the bridge. We shared bread and cheese at the top of the ridge.';

test('signed in', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ position: MORGADE, time: '2027-05-17T18:00+02:00' });
  await signInPhone(phone, await createAccount());
  await openEditor(phone);
  await getEntryTextInput(phone).fill(FIRST_DAY);
  await addPhotos(phone, 3);
  await page.getByRole('checkbox').click();
  await captureScreen('editor');
  await getButton(phone, /^Stage/).click();
  await captureScreen('stage-picker');
  await page.getByRole('radio', { checked: true }).click();
  await saveEntry(phone);
  await expect(page.getByText('Synced')).toBeVisible();

  await phone.setNetwork('offline');
  await phone.setTime('2027-05-18T17:00+02:00');
  await phone.setPosition(GONZAR);
  await addEntry(phone, SECOND_DAY, 2);
  await captureScreen('list');
  await getButton(phone, /New boots/).click();
  await captureScreen('entry');
  await getButton(phone, 'Photo 2').click();
  await captureScreen('photo-viewer');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(phone, 'Edit').click();
  await getButton(phone, 'Delete entry').click();
  await captureScreen('delete-confirmation');
});

test('anonymous', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({
    hasContent: false,
    permissions: { camera: 'refused', location: 'refused' },
  });
  await phone.openTab('Diary');
  await expect(page.getByText('Start your diary')).toBeVisible();
  await captureScreen('empty');
  await openEditor(phone);
  await getButton(phone, 'Take photo').click();
  await page.getByRole('checkbox').click();
  const variants = await createFormVariants(getButton(phone, 'Save'));
  await captureScreen('editor-refused', { heightPt: 1100, variants });
  await addPhotos(phone, 10, 400);
  await captureScreen('editor-photo-limit', { heightPt: 1100 });
  await saveEntry(phone);
  await openEditor(phone);
  await getEntryTextInput(phone).fill(SECOND_DAY);
  await getButton(phone, 'Take photo').click();
  await expect(getButton(phone, 'Open settings')).toBeVisible();
  await phone.relaunch();
  await phone.openTab('Diary');
  await expect(page.getByText('You have an unsaved draft.')).toBeVisible();
  await captureScreen('list-anonymous', { heightPt: 1100 });

  await phone.setSwitches({ hasHandlerApps: false });
  await getButton(phone, /^Export a copy/).click();
  await expect(page.getByText('The copy could not be made.')).toBeVisible();
  await captureScreen('export-failed', { heightPt: 1500 });

  await getButton(phone, 'Continue writing').click();
  await expect(page.getByText('Your draft is back')).toBeVisible();
  await captureScreen('editor-draft');
});

test('sync problems', async ({ page, openApp, captureScreen }) => {
  const account = await createAccount();
  await createServerEntry(account, {
    text: FIRST_DAY,
    stageName: 'Sarria to Portomarín',
    photoIds: [crypto.randomUUID(), crypto.randomUUID()],
  });
  const phone = await openApp({ hasContent: false });
  await signInPhone(phone, account);
  await page.route(`${API_URL}/diary/*`, (route) => route.fulfill({ status: 422, json: {} }));
  await addEntry(phone, SECOND_DAY);
  await expect(page.getByText('Failed')).toBeVisible();
  await captureScreen('list-failed', { heightPt: 1100 });
});

test('conflict', async ({ page, openApp, captureScreen }) => {
  const account = await createAccount();
  await createServerEntry(account, { text: 'First day.', stageName: 'Sarria to Portomarín' });
  const [entry] = await listServerEntries(account);
  const phone = await openApp({ hasContent: false });
  await signInPhone(phone, account);
  await phone.openTab('Diary');
  await getButton(phone, /First day/).click();
  await getButton(phone, 'Edit').click();
  await getEntryTextInput(phone).fill(FIRST_DAY);
  await page.request.delete(`${API_URL}/diary/${entry?.id}`, { headers: account.headers });
  await saveEntry(phone);
  await getButton(phone, /Second version/).click();
  await captureScreen('entry-second-version');
});

test('storage faults', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false });
  await phone.setSwitches({ database: 'stalled' });
  await phone.openTab('Diary');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen('loading');

  await phone.setSwitches({ database: 'failing' });
  await expect(getButton(phone, 'Try again')).toBeVisible();
  await captureScreen('storage-error');

  await phone.setSwitches({ database: 'working' });
  await getButton(phone, 'Try again').click();
  await openEditor(phone);
  await getEntryTextInput(phone).fill(FIRST_DAY);
  await phone.setSwitches({ database: 'failing' });
  await getButton(phone, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('editor-save-failed');
});
