/** Attaches and refreshes bearer tokens, wherever they are stored. */
import { HttpStatusCode, isAxiosError, type AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { getErrorCode, getErrorStatus } from '../api/errors';
import type { Schemas } from '../api/types';

export type TokenPair = Schemas['TokenPair'];
export type Account = Schemas['Account'];

const EXPIRY_MARGIN_MS = 30_000;

export interface TokenStore {
  read(): Promise<TokenPair | null>;
  write(tokens: TokenPair | null): Promise<void>;
}

/** The user must sign in again. */
export class SessionEndedError extends Error {
  readonly isAccountDeleted: boolean;

  constructor(reason: string) {
    super(`The session has ended: reason=${reason}`);
    this.isAccountDeleted = reason === 'account_deleted';
  }
}

export interface AuthClientOptions {
  /** Returns a new client of the API that sends no token. */
  createApi(): AxiosInstance;
  tokenStore: TokenStore;
  getTimeMs(): number;
  /** Called when the server has rejected the stored tokens, which are then removed. */
  onSessionEnded(error: SessionEndedError): void;
}

export interface AuthClient {
  /** Sends the stored token. Rejects with SessionEndedError if the user must sign in. */
  api: AxiosInstance;
  /** Like `api`, but never sends the token of another account that signs in meanwhile. */
  createAccountApi(accountId: string): AxiosInstance;
  /** Refreshes first if the token has expired, or if it equals `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
  startSession(tokens: TokenPair): Promise<void>;
  /** Removes the tokens. Revoking them is best effort, so this works offline. */
  endSession(): Promise<void>;
}

export function createAuthClient(options: AuthClientOptions): AuthClient {
  const { tokenStore } = options;
  const publicApi = options.createApi();
  let pendingRefresh: Promise<void> | null = null;
  /** A token that looks expired on arrival shows a wrong device clock; only a 401 expires it. */
  let skewedAccessToken: string | null = null;

  function isExpired(accessToken: string): boolean {
    const expiryMs = (jwtDecode(accessToken).exp ?? 0) * 1000;
    return accessToken !== skewedAccessToken && expiryMs - EXPIRY_MARGIN_MS <= options.getTimeMs();
  }

  async function storeTokens(tokens: TokenPair): Promise<void> {
    if (isExpired(tokens.accessToken)) skewedAccessToken = tokens.accessToken;
    await tokenStore.write(tokens);
  }

  async function readTokens(accountId?: string): Promise<TokenPair> {
    const tokens = await tokenStore.read();
    if (tokens && (!accountId || tokens.account.id === accountId)) return tokens;
    throw new SessionEndedError('signed_out');
  }

  /** False after a sign-out, a sign-in or another tab's refresh. */
  async function isStored({ refreshToken }: TokenPair): Promise<boolean> {
    return (await tokenStore.read())?.refreshToken === refreshToken;
  }

  async function discardTokens(tokens: TokenPair, rejection: unknown): Promise<never> {
    const error = new SessionEndedError(getErrorCode(rejection) ?? 'unauthorized');
    if (await isStored(tokens)) {
      await tokenStore.write(null);
      options.onSessionEnded(error);
    }
    throw error;
  }

  /** Only a 401 ends the session. After any other failure the tokens stay. */
  async function refreshTokens(tokens: TokenPair): Promise<void> {
    try {
      const { data } = await publicApi.post<TokenPair>('/auth/refresh', {
        refreshToken: tokens.refreshToken,
      });
      if (await isStored(tokens)) await storeTokens(data);
    } catch (error) {
      if (getErrorStatus(error) === HttpStatusCode.Unauthorized) await discardTokens(tokens, error);
      throw error;
    }
  }

  async function getValidTokens(accountId?: string, rejectedToken?: string): Promise<TokenPair> {
    const tokens = await readTokens(accountId);
    if (tokens.accessToken !== rejectedToken && !isExpired(tokens.accessToken)) return tokens;
    pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
    await pendingRefresh;
    return readTokens(tokens.account.id);
  }

  function createAccountApi(accountId?: string): AxiosInstance {
    const api = options.createApi();
    api.interceptors.request.use(async (config) => {
      config.headers.setAuthorization(`Bearer ${(await getValidTokens(accountId)).accessToken}`);
      return config;
    });
    api.interceptors.response.use(undefined, async (error: unknown) => {
      const isRejected = getErrorStatus(error) === HttpStatusCode.Unauthorized;
      const config = isRejected && isAxiosError(error) && error.config;
      if (!config) throw error;
      const rejectedToken = String(config.headers.Authorization).replace('Bearer ', '');
      const tokens = await getValidTokens(jwtDecode(rejectedToken).sub, rejectedToken);
      config.headers.setAuthorization(`Bearer ${tokens.accessToken}`);
      return publicApi.request(config).catch((retryError: unknown) => {
        if (getErrorStatus(retryError) !== HttpStatusCode.Unauthorized) throw retryError;
        return discardTokens(tokens, retryError);
      });
    });
    return api;
  }

  return {
    api: createAccountApi(),
    createAccountApi,
    getAccessToken: async (rejectedToken) =>
      (await getValidTokens(undefined, rejectedToken)).accessToken,
    startSession: storeTokens,
    async endSession() {
      const tokens = await tokenStore.read();
      await tokenStore.write(null);
      if (!tokens) return;
      publicApi.post('/auth/logout', { refreshToken: tokens.refreshToken }).catch(() => undefined);
    },
  };
}
