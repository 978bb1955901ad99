import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NetworkState, PositionFix } from '../native/services';

interface DeviceState {
  network: NetworkState;
  isForeground: boolean;
  lastFix: PositionFix | null;
}

const initialState: DeviceState = {
  network: { isConnected: false, isWifi: false },
  isForeground: true,
  lastFix: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setNetworkState(state, action: PayloadAction<NetworkState>) {
      Object.assign(state.network, action.payload);
    },
    setForeground(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    setLastFix(state, action: PayloadAction<PositionFix>) {
      state.lastFix = action.payload;
    },
  },
});

export const { setNetworkState, setForeground, setLastFix } = deviceSlice.actions;
