import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { api, readData } from '../api/client';

export type Book = Schemas['Book'];
export type DiaryEntry = Schemas['DiaryEntry'];

const POLL_INTERVAL_MS = 1000;

export function isUnfinished({ status }: Book): boolean {
  return status === 'queued' || status === 'rendering';
}

export const booksQuery = queryOptions({
  queryKey: ['books'],
  queryFn: () => readData(api.GET('/books')),
  refetchInterval: ({ state }) => (state.data?.some(isUnfinished) ? POLL_INTERVAL_MS : false),
});

/** Returns the whole diary in the order of the book. */
async function fetchDiary(): Promise<DiaryEntry[]> {
  const entries = new Map<string, DiaryEntry>();
  for (let since = 0, hasMore = true; hasMore;) {
    const page = await readData(api.GET('/diary', { params: { query: { since } } }));
    page.entries.forEach((entry) => entries.set(entry.id, entry));
    page.deletedIds.forEach((id) => entries.delete(id));
    ({ cursor: since, hasMore } = page);
  }
  return [...entries.values()].sort(
    (first, second) =>
      first.localDate.localeCompare(second.localDate) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export const diaryQuery = queryOptions({ queryKey: ['diary'], queryFn: fetchDiary });
