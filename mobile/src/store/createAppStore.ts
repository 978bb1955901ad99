import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, PURGE, REHYDRATE } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { KeyValueStorage } from '../native/services';
import { accountSlice } from './accountSlice';
import { contentUpdateSlice } from './contentUpdateSlice';
import { deviceSlice } from './deviceSlice';
import { settingsSlice } from './settingsSlice';
import { walkSlice } from './walkSlice';

const rootReducer = combineSlices(
  accountSlice,
  contentUpdateSlice,
  deviceSlice,
  settingsSlice,
  walkSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

const PERSISTED_SLICES: (keyof RootState)[] = ['account', 'settings', 'walk'];

export function createAppStore(storage: KeyValueStorage): AppStore {
  const persistConfig = {
    key: 'vieiro',
    storage,
    whitelist: PERSISTED_SLICES,
    // A field that a later release adds keeps its default.
    stateReconciler: autoMergeLevel2,
    // With a timeout, slow storage would be overwritten by the defaults.
    timeout: 0,
  };
  return configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [PERSIST, PURGE, REHYDRATE] } }),
  });
}
