import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const PERUSCALLO = { lat: 42.78078, lng: -7.49312, accuracyM: 6 };

function openEmergency(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^SOS/ }).click();
}

/** The names of the rendered centres, from top to bottom; the list recycles its rows in any order. */
async function listCentreNames(page: Page): Promise<string[]> {
  const rows = page.getByRole('button', { name: /Daytime only|Out-of-hours|Emergency department/ });
  await expect(rows.nth(3)).toBeAttached();
  return rows.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => (element as HTMLElement).innerText.split('\n')[0] ?? ''),
  );
}

test('acceptance 10: without location, centres are alphabetical and 112 can be called', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ isOffline: true, permissions: { location: 'refused' } });
  await openEmergency(page);
  await expect(page.getByRole('heading', { name: 'Health centres, A to Z' })).toBeVisible();

  const names = await listCentreNames(page);
  expect(names).toEqual([...names].sort(new Intl.Collator('gl', { sensitivity: 'base' }).compare));

  await page.getByRole('button', { name: /^Call 112/ }).click();
  expect(await phone.listOpenedUrls()).toEqual(['tel:112']);
});

test('SOS is one tap from every tab', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true });
  for (const tabName of ['Routes', 'Explore', 'Diary', 'Weather', 'More']) {
    await phone.openTab(tabName);
    await openEmergency(page);
    await expect(page.getByRole('button', { name: /^Call 112/ })).toBeVisible();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
  }
});

test('a fresh install that never had a network lists the nearest centres', async ({
  page,
  openApp,
}) => {
  await openApp({ isFirstRun: true, isOffline: true, position: PERUSCALLO });
  await page.getByRole('button', { name: 'Continue' }).click();

  await openEmergency(page);

  await expect(page.getByRole('button', { name: /^Call 112/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Sarria 6.8.km · Out-of-hours care Nearest/ }),
  ).toBeVisible();
});

test('a fresh install names the nearest town to the operator', async ({ page, openApp }) => {
  await openApp({ hasContent: false, isOffline: true, position: PERUSCALLO });

  await openEmergency(page);

  await expect(page.getByText('Estoy a 6,8 km de Sarria.')).toBeVisible();
});

test('Emergency can still be closed when the first download finishes behind it', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ isFirstRun: true, isOffline: true, position: PERUSCALLO });
  await page.getByRole('button', { name: 'Continue' }).click();
  await openEmergency(page);
  await phone.setNetwork('wifi');
  await expect(page.getByText(/^Estoy en el Camino Francés/)).toBeVisible({ timeout: 60_000 });

  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Routes' })).toBeVisible();
});

test('an old position is shown at once with its age, and can be sent', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    isOffline: true,
    position: { ...PERUSCALLO, ageMs: 40.1 * 60_000 },
  });
  await openEmergency(page);
  await expect(page.getByText(/^40.min ago/)).toBeVisible();
  await expect(page.getByText(/Camino Francés, cerca de/)).toBeVisible();

  await page.getByRole('button', { name: 'Send' }).click();

  expect(await phone.getLog()).toContainEqual({
    kind: 'sharedText',
    text: 'Hace 40 minutos estaba en el Camino Francés, cerca de O Peruscallo, concello de Sarria.\n42.78078 N, 7.49312 W (±6 m)',
  });
});

test('the credits name the sources of the installed package', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true });
  await phone.openTab('More');

  await page.getByRole('button', { name: /^Credits/ }).click();

  await expect(page.getByText('Official stages of the Camiño de Santiago')).toBeAttached();
  await expect(page.getByText('Vieiro, demo drawing')).toBeAttached();
});
