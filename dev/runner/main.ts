/** Usage: npm run dev -- [--stand-in] [--no-metro] [--no-seed] */
import {
  createConcurrently,
  KillOnSignal,
  KillOthers,
  LogError,
  LogExit,
  Logger,
  LogOutput,
} from 'concurrently';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import {
  createStackEnvironment,
  formatUrl,
  getDevDataDirectory,
  HOST,
  loadEnvironmentFile,
  PYTHON_PATH,
  REPOSITORY_DIRECTORY,
  resolvePorts,
  WEB_CLIENTS,
  type Ports,
} from './stack';

interface StackProcess {
  name: string;
  command: string;
  port?: number;
}

const POLL_INTERVAL_MS = 300;

const { values: flags } = parseArgs({
  options: {
    'stand-in': { type: 'boolean', default: false },
    'no-metro': { type: 'boolean', default: false },
    'no-seed': { type: 'boolean', default: false },
  },
});

function exitWithError(message: string): never {
  console.error(`Error: ${message}`);
  process.exit(1);
}

function listProcesses(ports: Ports): StackProcess[] {
  const apiCli = `exec "${PYTHON_PATH}" -m dev.api`;
  const processes: StackProcess[] = [
    {
      name: 'api',
      port: ports.api,
      command: `${apiCli} ${flags['stand-in'] ? 'serve-stand-in' : 'serve'}`,
    },
    ...WEB_CLIENTS.map(({ name, directory }) => ({
      name,
      port: ports[name],
      command: `exec vite ${directory} --host ${HOST} --port ${ports[name]} --strictPort --logLevel warn`,
    })),
  ];
  if (!flags['no-metro']) {
    processes.push({
      name: 'metro',
      port: ports.metro,
      command: `cd mobile && exec react-native start --no-interactive --host ${HOST} --port ${ports.metro}`,
    });
  }
  if (process.env.REDIS_URL && !flags['stand-in']) {
    processes.push({ name: 'worker', command: `${apiCli} worker` });
  }
  return processes;
}

async function assertPortIsFree(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch(() =>
    exitWithError(`port ${port} (${name}) is in use; set DEV_PORT_BASE to use other ports`),
  );
  await once(server.close(), 'close');
}

async function waitUntilResponding(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddressesWhenReady(servers: { name: string; port: number }[]): Promise<void> {
  await Promise.all(servers.map(({ port }) => waitUntilResponding(formatUrl(port))));
  const lines = servers.map(({ name, port }) => `  ${name.padEnd(8)} ${formatUrl(port)}`);
  console.log(`\nVieiro is running. Ctrl-C stops it.\n${lines.join('\n')}\n`);
}

function prepareDatabase(): void {
  const { status } = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.api', 'prepare', flags['no-seed'] ? '--no-seed' : '--seed'],
    { stdio: 'inherit' },
  );
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * Ctrl-C already sends SIGINT to every child, and a second one makes uvicorn and Celery abort.
 * Each command starts with `exec`, so `pid` is the server and not its shell.
 */
function terminateProcess(pid: number): void {
  try {
    process.kill(pid, 'SIGTERM');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

process.chdir(REPOSITORY_DIRECTORY);
loadEnvironmentFile();
if (!existsSync(PYTHON_PATH)) {
  exitWithError("server/.venv is missing; install the server's packages as README.md describes");
}

const ports = resolvePorts('DEV_PORT_BASE');
const processes = listProcesses(ports);
const servers = processes.flatMap(({ name, port }) => (port ? [{ name, port }] : []));
await Promise.all(servers.map(({ name, port }) => assertPortIsFree(name, port)));

Object.assign(process.env, createStackEnvironment(ports, getDevDataDirectory()), {
  VITE_IS_STAND_IN_API: String(flags['stand-in']),
});
if (!flags['stand-in']) prepareDatabase();

const logger = new Logger({});
const { result } = createConcurrently(processes, {
  logger,
  outputStream: process.stdout,
  prefixColors: ['auto'],
  kill: terminateProcess,
  controllers: [
    new LogError({ logger }),
    new LogOutput({ logger }),
    new LogExit({ logger }),
    new KillOnSignal({ process }),
    new KillOthers({ logger, conditions: ['failure', 'success'], killSignal: 'SIGTERM' }),
  ],
});
void printAddressesWhenReady(servers);
await result.catch(() => {
  process.exitCode = 1;
});
