import { expect, test } from '../support/screenshots';
import { API_URL, HAS_OPEN_DATA } from '../support/stack';
import { getButton, MORGADE, openStage, startWalk } from '../support/walk';

const MORNING = '2027-05-18T10:30+02:00';

test('a day on the way', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ position: MORGADE, time: MORNING });
  await getButton(page, /^French Way/).click();
  await getButton(page, 'Walk this route').click();
  await captureScreen('start-walk');

  await getButton(page, 'Start walking').click();
  const todayCard = page.getByTestId('today-card');
  await expect(todayCard).toContainText('Sarria to Portomarín');
  await captureScreen('today');

  await todayCard.click();
  await expect(page.getByTestId('ahead-timeline')).toBeVisible();
  await captureScreen('stage');
  await getButton(page, /Ferreiros/)
    .last()
    .click();
  await captureScreen('stage-ahead', { heightPt: 2000 });

  await page.getByRole('radio', { name: 'Sleep' }).click();
  await captureScreen('stage-sleep', { heightPt: 1700 });
  await page.getByRole('radio', { name: 'About' }).click();
  await captureScreen('stage-about', { heightPt: 1700 });

  await getButton(page, 'Open the map full screen').click();
  await captureScreen('stage-map');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await phone.setPosition({ lat: MORGADE.lat - 0.004, lng: MORGADE.lng });
  await phone.setTime('2027-05-18T20:15+02:00');
  await expect(page.getByText('You would arrive after dark')).toBeVisible();
  await captureScreen('today-late', { heightPt: 1300 });
});

test('a day without location', async ({ page, openApp, captureScreen }) => {
  await openApp({ permissions: { location: 'refused' }, time: '2027-02-07T14:00+01:00' });
  await getButton(page, /^Winter Way/).click();
  const todayCard = await startWalk(page, 'Chantada');
  await captureScreen('today-without-location');

  await getButton(page, /^From Chantada/).click();
  await captureScreen('village-check-in');
  await page.getByRole('radio', { name: /^Rodeiro/ }).click();
  await expect(todayCard).toContainText('You have arrived');
  await captureScreen('today-arrived');

  await getButton(page, 'My walk').click();
  await captureScreen('walk-settings');
});

test('stages that are not being walked', async ({ page, openApp, captureScreen }) => {
  await openApp({ time: MORNING });
  await openStage(page, 'Sea of Arousa', 'Vilanova de Arousa to Pontecesures');
  await captureScreen('stage-boat');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Fisterra/).click();
  await page.getByRole('radio', { name: 'To Santiago' }).click();
  await captureScreen('route-reversed', { heightPt: 1100 });
  await getButton(page, 'Muxía to Fisterra').click();
  await expect(page.getByTestId('ahead-timeline')).toBeVisible();
  await page.getByTestId('elevation-profile').last().click();
  await captureScreen('stage-reversed', { heightPt: 1700 });
});

test('a stage without known places', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasContent: false, time: MORNING });
  await page.route(`${API_URL}/content/stages/silver-3/resources`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), resources: [] } });
  });
  await page.route(`${API_URL}/content/stages/silver-4/resources`, (route) => route.abort());
  await openStage(page, 'Silver Route', 'Laza to Vilar de Barrio');
  await page.getByRole('radio', { name: 'Eat' }).click();
  await captureScreen('stage-empty', { heightPt: 1500 });

  await getButton(page, /^Next stage/).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('stage-error', { heightPt: 1500 });
});

test('full or closed', async ({ page, openApp, captureScreen }) => {
  await openApp({ isOffline: true, time: '2027-05-18T17:00+02:00' });
  await openStage(page, 'French Way', 'Sarria to Portomarín');
  await page.getByRole('radio', { name: 'Sleep' }).click();
  await getButton(page, /^Albergue de peregrinos de Ferreiros/)
    .last()
    .click();
  await getButton(page, 'Full or closed?').click();
  await expect(page.getByTestId('bed-option').first()).toBeVisible();
  await captureScreen('next-beds', { heightPt: 1200 });
});

test('a weather warning', async ({ page, openApp, captureScreen }) => {
  // The stand-in's warning is for the day after the server's date, so the clock is not moved.
  await openApp({ position: MORGADE });
  await getButton(page, /^French Way/).click();
  await startWalk(page);
  await captureScreen('today-weather-warning', { focus: page.getByText('Yellow warning') });
});

test('far from the route', async ({ page, openApp, captureScreen }) => {
  await openApp({ position: { lat: 48.137, lng: 11.575 }, time: MORNING });
  await getButton(page, /^French Way/).click();
  await startWalk(page, 'Sarria');
  await captureScreen('today-far-away', { focus: page.getByText('You are not near this route') });

  await getButton(page, /^From Sarria/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('xyzzy');
  await expect(page.getByText('No village on this way has that name.')).toBeVisible();
  await captureScreen('village-no-match');
});

test('stages whose line is not the official one', async ({ page, openApp, captureScreen }) => {
  test.skip(!HAS_OPEN_DATA, 'Needs the surveyed tracks');
  await openApp({ isOffline: true, time: MORNING });
  await openStage(page, 'Winter Way', 'Quiroga to Monforte de Lemos');
  await captureScreen('stage-track-length', { focus: page.getByText('The official length is') });
  await page.getByRole('radio', { name: 'Visit' }).click();
  await captureScreen('stage-visit', { focus: page.getByRole('radio', { name: 'Visit' }) });
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Silver Route/).click();
  await page.getByRole('radio', { name: 'Via Verín and Allariz' }).click();
  await getButton(page, /Verín to Xinzo/).click();
  await expect(page.getByTestId('ahead-timeline')).toBeVisible();
  await captureScreen('stage-approximate', { heightPt: 1700 });
});

test('the evening before the first day', async ({ page, openApp, captureScreen }) => {
  await openApp({ time: '2027-05-17T20:30+02:00' });
  // The request is never answered, so the stage's photo keeps loading.
  await page.route(`${API_URL}/media/**`, () => {});
  await getButton(page, /^French Way/).click();
  const todayCard = await startWalk(page, 'Sarria');
  await captureScreen('today-evening-before');

  await todayCard.click();
  const aboutTab = page.getByRole('radio', { name: 'About' });
  await aboutTab.click();
  await captureScreen('stage-photo-loading', { focus: aboutTab });
});
