import { SessionEndedError } from '@vieiro/common/accounts/authClient';
import { getErrorCode, getErrorStatus } from '@vieiro/common/api/errors';
import axios, {
  HttpStatusCode,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

const DEFAULT_TIMEOUT_MS = 15_000;

/** `device` is any failure that is not a request's, such as a full disk. */
export type RequestFailure = 'offline' | 'timeout' | 'server' | 'refused' | 'device';

/** The request did not reach the API: there is no network, or a captive portal answered. */
class OfflineError extends Error {}

/** The API never sends HTML. A reverse proxy may, but only with a 413 or 5xx status. */
function isCaptivePortalResponse({ status, headers }: AxiosResponse): boolean {
  const isHtml = String(headers['content-type']).includes('text/html');
  return (
    status === HttpStatusCode.NetworkAuthenticationRequired ||
    (isHtml && status < 500 && status !== 413)
  );
}

function rejectCaptivePortal(response: AxiosResponse): AxiosResponse {
  if (isCaptivePortalResponse(response)) {
    throw new OfflineError(`A captive portal answered url=${response.config.url}`);
  }
  return response;
}

export function createApiClient(apiUrl: string, adapter?: AxiosAdapter): AxiosInstance {
  const api = axios.create({ baseURL: apiUrl, timeout: DEFAULT_TIMEOUT_MS, adapter });
  api.interceptors.response.use(rejectCaptivePortal, (error: unknown) => {
    if (isAxiosError(error) && error.response) rejectCaptivePortal(error.response);
    throw error;
  });
  return api;
}

export function classifyRequestFailure(error: unknown): RequestFailure {
  if (error instanceof OfflineError) return 'offline';
  if (error instanceof SessionEndedError) return 'refused';
  if (!isAxiosError(error)) return 'device';
  if (error.response) return error.response.status >= 500 ? 'server' : 'refused';
  return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
}

/** Another device has changed or deleted the row. */
export function isWriteConflict(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === HttpStatusCode.Conflict || status === HttpStatusCode.Gone;
}

/** A conflict in which the server had applied this write before the other device's. */
export function isWriteSuperseded(error: unknown): boolean {
  return getErrorCode(error) === 'superseded';
}
