/** The servers under test: a temporary stack, or a running `npm run dev` with E2E_USE_DEV_STACK=1. */
import type { PlaywrightTestConfig } from '@playwright/test';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  createStackEnvironment,
  formatUrl,
  getConsecutivePorts,
  getDevDataDirectory,
  HOST,
  loadEnvironmentFile,
  PYTHON_PATH,
  REPOSITORY_DIRECTORY,
  resolvePorts,
  WEB_CLIENTS,
} from '../../dev/runner/stack';

const DEFAULT_PORT_BASE = 8100;
const START_TIMEOUT_MS = 600_000;
const SHUTDOWN = { signal: 'SIGTERM', timeout: 20_000 } as const;

loadEnvironmentFile();

const isDevStack = process.env.E2E_USE_DEV_STACK === '1';
const isMainProcess = !process.env.E2E_RUN_ID;
// Worker processes load this module again and inherit the variable.
const runId = (process.env.E2E_RUN_ID ??= randomBytes(6).toString('hex'));
const temporaryDirectory = path.join(tmpdir(), `vieiro-e2e-${runId}`);
const ports = isDevStack
  ? resolvePorts('DEV_PORT_BASE')
  : resolvePorts('E2E_PORT_BASE', getConsecutivePorts(DEFAULT_PORT_BASE));
const environment = createStackEnvironment(
  ports,
  isDevStack ? getDevDataDirectory() : temporaryDirectory,
);

if (isMainProcess) {
  process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
}

export const API_URL = formatUrl(ports.api);
export const PREVIEW_URL = formatUrl(ports.preview);
export const PORTAL_URL = formatUrl(ports.portal);
export const HAS_OPEN_DATA = Boolean(process.env.OPEN_DATA_DIR);

export function listWebServers(): PlaywrightTestConfig['webServer'] {
  if (isDevStack) return [];
  const sharedOptions = {
    cwd: REPOSITORY_DIRECTORY,
    env: environment,
    timeout: START_TIMEOUT_MS,
    gracefulShutdown: SHUTDOWN,
  };
  const clients = WEB_CLIENTS.map(({ name, directory }) => {
    const options = `${directory} --outDir "${path.join(temporaryDirectory, name)}" --logLevel error`;
    return {
      ...sharedOptions,
      name,
      command: `npx vite build ${options} && npx vite preview ${options} --host ${HOST} --port ${ports[name]} --strictPort`,
      url: formatUrl(ports[name]),
    };
  });
  const command = `exec "${PYTHON_PATH}" -m dev.api serve-temporary ${runId}`;
  return [{ ...sharedOptions, name: 'api', command, url: `${API_URL}/health` }, ...clients];
}

/** Runs the operator CLI on the database under test and returns its output. */
export async function runOperatorCli(...args: string[]): Promise<string> {
  const env: NodeJS.ProcessEnv = { ...process.env, ...environment };
  if (!isDevStack) {
    const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///vieiro');
    databaseUrl.pathname = `/vieiro_temporary_${runId}`;
    env.DATABASE_URL = databaseUrl.href;
  }
  const cliPath = path.join(path.dirname(PYTHON_PATH), 'vieiro');
  const { stdout } = await promisify(execFile)(cliPath, args, { env });
  return stdout;
}
