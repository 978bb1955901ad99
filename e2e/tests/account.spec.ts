import {
  createAccount,
  generateCredentials,
  readMailedCode,
  signInPhone,
} from '../support/accounts';
import { addEntry, getButton, listServerEntries } from '../support/diary';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { API_URL } from '../support/stack';

const NO_CONTENT = { hasContent: false };

async function openSignIn(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await getButton(phone, /^Sign in/).click();
}

async function deleteData(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await getButton(phone, 'Delete my data').click();
  await getButton(phone, 'Delete everything').click();
  await getButton(phone, 'Delete for good').click();
}

test('a new account is created with the mailed code and adopts the diary on request', async ({
  page,
  openApp,
}) => {
  const { email, password } = generateCredentials();
  const phone = await openApp(NO_CONTENT);
  await addEntry(phone, 'Written before the account.');
  await openSignIn(phone);
  await getButton(phone, 'Create an account').click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(phone, 'Send the code').click();
  await page.getByLabel('Six-digit code').fill(await readMailedCode(email));
  await getButton(phone, 'Confirm').click();
  await getButton(phone, 'Add to my account').click();
  await phone.openTab('Diary');
  await expect(page.getByText('Synced')).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({ page, openApp }) => {
  const { email } = await createAccount();
  const registrationCode = await readMailedCode(email);
  const phone = await openApp(NO_CONTENT);
  await openSignIn(phone);
  await page.getByLabel('E-mail').fill(email);
  await getButton(phone, 'Forgot your password?').click();
  await page.getByLabel('New password').fill('a-new-password');
  await getButton(phone, 'Send the code').click();
  await page.getByLabel('Six-digit code').fill(await readMailedCode(email, registrationCode));
  await getButton(phone, 'Confirm').click();
  await expect(getButton(phone, `Account ${email}`)).toBeVisible();
});

test('a wrong password is explained and the address stays', async ({ page, openApp }) => {
  const { email } = generateCredentials();
  const phone = await openApp(NO_CONTENT);
  await openSignIn(phone);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await getButton(phone, 'Sign in').click();
  await expect(page.getByText('The e-mail or the password is wrong.')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
});

test('signing out warns of pending entries and hides them', async ({ page, openApp }) => {
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, await createAccount());
  await phone.setNetwork('offline');
  await addEntry(phone, 'Private.');
  await phone.openTab('More');
  await getButton(phone, /^Account/).click();
  await getButton(phone, 'Sign out').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('1 diary change is not backed up yet')).toBeVisible();
  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await phone.openTab('Diary');
  await expect(page.getByText('Start your diary')).toBeVisible();
});

test('a session that a password change ended returns to sign-in and keeps the diary', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, account);
  await phone.setNetwork('offline');
  await addEntry(phone, 'Still readable.');
  await page.request.put(`${API_URL}/account/password`, {
    headers: account.headers,
    data: { currentPassword: account.password, newPassword: 'a-new-password' },
  });
  await phone.setNetwork('cellular');
  await expect(page.getByLabel('E-mail')).toHaveValue(account.email);
  await page.getByLabel('Password', { exact: true }).fill('a-new-password');
  await getButton(phone, 'Sign in').click();
  await expect(page.getByText('Synced')).toBeVisible();
  expect(await listServerEntries(account)).toMatchObject([{ text: 'Still readable.' }]);
});

test('a reinstall is signed out although the keychain remains', async ({ openApp }) => {
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, await createAccount());
  await phone.resetInstall();
  await phone.updateSettings({ lang: 'en', isOnboarded: true });
  await phone.openTab('More');
  await expect(getButton(phone, /^Sign in/)).toBeVisible();
});

test('an offline deletion says that the account exists, then completes online', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const phone = await openApp(NO_CONTENT);
  await signInPhone(phone, account);
  await addEntry(phone, 'To be deleted.', 1);
  await phone.setNetwork('offline');
  await deleteData(phone);
  await expect(page.getByText('Your account still exists')).toBeVisible();

  await phone.setNetwork('cellular');
  await expect(page.getByText('Your data is deleted')).toBeVisible();
  const response = await page.request.get(`${API_URL}/diary`, { headers: account.headers });
  expect(await response.json()).toMatchObject({ code: 'account_deleted' });
});

test('an anonymous pilgrim deletes the diary offline and keeps the guide', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ isOffline: true });
  await addEntry(phone, 'To be deleted.');
  await deleteData(phone);
  await expect(page.getByText('Your data is deleted')).toBeVisible();
  await phone.openTab('Diary');
  await expect(page.getByText('Start your diary')).toBeVisible();
  await phone.openTab('Routes');
  await expect(getButton(phone, /Primitive Way/)).toBeVisible();
});
