import { expect, test } from '../support/fixtures';
import { HAS_OPEN_DATA } from '../support/stack';

test('acceptance 1: the Primitive Way shows its stages and line offline', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ isFirstRun: true, switches: { deviceLanguageTag: 'es-ES' } });
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Routes' })).toBeVisible({ timeout: 60_000 });

  await phone.setNetwork('offline');
  await phone.relaunch();
  await page.getByRole('button', { name: /^Primitive Way/ }).click();

  const stages = page.getByRole('button', { name: /^\d+ .+ to .+ km/ });
  await expect(stages).toHaveCount(8);
  await expect(stages.first()).toContainText('Alto do Acevo to');
  await expect(stages.last()).toContainText('to Santiago');
  const line = page.getByTestId('map-line').first();
  await expect(line).toBeVisible();
  const isDashed = (await line.getAttribute('stroke-dasharray')) !== null;
  expect(isDashed).toBe(!HAS_OPEN_DATA);
  await expect(page.getByText('The dashed line is approximate')).toHaveCount(HAS_OPEN_DATA ? 0 : 1);
});

test('a pilgrim who skips the download reads a route online', async ({ page, openApp }) => {
  await openApp({ hasContent: false });

  await page.getByRole('button', { name: /^French Way/ }).click();

  await expect(page.getByRole('button', { name: /Sarria to Portomarín/ })).toBeVisible();
});

test('a first download without a connection finishes when the connection returns', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ isFirstRun: true, isOffline: true });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('There is no connection')).toBeVisible();

  await phone.setNetwork('cellular');

  await expect(page.getByRole('button', { name: /^French Way/ })).toBeVisible({ timeout: 60_000 });
});
