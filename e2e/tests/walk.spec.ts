import { expect, test } from '../support/fixtures';
import { HAS_OPEN_DATA } from '../support/stack';
import { chooseVillage, getButton, MORGADE, startWalk } from '../support/walk';

const MORNING = '2027-05-18T09:00+02:00';
const ARZUA = { lat: 42.9268, lng: -8.1635 };
const MADRID = { lat: 40.4168, lng: -3.7038 };

test('the Today card follows the position, offline', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true, position: MORGADE, time: MORNING });
  await getButton(page, /^French Way/).click();
  const todayCard = await startWalk(page);
  await expect(todayCard).toContainText(/Sarria to Portomarín.*10\.\d\skm to go/);

  await phone.setPosition(ARZUA);

  await expect(todayCard).toContainText('Arzúa to Arca');
});

test('a fix in Arzúa is on the Primitive Way when that is being walked', async ({
  page,
  openApp,
}) => {
  await openApp({ position: ARZUA, time: MORNING });
  await getButton(page, /^Primitive Way/).click();

  const todayCard = await startWalk(page);

  await expect(todayCard).toContainText('Primitive Way · Stage 7');
});

test('a walk that is started in the evening begins the next morning', async ({ page, openApp }) => {
  await openApp({ time: '2027-05-17T20:30+02:00' });
  await getButton(page, /^French Way/).click();

  const todayCard = await startWalk(page, 'Sarria');

  await expect(todayCard).toContainText('Tuesday 18 May');
  await expect(todayCard).not.toContainText('arrive about');
  await todayCard.click();
  await expect(page.getByText('Tuesday 18 May · 08:00')).toBeVisible();
  await expect(page.getByTestId('ahead-timeline')).toBeVisible();
  await expect(page.getByText('You would arrive after dark')).toHaveCount(0);
});

test('a fix in Madrid makes no progress', async ({ page, openApp }) => {
  await openApp({ position: MADRID, time: MORNING });
  await getButton(page, /^French Way/).click();

  const todayCard = await startWalk(page, 'Sarria');

  await expect(page.getByText('You are not near this route')).toBeVisible();
  await expect(todayCard).toContainText(/22\.0\skm to go/);
});

test('a fix that is 40 minutes old is not the current position', async ({ page, openApp }) => {
  const phone = await openApp({ position: { ...MORGADE, ageMs: 40 * 60_000 }, time: MORNING });
  await getButton(page, /^French Way/).click();
  const todayCard = await startWalk(page, 'Sarria');
  await expect(todayCard).toContainText(/22\.0\skm to go/);

  await phone.setPosition(MORGADE);

  await expect(todayCard).toContainText(/10\.\d\skm to go/);
});

test('without location, the chosen village is kept over a relaunch', async ({ page, openApp }) => {
  const phone = await openApp({ permissions: { location: 'refused' }, time: MORNING });
  await getButton(page, /^French Way/).click();
  const todayCard = await startWalk(page, 'Sarria');
  await getButton(page, /^From Sarria/).click();
  await chooseVillage(page, 'Ferreiros');
  await expect(todayCard).toContainText(/8\.9\skm to go/);

  await phone.relaunch();

  await expect(todayCard).toContainText(/8\.9\skm to go/);
});

test('a slower pace moves the arrival past sunset', async ({ page, openApp }) => {
  await openApp({ permissions: { location: 'refused' }, time: '2027-02-07T11:00+01:00' });
  await getButton(page, /^Winter Way/).click();
  await startWalk(page, 'Chantada');
  await expect(page.getByText('You would arrive after dark')).toBeHidden();

  await getButton(page, 'My walk').click();
  await getButton(page, 'Your pace on the flat: less').click({ clickCount: 3 });

  await expect(page.getByText('You would arrive after dark')).toBeAttached();
});

test('the way back is shown on a surveyed track only', async ({ page, openApp }) => {
  await openApp({ position: { lat: MORGADE.lat - 0.005, lng: MORGADE.lng }, time: MORNING });
  await getButton(page, /^French Way/).click();

  const todayCard = await startWalk(page);

  await expect(todayCard).toContainText('Sarria to Portomarín');
  await expect(page.getByText(/^The way is .* to the north/)).toHaveCount(HAS_OPEN_DATA ? 1 : 0);
});

test('ending the walk removes the Today card', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, /^French Way/).click();
  const todayCard = await startWalk(page);

  await getButton(page, 'My walk').click();
  await getButton(page, 'End this walk').click();

  await expect(todayCard).toBeHidden();
});

for (const [service, action] of [
  ['Bed', 'Full or closed?'],
  ['Food', 'Directions'],
  ['Doctor', 'Call'],
]) {
  test(`the next ${service.toLowerCase()} is one tap from the Today card`, async ({
    page,
    openApp,
  }) => {
    await openApp({ isOffline: true, position: MORGADE, time: MORNING });
    await getButton(page, /^French Way/).click();
    await startWalk(page);

    await getButton(page, new RegExp(`^${service} \\d`)).click();

    await expect(getButton(page, action).first()).toBeVisible();
  });
}

test('without location, Emergency offers the centre nearest to the chosen village', async ({
  page,
  openApp,
}) => {
  await openApp({ isOffline: true, permissions: { location: 'refused' }, time: MORNING });
  await getButton(page, /^Winter Way/).click();
  await startWalk(page, 'Quiroga');

  await getButton(page, /^SOS/).click();

  await expect(page.getByTestId('centres-near-village')).toContainText(
    /Nearest to Quiroga.*Centro de saúde.*Quiroga/i,
  );
});

test('without location, Explore starts at the current stage', async ({ page, openApp }) => {
  const phone = await openApp({ permissions: { location: 'refused' }, time: MORNING });
  await getButton(page, /^French Way/).click();
  await startWalk(page, 'Arzúa');

  await phone.openTab('Explore');

  await expect(getButton(page, /· Arzúa/).first()).toBeInViewport();
});
