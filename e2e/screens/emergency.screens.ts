import { expect, test } from '../support/screenshots';
import { startWalk } from '../support/walk';

const PERUSCALLO = { lat: 42.78078, lng: -7.49312, accuracyM: 6 };

test('with a position', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ isOffline: true, position: PERUSCALLO });
  await page.getByRole('button', { name: /^SOS/ }).click();
  await expect(page.getByText(/^Estoy en el Camino Francés/)).toBeVisible();
  await captureScreen('position');

  await page
    .getByRole('button', { name: /^Centro de Saúde.*Sarria/i })
    .first()
    .click();
  await captureScreen('centre');
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();

  await phone.setPosition({ ...PERUSCALLO, ageMs: 40 * 60_000 });
  await page.getByRole('button', { name: 'More numbers' }).click();
  await captureScreen('old-position', { heightPt: 1400 });
});

test('on a fresh install', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false, isOffline: true });
  await page.getByRole('button', { name: /^SOS/ }).click();
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
  await captureScreen('fresh-install');

  await phone.setSwitches({ permissionAnswer: 'refused' });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen('location-refused', { heightPt: 1400 });
});

test('on a fresh install with a position', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasContent: false, isOffline: true, position: PERUSCALLO });
  await page.getByRole('button', { name: /^SOS/ }).click();
  await expect(page.getByText(/^Estoy a/)).toBeVisible();
  await captureScreen('fresh-install-position');
});

test('walking without location', async ({ page, openApp, captureScreen }) => {
  await openApp({ isOffline: true, permissions: { location: 'refused' } });
  await page.getByRole('button', { name: /^French Way/ }).click();
  await startWalk(page, 'Portomarín');
  await page.getByRole('button', { name: /^SOS/ }).click();
  await expect(page.getByText('Nearest to Portomarín')).toBeVisible();
  await captureScreen('near-village', { heightPt: 1400 });
});

test('credits', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.openTab('More');
  await page.getByRole('button', { name: /^Credits/ }).click();
  await expect(page.getByText('MeteoGalicia')).toBeAttached();
  await captureScreen('credits', { heightPt: 1400 });
});
