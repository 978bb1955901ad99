import { HOUR_MS } from '@vieiro/common/time/madrid';
import { expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

const WEATHER_URL = `${API_URL}/weather*`;

test('forecast', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({
    position: { lat: 42.8075, lng: -7.6158 },
    settings: { weatherTowns: ['Palas de Rei', 'Melide'] },
  });
  await phone.openTab('Weather');
  await expect(page.getByText('Yellow warning')).toBeVisible();
  await captureScreen('forecast');

  await phone.setNetwork('offline');
  await phone.setSwitches({ clockOffsetMs: 7 * HOUR_MS });
  await expect(page.getByText('Outdated')).toBeVisible();
  await captureScreen('outdated', { heightPt: 1300 });

  await page.getByRole('radio', { name: 'Melide' }).click();
  await expect(page.getByText('No forecast yet')).toBeVisible();
  await captureScreen('offline');
});

test('choosing a town', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ permissions: { location: 'refused' } });
  await phone.openTab('Weather');
  await captureScreen('location-refused');

  await page.getByRole('button', { name: 'Choose a town' }).click();
  await expect(page.getByRole('radio', { name: 'Sarria' })).toBeVisible();
  await captureScreen('towns');

  await page.route(WEATHER_URL, async (route) => {
    const snapshot = await (await route.fetch()).json();
    const current = { ...snapshot.current, windMs: null, precipMm: null };
    await route.fulfill({ json: { ...snapshot, current, warnings: null } });
  });
  await page.getByRole('radio', { name: 'Sarria' }).click();
  await expect(page.getByText('Warnings unavailable')).toBeVisible();
  await captureScreen('partial');

  // The request is never answered, so the skeleton stays.
  await page.route(WEATHER_URL, () => {});
  await page.getByRole('button', { name: 'Towns' }).click();
  await page.getByRole('radio', { name: 'Triacastela' }).click();
  await captureScreen('loading');
});

test('outside Galicia', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ position: { lat: 48.137, lng: 11.575 } });
  await phone.openTab('Weather');
  await expect(page.getByText('There is no forecast for this spot.')).toBeVisible();
  await captureScreen('outside-galicia');

  await page.route(WEATHER_URL, (route) => route.fulfill({ status: 503, json: {} }));
  await page.getByRole('button', { name: 'Choose a town' }).click();
  await page.getByRole('radio', { name: 'Sarria' }).click();
  await expect(page.getByText('Our server is having trouble')).toBeVisible();
  await captureScreen('server-error');
});
