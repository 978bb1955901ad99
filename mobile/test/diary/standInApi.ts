/** Runs the real routers, on in-memory SQLite, for the tests of one file. */
import type { InternalAxiosRequestConfig } from 'axios';
import axios from 'axios';
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FakeResponse } from '../support/fakeHttp';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
const START_TIMEOUT_MS = 180_000;
export const PASSWORD = 'ultreia-et-suseia';

let apiUrl = '';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function pollUntilOk(urlPath: string, isWaiting = () => true): Promise<Response> {
  while (isWaiting()) {
    const response = await fetch(apiUrl + urlPath).catch(() => null);
    if (response?.ok) return response;
    await sleep(50);
  }
  throw new Error(`The stand-in API exited before it answered path=${urlPath}`);
}

export function registerStandInApi(): void {
  let apiProcess: ChildProcess;
  beforeAll(async () => {
    const port = await findFreePort();
    apiUrl = `http://127.0.0.1:${port}`;
    apiProcess = spawn('server/.venv/bin/python', ['-m', 'dev.api', 'serve-stand-in'], {
      cwd: REPOSITORY_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        API_HOST: '127.0.0.1',
        API_PORT: String(port),
        SECRET_KEY: randomBytes(32).toString('hex'),
        OPEN_DATA_DIR: '',
      },
    });
    await pollUntilOk('/health', () => apiProcess.exitCode === null);
  }, START_TIMEOUT_MS);
  afterAll(async () => {
    if (apiProcess.kill()) await once(apiProcess, 'exit');
  });
}

export async function forwardRequest(request: InternalAxiosRequestConfig): Promise<FakeResponse> {
  const headers = new Headers(request.headers.toJSON(true) as Record<string, string>);
  // fetch adds the multipart boundary.
  if (request.data instanceof FormData) headers.delete('Content-Type');
  const response = await fetch(axios.getUri({ ...request, baseURL: apiUrl }), {
    method: request.method?.toUpperCase(),
    headers,
    body: request.data,
  });
  const data = await (request.responseType === 'arraybuffer' && response.ok
    ? response.arrayBuffer()
    : response.text());
  return { status: response.status, data };
}

function postJson(urlPath: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(apiUrl + urlPath, { method: 'POST', headers, body: JSON.stringify(body) });
}

export async function createAccount() {
  const email = `pilgrim-${randomBytes(4).toString('hex')}@example.com`;
  await postJson('/auth/register', { email });
  const mail = await (await pollUntilOk(`/dev/mail?recipient=${email}`)).json();
  const code = /\d{6}/.exec(mail.subject)?.[0];
  const tokens = await (await postJson('/auth/verify', { email, code, password: PASSWORD })).json();

  const sendRequest = (urlPath: string, method = 'GET') =>
    fetch(apiUrl + urlPath, { method, headers: { Authorization: `Bearer ${tokens.accessToken}` } });
  const listEntries = async () => (await (await sendRequest('/diary')).json()).entries;
  return {
    email,
    sendRequest,
    listEntries,
    listTexts: async () => (await listEntries()).map(({ text }) => text).sort(),
  };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;
