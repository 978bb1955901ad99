import { getExploreRows, openResource, pressBack } from '../support/explore';
import { expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

const PORTOMARIN = { lat: 42.8071, lng: -7.6162 };
const TIME = '2027-05-18T11:30+02:00';

test('list, filters and map', async ({ page, openApp, captureScreen }) => {
  test.slow();
  const phone = await openApp({ isOffline: true, position: PORTOMARIN, time: TIME });
  await phone.openTab('Explore');
  await expect(getExploreRows(page).first()).toBeVisible();
  await captureScreen('near-me');

  await page.getByRole('checkbox', { name: 'Hostels' }).click();
  await page.getByRole('checkbox', { name: 'Food', exact: true }).click();
  await captureScreen('types');

  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByRole('searchbox').fill('albergue gonzar');
  await page.getByRole('checkbox', { name: 'Public hostel' }).click();
  await page
    .getByTestId('offline-map')
    .getByRole('button', { name: /Gonzar/ })
    .first()
    .click();
  await expect(page.getByTestId('pin-preview')).toContainText('Gonzar');
  await captureScreen('map-preview');

  await page.getByRole('button', { name: 'Clear the search' }).click();
  await page.getByRole('switch', { name: 'Near me' }).click();
  await captureScreen('map');

  await page.getByRole('button', { name: 'List', exact: true }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: /^Favourites/ }).click();
  await captureScreen('filters');

  await page.getByRole('button', { name: 'Show 0 places' }).click();
  await captureScreen('no-favourites');
});

test('without location or results', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ permissions: { location: 'refused' }, time: TIME });
  await phone.openTab('Explore');
  await expect(getExploreRows(page).first()).toBeVisible();
  await captureScreen('along-the-route');

  await page.getByRole('checkbox', { name: 'Events' }).click();
  await page.getByRole('checkbox', { name: 'Offers' }).click();
  await expect(page.getByTestId('result-count')).toContainText('results');
  await captureScreen('events-and-offers');

  await page.getByRole('searchbox').fill('xyzzy');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen('no-results');
});

test('without content', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasContent: false, isOffline: true });
  await phone.openTab('Explore');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('offline');

  // The request is never answered, so the list keeps loading.
  await page.route(`${API_URL}/content/resources`, () => {});
  await phone.setNetwork('cellular');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('loading');
});

test('resource pages', async ({ page, openApp, captureScreen }) => {
  test.slow();
  const phone = await openApp({ time: TIME });
  await phone.openTab('Explore');
  await openResource(page, 'Albergue Imaxinario (demo)');
  const photo = page.getByRole('button', { name: /^Photo 1 of/ });
  await expect(photo).toBeVisible();
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await captureScreen('resource-with-photos');
  await photo.click();
  await captureScreen('photo-viewer');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await pressBack(page);

  await phone.setNetwork('offline');
  for (const [screenName, name, detail] of [
    ['official-hostel', 'Ribadiso', 'Public hostel'],
    ['restaurant-offline', 'Mesón Ficticio (demo)', ''],
    ['sight', 'Ponte de Ribadiso', ''],
    ['health-centre', 'Sarria', 'Out-of-hours care'],
  ] as const) {
    await openResource(page, name, detail);
    await captureScreen(screenName, { heightPt: 1500 });
    await pressBack(page);
  }
});

test('a link that no app opens', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ isOffline: true, switches: { hasHandlerApps: false } });
  await phone.openTab('Explore');
  await openResource(page, 'Ribadiso', 'Public hostel');
  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(page.getByText('No app on this phone can open it.')).toBeVisible();
  await captureScreen('link-failed');
});

test('map without results or location', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ isOffline: true, permissions: { location: 'refused' } });
  await phone.openTab('Explore');
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByRole('searchbox').fill('xyzzy');
  await expect(page.getByTestId('result-count')).toHaveText(/^0/);
  await captureScreen('map-no-results');

  await page.getByRole('button', { name: 'Show my position' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen('map-location-refused');
});

test('a business that is not in the installed guide', async ({ page, openApp, captureScreen }) => {
  await page.route(`${API_URL}/offers`, async (route) => {
    const offers: object[] = await (await route.fetch()).json();
    await route.fulfill({ json: offers.map((offer) => ({ ...offer, resourceId: 'removed' })) });
  });
  const phone = await openApp();
  await phone.openTab('More');
  await page.getByRole('button', { name: 'Offers', exact: true }).click();
  const offer = page.getByRole('button', { name: 'Dinner for €10' });
  await expect(offer).toBeVisible();
  await phone.setNetwork('offline');
  await offer.click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('resource-offline');

  await phone.setNetwork('wifi');
  await expect(page.getByText('This is no longer in the guide')).toBeVisible();
  await captureScreen('resource-removed');
});
