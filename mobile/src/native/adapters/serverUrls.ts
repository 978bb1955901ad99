import type { Services } from '../services';

export type ServerUrls = Pick<Services, 'apiUrl' | 'portalUrl'>;

/** The variables of mobile/.env. */
export type BuildVariables = Record<string, string | undefined>;

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** The Android emulator reaches its host's loopback interface at 10.0.2.2. */
const DEVELOPMENT_HOSTS = { android: '10.0.2.2', ios: 'localhost' };

function normalizeUrl(url = ''): string {
  return url.trim().replace(/\/+$/, '');
}

function requireHttpsUrl(variables: BuildVariables, name: string): string {
  const url = normalizeUrl(variables[name]);
  if (!HTTPS_URL_PATTERN.test(url)) {
    throw new Error(`${name}="${url}" is not an https:// URL, which a release build requires`);
  }
  return url;
}

/** Throws if API_URL or PORTAL_URL is missing or not HTTPS. */
export function resolveReleaseUrls(variables: BuildVariables): ServerUrls {
  return {
    apiUrl: requireHttpsUrl(variables, 'API_URL'),
    portalUrl: requireHttpsUrl(variables, 'PORTAL_URL'),
  };
}

/** A missing variable defaults to the server that `npm run dev` starts. */
export function resolveDebugUrls(
  variables: BuildVariables,
  platform: keyof typeof DEVELOPMENT_HOSTS,
): ServerUrls {
  const host = DEVELOPMENT_HOSTS[platform];
  return {
    apiUrl: normalizeUrl(variables.API_URL) || `http://${host}:8000`,
    portalUrl: normalizeUrl(variables.PORTAL_URL) || `http://${host}:5174`,
  };
}
