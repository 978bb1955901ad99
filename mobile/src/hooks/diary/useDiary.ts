import { useMutation, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DIARY_PHOTO_QUERY_KEY, DIARY_QUERY_KEY } from '../../lib/diary/context';
import { retryFailedEntries } from '../../lib/diary/editing';
import { resolvePhotoUri } from '../../lib/diary/photoFiles';
import { listDrafts } from '../../offline/diaryDrafts';
import {
  getDiarySummary,
  getVisibleEntry,
  listVisibleEntries,
  type DiarySummary,
} from '../../offline/diaryEntries';
import { hasUnsavedChanges, type DiaryDraft, type DiaryEntry } from '../../utils/diary/entry';
import { useAccountId } from '../account/useAccountId';
import { useRuntime } from '../useRuntime';
import { useServices } from '../useServices';

export function useDiaryEntries(maxCount: number): UseQueryResult<DiaryEntry[]> {
  const { database } = useServices();
  const userId = useAccountId();
  return useQuery({
    queryKey: [DIARY_QUERY_KEY, userId, 'entries', maxCount],
    queryFn: () => listVisibleEntries(database, userId, maxCount),
    // The rows stay while the next page loads, but never across accounts.
    placeholderData: (entries, query) => (query?.queryKey[1] === userId ? entries : undefined),
    // Unchanged entries keep their identity, so their cards do not render again.
    structuralSharing: true,
    gcTime: 0,
  });
}

export function useDiaryEntry(entryId: string): UseQueryResult<DiaryEntry | null> {
  const { database } = useServices();
  const userId = useAccountId();
  return useQuery({
    queryKey: [DIARY_QUERY_KEY, userId, 'entry', entryId],
    queryFn: () => getVisibleEntry(database, userId, entryId),
    gcTime: 0,
  });
}

export function useDiarySummary(): UseQueryResult<DiarySummary> {
  const { database } = useServices();
  const userId = useAccountId();
  return useQuery({
    queryKey: [DIARY_QUERY_KEY, userId, 'summary'],
    queryFn: () => getDiarySummary(database, userId),
  });
}

/** Returns a draft that a kill left unsaved. */
export function useUnsavedDraft(): DiaryDraft | undefined {
  const { database } = useServices();
  const userId = useAccountId();
  return useQuery({
    queryKey: [DIARY_QUERY_KEY, userId, 'drafts'],
    queryFn: () => listDrafts(database, userId),
  }).data?.find(hasUnsavedChanges);
}

/** A URI is undefined while it loads, and null while its file is not on this device. */
export function usePhotoUris(photoIds: string[]): (string | null | undefined)[] {
  const services = useServices();
  return useQueries({
    queries: photoIds.map((photoId) => ({
      queryKey: [DIARY_PHOTO_QUERY_KEY, photoId],
      queryFn: () => resolvePhotoUri(services, photoId),
    })),
  }).map((query) => query.data);
}

export function useRetryFailedEntries(): () => void {
  const runtime = useRuntime();
  const userId = useAccountId();
  // If the write fails, the entries still show as failed.
  const retry = useMutation({ mutationFn: (id: string) => retryFailedEntries(runtime, id) });
  return () => {
    if (userId) retry.mutate(userId);
  };
}
