import type { Services, Socket, Unsubscribe } from '../../native/services';
import { computeBackoffMs } from './backoff';

export type LiveTopic = 'content' | 'events' | 'offers' | 'personal_routes';

/** The server sends a message at least every 25 s; a longer silence means a dead connection. */
const IDLE_TIMEOUT_MS = 60_000;

export interface LiveUpdates {
  /** Calls `listener` when `topic` changes on the server, and after each connection. */
  subscribe(topic: LiveTopic, listener: () => void): Unsubscribe;
  /** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
  connect(getAccessToken: () => Promise<string | null>): Unsubscribe;
}

export function createLiveUpdates({
  apiUrl,
  openSocket = (url) => new WebSocket(url) as Socket,
}: Pick<Services, 'apiUrl' | 'openSocket'>): LiveUpdates {
  const subscriptions = new Set<{ topic: LiveTopic; listener: () => void }>();

  function dispatchHint(message: string): void {
    const { topics } = JSON.parse(message) as { topics: string[] };
    subscriptions.forEach(({ topic, listener }) => topics.includes(topic) && listener());
  }

  function connect(getAccessToken: () => Promise<string | null>): Unsubscribe {
    let socket: Socket | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function closeSocket(): void {
      clearTimeout(timer);
      if (!socket) return;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }

    function scheduleReconnection(): void {
      closeSocket();
      failureCount += 1;
      timer = setTimeout(openConnection, computeBackoffMs(failureCount));
    }

    function restartIdleTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
    }

    function openConnection(): void {
      const openedSocket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
      socket = openedSocket;
      // The token goes in the first message, because proxies and servers log URLs.
      openedSocket.onopen = () => {
        getAccessToken().then(
          (accessToken) => socket === openedSocket && socket.send(JSON.stringify({ accessToken })),
          () => socket === openedSocket && scheduleReconnection(),
        );
      };
      openedSocket.onmessage = ({ data }) => {
        failureCount = 0;
        restartIdleTimer();
        dispatchHint(String(data));
      };
      openedSocket.onclose = scheduleReconnection;
      restartIdleTimer();
    }

    openConnection();
    return closeSocket;
  }

  return {
    connect,
    subscribe(topic, listener) {
      const subscription = { topic, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
  };
}
