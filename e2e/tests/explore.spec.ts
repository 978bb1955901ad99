import type { Page } from '@playwright/test';
import { fetchPublishedPackage, getExploreRows, openResource, pressBack } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { dragFingers, pinchFingers } from '../support/touchscreen';

const GONZAR_HOSTEL_AREA = { lat: 42.8254, lng: -7.6958 };

function getChip(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

function formatPlaceCount(count: number): string {
  return `${count.toLocaleString('en')} places`;
}

/** Scrolls the virtualised list to its end and returns the text of every row that it showed. */
async function collectRowTexts(page: Page, expectedCount: number): Promise<Set<string>> {
  const texts = new Set<string>();
  await expect
    .poll(
      async () => {
        const rowTexts = await getExploreRows(page).allTextContents();
        rowTexts.forEach((text) => texts.add(text));
        await page.mouse.wheel(0, 400);
        return texts.size;
      },
      { intervals: [100], timeout: 45_000 },
    )
    .toBe(expectedCount);
  return texts;
}

test('acceptance 6: the hostel chip lists only hostels, and the count matches', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ isOffline: true });
  const { resources } = await fetchPublishedPackage();
  await phone.openTab('Explore');
  const count = page.getByTestId('result-count');
  await expect(count).toHaveText(formatPlaceCount(resources.length));

  await getChip(page, 'Hostels').click();

  await expect(count).toHaveText(
    formatPlaceCount(resources.filter(({ type }) => type === 'hostel').length),
  );
  await expect(getExploreRows(page).first()).toBeVisible();
  await expect(getExploreRows(page).filter({ hasNotText: /(Public|Private) hostel/ })).toHaveCount(
    0,
  );
});

test('scrolling reaches as many rows as the count says', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true });
  const { resources } = await fetchPublishedPackage();
  const expectedCount = resources.filter(
    ({ official, category }) => official && category === 'public_hostel',
  ).length;
  await phone.openTab('Explore');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: /^Official hostels The Xunta/ }).click();
  await page.getByRole('button', { name: `Show ${formatPlaceCount(expectedCount)}` }).click();
  await getExploreRows(page).first().hover();

  expect((await collectRowTexts(page, expectedCount)).size).toBeGreaterThan(70);
});

test('acceptance 9: a resource shows German text, or Spanish where German is missing', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ language: 'de', hasContent: false });
  await page.route('**/content/resources', async (route) => {
    const response = await route.fetch();
    const content = await response.json();
    for (const resource of content.resources) {
      if (resource.id === 'demo-restaurant') resource.description.de = '';
    }
    await route.fulfill({ response, json: content });
  });
  await phone.openTab('Entdecken');

  await openResource(page, 'Albergue Imaxinario (demo)');
  await expect(page.getByText(/^Ein erfundener Betrieb/)).toBeVisible();
  await page.getByRole('button', { name: 'Zurück', exact: true }).click();

  await openResource(page, 'Mesón Ficticio (demo)');
  await expect(page.getByText(/^Negocio inventado para probar la guía/)).toBeVisible();
});

test('the old spelling of a town finds its places under the name on the signs', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ language: 'de', isOffline: true });
  await phone.openTab('Entdecken');

  await page.getByRole('searchbox').fill('Orense Öffentliche Herberge');

  await expect(getExploreRows(page).first()).toContainText('Ourense');
});

test('near me asks for the location and lists the nearest place first', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    isOffline: true,
    position: GONZAR_HOSTEL_AREA,
    permissions: { location: 'requestable' },
  });
  await phone.openTab('Explore');
  await getChip(page, 'Hostels').click();

  await page.getByRole('switch', { name: 'Near me' }).click();

  await expect(
    getExploreRows(page)
      .filter({ hasText: /Gonzar.*\d+\sm$/ })
      .first(),
  ).toBeInViewport();
});

test('near me is hidden when location is refused', async ({ page, openApp }) => {
  const phone = await openApp({ permissions: { location: 'refused' } });
  await phone.openTab('Explore');

  await expect(getExploreRows(page).first()).toContainText('O Cebreiro');
  await expect(page.getByRole('switch', { name: 'Near me' })).toHaveCount(0);
});

test('a pin opens a preview, and the preview opens the place', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true });
  await phone.openTab('Explore');
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByRole('searchbox').fill('Albergue Imaxinario');

  await page
    .getByTestId('offline-map')
    .getByRole('button', { name: /Imaxinario/ })
    .click();
  await page
    .getByTestId('pin-preview')
    .getByRole('button', { name: /Imaxinario/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Albergue Imaxinario (demo)' })).toBeVisible();
});

test('a favourite is still listed after a relaunch', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true });
  await phone.openTab('Explore');
  await openResource(page, 'Casa Inventada (demo)');
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();

  await phone.relaunch();
  await phone.openTab('Explore');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: /^Favourites Places/ }).click();
  await page.getByRole('button', { name: 'Show 1 place' }).click();

  await expect(getExploreRows(page)).toHaveText([/^Casa Inventada/]);
});

test('photos that were seen once open in flight mode after a relaunch', async ({
  page,
  openApp,
}) => {
  const phone = await openApp();
  const firstPhoto = page.getByRole('button', { name: /^Photo 1 of/ });
  await phone.openTab('Explore');
  await openResource(page, 'Albergue Imaxinario (demo)');
  await expect(firstPhoto).toBeVisible();
  await pressBack(page);

  await phone.setNetwork('offline');
  await phone.relaunch();
  await phone.openTab('Explore');
  await openResource(page, 'Albergue Imaxinario (demo)');
  await firstPhoto.click();
  await page.getByRole('button', { name: 'Next photo' }).click();

  const viewer = page.getByRole('dialog');
  await expect(viewer.getByText('2 / 3')).toBeVisible();
  await expect(viewer.getByRole('img', { name: /^Photo 2 of/ }).first()).toBeInViewport();
});

test('reporting a problem opens the form with the place attached', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true });
  await phone.openTab('Explore');
  await openResource(page, 'Casa Inventada (demo)');

  await page.getByRole('button', { name: 'Report a problem' }).click();

  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeVisible();
  await expect(page.getByText(/Casa Inventada/).filter({ visible: true })).toHaveCount(1);
});

test.describe('the photo viewer', () => {
  const CENTER = { x: 195, y: 420 };
  const SWIPE_LEFT: Parameters<typeof dragFingers>[1] = [
    [
      { x: 350, y: 420 },
      { x: 40, y: 420 },
    ],
  ];

  test.beforeEach(async ({ page, openApp }) => {
    const phone = await openApp();
    await phone.openTab('Explore');
    await openResource(page, 'Albergue Imaxinario (demo)');
    await page.getByRole('button', { name: /^Photo 1 of/ }).click();
    await expect(getViewedPhoto(page)).toBeInViewport();
  });

  function getViewedPhoto(page: Page) {
    return page
      .getByRole('dialog')
      .getByRole('img', { name: /^Photo 1 of/ })
      .first();
  }

  test('enlarges the photo on a pinch', async ({ page }) => {
    await pinchFingers(page, CENTER, 60, 300);

    expect((await getViewedPhoto(page).boundingBox())?.width).toBeGreaterThan(780);
  });

  test('turns the page on a swipe', async ({ page }) => {
    await dragFingers(page, SWIPE_LEFT);

    await expect(page.getByRole('dialog').getByText('2 / 3')).toBeVisible();
  });

  test('pans an enlarged photo on a swipe', async ({ page }) => {
    await pinchFingers(page, CENTER, 60, 300);
    const boxBefore = await getViewedPhoto(page).boundingBox();

    await dragFingers(page, SWIPE_LEFT);

    expect((await getViewedPhoto(page).boundingBox())!.x).toBeLessThan(boxBefore!.x - 200);
    await expect(page.getByRole('dialog').getByText('1 / 3')).toBeVisible();
  });
});
