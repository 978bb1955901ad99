import { createAccount } from '../support/accounts';
import { getSectionLink, test } from '../support/editor';
import { expect } from '../support/fixtures';
import { openPortal, signInPortal, tabTo } from '../support/portal';

test('a pilgrim signs in and saves a route without a pointer', async ({ page }) => {
  const { email, password } = await createAccount();
  await openPortal(page, '/routes/new');

  await tabTo(page.getByLabel('E-mail'), 1);
  await page.keyboard.type(email);
  await tabTo(page.getByLabel('Password'), 1);
  await page.keyboard.type(`${password}\n`);
  await tabTo(page.getByRole('checkbox', { name: /^Sarria to Portomarín/ }), 6);
  await page.keyboard.press('Space');
  await tabTo(page.getByRole('button', { name: 'Save route' }), 16);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('link', { name: /^Sarria to Portomarín/ })).toBeVisible();
});

test('a dialog keeps the focus and returns it to its opener', async ({ page }) => {
  await signInPortal(page, await createAccount(), '/account');
  const opener = page.getByRole('button', { name: 'Delete account' });
  await opener.press('Enter');

  await tabTo(page.getByRole('button', { name: 'Delete everything' }), 2);
  await tabTo(page.getByRole('button', { name: 'Close' }), 2);
  await page.keyboard.press('Escape');

  await expect(opener).toBeFocused();
});

test('the heading of a new page takes the focus', async ({ portal }) => {
  await getSectionLink(portal, 'Events').press('Enter');

  await expect(portal.getByRole('heading', { name: 'Events' })).toBeFocused();
});

test('the arrow keys and Enter move the pin', async ({ portal }) => {
  await portal.getByLabel('Town', { exact: true }).press('Tab');

  await portal.keyboard.press('ArrowUp');

  // Enter reads the centre of the map, which arrives after an animation.
  await expect(async () => {
    await portal.keyboard.press('Enter');
    const latitude = await portal.getByLabel('Latitude', { exact: true }).inputValue();
    expect(Number(latitude)).toBeCloseTo(42.5243, 3);
  }).toPass({ timeout: 5000 });
});

test('Save keeps the focus once there is nothing left to save', async ({ portal }) => {
  const saveButton = portal.getByRole('button', { name: 'Save', exact: true });
  await portal.getByLabel('Beds', { exact: true }).fill('12');

  await saveButton.press('Enter');

  await expect(portal.getByText(/^Saved\./)).toBeVisible();
  await expect(saveButton).toBeFocused();
});
