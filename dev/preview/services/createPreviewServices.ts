import type { Services } from '../../../mobile/src/native/services';
import type { LogEntry } from '../control';
import { getSafeAreaMetrics } from '../phone/safeArea';
import { appendLogEntry, getSimulatedTimeMs, switches } from '../sharedState';
import { API_URL, PORTAL_URL } from '../urls';
import { addDatabaseFaults } from './databaseFaults';
import { clearImageCaches, ImageView } from './ImageView';
import { notifications } from './notifications';
import { openPersistentFileStore, secureStorage, settingsStorage } from './persistence';
import { openPersistentDatabase } from './persistentDatabase';
import { photoPicker } from './photoPicker';
import { location, network, permissions } from './sensors';

function openHandlerApp(entry: LogEntry): void {
  if (!switches.get().hasHandlerApps) throw new Error(`No app handles kind=${entry.kind}`);
  appendLogEntry(entry);
}

export async function createPreviewServices(): Promise<Services> {
  const [database, files] = await Promise.all([
    openPersistentDatabase(),
    openPersistentFileStore(),
  ]);
  const { platform, appVersion, deviceLanguageTag } = switches.get();
  return {
    apiUrl: API_URL,
    portalUrl: PORTAL_URL,
    database: addDatabaseFaults(database),
    files,
    settingsStorage,
    secureStorage,
    location,
    permissions,
    network,
    photoPicker,
    ImageView,
    clearImageCaches,
    notifications,
    OnlineMap: null,
    device: { platform, appVersion, preferredLanguageTags: [deviceLanguageTag] },
    links: { openUrl: async (url) => openHandlerApp({ kind: 'link', url }) },
    share: {
      shareText: async (text) => openHandlerApp({ kind: 'sharedText', text }),
      shareFile: async (path, mimeType) =>
        openHandlerApp({ kind: 'sharedFile', path, mimeType, uri: await files.resolveUri(path) }),
    },
    clock: { getTimeMs: getSimulatedTimeMs },
    safeAreaMetrics: getSafeAreaMetrics(),
  };
}
