import {
  createAuthClient,
  type AuthClient,
  type TokenPair,
  type TokenStore,
} from '@vieiro/common/accounts/authClient';
import type { KeyValueStorage, Services } from '../../native/services';
import { renewDeviceId } from '../../offline/deviceRevision';
import { expireSession, selectAccount, setAccount } from '../../store/accountSlice';
import type { AppStore } from '../../store/createAppStore';
import { createApiClient } from '../apiClient';

const TOKENS_KEY = 'tokens';

export interface Auth extends AuthClient {
  /** Reconciles the keychain with the rehydrated store. */
  restoreSession(): Promise<void>;
}

/** Reads the keychain once, because each read decrypts. */
function createKeychainTokenStore(secureStorage: KeyValueStorage): TokenStore {
  let cachedTokens: TokenPair | null | undefined;
  return {
    async read() {
      if (cachedTokens !== undefined) return cachedTokens;
      const json = await secureStorage.getItem(TOKENS_KEY);
      // A write during the read wins.
      if (cachedTokens === undefined) cachedTokens = json ? (JSON.parse(json) as TokenPair) : null;
      return cachedTokens;
    },
    async write(tokens) {
      cachedTokens = tokens;
      if (tokens) await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
      else await secureStorage.removeItem(TOKENS_KEY);
    },
  };
}

/** Keeps the tokens in the keychain and the account in the store. */
export function createAuth(services: Services, store: AppStore): Auth {
  const tokenStore = createKeychainTokenStore(services.secureStorage);
  const client = createAuthClient({
    createApi: () => createApiClient(services.apiUrl, services.httpAdapter),
    tokenStore,
    getTimeMs: () => services.clock.getTimeMs(),
    onSessionEnded: ({ isAccountDeleted }) => store.dispatch(expireSession({ isAccountDeleted })),
  });

  return {
    ...client,
    async startSession(tokens) {
      // A transfer to a new phone copies the id but not the tokens. With one id on two phones,
      // the server would take the edits of one for repeated requests of the other.
      await renewDeviceId(services.database);
      await client.startSession(tokens);
      store.dispatch(setAccount(tokens.account));
    },
    async endSession() {
      await client.endSession();
      store.dispatch(setAccount(null));
    },
    async restoreSession() {
      const account = selectAccount(store.getState());
      // An unreadable keychain must not stop the offline guide from starting.
      const tokens = await tokenStore.read().catch(() => null);
      if (tokens?.account.id === account?.id) return;
      // The iOS keychain outlives the app, so a new install can find an earlier one's tokens.
      store.dispatch(expireSession());
      await tokenStore.write(null).catch(() => undefined);
    },
  };
}
