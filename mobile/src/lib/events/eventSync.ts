import type { GuideEvent } from '@vieiro/common/api/types';
import type { SqlExecutor } from '../../native/services';
import { getContentList } from '../../offline/contentLists';
import { getInstalledPackage } from '../../offline/contentPackage';
import { getCachedValue, setCachedValue } from '../../offline/remoteCache';
import { CONTENT_QUERY_KEY } from '../content/contentUpdater';
import type { Runtime } from '../createRuntime';

export const EVENTS_QUERY_KEY = 'events';
const CACHE_KEY = 'eventChanges';

/** Stores every change since the installed package, cancellations included. */
export async function syncEvents({ services, api, queryClient }: Runtime): Promise<void> {
  const since = (await getInstalledPackage(services.database))?.publishedAt;
  const { data } = await api.get<GuideEvent[]>('/events', { params: { since } });
  await setCachedValue(services.database, CACHE_KEY, data);
  await queryClient.invalidateQueries({ queryKey: [CONTENT_QUERY_KEY, EVENTS_QUERY_KEY] });
}

/** Returns the package's events with the later changes applied, by start. */
export async function listEvents(database: SqlExecutor): Promise<GuideEvent[]> {
  const installed = await getInstalledPackage(database);
  const publishedAtMs = installed ? Date.parse(installed.publishedAt) : -Infinity;
  const changes = (await getCachedValue<GuideEvent[]>(database, CACHE_KEY)) ?? [];
  const events = [
    ...(await getContentList(database, 'events')),
    // A package that was installed after the last sync already holds the older changes.
    ...changes.filter(({ updatedAt }) => Date.parse(updatedAt) >= publishedAtMs),
  ];
  return [...new Map(events.map((event) => [event.id, event])).values()]
    .filter(({ cancelled }) => !cancelled)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}
