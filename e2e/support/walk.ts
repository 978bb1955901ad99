import { expect, type Locator, type Page } from '@playwright/test';

export const MORGADE = { lat: 42.7822, lng: -7.5213 };

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name });
}

export async function openStage(page: Page, routeName: string, stageName: string): Promise<void> {
  await getButton(page, new RegExp(`^${routeName}`)).click();
  await getButton(page, stageName).click();
  await expect(page.getByTestId('ahead-timeline')).toBeVisible();
}

export async function chooseVillage(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(name);
  await sheet.getByRole('radio', { name }).first().click();
}

/** Starts the walk whose page is open. */
export async function startWalk(page: Page, startVillage?: string): Promise<Locator> {
  await getButton(page, 'Walk this route').click();
  if (startVillage) {
    await getButton(page, /^Start in/).click();
    await chooseVillage(page, startVillage);
  }
  await getButton(page, 'Start walking').click();
  const todayCard = page.getByTestId('today-card');
  await expect(todayCard).toBeVisible();
  return todayCard;
}

/** From the route list, sets up Sarria to Santiago in days of 15 km. */
export async function setUpSarriaPlan(page: Page): Promise<void> {
  await getButton(page, /^French Way/).click();
  await getButton(page, 'Plan my days').click();
  await getButton(page, /^Start O Cebreiro/).click();
  await chooseVillage(page, 'Sarria');
  await getButton(page, 'Distance a day: less').click({ clickCount: 5 });
  await expect(page.getByText(/^15\skm$/)).toBeVisible();
}
