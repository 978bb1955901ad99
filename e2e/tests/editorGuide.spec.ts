/** Edits of records that other tests read. They are undone, also after a failure. */
import type { Schemas } from '@vieiro/common/api/types';
import {
  BUILD_TIMEOUT,
  callEditorApi,
  fetchHostel,
  getEditor,
  getSectionLink,
  publishDraft,
  saveForm,
  test,
} from '../support/editor';
import { expect } from '../support/fixtures';
import { clickButton, signInPortal } from '../support/portal';
import { API_URL } from '../support/stack';

const ROUTE_PATH = '/editor/routes/french';
const STAGE_PATH = '/editor/stages/french-3';

async function removeCorrections(path: string): Promise<void> {
  const { revision, sourceFields } = await callEditorApi<Schemas['RouteDraft' | 'StageDraft']>(
    'GET',
    path,
  );
  await callEditorApi('PUT', path, { revision, fields: sourceFields });
}

function fetchReleases(): Promise<Schemas['AppReleases']> {
  return callEditorApi('GET', '/app-version');
}

test.afterAll(async () => {
  await removeCorrections(ROUTE_PATH);
  await removeCorrections(STAGE_PATH);
  await publishDraft();
});

test("a route's name is saved in the chosen language", async ({ page }) => {
  await signInPortal(page, await getEditor(), ROUTE_PATH);

  await page.getByRole('group', { name: 'Name' }).getByRole('button', { name: 'German' }).click();
  await page.getByLabel('Name in German').fill('Hauptweg');
  await saveForm(page);

  const { fields } = await callEditorApi<Schemas['RouteDraft']>('GET', ROUTE_PATH);
  expect(fields.name).toMatchObject({ de: 'Hauptweg', en: 'French Way' });
});

test("a stage's length is saved with a decimal comma", async ({ page }) => {
  await signInPortal(page, await getEditor(), STAGE_PATH);

  await page.getByLabel('Official length (km)', { exact: true }).fill('23,4');
  await saveForm(page);

  await page.getByRole('link', { name: 'Stages' }).last().click();
  await expect(page.getByRole('row', { name: /^Sarria – Portomarín/ })).toContainText('23.4 km');
});

test('the link of a list clears its search', async ({ page }) => {
  await signInPortal(page, await getEditor(), '/editor/stages?search=Sarria');
  await expect(page.getByLabel('Search')).toHaveValue('Sarria');

  await getSectionLink(page, 'Stages').click();

  await expect(page.getByLabel('Search')).toHaveValue('');
});

test('the latest app version is served to phones', async ({ page }) => {
  const { ios: originalRelease = null } = await fetchReleases();
  await signInPortal(page, await getEditor(), '/editor/app-version');
  try {
    await page.getByLabel('iOS version').fill('9.1.0');
    await page.getByLabel('App Store address').fill('https://example.com/vieiro');
    await saveForm(page);

    expect((await fetchReleases()).ios).toEqual({
      version: '9.1.0',
      storeUrl: 'https://example.com/vieiro',
    });
  } finally {
    const body = { release: originalRelease, previousRelease: (await fetchReleases()).ios };
    await callEditorApi('PUT', '/editor/app-releases/ios', body);
  }
});

test('an earlier package is restored as a new version', async ({ page, hostel, request }) => {
  const { version } = await callEditorApi<Schemas['ContentVersion']>('GET', '/content/version');
  await publishDraft();
  const hostelUrl = `${API_URL}/content/resources/${(await fetchHostel(hostel)).id}`;
  await expect(await request.get(hostelUrl)).toBeOK();
  await signInPortal(page, await getEditor(), '/editor/publish');

  await clickButton(page, `Restore version ${version}`);
  await clickButton(page, 'Restore');

  await expect(page.getByText(`Version ${version + 2}, restored from ${version}`)).toBeVisible(
    BUILD_TIMEOUT,
  );
  expect((await request.get(hostelUrl)).status()).toBe(404);
});
