import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { API_URL } from '../support/stack';

function requestHealth(page: Page) {
  return page.evaluate(
    (url) =>
      new Promise((resolve) => {
        const request = new XMLHttpRequest();
        request.open('GET', url);
        request.onload = () => resolve(request.status);
        request.onerror = () => resolve('network error');
        request.send();
      }),
    `${API_URL}/health`,
  );
}

test('the offline switch fails a new request', async ({ page, openApp }) => {
  const phone = await openApp({ isFirstRun: true });
  expect(await requestHealth(page)).toBe(200);

  await phone.setNetwork('offline');

  expect(await requestHealth(page)).toBe('network error');
});

test('the offline switch fails a request in flight', async ({ page, openApp }) => {
  const phone = await openApp({ isFirstRun: true });
  await page.route(`${API_URL}/health`, () => phone.setNetwork('offline'));

  expect(await requestHealth(page)).toBe('network error');
});

test('the text size switch scales text up to its maximum multiplier', async ({ page, openApp }) => {
  await openApp({ isFirstRun: true, switches: { textScale: 2 } });

  await expect(page.getByText('Galego')).toHaveCSS('font-size', '28.8px');
  await expect(page.getByText('Choose your language')).toHaveCSS('font-size', '29.7px');
});

test('resetting the install returns to the language picker', async ({ page, openApp }) => {
  const phone = await openApp();

  await phone.resetInstall();

  await expect(page.getByText('Choose your language')).toBeVisible();
});

test('a second device shares no storage with the first', async ({ openApp, openSecondDevice }) => {
  await openApp({ hasContent: false });

  const secondPhone = await openSecondDevice({ hasContent: false, language: 'de' });

  await expect(secondPhone.page.getByRole('tab', { name: 'Mehr' })).toBeVisible();
});

test.describe('in a wide window', () => {
  // An emulated colour scheme would override the panel's.
  test.use({ viewport: { width: 1360, height: 920 }, colorScheme: null });

  test('the panel switches the framed phone to the dark theme', async ({ page }) => {
    await page.goto('/');
    const title = page.frameLocator('iframe').getByText('Choose your language');
    await expect(title).toHaveCSS('color', 'rgb(32, 38, 43)');

    await page.getByRole('button', { name: 'Dark' }).click();

    await expect(title).toHaveCSS('color', 'rgb(233, 239, 241)');
  });
});
