import type { QueryClient } from '@tanstack/react-query';
import { selectLanguage } from '@vieiro/common/languages';
import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../native/services';
import { migrateDatabase } from '../offline/migrateDatabase';
import { createAppStore, startPersistence, type AppStore } from '../store/createAppStore';
import { setNetworkState } from '../store/deviceSlice';
import { createAuth, type Auth } from './account/createAuth';
import { createDataDeletion, type DataDeletion } from './account/createDataDeletion';
import { createApiClient } from './apiClient';
import { createContentUpdater, type ContentUpdater } from './content/contentUpdater';
import { createSectionLoader, type SectionLoader } from './content/sectionLoader';
import { createQueryClient } from './createQueryClient';
import { createDiarySync, type DiarySync } from './diary/createDiarySync';
import { removeLeftoverFiles } from './diary/removeLeftoverFiles';
import { createLiveUpdates, type LiveUpdates } from './live/liveUpdates';
import { createApiWeatherSource, type WeatherSource } from './weather/weatherSource';

/** The long-lived objects of one app process. */
export interface Runtime {
  services: Services;
  store: AppStore;
  i18n: I18n;
  /** Sends no token; `auth.api` does. */
  api: AxiosInstance;
  auth: Auth;
  queryClient: QueryClient;
  contentUpdater: ContentUpdater;
  sectionLoader: SectionLoader;
  liveUpdates: LiveUpdates;
  weatherSource: WeatherSource;
  diarySync: DiarySync;
  dataDeletion: DataDeletion;
  /** Migrates the database and restores the settings. Screens render once it has resolved. */
  start(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const store = createAppStore(services.settingsStorage);
  const { persistor, rehydration } = startPersistence(store);
  const i18n = createI18n(selectLanguage(services.device.preferredLanguageTags));
  const api = createApiClient(services.apiUrl, services.httpAdapter);
  const auth = createAuth(services, store);
  const queryClient = createQueryClient();
  const diarySync = createDiarySync({ services, queryClient }, auth);
  const dataDeletion = createDataDeletion({
    services,
    store,
    persistor,
    queryClient,
    auth,
    diarySync,
  });

  services.network.subscribe((state) => store.dispatch(setNetworkState(state)));
  store.subscribe(() => {
    const { lang } = store.getState().settings;
    if (lang && lang !== i18n.language) void i18n.changeLanguage(lang);
  });

  return {
    services,
    store,
    i18n,
    api,
    auth,
    queryClient,
    contentUpdater: createContentUpdater({ services, api, store, queryClient }),
    sectionLoader: createSectionLoader(services.database, api, queryClient),
    liveUpdates: createLiveUpdates(services),
    weatherSource: createApiWeatherSource(api),
    diarySync,
    dataDeletion,
    async start() {
      await Promise.all([migrateDatabase(services.database), rehydration]);
      await auth.restoreSession();
      // A failure of either must not keep the guide from opening; the next start repeats it.
      await dataDeletion.finishDeviceStep().catch(() => undefined);
      await removeLeftoverFiles(services).catch(() => undefined);
    },
  };
}
