import { encodeGeometry } from '@vieiro/common/geo/coordinates';
import { randomUUID } from 'node:crypto';
import { createAccount, signInPhone, submitSignIn } from '../support/accounts';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/screenshots';
import { API_URL } from '../support/stack';
import { getButton, setUpSarriaPlan, startWalk } from '../support/walk';

test('planning', async ({ page, openApp, captureScreen }) => {
  await openApp({ isOffline: true, time: '2027-05-10T19:00+02:00' });
  await setUpSarriaPlan(page);
  await captureScreen('setup');

  await getButton(page, /^First day/).click();
  await captureScreen('calendar');
  await page.getByRole('radio', { name: 'Monday 17 May' }).click();

  await getButton(page, 'Show my days').click();
  await getButton(page, /^2 /).click();
  await getButton(page, /^Rest days in .*: more/).click();
  await captureScreen('day-actions');

  await getButton(page, 'End the day somewhere else').click();
  await captureScreen('move-stop');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await captureScreen('days', { heightPt: 1400 });

  await getButton(page, 'Save plan').click();
  await expect(getButton(page, 'Export as GPX')).toBeVisible();
  await captureScreen('saved', { heightPt: 1900 });

  await getButton(page, 'Delete this route').click();
  await captureScreen('delete');
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('This cannot be undone')).toBeHidden();

  await startWalk(page);
  await captureScreen('my-routes');
});

/** Opens the route list of an account that has `routes` on the server. */
async function signInWithRoutes(phone: Phone, routes: object[]): Promise<void> {
  const account = await createAccount();
  for (const data of routes) {
    const url = `${API_URL}/personal-routes/${randomUUID()}`;
    await phone.page.request.put(url, { data, headers: account.headers, failOnStatusCode: true });
  }
  await signInPhone(phone, account);
  await phone.openTab('Routes');
}

test('routes from the portal', async ({ page, openApp, captureScreen }) => {
  const points = Array.from({ length: 60 }, (_, index) => ({
    lat: 42.88 + Math.sin(index / 6) / 100,
    lng: -8.54 - index / 500,
  }));
  const customProfile = {
    elevationsM: [250, 310, 420, 380, 440, 290],
    ascentM: 230,
    descentM: 190,
  };
  await signInWithRoutes(await openApp(), [
    { name: 'Two coasts', stageIds: ['portuguese-5', 'portuguese-6', 'fisterra-muxia-1'] },
    { name: 'Sunday hills', stageIds: [], customGeometry: encodeGeometry(points), customProfile },
  ]);

  await getButton(page, /^Two coasts/).click();
  await captureScreen('stage-list');
  await getButton(page, 'Back').click();

  await getButton(page, /^Sunday hills/).click();
  await captureScreen('custom-line');
});

test('routes that the guide has changed', async ({ page, openApp, captureScreen }) => {
  const stops = [
    { name: 'Sarria', lat: 42.77742, lng: -7.41483, stageId: 'french-3' },
    { name: 'Paradela', lat: 42.7, lng: -7.57, stageId: 'french-3' },
    { name: 'Palas de Rei', lat: 42.87322, lng: -7.86897, stageId: 'french-4' },
  ].map((stop) => ({ ...stop, restDayCount: 0 }));
  const plan = {
    routeId: 'french',
    variantId: null,
    isReversed: false,
    startDate: '2027-05-17',
    stops,
  };
  await signInWithRoutes(await openApp(), [
    { name: 'May', stageIds: ['french-3', 'french-4'], plan },
    { name: 'Autumn', stageIds: ['removed-stage', 'french-8'] },
    { name: 'February', stageIds: ['removed-stage'] },
  ]);
  await expect(getButton(page, /^February/)).toBeVisible();
  await captureScreen('changed-routes', { heightPt: 1100 });

  for (const [routeName, screenName] of [
    [/^May/, 'changed-stop'],
    [/^Autumn/, 'changed-stage'],
    [/^February/, 'changed-nothing-left'],
  ] as const) {
    await getButton(page, routeName).click();
    await captureScreen(screenName, { focus: page.getByText('The guide has changed').last() });
    await getButton(page, 'Back').click();
  }
});

test("a walk on a signed-out account's route", async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await signInWithRoutes(phone, [{ name: 'May', stageIds: ['french-3'] }]);
  await getButton(page, /^May/).click();
  await startWalk(page);
  await phone.openTab('More');
  await getButton(page, /^Account/).click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, /^Sign in/)).toBeVisible();
  await phone.openTab('Routes');
  await expect(page.getByText('The route that you were walking')).toBeVisible();
  await captureScreen('walk-removed');
});

test('a plan that is not backed up', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await setUpSarriaPlan(page);
  await getButton(page, 'Show my days').click();
  await phone.setSwitches({ database: 'failing' });
  await getButton(page, 'Save plan').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('save-failed');
  await phone.setSwitches({ database: 'working' });
  await getButton(page, 'Save plan').click();
  await expect(getButton(page, 'Export as GPX')).toBeVisible();

  await submitSignIn(phone, await createAccount());
  await expect(page.getByText('Back up your routes?')).toBeVisible();
  await captureScreen('adoption');
  await getButton(page, 'Not now').click();
  await phone.relaunch();
  await expect(page.getByText('1 route is only on this phone')).toBeVisible();
  await captureScreen('not-adopted');

  await phone.setNetwork('offline');
  await getButton(page, 'Add to my account').click();
  await captureScreen('adoption-sheet');
  await getButton(page.getByRole('dialog'), 'Add to my account').click();
  await expect(page.getByText('1 change is not backed up yet')).toBeVisible();
  await captureScreen('not-backed-up');
});
