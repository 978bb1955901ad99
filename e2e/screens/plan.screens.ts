import { expect, test } from '../support/screenshots';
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
