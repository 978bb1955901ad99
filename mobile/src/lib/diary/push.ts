/** Sends pending entries to the server. */
import { SessionEndedError } from '@vieiro/common/accounts/authClient';
import { getEntry, listEntriesByState, purgeEntry, putEntry } from '../../offline/diaryEntries';
import type { DiaryEntry } from '../../utils/diary/entry';
import { classifyRequestFailure, isWriteConflict, isWriteSuperseded } from '../apiClient';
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

/**
 * The server's version keeps the id. Local text becomes a new entry, unless it is the
 * `appliedRevision` that the other device has changed. A local deletion lapses.
 */
async function resolveConflict(
  context: SyncContext,
  entryId: string,
  appliedRevision: number | null,
): Promise<void> {
  const remote = await context.api.getEntry(entryId);
  await context.services.database.runTransaction(async (transaction) => {
    const local = await getEntry(transaction, entryId);
    if (local && !local.isDeleted && local.deviceRevision !== appliedRevision) {
      await putConflictCopy(transaction, local, local.content);
    }
    if (remote) await putRemoteEntry(transaction, remote, null);
    else await purgeEntry(transaction, entryId);
  });
  await removeUnusedPhotos(context.services);
}

async function uploadEntry(context: SyncContext, entry: DiaryEntry): Promise<void> {
  const remote = await context.api.saveEntry(entry);
  await updateEntry(context, entry.id, () => ({
    serverRevision: remote.revision,
    uploadedPhotoIds: listUploadedPhotoIds(remote),
  }));
  try {
    for (const photoId of await listPhotosToUpload(context.services.database, remote)) {
      await context.api.uploadPhoto({ entryId: entry.id, photoId });
    }
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    return resolveConflict(context, entry.id, entry.deviceRevision);
  }
  await updateSentRevision(context, entry, { syncState: 'synced', attemptCount: 0 });
}

async function sendDeletion(context: SyncContext, entry: DiaryEntry): Promise<void> {
  await context.api.deleteEntry(entry);
  await purgeEntry(context.services.database, entry.id);
  await removeUnusedPhotos(context.services);
}

async function sendEntry(context: SyncContext, entry: DiaryEntry): Promise<void> {
  try {
    await (entry.isDeleted ? sendDeletion : uploadEntry)(context, entry);
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    const appliedRevision = isWriteSuperseded(error) ? entry.deviceRevision : null;
    await resolveConflict(context, entry.id, appliedRevision);
  }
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
