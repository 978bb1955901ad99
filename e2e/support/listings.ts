/** Posts offers, events and releases as the development editor. */
import { expect, request, type APIRequestContext } from '@playwright/test';
import type { Schemas } from '@vieiro/common/api/types';
import { addDays, toMadridTime } from '@vieiro/common/time/madrid';
import { randomUUID } from 'node:crypto';
import accounts from '../../dev/accounts.json' with { type: 'json' };
import { API_URL } from './stack';

let editorApi: APIRequestContext | undefined;

async function signInAsEditor(): Promise<APIRequestContext> {
  const { email, password } = accounts.find(({ role }) => role === 'editor')!;
  const anonymousApi = await request.newContext({ baseURL: API_URL });
  const response = await anonymousApi.post('/auth/login', { data: { email, password } });
  const { accessToken } = (await response.json()) as Schemas['TokenPair'];
  const extraHTTPHeaders = { Authorization: `Bearer ${accessToken}` };
  return request.newContext({ baseURL: API_URL, extraHTTPHeaders });
}

export async function callEditorApi<Result>(
  method: string,
  path: string,
  data?: object,
): Promise<Result> {
  editorApi ??= await signInAsEditor();
  const response = await editorApi.fetch(`/editor${path}`, { method, data });
  await expect(response).toBeOK();
  return (await response.json()) as Result;
}

export function createUniqueText(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** The Madrid date `dayCount` days from today. */
export function getRelativeDate(dayCount: number): string {
  return addDays(toMadridTime(Date.now()).date, dayCount);
}

export async function postOffer(resourceId: string, validTo = getRelativeDate(3)) {
  const title = createUniqueText('Free coffee');
  const { id } = await callEditorApi<{ id: string }>('POST', '/offers', {
    resourceId,
    title: { es: title },
    text: {},
    validFrom: getRelativeDate(-5),
    validTo,
  });
  return { id, title };
}
