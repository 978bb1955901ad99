import type { QueryClient } from '@tanstack/react-query';
import type { ContentVersion } from '@vieiro/common/api/types';
import type { AxiosInstance } from 'axios';
import type { Services } from '../../native/services';
import { getInstalledPackage, installPackage } from '../../offline/contentPackage';
import { reportContentUpdate, type ContentUpdateState } from '../../store/contentUpdateSlice';
import type { AppStore } from '../../store/createAppStore';
import { assertSupportedSchema, classifyContentFailure } from './contentErrors';
import { DOWNLOAD_DIRECTORY, downloadPackage, PackageSupersededError } from './packageDownload';

/** The first element of the key of every query that reads content tables. */
export const CONTENT_QUERY_KEY = 'content';

export interface ContentUpdater {
  /**
   * Installs the server's package if it is newer, and reports progress and failure to the store.
   * Concurrent calls share one run. Never rejects.
   */
  update(): Promise<void>;
  /** Stops the running download and keeps the bytes received. */
  cancel(): void;
}

interface Dependencies {
  services: Pick<Services, 'database' | 'files'>;
  api: AxiosInstance;
  store: AppStore;
  queryClient: QueryClient;
}

export async function fetchContentVersion(
  api: AxiosInstance,
  signal?: AbortSignal,
): Promise<ContentVersion> {
  return (await api.get<ContentVersion>('/content/version', { signal })).data;
}

export function createContentUpdater({
  services: { database, files },
  api,
  store,
  queryClient,
}: Dependencies): ContentUpdater {
  let running: { promise: Promise<void>; controller: AbortController } | null = null;

  function reportState(state: Partial<ContentUpdateState>): void {
    store.dispatch(reportContentUpdate(state));
  }

  async function installLatestPackage(signal: AbortSignal): Promise<void> {
    const latest = await fetchContentVersion(api, signal);
    const installed = await getInstalledPackage(database);
    // A server that was restored from a backup uses version numbers again.
    const isLatestInstalled =
      installed !== null &&
      installed.version >= latest.version &&
      Date.parse(installed.publishedAt) >= Date.parse(latest.publishedAt);
    if (isLatestInstalled) return;
    assertSupportedSchema(latest);

    reportState({ phase: 'downloading', totalBytes: latest.sizeBytes });
    const content = await downloadPackage(latest, {
      api,
      files,
      signal,
      onProgress: (receivedBytes) => reportState({ receivedBytes }),
    });
    reportState({ phase: 'installing' });
    const { lang } = store.getState().settings;
    await installPackage(database, content, { sizeBytes: latest.sizeBytes, lang });
    await queryClient.invalidateQueries({ queryKey: [CONTENT_QUERY_KEY] });
    await files.remove(DOWNLOAD_DIRECTORY);
  }

  async function runUpdate(signal: AbortSignal): Promise<void> {
    reportState({ phase: 'checking' });
    try {
      await installLatestPackage(signal).catch((error: unknown) => {
        if (error instanceof PackageSupersededError) return installLatestPackage(signal);
        throw error;
      });
      reportState({ phase: 'upToDate', failure: null, receivedBytes: 0, totalBytes: 0 });
    } catch (error) {
      if (signal.aborted) reportState({ phase: 'idle' });
      else reportState({ phase: 'failed', failure: classifyContentFailure(error) });
    } finally {
      running = null;
    }
  }

  return {
    update() {
      if (!running) {
        const controller = new AbortController();
        running = { controller, promise: runUpdate(controller.signal) };
      }
      return running.promise;
    },
    cancel() {
      running?.controller.abort();
    },
  };
}
