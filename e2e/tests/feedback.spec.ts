import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { callEditorApi, createUniqueText } from '../support/listings';
import type { Phone } from '../support/phone';
import { API_URL } from '../support/stack';

const STORE_URL = 'https://store.example.org/vieiro';

async function openForm(phone: Phone, rowTitle: string): Promise<void> {
  await phone.openTab('More');
  await phone.page.getByRole('button', { name: rowTitle }).click();
}

async function submitSurvey(page: Page): Promise<void> {
  const ratings = page.getByRole('radio', { name: '4 of 5' });
  await expect(ratings).toHaveCount(5);
  for (const rating of await ratings.all()) await rating.click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('It has reached us')).toBeVisible();
}

test('acceptance 11: the survey is answered once per version', async ({ page, openApp }) => {
  const phone = await openApp();
  await openForm(phone, 'Survey');
  await submitSurvey(page);

  await phone.relaunch();
  await openForm(phone, 'Survey');
  await expect(page.getByText('Thank you, already answered')).toBeVisible();

  await phone.setSwitches({ appVersion: '1.1.0' });
  await phone.relaunch();
  await openForm(phone, 'Survey');
  await expect(page.getByRole('radiogroup')).toHaveCount(5);
});

test('acceptance 12: a higher version on the server shows the update banner', async ({
  page,
  openApp,
}) => {
  // Other tests' phones run 1.0.0, so this release shows them no banner.
  const { android = null } = await (await page.request.get(`${API_URL}/app-version`)).json();
  await callEditorApi('PUT', '/app-releases/android', {
    release: { version: '1.0.0', storeUrl: STORE_URL },
    previousRelease: android,
  });
  const phone = await openApp({ switches: { platform: 'android', appVersion: '0.9.0' } });
  await expect(page.getByText('Update available')).toBeVisible();

  await page.getByRole('link', { name: 'Open the store' }).click();
  expect(await phone.listOpenedUrls()).toEqual([STORE_URL]);
});

test('feedback written offline survives a restart and reaches the inbox once', async ({
  page,
  openApp,
}) => {
  const text = createUniqueText('The fountain is dry');
  const phone = await openApp({ isOffline: true });
  await openForm(phone, 'Help us improve');
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Saved on your phone')).toBeVisible();

  await phone.relaunch();
  await openForm(phone, 'Help us improve');
  await expect(page.getByText('Waiting to be sent').last()).toBeVisible();
  await phone.setNetwork('cellular');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  const inbox = JSON.stringify(await callEditorApi('GET', '/feedback'));
  expect(inbox.match(new RegExp(text, 'g'))).toHaveLength(1);
});

test('closing the form asks before it discards text', async ({ page, openApp }) => {
  await openForm(await openApp({ hasContent: false }), 'Help us improve');
  const message = page.getByRole('textbox', { name: 'Your message' });
  await message.fill('Half a thought');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(message).toHaveValue('Half a thought');
});
