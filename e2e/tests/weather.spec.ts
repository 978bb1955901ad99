import type { Page } from '@playwright/test';
import { HOUR_MS } from '@vieiro/common/time/madrid';
import { expect, test } from '../support/fixtures';
import { API_URL } from '../support/stack';
import { startWalk } from '../support/walk';

const MORGADE = { lat: 42.78224, lng: -7.52131 };
const MADRID = { lat: 40.4168, lng: -3.7038 };

async function chooseTown(page: Page, town: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose a town' }).click();
  await page.getByRole('radio', { name: town }).first().click();
  await expect(page.getByRole('heading', { name: town })).toBeVisible();
}

test('acceptance 8: weather cached 7 hours ago shows offline, labelled outdated', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ position: MORGADE });
  await phone.openTab('Weather');
  const credit = await page.getByText(/^MeteoGalicia · updated/).innerText();
  const fetchTime = credit.slice(-5);

  await phone.setNetwork('offline');
  await phone.setSwitches({ clockOffsetMs: 7 * HOUR_MS });
  await phone.relaunch();
  await phone.openTab('Weather');

  await expect(page.getByText('Outdated', { exact: true })).toBeVisible();
  await expect(page.getByText(new RegExp(`Last update: .*${fetchTime}`))).toBeVisible();
  await expect(page.getByText('Light showers', { exact: true })).toBeVisible();
});

test("shows the last position's weather while there is no fix", async ({ page, openApp }) => {
  const phone = await openApp({ position: { lat: 42.8075, lng: -7.6158 } });
  await phone.openTab('Weather');
  await expect(page.getByRole('heading', { name: 'Portomarín' })).toBeVisible();

  await phone.setSwitches({ network: 'offline', position: null });
  await phone.relaunch();
  await phone.openTab('Weather');
  await expect(page.getByRole('heading', { name: 'Portomarín' })).toBeVisible();
});

test('sends the position rounded to two decimals', async ({ page, openApp }) => {
  const phone = await openApp({ position: MORGADE });
  const request = page.waitForRequest(`${API_URL}/weather*`);
  await phone.openTab('Weather');
  expect((await request).url()).toBe(`${API_URL}/weather?lat=42.78&lng=-7.52`);
});

test('asks for a town when location is refused, and remembers it', async ({ page, openApp }) => {
  const phone = await openApp({ permissions: { location: 'refused' } });
  await phone.openTab('Weather');
  await chooseTown(page, 'Portomarín');

  await phone.relaunch();
  await phone.openTab('Weather');
  await expect(page.getByText('Yellow warning: heavy rain')).toBeVisible();
  await expect(page.getByText('Tomorrow 15:00 to 21:00')).toBeVisible();
});

test('asks for a town outside Galicia', async ({ page, openApp }) => {
  const phone = await openApp({ position: MADRID });
  await phone.openTab('Weather');
  await expect(page.getByText('There is no forecast for this spot')).toBeVisible();
});

test('keeps the last snapshot when the server fails', async ({ page, openApp }) => {
  const phone = await openApp();
  await phone.openTab('Weather');
  await chooseTown(page, 'Sarria');

  await page.route(`${API_URL}/weather*`, (route) => route.fulfill({ status: 503, json: {} }));
  await phone.setSwitches({ clockOffsetMs: HOUR_MS });
  await phone.relaunch();
  await phone.openTab('Weather');
  await expect(page.getByText('No newer forecast has arrived')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sarria' })).toBeVisible();
});

test('warns on the Today card and prefetches the next towns', async ({ page, openApp }) => {
  const phone = await openApp({ position: MORGADE });
  await page.getByRole('button', { name: /^French Way/ }).click();
  const prefetch = page.waitForResponse(`${API_URL}/weather?town=Palas*`);
  await page.getByRole('button', { name: 'Walk this route' }).click();
  await page.getByRole('button', { name: 'Start walking' }).click();
  await (await prefetch).finished();
  await expect(page.getByText('Portomarín · Tomorrow 15:00 to 21:00')).toBeVisible();

  await phone.setNetwork('offline');
  await phone.openTab('Weather');
  await page.getByRole('radio', { name: 'Palas de Rei' }).click();
  await expect(page.getByRole('heading', { name: 'Palas de Rei' })).toBeVisible();
});

test("opens on today's town offline when the position has no stored forecast", async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ position: MORGADE });
  await page.getByRole('button', { name: /^French Way/ }).click();
  await startWalk(page);
  await expect(page.getByText('Portomarín · Tomorrow 15:00 to 21:00')).toBeVisible();

  await phone.setNetwork('offline');
  await phone.openTab('Weather');

  await expect(page.getByRole('heading', { name: 'Portomarín', exact: true })).toBeVisible();
});
