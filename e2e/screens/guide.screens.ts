import { LANGUAGE_NAMES } from '@vieiro/common/languages';
import { createPhoneVariants, expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

const MORGADE = { lat: 42.7822, lng: -7.5213 };

test('first run', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ isFirstRun: true });
  await expect(page.getByText('Choose your language')).toBeVisible();
  // Storing a language would leave the picker.
  const variants = createPhoneVariants((_phone, lang) =>
    page.getByRole('radio', { name: LANGUAGE_NAMES[lang] }).dispatchEvent('click'),
  );
  await captureScreen('language-picker', { variants });

  // The request is never answered, so the download stays in progress.
  await page.route(`${API_URL}/content/package*`, () => {});
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('progressbar', { name: 'Download progress' })).toBeVisible();
  await captureScreen('download');

  await phone.setNetwork('offline');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('download-offline');

  await page.getByRole('button', { name: 'Skip, use online' }).click();
  await expect(page.getByText('There is no connection')).toBeVisible();
  await captureScreen('routes-without-content');
});

test('routes and stages', async ({ page, openApp, captureScreen }) => {
  await openApp({ isOffline: true, position: MORGADE });
  const frenchWay = page.getByRole('button', { name: /^French Way/ });
  await expect(frenchWay).toBeVisible();
  await captureScreen('routes');

  await frenchWay.click();
  const stage = page.getByRole('button', { name: /Sarria to Portomarín/ });
  await expect(stage).toBeVisible();
  await captureScreen('route');

  await stage.click();
  await expect(page.getByRole('heading', { name: 'Sarria to Portomarín' }).first()).toBeVisible();
  await captureScreen('stage');

  await page.getByRole('button', { name: 'Open the map full screen' }).click();
  await page.getByRole('button', { name: 'Show my position' }).click();
  await expect(page.getByTestId('position-dot').last()).toBeVisible();
  await captureScreen('full-screen-map');
});

test('preferences and content update', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.openTab('More');
  await captureScreen('more');

  for (const [rowTitle, screenName] of [
    ['Language', 'language'],
    ['Appearance', 'appearance'],
    ['Distances', 'distances'],
    ['Content update', 'content-update'],
  ]) {
    await page.getByRole('button', { name: rowTitle }).click();
    await expect(page.getByRole('heading', { name: rowTitle })).toBeVisible();
    await captureScreen(screenName);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('route map with location refused', async ({ page, openApp, captureScreen }) => {
  await openApp({ permissions: { location: 'refused' } });
  await page.getByRole('button', { name: /^Winter Way/ }).click();
  await page.getByRole('button', { name: 'Show my position' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen('route-location-refused');
});

test('failed content update', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await page.route(`${API_URL}/content/version`, (route) =>
    route.fulfill({ status: 503, json: {} }),
  );
  await phone.openTab('More');
  await page.getByRole('button', { name: 'Content update' }).click();
  await page.getByRole('button', { name: 'Check for updates' }).click();
  await expect(page.getByText('Our server is having trouble')).toBeVisible();
  await captureScreen('content-update-failed');
});

test('online without the guide', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false });
  await expect(page.getByRole('button', { name: /^French Way/ })).toBeVisible();
  await captureScreen('routes-online');

  await phone.setSwitches({ database: 'stalled' });
  await page.getByRole('button', { name: /^French Way/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('route-loading');

  await phone.setSwitches({ database: 'working', network: 'offline' });
  await expect(page.getByText('There is no connection')).toBeVisible();
  await captureScreen('route-offline');

  await phone.openTab('More');
  await page.getByRole('button', { name: 'Content update' }).click();
  await captureScreen('content-update-not-downloaded');
});

test('fatal error', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false });
  await phone.setSwitches({ database: 'failing' });
  await phone.relaunch();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('fatal-error');
});
