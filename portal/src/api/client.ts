import { SessionEndedError } from '@vieiro/common/accounts/authClient';
import type { paths } from '@vieiro/common/api/schema';
import createClient from 'openapi-fetch';
import { auth } from '../account/auth';
import { ApiError, NetworkError, readApiError } from './errors';

export const API_URL = import.meta.env.VITE_API_URL.replace(/\/$/, '');

async function sendRequest(request: Request): Promise<Response> {
  try {
    return await fetch(request);
  } catch (cause) {
    if (request.signal.aborted) throw cause;
    throw new NetworkError(`No response from url=${request.url}`, { cause });
  }
}

async function sendWithToken(request: Request, accessToken: string): Promise<Response> {
  request.headers.set('Authorization', `Bearer ${accessToken}`);
  return sendRequest(request);
}

async function getAccessToken(rejectedToken?: string): Promise<string> {
  try {
    return await auth.getAccessToken(rejectedToken);
  } catch (cause) {
    if (cause instanceof SessionEndedError) throw new ApiError(401, { code: 'session_ended' });
    throw new NetworkError('The token refresh failed', { cause });
  }
}

/** A 401 triggers one token refresh and one repetition of the request. */
async function sendAuthorizedRequest(request: Request): Promise<Response> {
  const accessToken = await getAccessToken();
  const response = await sendWithToken(request.clone(), accessToken);
  if (response.status !== 401) return response;
  return sendWithToken(request, await getAccessToken(accessToken));
}

function createApi(send: typeof sendRequest): ReturnType<typeof createClient<paths>> {
  const client = createClient<paths>({ baseUrl: API_URL, fetch: send });
  client.use({
    async onResponse({ response }) {
      if (!response.ok) throw await readApiError(response);
    },
  });
  return client;
}

/** Sends the access token. Both clients reject with ApiError or NetworkError. */
export const api = createApi(sendAuthorizedRequest);
/** For the operations that need no account. */
export const publicApi = createApi(sendRequest);

/** Returns the body of a response, for example `readData(api.GET('/account'))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
