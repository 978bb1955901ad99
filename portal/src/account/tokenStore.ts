/** Keeps the tokens in localStorage, so that every tab shares one session. */
import type { Account, TokenPair, TokenStore } from '@vieiro/common/accounts/authClient';

const STORAGE_KEY = 'vieiro.session';
/** Tells the other tabs that the tokens were removed on purpose, and did not just expire. */
const SIGN_OUT_KEY = 'vieiro.signedOutAt';

export interface SessionState {
  account: Account | null;
  /** The server rejected the tokens. The account's open page stays, so that no edit is lost. */
  isExpired: boolean;
}

const listeners = new Set<() => void>();
let sessionState: SessionState = { account: readTokens()?.account ?? null, isExpired: false };

function readTokens(): TokenPair | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as TokenPair | null;
}

function setSessionState(state: SessionState): void {
  sessionState = state;
  listeners.forEach((listener) => listener());
}

export function getSessionState(): SessionState {
  return sessionState;
}

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function loadSessionState(): void {
  setSessionState({ account: readTokens()?.account ?? null, isExpired: false });
}

/** Closes the account's pages in every tab. Call it after the tokens are removed. */
export function markSignedOut(): void {
  localStorage.setItem(SIGN_OUT_KEY, String(Date.now()));
  loadSessionState();
}

export function markSessionExpired(): void {
  setSessionState({ ...sessionState, isExpired: true });
}

export const tokenStore: TokenStore = {
  read: async () => readTokens(),
  async write(tokens) {
    if (!tokens) return localStorage.removeItem(STORAGE_KEY);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    loadSessionState();
  },
};

window.addEventListener('storage', ({ key, newValue }) => {
  if (key === STORAGE_KEY && newValue === null) markSessionExpired();
  else if (key === STORAGE_KEY || key === SIGN_OUT_KEY || key === null) loadSessionState();
});
