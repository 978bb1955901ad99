import { selectListingPin } from '../support/explore';
import { getRelativeDate } from '../support/listings';
import { expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';
import { openStage } from '../support/walk';

test('events', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.openTab('Explore');
  await page.getByRole('checkbox', { name: /^Event/ }).click();
  await page.getByRole('button', { name: 'Events by date' }).click();
  const concert = page.getByRole('button', { name: 'Bagpipe concert' });
  await expect(concert).toBeVisible();
  await captureScreen('events');

  await concert.click();
  await captureScreen('event');

  await page.getByRole('button', { name: 'Back' }).click();
  await phone.setNetwork('offline');
  await page.getByRole('checkbox', { name: 'Other' }).click();
  await captureScreen('events-empty-offline');
});

test('an event near a stage', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ isOffline: true });
  await openStage(page, 'French Way', 'Sarria to Portomarín');
  await page.getByRole('radio', { name: 'About' }).click();
  const concert = page.getByRole('button', { name: 'Bagpipe concert' });
  await expect(concert).toBeVisible();
  await captureScreen('stage-events', { focus: concert });

  await concert.click();
  await phone.setTime(`${getRelativeDate(3)}T12:00Z`);
  await expect(page.getByText('This event is over or was cancelled')).toBeVisible();
  await captureScreen('event-over');

  await page.getByRole('button', { name: 'All events' }).click();
  await page.getByRole('button', { name: 'Date to be confirmed' }).first().click();
  await expect(page.getByText('Check locally before you plan around it.')).toBeVisible();
  await captureScreen('event-unconfirmed', { heightPt: 1100 });
});

test('listings on the map', async ({ openApp, captureScreen }) => {
  const phone = await openApp();
  // The query has to match the title in every language.
  await selectListingPin(phone, 'Events', 'Bagpipe concert', '(demo)');
  await captureScreen('event-pin');
});

test('offers', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.openTab('More');
  await page.getByRole('button', { name: 'Offers', exact: true }).click();
  const offer = page.getByRole('button', { name: 'Dinner for €10' });
  await expect(offer).toBeVisible();
  await captureScreen('offers');

  await offer.click();
  await expect(page.getByRole('heading', { name: 'Dinner for €10' })).toBeVisible();
  await captureScreen('business');

  await phone.pressNotification('demo-laundry');
  await expect(page.getByRole('heading', { name: 'Free laundry' })).toBeVisible();
  await captureScreen('offer');

  await phone.pressNotification('expired-offer');
  await expect(page.getByText('This offer has ended')).toBeVisible();
  await captureScreen('offer-ended');
});

test('no offers', async ({ page, openApp, captureScreen }) => {
  await page.route(`${API_URL}/offers`, (route) => route.abort());
  const phone = await openApp({ hasContent: false });
  await phone.openTab('More');
  await page.getByRole('button', { name: 'Offers', exact: true }).click();
  await expect(page.getByText('There is no connection')).toBeVisible();
  await captureScreen('offers-error');

  await page.route(`${API_URL}/offers`, (route) => route.fulfill({ json: [] }));
  await phone.setNetwork('offline');
  await phone.setNetwork('cellular');
  await expect(page.getByText('No offers today')).toBeVisible();
  await captureScreen('offers-empty');
});

test('events without content', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false, isOffline: true });
  await phone.openTab('More');
  await page.getByRole('button', { name: 'Events', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('events-error');
});
