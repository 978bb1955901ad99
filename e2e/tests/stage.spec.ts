import { expect, test } from '../support/fixtures';
import { getButton, openStage } from '../support/walk';

const SARRIA_STAGE = ['French Way', 'Sarria to Portomarín'] as const;

test('a stage lists its beds by village, offline', async ({ page, openApp }) => {
  await openApp({ isOffline: true });
  await openStage(page, ...SARRIA_STAGE);

  await page.getByRole('radio', { name: 'Sleep' }).click();

  await expect(page.getByRole('heading', { name: /^(Sarria|Ferreiros|Portomarín)$/ })).toHaveText([
    'Sarria',
    'Ferreiros',
    'Portomarín',
  ]);
});

test('a stage loads its places online when the download was skipped', async ({ page, openApp }) => {
  await openApp({ hasContent: false });
  await openStage(page, ...SARRIA_STAGE);

  await page.getByRole('radio', { name: 'Sleep' }).click();

  await expect(getButton(page, /^Albergue de peregrinos de Sarria/).last()).toBeVisible();
});

test('a point selected on the profile is marked on the map', async ({ page, openApp }) => {
  await openApp();
  await openStage(page, ...SARRIA_STAGE);

  await page.getByTestId('elevation-profile').last().click();

  await expect(page.getByTestId('offline-map').last().getByTestId('marker-dot')).toBeVisible();
  await expect(page.getByText('Near Morgade')).toBeVisible();
});

test('a pin on the full-screen map leads to its place', async ({ page, openApp }) => {
  await openApp();
  await openStage(page, ...SARRIA_STAGE);
  await getButton(page, 'Open the map full screen').click();
  await page.getByRole('radio', { name: 'Visit' }).last().click();
  const pin = getButton(page.getByTestId('offline-map').last(), /^(?!Places here)/).first();
  const name = (await pin.getAttribute('aria-label'))!;

  await pin.click();

  await expect(page.getByRole('heading', { name }).first()).toBeVisible();
});

test('the next stage follows the chosen variant', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, /^Northern Way/).click();
  await page.getByRole('radio', { name: /Abres/ }).click();
  await getButton(page, 'Santiago de Abres to Mondoñedo').click();

  await getButton(page, /^Next stage/).click();

  await expect(page.getByRole('heading', { name: 'Mondoñedo to Abadín' })).toBeVisible();
});

test('a stage walked backwards lists its villages from the other end', async ({
  page,
  openApp,
}) => {
  await openApp();
  await getButton(page, /^Fisterra/).click();
  await page.getByRole('radio', { name: 'To Santiago' }).click();

  await getButton(page, 'Muxía to Fisterra').click();

  await expect(page.getByTestId('ahead-timeline')).toContainText(
    /^0\.0\skm08:00Muxía.*Lires.*Fisterra/,
  );
});

test('a boat leg promises no arrival time', async ({ page, openApp }) => {
  await openApp();

  await openStage(page, 'Sea of Arousa', 'Vilanova de Arousa to Pontecesures');

  await expect(page.getByText('This part is by boat')).toBeVisible();
  await expect(page.getByTestId('ahead-timeline')).not.toContainText(/\d:\d\d/);
});

test('a full hostel leads to three other beds and one behind', async ({ page, openApp }) => {
  await openApp({ isOffline: true, time: '2027-05-18T14:00+02:00' });
  await openStage(page, ...SARRIA_STAGE);
  await page.getByRole('radio', { name: 'Sleep' }).click();
  await getButton(page, /^Albergue de peregrinos de Ferreiros/)
    .last()
    .click();

  await getButton(page, 'Full or closed?').click();

  await expect(page.getByTestId('bed-option')).toHaveCount(4);
  await expect(page.getByText('¿Tienen una cama libre para esta noche?')).toBeVisible();
});
