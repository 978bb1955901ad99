import { createAuthClient } from '@vieiro/common/accounts/authClient';
import axios from 'axios';
import { queryClient } from '../api/queryClient';
import {
  getSessionState,
  markSessionExpired,
  markSignedOut,
  subscribeToSession,
  tokenStore,
} from './tokenStore';

const REFRESH_TIMEOUT_MS = 15_000;

export const auth = createAuthClient({
  createApi: () =>
    axios.create({ baseURL: import.meta.env.VITE_API_URL, timeout: REFRESH_TIMEOUT_MS }),
  tokenStore,
  getTimeMs: Date.now,
  onSessionEnded: (error) => (error.isAccountDeleted ? markSignedOut() : markSessionExpired()),
});

export async function signOut(): Promise<void> {
  await auth.endSession();
  markSignedOut();
}

let cachedAccountId = getSessionState().account?.id;

// The published guide is the only cached data that does not belong to an account.
subscribeToSession(() => {
  const accountId = getSessionState().account?.id;
  if (accountId === cachedAccountId) return;
  cachedAccountId = accountId;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'content' });
});
