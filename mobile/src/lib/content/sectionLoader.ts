import type { QueryClient } from '@tanstack/react-query';
import { getErrorStatus } from '@vieiro/common/api/errors';
import type { ContentPackage } from '@vieiro/common/api/types';
import type { AxiosInstance } from 'axios';
import type { Database } from '../../native/services';
import { getInstalledPackage, getSectionVersion, storeSection } from '../../offline/contentPackage';
import { assertSupportedSchema } from './contentErrors';
import { CONTENT_QUERY_KEY, fetchContentVersion } from './contentUpdater';

/** A path under /content that returns part of the package. */
export type ContentSection =
  | 'routes'
  | `routes/${string}`
  | `stages/${string}/resources`
  | 'resources'
  | `resources/${string}`
  | 'events';

const SECTION_TIMEOUT_MS = 60_000;

export interface SectionLoader {
  /** Without an installed package, fetches `section` into the content tables if it is missing. */
  ensureSection(section: ContentSection): Promise<void>;
  /** Without an installed package, drops the stored sections if the server has newer content. */
  refreshSections(): Promise<void>;
}

export function createSectionLoader(
  database: Database,
  api: AxiosInstance,
  queryClient: QueryClient,
): SectionLoader {
  const pendingFetches = new Map<ContentSection, Promise<void>>();

  async function fetchSection(section: ContentSection): Promise<void> {
    try {
      const { data } = await api.get<ContentPackage>(`/content/${section}`, {
        timeout: SECTION_TIMEOUT_MS,
      });
      assertSupportedSchema(data);
      const hasReplacedVersion = await storeSection(database, section, data);
      if (hasReplacedVersion) void queryClient.invalidateQueries({ queryKey: [CONTENT_QUERY_KEY] });
    } catch (error) {
      // A record that left the guide is reported by the read that finds no row.
      const isRecordGone = section.includes('/') && getErrorStatus(error) === 404;
      if (!isRecordGone) throw error;
    } finally {
      pendingFetches.delete(section);
    }
  }

  return {
    async ensureSection(section) {
      if (await getInstalledPackage(database)) return;
      if ((await getSectionVersion(database, section)) !== null) return;
      const pendingFetch = pendingFetches.get(section) ?? fetchSection(section);
      pendingFetches.set(section, pendingFetch);
      await pendingFetch;
    },
    async refreshSections() {
      const storedVersion = await getSectionVersion(database, 'routes');
      if (storedVersion === null) return;
      if ((await fetchContentVersion(api)).version > storedVersion) await fetchSection('routes');
    },
  };
}
