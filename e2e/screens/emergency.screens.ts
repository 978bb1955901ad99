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

test('on a device that cannot call', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasContent: false, position: PERUSCALLO, switches: { hasHandlerApps: false } });
  await page.getByRole('button', { name: /^SOS/ }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('That could not be sent.')).toBeVisible();
  await captureScreen('send-failed');

  await page.getByRole('button', { name: /^Call 112/ }).click();
  await expect(page.getByText('No app on this phone can open it.')).toBeVisible();
  await captureScreen('call-failed');
});

test('without a fix', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false, permissions: { location: 'granted' } });
  await page.getByRole('button', { name: /^SOS/ }).click();
  await expect(page.getByText('Looking for your position')).toBeVisible();
  await captureScreen('locating');

  await phone.setSwitches({ isLocationEnabled: false });
  await page.getByRole('searchbox').fill('xyzzy');
  await expect(page.getByText('No centre by that name.')).toBeVisible();
  await captureScreen('location-off-no-match', { heightPt: 1700 });
});
