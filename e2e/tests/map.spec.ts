import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { dragFingers, pinchFingers } from '../support/touchscreen';

const SCREEN_CENTER = { x: 195, y: 420 };

async function openFullScreenMap(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: /^Portuguese Way/ }).click();
  await page.getByRole('button', { name: 'Open the map full screen' }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  const map = page.getByTestId('offline-map').last();
  await expect(map.getByTestId('map-line').first()).toBeVisible();
  return map;
}

async function locateTown(map: Locator, name: string): Promise<{ x: number; y: number }> {
  const box = (await map.getByTestId(`map-town-${name}`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function measureTownGap(map: Locator): Promise<number> {
  const [north, south] = [await locateTown(map, 'Pontevedra'), await locateTown(map, 'Redondela')];
  return south.y - north.y;
}

test('a drag moves the map with the finger', async ({ page, openApp }) => {
  await openApp({ isOffline: true });
  const map = await openFullScreenMap(page);
  const before = await locateTown(map, 'Pontevedra');

  await dragFingers(page, [
    [
      { x: 300, y: 300 },
      { x: 300, y: 540 },
    ],
  ]);

  // The first few points of the drag only activate the gesture.
  const distancePx = (await locateTown(map, 'Pontevedra')).y - before.y;
  expect(distancePx).toBeGreaterThan(210);
  expect(distancePx).toBeLessThan(250);
});

test('the map keeps its zoom when the theme changes', async ({ page, openApp }) => {
  const phone = await openApp({ isOffline: true, theme: 'light' });
  const map = await openFullScreenMap(page);
  const fittedGap = await measureTownGap(map);
  await pinchFingers(page, await locateTown(map, 'Redondela'), 120, 240);
  const ring = map.getByTestId('map-town-Redondela');
  const lightFill = (await ring.getAttribute('fill'))!;

  await phone.updateSettings({ themeMode: 'dark' });

  await expect(ring).not.toHaveAttribute('fill', lightFill);
  expect(await measureTownGap(map)).toBeGreaterThan(1.5 * fittedGap);
});

test('a pinch magnifies the map about the fingers', async ({ page, openApp }) => {
  await openApp({ isOffline: true });
  const map = await openFullScreenMap(page);
  const focalPoint = await locateTown(map, 'Redondela');
  const gapBefore = await measureTownGap(map);

  await pinchFingers(page, focalPoint, 120, 360);

  const after = await locateTown(map, 'Redondela');
  expect(await measureTownGap(map)).toBeGreaterThan(2 * gapBefore);
  expect(Math.hypot(after.x - focalPoint.x, after.y - focalPoint.y)).toBeLessThan(20);
});

test('a double tap doubles the scale', async ({ page, openApp }) => {
  await openApp({ isOffline: true });
  const map = await openFullScreenMap(page);
  const { x, y } = await locateTown(map, 'Pontevedra');
  const gapBefore = await measureTownGap(map);

  await page.mouse.dblclick(x, y);

  await expect.poll(async () => (await measureTownGap(map)) / gapBefore).toBeCloseTo(2, 1);
});

test('zooming out stops at the whole of Galicia', async ({ page, openApp }) => {
  await openApp({ isOffline: true });
  const map = await openFullScreenMap(page);

  await pinchFingers(page, SCREEN_CENTER, 500, 60);
  await pinchFingers(page, SCREEN_CENTER, 500, 60);

  await expect(map.getByTestId('map-scale')).toHaveText('50 km');
});

test('the scale bar follows the distance unit', async ({ page, openApp }) => {
  await openApp({ isOffline: true, settings: { distanceUnit: 'mi' } });

  const map = await openFullScreenMap(page);

  await expect(map.getByTestId('map-scale')).toHaveText('5 mi');
});
