import {
  createAccount,
  generateCredentials,
  readMailedCode,
  signInPhone,
  submitSignIn,
} from '../support/accounts';
import { addEntry, getButton } from '../support/diary';
import { createFormVariants, expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

test('signing up', async ({ page, openApp, captureScreen }) => {
  const { email, password } = generateCredentials();
  const phone = await openApp({ hasContent: false });
  await addEntry(phone, 'First day.');
  await phone.openTab('More');
  await getButton(phone, /^Sign in/).click();
  await captureScreen('sign-in');
  await getButton(phone, 'Forgot your password?').click();
  await captureScreen('password-reset-invalid', {
    variants: await createFormVariants(getButton(phone, 'Send the code')),
  });
  await getButton(phone, 'Back to sign-in').click();
  await getButton(phone, 'Create an account').click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await phone.setNetwork('offline');
  await getButton(phone, 'Send the code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('registration-offline', { heightPt: 1100 });
  await phone.setNetwork('cellular');
  await getButton(phone, 'Send the code').click();
  await getButton(phone, 'Confirm').click();
  await expect(page.getByText('The code has six digits.')).toBeVisible();
  await captureScreen('code-invalid', {
    variants: await createFormVariants(getButton(phone, 'Confirm')),
  });
  await page.getByLabel('Six-digit code').fill(await readMailedCode(email));
  await captureScreen('code');
  await getButton(phone, 'Confirm').click();
  await expect(page.getByText('Back up your diary?')).toBeVisible();
  await captureScreen('adoption');
});

test('account', async ({ page, openApp, captureScreen }) => {
  const account = await createAccount();
  const phone = await openApp({ hasContent: false });
  await signInPhone(phone, account);
  await getButton(phone, /^Account/).click();
  await captureScreen('details');
  await getButton(phone, 'Sign out').click();
  await captureScreen('sign-out');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Change password').click();
  await page.getByLabel('Current password').fill('not-the-password');
  await page.getByLabel('New password').fill('a-new-password');
  await getButton(phone, 'Save').click();
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await captureScreen('password-change', {
    variants: await createFormVariants(getButton(phone, 'Save')),
  });
  await page.getByLabel('Current password').fill(account.password);
  await getButton(phone, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await captureScreen('password-changed');
  await getButton(phone, 'Continue').click();

  await getButton(phone, 'Delete my data').click();
  await captureScreen('deletion');
  await phone.setNetwork('offline');
  await getButton(phone, 'Delete everything').click();
  await captureScreen('deletion-confirmation');
  await getButton(phone, 'Delete for good').click();
  await expect(page.getByText('Your account still exists')).toBeVisible();
  await captureScreen('deletion-offline');
  await phone.setNetwork('cellular');
  await expect(page.getByText('Your data is deleted')).toBeVisible();
  await captureScreen('deletion-done');
});

test('expired session', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false });
  await signInPhone(phone, await createAccount());
  await phone.setNetwork('offline');
  await addEntry(phone, 'A cold start over the bridge.');
  await page.route(`${API_URL}/{diary/*,auth/refresh}`, (route) =>
    route.fulfill({ status: 401, json: {} }),
  );
  await phone.setNetwork('cellular');
  await getButton(phone, 'Close').click();
  await captureScreen('session-expired');
});

test('wrong password', async ({ page, openApp, captureScreen }) => {
  await submitSignIn(await openApp({ hasContent: false }), generateCredentials());
  await expect(page.getByText('The e-mail or the password is wrong.')).toBeVisible();
  await captureScreen('sign-in-refused', { heightPt: 1100 });
});

test('account deleted on another device', async ({ page, openApp, captureScreen }) => {
  const account = await createAccount();
  const phone = await openApp({ hasContent: false, switches: { hasHandlerApps: false } });
  await signInPhone(phone, account);
  await getButton(phone, /^Account/).click();
  await page.getByRole('link', { name: /^Vieiro on the web/ }).click();
  await expect(page.getByText('The page did not open.')).toBeVisible();
  await captureScreen('portal-link-failed');

  await page.request.delete(`${API_URL}/account`, {
    headers: account.headers,
    failOnStatusCode: true,
  });
  await addEntry(phone, 'A cold start over the bridge.');
  await expect(page.getByText('This account was deleted').last()).toBeAttached();
  await captureScreen('deleted-elsewhere');
});
