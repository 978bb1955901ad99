import { isOffline, subscribeToSwitch } from '../sharedState';

/** A request for an unregistered blob fails with a network error and never leaves the browser. */
const UNREACHABLE_URL = 'blob:offline';

export function resolveRequestUrl(url: string): string {
  return isOffline() && url.startsWith('http') ? UNREACHABLE_URL : url;
}

/**
 * Makes the offline switch fail new and in-flight HTTP and WebSocket traffic of this window.
 * The browser's own offline mode would also cut off the preview's files and hot reloading.
 */
export function interceptTraffic(): void {
  const activeRequests = new Set<XMLHttpRequest>();
  const activeSockets = new Set<WebSocket>();

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, resolveRequestUrl(String(url)));
      activeRequests.add(this);
      this.addEventListener('loadend', () => activeRequests.delete(this));
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      activeSockets.add(this);
      this.addEventListener('close', () => activeSockets.delete(this));
      // Closing during the handshake fails the connection with `error` and code 1006.
      if (isOffline()) this.close();
    }
  };

  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    return fetchOnline(resolveRequestUrl(url) === url ? input : UNREACHABLE_URL, init);
  };

  subscribeToSwitch(isOffline, () => {
    if (!isOffline()) return;
    activeRequests.forEach((request) => {
      request.dispatchEvent(new ProgressEvent('error'));
      request.abort();
    });
    activeSockets.forEach((socket) => socket.close());
  });
}
