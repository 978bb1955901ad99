import {
  combineSlices,
  configureStore,
  createAction,
  type EnhancedStore,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  PURGE,
  REHYDRATE,
  type Persistor,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { KeyValueStorage } from '../native/services';
import { accountSlice } from './accountSlice';
import { contentUpdateSlice } from './contentUpdateSlice';
import { deviceSlice } from './deviceSlice';
import { settingsSlice } from './settingsSlice';
import { walkSlice } from './walkSlice';

const combinedReducer = combineSlices(
  accountSlice,
  contentUpdateSlice,
  deviceSlice,
  settingsSlice,
  walkSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = EnhancedStore<RootState>;

const PERSISTED_SLICES: (keyof RootState)[] = ['account', 'settings', 'walk'];

/** Returns every slice to its initial state, except what describes the device and the guide. */
export const resetUserState = createAction('resetUserState');

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !resetUserState.match(action)) return combinedReducer(state, action);
  const { contentUpdate, device, settings } = state;
  const { lang, isOnboarded } = settings;
  return combinedReducer(
    {
      contentUpdate,
      device: { ...device, lastFix: null },
      settings: { ...settingsSlice.getInitialState(), lang, isOnboarded },
    },
    action,
  );
}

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
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, PURGE, REHYDRATE] },
      }),
  });
}

export function startPersistence(store: AppStore): {
  persistor: Persistor;
  rehydration: Promise<void>;
} {
  const persistor = persistStore(store);
  const rehydration = new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
  return { persistor, rehydration };
}
