import type { Unsubscribe } from '../services';

type PressListener = (notificationId: string) => void;

export interface PressDispatcher {
  dispatch(notificationId: string): void;
  /** Allows another press, for a notification that is displayed again under the same id. */
  reset(notificationId: string): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/**
 * Delivers each notification press exactly once. The press that launches the app can arrive both
 * as an event and as the initial notification, and before any listener has subscribed.
 */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<PressListener>();
  const dispatchedIds = new Set<string>();
  let pendingId: string | null = null;

  return {
    dispatch(notificationId) {
      if (dispatchedIds.has(notificationId)) return;
      dispatchedIds.add(notificationId);
      if (listeners.size === 0) pendingId = notificationId;
      listeners.forEach((listener) => listener(notificationId));
    },

    reset(notificationId) {
      dispatchedIds.delete(notificationId);
    },

    subscribe(listener) {
      listeners.add(listener);
      if (pendingId !== null) listener(pendingId);
      pendingId = null;
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
