import { encodeGeometry } from '@vieiro/common/geo/coordinates';
import { randomUUID } from 'node:crypto';
import { createAccount, signInPhone } from '../support/accounts';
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

test('routes from the portal', async ({ page, request, openApp, captureScreen }) => {
  const account = await createAccount();
  const points = Array.from({ length: 60 }, (_, index) => ({
    lat: 42.88 + Math.sin(index / 6) / 100,
    lng: -8.54 - index / 500,
  }));
  const customProfile = {
    elevationsM: [250, 310, 420, 380, 440, 290],
    ascentM: 230,
    descentM: 190,
  };
  for (const data of [
    { name: 'Two coasts', stageIds: ['portuguese-5', 'portuguese-6', 'fisterra-muxia-1'] },
    { name: 'Sunday hills', stageIds: [], customGeometry: encodeGeometry(points), customProfile },
  ]) {
    const url = `${API_URL}/personal-routes/${randomUUID()}`;
    await request.put(url, { data, headers: account.headers, failOnStatusCode: true });
  }
  const phone = await openApp();
  await signInPhone(phone, account);
  await phone.openTab('Routes');

  await getButton(page, /^Two coasts/).click();
  await captureScreen('stage-list');
  await getButton(page, 'Back').click();

  await getButton(page, /^Sunday hills/).click();
  await captureScreen('custom-line');
});
