import { DEFAULT_SWITCHES, SWITCHES_STORAGE_KEY, type LogEntry, type Switches } from './control';

export interface SharedState<State> {
  get: () => State;
  update: (changes: Partial<State>) => void;
  subscribe: (listener: () => void) => () => void;
}

/** State in localStorage, so it survives reloads and reaches both the panel and the phone. */
function createSharedState<State>(storageKey: string, defaults: State): SharedState<State> {
  const listeners = new Set<() => void>();

  function readState(): State {
    const storedState = JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>;
    return { ...defaults, ...storedState };
  }

  let state = readState();

  function refreshState(): void {
    state = readState();
    listeners.forEach((listener) => listener());
  }

  window.addEventListener('storage', (event) => {
    if (event.key === storageKey) refreshState();
  });

  return {
    get: () => state,
    update(changes) {
      localStorage.setItem(storageKey, JSON.stringify({ ...state, ...changes }));
      refreshState();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const MAX_LOG_ENTRY_COUNT = 100;

export const switches = createSharedState(SWITCHES_STORAGE_KEY, DEFAULT_SWITCHES);
export const log = createSharedState<{ entries: LogEntry[] }>('preview:log', { entries: [] });

export function appendLogEntry(entry: LogEntry): void {
  log.update({ entries: [...log.get().entries, entry].slice(-MAX_LOG_ENTRY_COUNT) });
}

/** Calls `listener` when the value that `select` returns changes. */
export function subscribeToSwitch(select: (state: Switches) => unknown, listener: () => void) {
  let previousJson = JSON.stringify(select(switches.get()));
  return switches.subscribe(() => {
    const json = JSON.stringify(select(switches.get()));
    if (json !== previousJson) {
      previousJson = json;
      listener();
    }
  });
}

export function getSimulatedTimeMs(): number {
  return Date.now() + switches.get().clockOffsetMs;
}

export function isOffline(): boolean {
  return switches.get().network === 'offline';
}
