import { useMutation, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { DIARY_PHOTO_QUERY_KEY, DIARY_QUERY_KEY } from '../lib/diary/context';
import { retryFailedEntries } from '../lib/diary/editing';
import { resolvePhotoUri } from '../lib/diary/photoFiles';
import { listDrafts } from '../offline/diaryDrafts';
import {
  getDiarySummary,
  getVisibleEntry,
  listVisibleEntries,
  type DiarySummary,
} from '../offline/diaryEntries';
import { getDeviceRevision } from '../offline/diarySync';
import { selectAccount, selectSignedInAccount } from '../store/accountSlice';
import { hasUnsavedChanges, type DiaryDraft, type DiaryEntry } from '../utils/diary/entry';
import { useAppSelector } from './useAppStore';
import { useSyncTask } from './useRemoteSync';
import { useRuntime } from './useRuntime';
import { useServices } from './useServices';

/** The account whose diary shows, also when its session has expired. */
export function useDiaryUserId(): string | null {
  return useAppSelector(selectAccount)?.id ?? null;
}

export function useDiaryEntries(maxCount: number): UseQueryResult<DiaryEntry[]> {
  const { database } = useServices();
  const userId = useDiaryUserId();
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
  const userId = useDiaryUserId();
  return useQuery({
    queryKey: [DIARY_QUERY_KEY, userId, 'entry', entryId],
    queryFn: () => getVisibleEntry(database, userId, entryId),
    gcTime: 0,
  });
}

export function useDiarySummary(): UseQueryResult<DiarySummary> {
  const { database } = useServices();
  const userId = useDiaryUserId();
  return useQuery({
    queryKey: [DIARY_QUERY_KEY, userId, 'summary'],
    queryFn: () => getDiarySummary(database, userId),
  });
}

/** Returns a draft that a kill left unsaved. */
export function useUnsavedDraft(): DiaryDraft | undefined {
  const { database } = useServices();
  const userId = useDiaryUserId();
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

/** Syncs on sign-in, on reconnection, in the foreground and after each local change. */
export function useDiarySync(): void {
  const { diarySync, services } = useRuntime();
  const userId = useAppSelector(selectSignedInAccount)?.id;
  const requestSync = useSyncTask(
    useCallback(async () => {
      // The rejection makes the task run again, with backoff.
      if (userId && !(await diarySync.syncAccount(userId))) {
        throw new Error(`The diary of userId=${userId} needs another attempt`);
      }
    }, [diarySync, userId]),
  );
  const { data: deviceRevision } = useQuery({
    queryKey: [DIARY_QUERY_KEY, 'deviceRevision'],
    queryFn: () => getDeviceRevision(services.database),
  });
  const syncedRevision = useRef(deviceRevision);
  useEffect(() => {
    if (syncedRevision.current !== undefined && syncedRevision.current !== deviceRevision) {
      requestSync();
    }
    syncedRevision.current = deviceRevision;
  }, [deviceRevision, requestSync]);
}

export function useRetryFailedEntries(): () => void {
  const runtime = useRuntime();
  const userId = useDiaryUserId();
  // If the write fails, the entries still show as failed.
  const retry = useMutation({ mutationFn: (id: string) => retryFailedEntries(runtime, id) });
  return () => {
    if (userId) retry.mutate(userId);
  };
}
