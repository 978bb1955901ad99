/** A signed-in editor, and a hostel that no other test reads. */
import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '@vieiro/common/api/types';
import { randomUUID } from 'node:crypto';
import { createEditor, type TestAccount } from './accounts';
import { test as baseTest } from './fixtures';
import { signInPortal, type UploadFile } from './portal';
import { API_URL } from './stack';

export interface TestHostel {
  name: string;
  /** The same in the API and in the portal. */
  path: string;
}

/** A review, a publication and an import each process the whole guide. */
export const BUILD_TIMEOUT = { timeout: 60_000 };

let sharedEditor: Promise<TestAccount> | undefined;

/** Creating an editor starts the operator CLI, so the tests of one run share an account. */
export function getEditor(): Promise<TestAccount> {
  return (sharedEditor ??= createEditor());
}

export async function callEditorApi<Result>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const headers = { ...(await getEditor()).headers, 'Content-Type': 'application/json' };
  const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok)
    throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
  return (await response.json()) as Result;
}

export async function createHostel(): Promise<TestHostel> {
  const name = `Albergue ${randomUUID().slice(0, 8)}`;
  const changes = {
    name: { gl: name },
    category: 'private_hostel',
    town: 'Monforte de Lemos',
    lat: 42.5218,
    lng: -7.514,
    phones: ['982 000 001'],
  };
  const { id } = await callEditorApi<Schemas['ResourceDraft']>('POST', '/editor/resources', {
    changes,
  });
  return { name, path: `/editor/resources/${id}` };
}

export function fetchHostel({ path }: TestHostel): Promise<Schemas['ResourceDraft']> {
  return callEditorApi('GET', path);
}

export async function updateHostel(
  hostel: TestHostel,
  update: Partial<Schemas['ResourceUpdate']>,
): Promise<void> {
  const { revision } = await fetchHostel(hostel);
  await callEditorApi('PATCH', hostel.path, { revision, changes: {}, ...update });
}

export async function publishDraft(): Promise<void> {
  const { draftSha256 } = await callEditorApi<Schemas['DraftReview']>('GET', '/editor/review');
  await callEditorApi('POST', '/editor/packages', { draftSha256 });
}

export function getSectionLink(page: Page, name: string): Locator {
  return page.getByRole('navigation', { name: 'Editor sections' }).getByRole('link', { name });
}

export function pressSave(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Save', exact: true }).click();
}

export async function saveForm(page: Page): Promise<void> {
  await pressSave(page);
  await expect(page.getByText(/^Saved\./)).toBeVisible();
}

export async function chooseFile(page: Page, buttonName: string, file: UploadFile): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(file);
}

export function buildTextFile(name: string, text: string): UploadFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** A part of the page; each `heightPx` gives a different photo. */
export async function buildPhotoFile(page: Page, heightPx: number): Promise<UploadFile> {
  const clip = { x: 0, y: 0, width: 400, height: heightPx };
  const buffer = await page.screenshot({ type: 'jpeg', clip });
  return { name: `photo-${heightPx}.jpg`, mimeType: 'image/jpeg', buffer };
}

export const test = baseTest.extend<{ hostel: TestHostel; portal: Page }>({
  // eslint-disable-next-line no-empty-pattern
  hostel: async ({}, provide) => {
    const hostel = await createHostel();
    await provide(hostel);
    await updateHostel(hostel, { isHidden: true });
  },
  /** The portal, open on the hostel's form. */
  portal: async ({ openIsolatedPage, hostel }, provide) => {
    const portal = await openIsolatedPage();
    await signInPortal(portal, await getEditor(), hostel.path);
    await provide(portal);
  },
});
