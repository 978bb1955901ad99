import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { CONTENT_QUERY_KEY } from '../../lib/content/contentUpdater';
import type { ContentSection } from '../../lib/content/sectionLoader';
import type { Database } from '../../native/services';
import { useRuntime } from '../useRuntime';

interface ContentQueryOptions<Data> {
  key: unknown[];
  /** The sections that `read` needs; fetched first when no package is installed. */
  sections: ContentSection[];
  read: (database: Database) => Promise<Data>;
  isEnabled?: boolean;
  /** When `key` changes, the previous data stays until the new data has been read. */
  keepsPreviousData?: boolean;
}

/** Reads content from SQLite, and again after each content update. */
export function useContentQuery<Data>({
  key,
  sections,
  read,
  isEnabled = true,
  keepsPreviousData = false,
}: ContentQueryOptions<Data>): UseQueryResult<Data> {
  const { services, sectionLoader } = useRuntime();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, ...key],
    queryFn: async () => {
      await Promise.all(sections.map((section) => sectionLoader.ensureSection(section)));
      return read(services.database);
    },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
