import { createAccount, signInPhone } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signInPortal } from '../support/portal';
import { buildGpxFile } from '../support/portalData';
import { getButton, setUpSarriaPlan } from '../support/walk';

test('a plan made without an account reaches the portal once it is adopted', async ({
  page,
  openApp,
  openIsolatedPage,
}) => {
  const account = await createAccount();
  const phone = await openApp();
  await setUpSarriaPlan(page);
  await getButton(page, 'Show my days').click();
  await getButton(page, 'Save plan').click();
  await expect(getButton(page, 'Export as GPX')).toBeVisible();

  await phone.openTab('More');
  await getButton(page, /^Sign in/).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await expect(page.getByText('1 route planned without an account')).toBeVisible();
  await getButton(page, 'Not now').click();
  await phone.relaunch();
  await expect(page.getByText('1 route is only on this phone')).toBeVisible();
  await getButton(page, 'Add to my account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add to my account' }).click();
  await expect(page.getByText(/only on this phone|not backed up/)).toHaveCount(0);

  const portal = await openIsolatedPage();
  await signInPortal(portal, account, '/routes');
  await expect(portal.getByRole('link', { name: /^Sarria to Santiago/ })).toContainText('days');
});

test('a GPX line from the portal opens in the app with its climb', async ({
  page,
  openApp,
  openIsolatedPage,
}) => {
  const account = await createAccount();
  const portal = await openIsolatedPage();
  await signInPortal(portal, account, '/routes/new');
  await portal.getByRole('radio', { name: 'GPX' }).check();
  await portal.getByLabel('Choose a GPX file').setInputFiles(buildGpxFile());
  await portal.getByRole('button', { name: 'Save route' }).click();
  await expect(portal.getByRole('link', { name: /^Over the hills/ })).toBeVisible();

  const phone = await openApp();
  await signInPhone(phone, account);
  await phone.openTab('Routes');
  await getButton(page, /^Over the hills/).click();
  await expect(page.getByText(/356\sm/)).toBeVisible();
});
