import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@vieiro/common/accounts/authClient';

interface AccountState {
  /** Stays set when the session expires, so that the account's data remains readable. */
  current: Account | null;
  isSessionExpired: boolean;
  /** The session ended because the account no longer exists on the server. */
  isAccountDeleted: boolean;
}

const initialState: AccountState = {
  current: null,
  isSessionExpired: false,
  isAccountDeleted: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setAccount: (_, action: PayloadAction<Account | null>) => ({
      ...initialState,
      current: action.payload,
    }),
    expireSession(state, action: PayloadAction<{ isAccountDeleted: boolean } | undefined>) {
      if (!state.current) return;
      state.isSessionExpired = true;
      state.isAccountDeleted ||= action.payload?.isAccountDeleted ?? false;
    },
  },
  selectors: {
    /** The account whose data the device shows. */
    selectAccount: (state) => state.current,
    /** The account as which requests can be sent. */
    selectSignedInAccount: (state) => (state.isSessionExpired ? null : state.current),
    selectIsAccountDeleted: (state) => state.isAccountDeleted,
  },
});

export const { setAccount, expireSession } = accountSlice.actions;
export const { selectAccount, selectSignedInAccount, selectIsAccountDeleted } =
  accountSlice.selectors;
