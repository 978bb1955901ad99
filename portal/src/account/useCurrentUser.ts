import type { Account } from '@vieiro/common/accounts/authClient';
import { useSyncExternalStore } from 'react';
import { getSessionState, subscribeToSession, type SessionState } from './tokenStore';

export function useSessionState(): SessionState {
  return useSyncExternalStore(subscribeToSession, getSessionState);
}

/** Returns null when signed out, also after the session has expired. */
export function useCurrentUser(): Account | null {
  const { account, isExpired } = useSessionState();
  return isExpired ? null : account;
}
