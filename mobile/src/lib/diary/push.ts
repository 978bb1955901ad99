/** Sends pending entries to the server. */
import { SessionEndedError } from '@vieiro/common/accounts/authClient';
import { getErrorStatus } from '@vieiro/common/api/errors';
import { HttpStatusCode } from 'axios';
import { getEntry, listEntriesByState, purgeEntry, putEntry } from '../../offline/diaryEntries';
import type { DiaryEntry } from '../../utils/diary/entry';
import { classifyRequestFailure } from '../apiClient';
import { invalidateDiary } from './context';
import { putConflictCopy } from './editing';
import { removeUnusedPhotos } from './photoFiles';
import { listPhotosToUpload, listUploadedPhotoIds, putRemoteEntry, type SyncContext } from './pull';

const MAX_ATTEMPT_COUNT = 3;
/** By the number of failed attempts. */
const RETRY_DELAYS_MS = [0, 5000, 20_000];

/** Reads the entry again, because the user may have edited it during a request. */
function updateEntry(
  { services }: SyncContext,
  entryId: string,
  getChanges: (current: DiaryEntry) => Partial<DiaryEntry>,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const current = await getEntry(transaction, entryId);
    if (current) await putEntry(transaction, { ...current, ...getChanges(current) });
  });
}

/** Applies the outcome of sending `sent`, unless a newer edit has replaced it. */
function updateSentRevision(
  context: SyncContext,
  sent: DiaryEntry,
  changes: Partial<DiaryEntry>,
): Promise<void> {
  return updateEntry(context, sent.id, (current) =>
    current.deviceRevision === sent.deviceRevision ? changes : {},
  );
}

async function uploadEntry(context: SyncContext, entry: DiaryEntry): Promise<void> {
  const remote = await context.api.saveEntry(entry);
  await updateEntry(context, entry.id, () => ({
    serverRevision: remote.revision,
    uploadedPhotoIds: listUploadedPhotoIds(remote),
  }));
  for (const photoId of await listPhotosToUpload(context.services.database, remote)) {
    await context.api.uploadPhoto({ entryId: entry.id, photoId });
  }
  await updateSentRevision(context, entry, { syncState: 'synced', attemptCount: 0 });
}

/** The server's version keeps the id. Local text becomes a new entry; a local deletion lapses. */
async function resolveConflict(context: SyncContext, entryId: string): Promise<void> {
  const remote = await context.api.getEntry(entryId);
  await context.services.database.runTransaction(async (transaction) => {
    const local = await getEntry(transaction, entryId);
    if (local && !local.isDeleted) await putConflictCopy(transaction, local, local.content);
    if (remote) await putRemoteEntry(transaction, remote, null);
    else await purgeEntry(transaction, entryId);
  });
}

async function sendEntry(context: SyncContext, entry: DiaryEntry): Promise<void> {
  try {
    if (!entry.isDeleted) return await uploadEntry(context, entry);
    await context.api.deleteEntry(entry);
    await purgeEntry(context.services.database, entry.id);
  } catch (error) {
    const status = getErrorStatus(error);
    if (status !== HttpStatusCode.Conflict && status !== HttpStatusCode.Gone) throw error;
    await resolveConflict(context, entry.id);
  }
  await removeUnusedPhotos(context.services);
}

/** Rejects, without counting an attempt, when offline or signed out. */
async function attemptEntry(context: SyncContext, entry: DiaryEntry): Promise<void> {
  try {
    await sendEntry(context, entry);
  } catch (error) {
    const failure = classifyRequestFailure(error);
    if (failure === 'offline' || error instanceof SessionEndedError) throw error;
    const attemptCount = entry.attemptCount + 1;
    const hasFailed = failure === 'refused' || attemptCount >= MAX_ATTEMPT_COUNT;
    await updateSentRevision(context, entry, {
      attemptCount,
      lastAttemptAtMs: context.services.clock.getTimeMs(),
      syncState: hasFailed ? 'failed' : 'pending',
    });
  }
  void invalidateDiary(context);
}

function isDue({ attemptCount, lastAttemptAtMs }: DiaryEntry, timeMs: number): boolean {
  // The absolute difference also ends the delay when the clock is set back.
  return Math.abs(timeMs - lastAttemptAtMs) >= (RETRY_DELAYS_MS[attemptCount] ?? 0);
}

/** Makes one attempt for each pending entry whose retry delay has passed. */
export async function pushPendingEntries(context: SyncContext): Promise<void> {
  const { database, clock } = context.services;
  for (const { id } of await listEntriesByState(database, context.userId, 'pending')) {
    const entry = await getEntry(database, id);
    if (entry && isDue(entry, clock.getTimeMs())) await attemptEntry(context, entry);
  }
}
