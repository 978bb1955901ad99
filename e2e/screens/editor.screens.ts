import type { Page } from '@playwright/test';
import {
  BUILD_TIMEOUT,
  buildTextFile,
  chooseFile,
  createHostel,
  getEditor,
  getSectionLink,
  pressSave,
  publishDraft,
  updateHostel,
} from '../support/editor';
import { PORTAL_VARIANTS, signInPortal } from '../support/portal';
import { test as baseTest, expect } from '../support/screenshots';
import { API_URL, PORTAL_URL } from '../support/stack';

const PLACE_LIST =
  'name,category,latitude,longitude\nCasa Nova,hotel,42.8,-7.57\nBar,pub,42.8,-7.5\n';

const test = baseTest.extend<{ capturePage: (name: string, heightPt?: number) => Promise<void> }>({
  capturePage: async ({ page, captureScreen }, provide) => {
    await signInPortal(page, await getEditor(), '/editor');
    await provide(async (name, heightPt) => {
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
      await captureScreen(name, { variants: PORTAL_VARIANTS, heightPt });
    });
  },
});

async function openPage(page: Page, path: string): Promise<void> {
  await page.goto(`${PORTAL_URL}${path}`);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

test('lists', async ({ page, capturePage }) => {
  for (const name of ['routes', 'stages', 'resources', 'events', 'offers', 'feedback']) {
    await openPage(page, `/editor/${name}`);
    await capturePage(name);
  }
  await openPage(page, '/editor/survey');
  await capturePage('survey', 1200);
  await openPage(page, '/editor/resources?search=zzzz');
  await capturePage('no-matches');
});

test('forms', async ({ page, capturePage }) => {
  const forms: [name: string, path: string, heightPt?: number][] = [
    ['resource', 'resources/demo-hostel', 3700],
    ['route', 'routes/french', 1250],
    ['stage', 'stages/french-3', 1250],
    ['event-new', 'events/new', 1700],
    ['offer-new', 'offers/new?resource=demo-restaurant', 1000],
    ['app-version', 'app-version'],
  ];
  for (const [name, path, heightPt] of forms) {
    await openPage(page, `/editor/${path}`);
    await capturePage(name, heightPt);
  }
});

test('conflict and publishing', async ({ page, capturePage }) => {
  const hostel = await createHostel();
  await publishDraft();
  await openPage(page, hostel.path);
  await page.getByLabel('Phone', { exact: true }).fill('982 000 002');
  await updateHostel(hostel, {
    changes: { phones: ['982 000 003'], description: { es: 'Junto al río.' } },
  });
  await pressSave(page);
  await expect(page.getByRole('region', { name: 'Conflict' })).toBeVisible();
  await capturePage('conflict', 1250);

  await page.getByRole('button', { name: 'Use theirs: Phone' }).click();
  await getSectionLink(page, 'Overview').click();
  await expect(page.getByRole('link', { name: 'Review and publish' })).toBeVisible(BUILD_TIMEOUT);
  await capturePage('overview', 1000);
  await getSectionLink(page, 'Publish').click();
  await expect(page.getByRole('link', { name: hostel.name })).toBeVisible(BUILD_TIMEOUT);
  await expect(page.getByRole('button', { name: /^Publish version/ })).toBeEnabled(BUILD_TIMEOUT);
  await capturePage('publish', 1000);
  await updateHostel(hostel, { isHidden: true });
  await publishDraft();
});

test('imports and failures', async ({ page, capturePage }) => {
  await openPage(page, '/editor/imports');
  await chooseFile(page, 'Choose files', buildTextFile('places.csv', PLACE_LIST));
  await expect(page.getByText('This is a dry run')).toBeVisible(BUILD_TIMEOUT);
  await capturePage('import-report');

  await getSectionLink(page, 'Imports').click();
  await chooseFile(page, 'Choose files', buildTextFile('notes.txt', 'text'));
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await capturePage('import-failed');

  await page.route(`${API_URL}/editor/imports/*`, async (route) => {
    const progress = { step: 'Storing and merging', finishedCount: 1, stepCount: 3 };
    const job = (await (await route.fetch()).json()) as object;
    await route.fulfill({
      json: { ...job, status: 'checking', progress },
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capturePage('import-running');
  await getSectionLink(page, 'Imports').click();
  await expect(page.getByRole('table', { name: 'Recent imports' })).toBeVisible();
  await capturePage('imports');
  await page.unrouteAll({ behavior: 'wait' });

  await page.route(`${API_URL}/editor/**`, (route) => route.abort());
  await getSectionLink(page, 'Places').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage('unreachable');
});
