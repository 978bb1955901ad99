import { expect, type Locator, type Page } from '@playwright/test';
import type { ContentPackage } from '@vieiro/common/api/types';
import { gunzipSync } from 'node:zlib';
import type { Phone } from './phone';
import { API_URL } from './stack';

export async function fetchPublishedPackage(): Promise<ContentPackage> {
  const response = await fetch(`${API_URL}/content/package`);
  return JSON.parse(gunzipSync(await response.arrayBuffer()).toString()) as ContentPackage;
}

export function getExploreRows(page: Page): Locator {
  return page.getByTestId('explore-list').getByRole('button');
}

/** Searches for `name` in the Explore tab and opens the first row that shows it and `detail`. */
export async function openResource(page: Page, name: string, detail = ''): Promise<void> {
  await page.getByRole('searchbox').fill(`${name} ${detail}`);
  await getExploreRows(page).filter({ hasText: name }).filter({ hasText: detail }).first().click();
  await expect(page.getByRole('heading', { name }).first()).toBeVisible();
}

export function pressBack(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Presses the pin of an event or an offer on Explore's map, and returns the preview's row. */
export async function selectListingPin(
  phone: Phone,
  chipName: 'Events' | 'Offers',
  title: string,
  query = title,
): Promise<Locator> {
  const { page } = phone;
  await phone.openTab('Explore');
  await page.getByRole('checkbox', { name: chipName }).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByTestId('offline-map').getByRole('button', { name: title }).click();
  const row = page.getByTestId('pin-preview').getByRole('button', { name: title });
  await expect(row).toBeVisible();
  return row;
}
