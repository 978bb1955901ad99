import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@vieiro/common/languages';
import type { DistanceUnit } from '@vieiro/common/format/createFormatter';

export type ThemeMode = 'system' | 'light' | 'dark';

export interface Settings {
  /** Null until the first-run picker stores a choice. */
  lang: Language | null;
  themeMode: ThemeMode;
  distanceUnit: DistanceUnit;
  /** True once the first download has finished or was skipped. */
  isOnboarded: boolean;
  offersAlerts: boolean;
  lastVersionSeen: string | null;
  /** The towns last chosen on the Weather screen, newest first. */
  weatherTowns: string[];
}

const initialState: Settings = {
  lang: null,
  themeMode: 'system',
  distanceUnit: 'km',
  isOnboarded: false,
  offersAlerts: false,
  lastVersionSeen: null,
  weatherTowns: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
