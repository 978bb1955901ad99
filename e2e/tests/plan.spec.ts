import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { HAS_OPEN_DATA } from '../support/stack';
import { getButton, MORGADE, setUpSarriaPlan, startWalk } from '../support/walk';

const EVE_OF_DEPARTURE = '2027-05-17T19:00+02:00';

function getDays(page: Page): Locator {
  return getButton(page, /^\d+ \w+day \d+ May/);
}

async function saveSarriaPlan(page: Page): Promise<void> {
  await setUpSarriaPlan(page);
  await getButton(page, 'Show my days').click();
  await getButton(page, 'Save plan').click();
  await expect(getButton(page, 'Export as GPX')).toBeVisible();
}

test('Sarria to Santiago in 15 km days is planned offline and kept', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true, time: EVE_OF_DEPARTURE });
  await saveSarriaPlan(page);

  await phone.relaunch();
  await getButton(page, /^Sarria to Santiago From 18 May 2027/).click();

  await expect(getDays(page).first()).toContainText('Sarria to');
  await expect(getDays(page).last()).toContainText('to Santiago');
  expect([7, 8]).toContain(await getDays(page).count());
  await expect(getDays(page).filter({ hasNotText: /places? to sleep/ })).toHaveCount(0);
  await expect(page.getByText('Far enough for the Compostela')).toBeVisible();
});

test('a moved stop is saved with its new distance', async ({ page, openApp }) => {
  await openApp({ time: EVE_OF_DEPARTURE });
  await saveSarriaPlan(page);
  await getButton(page, 'Edit days').click();
  await expect(getButton(page, 'Save plan')).toBeVisible();

  await getDays(page).first().click();
  await getButton(page, 'End the day somewhere else').click();
  await page.getByRole('radio', { name: /^Portomarín/ }).click();
  await getButton(page, 'Save plan').click();

  await expect(getButton(page, 'Export as GPX')).toBeVisible();
  await expect(getDays(page).first()).toContainText(/Sarria to Portomarín22\.0\skm/);
});

test('closing the editor asks before the days are lost', async ({ page, openApp }) => {
  await openApp();
  await setUpSarriaPlan(page);
  await getButton(page, 'Show my days').click();

  await getButton(page, 'Close').click();

  await expect(getButton(page.getByRole('dialog'), 'Discard')).toBeVisible();
});

test('a plan is walked like an official route', async ({ page, openApp }) => {
  const phone = await openApp({ time: EVE_OF_DEPARTURE });
  await saveSarriaPlan(page);
  const todayCard = await startWalk(page);
  await expect(todayCard).toContainText('Tuesday 18 May · Sarria to Santiago · Day 1');

  await phone.setTime('2027-05-18T11:00+02:00');
  await phone.setPosition(MORGADE);

  // The first stop depends on the lodgings that are imported.
  await expect(todayCard).toContainText(/Today.*\d\.\d\skm to go/);
  await expect(todayCard).toContainText(`arrive about ${HAS_OPEN_DATA ? 12 : 11}:`);
});

test('deleting the plan that is being walked ends the walk', async ({ page, openApp }) => {
  await openApp({ time: EVE_OF_DEPARTURE });
  await saveSarriaPlan(page);
  const todayCard = await startWalk(page);
  await getButton(page, /^Sarria to Santiago From/).click();

  await getButton(page, 'Delete this route').click();
  await getButton(page, /^Delete$/).click();

  await expect(page.getByRole('heading', { name: 'The routes' })).toBeVisible();
  await expect(todayCard).toBeHidden();
  await expect(page.getByRole('heading', { name: 'My routes' })).toBeHidden();
});

test('a plan exports as well-formed GPX with a track for each day', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true, time: EVE_OF_DEPARTURE });
  await saveSarriaPlan(page);
  const findSharedFile = async () =>
    (await phone.getLog()).find((entry) => entry.kind === 'sharedFile');

  await getButton(page, 'Export as GPX').click();

  await expect.poll(findSharedFile).toMatchObject({ path: 'exports/Sarria-to-Santiago.gpx' });
  await phone.setNetwork('wifi');
  const counts = await page.evaluate(
    async (uri) => {
      const gpx = new DOMParser().parseFromString(await (await fetch(uri)).text(), 'text/xml');
      return ['parsererror', 'trk'].map((tag) => gpx.getElementsByTagName(tag).length);
    },
    (await findSharedFile())!.uri,
  );
  expect(counts).toEqual([0, await getDays(page).count()]);
});
