import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@vieiro/common/accounts/authClient';

interface AccountState {
  /** Stays set when the session expires, so that the account's data remains readable. */
  current: Account | null;
  isSessionExpired: boolean;
}

const initialState: AccountState = { current: null, isSessionExpired: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setAccount(state, action: PayloadAction<Account | null>) {
      state.current = action.payload;
      state.isSessionExpired = false;
    },
    expireSession(state) {
      state.isSessionExpired = state.current !== null;
    },
  },
  selectors: {
    /** The account whose data the device shows. */
    selectAccount: (state) => state.current,
    /** The account as which requests can be sent. */
    selectSignedInAccount: (state) => (state.isSessionExpired ? null : state.current),
  },
});

export const { setAccount, expireSession } = accountSlice.actions;
export const { selectAccount, selectSignedInAccount } = accountSlice.selectors;
