import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Returning undefined passes the request on to the handler that was added before. */
export type FakeHandler = (
  request: InternalAxiosRequestConfig,
) => FakeResponse | undefined | Promise<FakeResponse | undefined>;

export const CAPTIVE_PORTAL_RESPONSE = {
  data: '<html>Log in</html>',
  headers: { 'content-type': 'text/html' },
};

export function throwNetworkError(): never {
  throw new AxiosError('Network Error', 'ERR_NETWORK');
}

/** An axios transport. The newest handler answers first; an unanswered request is a 404. */
export function createFakeHttp() {
  const handlers: FakeHandler[] = [];
  const requests: InternalAxiosRequestConfig[] = [];

  async function findResponse(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    for (const handler of [...handlers].reverse()) {
      const response = await handler(config);
      if (response) return response;
    }
    return { status: 404, data: { code: 'not_found', detail: 'No fake handler' } };
  }

  const adapter: AxiosAdapter = async (config) => {
    requests.push(config);
    const { status = 200, data, headers = {} } = await findResponse(config);
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
  };

  /** Returns a function that removes the handler. */
  function addHandler(handler: FakeHandler) {
    handlers.push(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }

  return { adapter, requests, addHandler };
}

export type FakeHttp = ReturnType<typeof createFakeHttp>;
