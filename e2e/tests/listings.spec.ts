import type { Page } from '@playwright/test';
import { pressBack, selectListingPin } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { callEditorApi, createUniqueText, getRelativeDate, postOffer } from '../support/listings';
import type { Phone } from '../support/phone';

async function openFromMore(phone: Phone, rowTitle: string): Promise<void> {
  await phone.openTab('More');
  await phone.page.getByRole('button', { name: rowTitle, exact: true }).click();
}

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: title });
}

test('acceptance 7: an offer that ended yesterday is not in Offers', async ({ page, openApp }) => {
  const expired = await postOffer('demo-restaurant', getRelativeDate(-1));
  const active = await postOffer('demo-restaurant', getRelativeDate(0));
  await openFromMore(await openApp(), 'Offers');
  await expect(getRow(page, active.title)).toBeVisible();
  await expect(page.getByText(expired.title)).toHaveCount(0);
});

test('a stored offer leaves the list offline once its last day is over', async ({
  page,
  openApp,
}) => {
  const phone = await openApp();
  await openFromMore(phone, 'Offers');
  await expect(getRow(page, 'Dinner for €10')).toBeVisible();
  await phone.setNetwork('offline');
  await phone.setTime(`${getRelativeDate(20)}T12:00Z`);
  await expect(getRow(page, 'Dinner for €10')).toHaveCount(0);
  await expect(getRow(page, 'Free laundry')).toBeVisible();
});

test("an offer under Explore's chip opens its business, which shows it", async ({
  page,
  openApp,
}) => {
  const phone = await openApp();
  await phone.openTab('Explore');
  await page.getByRole('checkbox', { name: /^Offer/ }).click();
  await page.getByRole('searchbox').fill('laundry');
  await getRow(page, 'Free laundry').click();
  await expect(page.getByRole('heading', { name: 'Free laundry' })).toBeVisible();
});

test("an event's pin on Explore's map leads to the event", async ({ page, openApp }) => {
  const previewRow = await selectListingPin(await openApp(), 'Events', 'Bagpipe concert');
  await previewRow.click();
  await expect(page.getByRole('heading', { name: 'Bagpipe concert (demo)' })).toBeVisible();
});

test("an offer's pin on Explore's map leads to its business", async ({ page, openApp }) => {
  const previewRow = await selectListingPin(await openApp(), 'Offers', 'Free laundry');
  await previewRow.click();
  await expect(page.getByRole('heading', { name: 'Casa Inventada (demo)' })).toBeVisible();
});

test('an offer has no pin of its own while its business has one', async ({ page, openApp }) => {
  await selectListingPin(await openApp(), 'Offers', 'Free laundry');
  await page.getByRole('searchbox').fill('Casa Inventada');
  await page.getByRole('checkbox', { name: 'Lodging' }).click();
  await expect(page.getByTestId('result-count')).toHaveText('2 results');
  const map = page.getByTestId('offline-map');
  await expect(
    map.getByRole('button', { name: 'Casa Inventada (demo)', exact: true }),
  ).toBeVisible();
  await expect(map.getByRole('button', { name: 'Free laundry' })).toHaveCount(0);
});

test("with large text, a pin's sheet gives way to the page that it opens", async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ switches: { textScale: 2 } });
  const previewRow = await selectListingPin(phone, 'Events', 'Bagpipe concert');
  await previewRow.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressBack(page);
  await expect(previewRow).toBeInViewport({ ratio: 1 });
});

test('a posted offer raises an alert at once, and pressing it opens the offer', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    settings: { offersAlerts: true },
    permissions: { notifications: 'granted' },
  });
  await openFromMore(phone, 'Offers');
  await expect(getRow(page, 'Dinner for €10')).toBeVisible();

  const { id, title } = await postOffer('albergue-de-calvor');
  await expect
    .poll(() => phone.getLog())
    .toContainEqual({
      kind: 'notification',
      notification: expect.objectContaining({ id, body: title }),
    });
  await phone.pressNotification(id);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test("an alert's offer gives directions to its business", async ({ page, openApp }) => {
  const phone = await openApp();
  await phone.pressNotification('demo-laundry');
  await page.getByRole('button', { name: 'Directions' }).click();
  expect(await phone.listOpenedUrls()).toEqual([expect.stringContaining('maps.apple.com')]);
});

test('refused notifications leave alerts off and link to the settings', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ switches: { permissionAnswer: 'refused' } });
  await phone.openTab('More');
  await getRow(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'Offer alerts' }).click();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByRole('switch', { name: 'Offer alerts' })).not.toBeChecked();
  expect(await phone.getLog()).toContainEqual({ kind: 'systemSettings' });
});

test('an event appears while the list is open, and leaves when it is cancelled', async ({
  page,
  openApp,
}) => {
  await openFromMore(await openApp(), 'Events');
  await page.getByRole('radio', { name: 'Today' }).click();
  const title = createUniqueText('Basket weaving');
  const fields = {
    title: { es: title },
    kind: 'workshop',
    startsAt: `${getRelativeDate(-1)}T10:00:00Z`,
    endsAt: `${getRelativeDate(1)}T10:00:00Z`,
    lat: 42.7774,
    lng: -7.4144,
    town: 'Sarria',
  };
  const { id, revision } = await callEditorApi<{ id: string; revision: number }>(
    'POST',
    '/events',
    fields,
  );
  await expect(getRow(page, title)).toBeVisible();

  await callEditorApi('PUT', `/events/${id}`, { revision, fields: { ...fields, cancelled: true } });
  await expect(getRow(page, title)).toHaveCount(0);
});

test('the date filter hides events on other days', async ({ page, openApp }) => {
  await openFromMore(await openApp({ isOffline: true }), 'Events');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(getRow(page, 'Bagpipe concert')).toBeVisible();
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(getRow(page, 'Bagpipe concert')).toHaveCount(0);
});

test('a stage lists the events that it passes', async ({ page, openApp }) => {
  await openApp({ isOffline: true });
  await page.getByRole('button', { name: /^French Way/ }).click();
  await getRow(page, 'Sarria to Portomarín').click();
  await getRow(page, 'Bagpipe concert').click();
  await expect(page.getByText('Concert · Portomarín').last()).toBeVisible();
});
