/** The addresses and settings that `npm run dev` and the browser tests share. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PYTHON_PATH = path.join(REPOSITORY_DIRECTORY, 'server/.venv/bin/python');
export const HOST = '127.0.0.1';

const DEFAULT_PORTS = { api: 8000, preview: 5173, portal: 5174, metro: 8081 };

export type Ports = typeof DEFAULT_PORTS;

/** Vite projects, by the name of their port. */
export const WEB_CLIENTS: { name: keyof Ports; directory: string }[] = [
  { name: 'preview', directory: 'dev/preview' },
  { name: 'portal', directory: 'portal' },
];

/** The environment wins over the file. An empty variable counts as unset, as on the server. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(REPOSITORY_DIRECTORY, '.env');
  if (!existsSync(filePath)) return;
  for (const [name, value] of Object.entries(parseEnv(readFileSync(filePath, 'utf8')))) {
    process.env[name] ||= value;
  }
}

function readPort(variableName: string): number | null {
  const text = process.env[variableName];
  if (!text) return null;
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName}=${text} is not a port number`);
  }
  return port;
}

export function getConsecutivePorts(firstPort: number): Ports {
  return { api: firstPort, preview: firstPort + 1, portal: firstPort + 2, metro: firstPort + 3 };
}

/** Returns consecutive ports from the number in `variableName`, or `defaults` if it is not set. */
export function resolvePorts(variableName: string, defaults = DEFAULT_PORTS): Ports {
  const firstPort = readPort(variableName);
  return firstPort === null ? defaults : getConsecutivePorts(firstPort);
}

export function formatUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

export function getDevDataDirectory(): string {
  return path.resolve(REPOSITORY_DIRECTORY, process.env.DATA_DIRECTORY || '.data');
}

/** Returns the variables that point the server and the clients at each other. */
export function createStackEnvironment(
  ports: Ports,
  dataDirectory: string,
): Record<string, string> {
  const origins = [ports.preview, ports.portal].flatMap((port) => [
    formatUrl(port),
    `http://localhost:${port}`,
  ]);
  return {
    API_PORT: String(ports.api),
    CORS_ORIGINS: origins.join(','),
    DATA_DIRECTORY: dataDirectory,
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    VITE_API_URL: formatUrl(ports.api),
    VITE_PORTAL_URL: formatUrl(ports.portal),
    PYTHONUNBUFFERED: '1',
  };
}
