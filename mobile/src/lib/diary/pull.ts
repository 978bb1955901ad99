/** Brings other devices' changes, and the whole diary on a new device. */
import type { SqlExecutor } from '../../native/services';
import { getEntry, purgeEntry, putEntry } from '../../offline/diaryEntries';
import {
  filterStoredPhotos,
  insertStoredPhoto,
  type PhotoReference,
} from '../../offline/diaryPhotos';
import { getDiaryCursor, setDiaryCursor } from '../../offline/diaryCursors';
import { buildEntry, isSameContent, type DiaryEntry } from '../../utils/diary/entry';
import { classifyRequestFailure } from '../apiClient';
import { DIARY_PHOTO_QUERY_KEY, invalidateDiary, type DiaryContext } from './context';
import type { DiaryApi, RemoteEntry } from './diaryApi';
import { putEdit } from './editing';
import { getPhotoPath, removeUnusedPhotos } from './photoFiles';

export interface SyncContext extends DiaryContext {
  userId: string;
  api: DiaryApi;
}

export function listUploadedPhotoIds({ photos }: RemoteEntry): string[] {
  return photos.filter((photo) => photo.remoteUrl).map((photo) => photo.id);
}

/** Returns the photos that the server lacks and this device has. */
export function listPhotosToUpload(database: SqlExecutor, remote: RemoteEntry): Promise<string[]> {
  const missingPhotos = remote.photos.filter((photo) => !photo.remoteUrl);
  return filterStoredPhotos(
    database,
    missingPhotos.map((photo) => photo.id),
  );
}

/** Replaces `stored` with the server's version. */
export async function putRemoteEntry(
  transaction: SqlExecutor,
  remote: RemoteEntry,
  stored: DiaryEntry | null,
): Promise<void> {
  const { text, lat, lng, stageId, stageName, photos } = remote;
  const content = { text, lat, lng, stageId, stageName, photoIds: photos.map(({ id }) => id) };
  // The list sorts createdAt as text, so it must have one format.
  const createdAt = new Date(remote.createdAt).toISOString();
  const entry: DiaryEntry = {
    ...buildEntry({ ...remote, createdAt }, content),
    updatedAt: remote.updatedAt,
    syncState: 'synced',
    serverRevision: remote.revision,
    uploadedPhotoIds: listUploadedPhotoIds(remote),
    isConflictCopy: Boolean(stored?.isConflictCopy && isSameContent(stored.content, content)),
  };
  const hasPhotosToUpload = (await listPhotosToUpload(transaction, remote)).length > 0;
  await (hasPhotosToUpload ? putEdit : putEntry)(transaction, entry);
}

/** Leaves entries with local changes alone: their upload detects the conflict. */
async function pullPage(context: SyncContext): Promise<{ hasMore: boolean }> {
  const { services, userId, api } = context;
  const changes = await api.listChanges(await getDiaryCursor(services.database, userId));
  if (changes.entries.length + changes.deletedIds.length === 0) return changes;
  await services.database.runTransaction(async (transaction) => {
    for (const remote of changes.entries) {
      const stored = await getEntry(transaction, remote.id);
      if (stored && stored.syncState !== 'synced') continue;
      await putRemoteEntry(transaction, remote, stored);
    }
    for (const id of changes.deletedIds) {
      const stored = await getEntry(transaction, id);
      if (stored?.syncState === 'synced') await purgeEntry(transaction, id);
    }
    await setDiaryCursor(transaction, userId, changes.cursor);
  });
  void invalidateDiary(context);
  await removeUnusedPhotos(services);
  return changes;
}

export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) ({ hasMore } = await pullPage(context));
}

/** Resolves to false if the server fails on this photo, which must not block the others. */
export async function downloadPhoto(context: SyncContext, photo: PhotoReference): Promise<boolean> {
  const { services, queryClient, api } = context;
  try {
    const bytes = await api.downloadPhoto(photo);
    if (!bytes) return true;
    await services.files.writeBytes(getPhotoPath(photo.photoId), bytes);
  } catch (error) {
    if (classifyRequestFailure(error) === 'server') return false;
    throw error;
  }
  await insertStoredPhoto(services.database, photo.photoId);
  void queryClient.invalidateQueries({ queryKey: [DIARY_PHOTO_QUERY_KEY, photo.photoId] });
  return true;
}
