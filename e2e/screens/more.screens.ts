import { openResource } from '../support/explore';
import { createFormVariants, expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

test('update banner and menu', async ({ page, openApp, captureScreen }) => {
  const ios = { version: '1.10.0', storeUrl: 'https://store.example.org/vieiro' };
  await page.route(`${API_URL}/app-version`, (route) => route.fulfill({ json: { ios } }));
  const phone = await openApp({ permissions: { notifications: 'refused' } });
  await expect(page.getByText('Update available')).toBeVisible();
  await captureScreen('update-banner');

  await phone.openTab('More');
  await captureScreen('menu', { heightPt: 1500 });

  await page.getByRole('button', { name: 'Notifications' }).click();
  await captureScreen('notifications-refused');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await captureScreen('privacy');
});

test('survey and feedback', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ isOffline: true });
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await phone.openTab('More');
  await page.getByRole('button', { name: 'Survey' }).click();
  const ratings = page.getByRole('radio', { name: '4 of 5' });
  await ratings.first().click();
  await sendButton.click();
  await captureScreen('survey', { heightPt: 1100 });

  for (const rating of await ratings.all()) await rating.click();
  await sendButton.click();
  await expect(page.getByText('Saved on your phone')).toBeVisible();
  await captureScreen('survey-queued');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Survey' }).click();
  await expect(page.getByText('Thank you, already answered')).toBeVisible();
  await captureScreen('survey-answered');
  await page.getByRole('button', { name: 'Done' }).click();

  const message = page.getByRole('textbox', { name: 'Your message' });
  await page.getByRole('button', { name: 'Help us improve' }).click();
  await message.fill('The fountain before Morgade is dry.');
  await sendButton.click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Help us improve' }).click();
  await captureScreen('feedback');

  await message.fill('Too short');
  await sendButton.click();
  await expect(page.getByText('Write at least 10 characters')).toBeVisible();
  await captureScreen('feedback-invalid', { variants: await createFormVariants(sendButton) });

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Discard this?')).toBeVisible();
  await captureScreen('discard');
});

test('reporting a place', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await phone.openTab('Explore');
  await openResource(page, 'Casa Inventada (demo)');
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('The gate is locked in winter.');
  await page.route(`${API_URL}/feedback`, (route) => route.fulfill({ status: 422, json: {} }));
  await sendButton.click();
  await expect(page.getByText('The server did not accept it.')).toBeVisible();
  await captureScreen('feedback-rejected');

  await page.unroute(`${API_URL}/feedback`);
  await sendButton.click();
  await expect(page.getByText('It has reached us')).toBeVisible();
  await captureScreen('feedback-sent');
});
