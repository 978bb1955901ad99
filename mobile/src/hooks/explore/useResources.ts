import type { UseQueryResult } from '@tanstack/react-query';
import type { Resource } from '@vieiro/common/api/types';
import type { IsoDate } from '@vieiro/common/time/madrid';
import { loadResource } from '../../lib/content/resourceLoader';
import { getContentList } from '../../offline/contentLists';
import { useContentQuery } from '../content/useContentQuery';
import { useRuntime } from '../useRuntime';

const NO_HOLIDAYS: IsoDate[] = [];

/** The data is null if the resource has left the guide. */
export function useResource(resourceId: string): UseQueryResult<Resource | null> {
  const { api } = useRuntime();
  return useContentQuery({
    key: ['resource', resourceId],
    sections: [],
    read: (database) => loadResource(database, api, resourceId),
  });
}

export function usePublicHolidays(): IsoDate[] {
  const { data } = useContentQuery({
    key: ['publicHolidays'],
    sections: ['routes'],
    read: (database) => getContentList(database, 'publicHolidays'),
  });
  return data ?? NO_HOLIDAYS;
}
