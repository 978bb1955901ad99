import { expect, type Locator, type Page } from '@playwright/test';
import type { ContentPackage } from '@vieiro/common/api/types';
import { gunzipSync } from 'node:zlib';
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
