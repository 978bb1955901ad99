/** The user's changes to the diary. Each is committed on the device before any request. */
import { v4 as generateUuid } from 'uuid';
import type { SqlExecutor } from '../../native/services';
import { incrementDeviceRevision } from '../../offline/deviceRevision';
import { deleteDraft, getDraft, listDrafts, putDraft } from '../../offline/diaryDrafts';
import {
  getEntry,
  getVisibleEntry,
  listEntriesByState,
  purgeEntry,
  putEntry,
} from '../../offline/diaryEntries';
import { filterStoredPhotos } from '../../offline/diaryPhotos';
import {
  buildEntry,
  EMPTY_CONTENT,
  hasUnsavedChanges,
  isSameContent,
  toDeviceDate,
  type DiaryDraft,
  type DiaryEntry,
  type EntryContent,
  type EntryIdentity,
} from '../../utils/diary/entry';
import { invalidateDiary, type DiaryContext } from './context';
import { removeUnusedPhotos } from './photoFiles';

/** Stores `entry` as a new edit, which is pending if the entry has an account. */
export async function putEdit(transaction: SqlExecutor, entry: DiaryEntry): Promise<void> {
  await putEntry(transaction, {
    ...entry,
    deviceRevision: await incrementDeviceRevision(transaction),
    syncState: entry.userId ? 'pending' : 'local',
    attemptCount: 0,
  });
}

/** Keeps content that cannot replace its entry as a new one, and returns the new id. */
export async function putConflictCopy(
  transaction: SqlExecutor,
  identity: EntryIdentity,
  content: EntryContent,
): Promise<string> {
  const id = generateUuid();
  const photoIds = await filterStoredPhotos(transaction, content.photoIds);
  const copy = buildEntry({ ...identity, id }, { ...content, photoIds });
  await putEdit(transaction, { ...copy, isConflictCopy: true });
  return id;
}

async function commitChange<Result>(
  context: DiaryContext,
  change: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await context.services.database.runTransaction(change);
  // The change is saved even if this fails; the next change removes the files.
  await removeUnusedPhotos(context.services).catch(() => undefined);
  await invalidateDiary(context);
  return result;
}

/** Resumes the unsaved draft of a new entry, or starts one. */
export function openNewDraft(context: DiaryContext, userId: string | null): Promise<DiaryDraft> {
  const timeMs = context.services.clock.getTimeMs();
  return context.services.database.runTransaction(async (transaction) => {
    const stored = (await listDrafts(transaction, userId)).find((draft) => !draft.baseContent);
    if (stored && hasUnsavedChanges(stored)) return stored;
    const draft = {
      id: stored?.id ?? generateUuid(),
      userId,
      createdAt: new Date(timeMs).toISOString(),
      localDate: toDeviceDate(timeMs),
      content: EMPTY_CONTENT,
      baseContent: null,
    };
    await putDraft(transaction, draft);
    return draft;
  });
}

/** Resumes the unsaved draft of an entry, or starts one. Returns null if the entry is gone. */
export function openEntryDraft(
  context: DiaryContext,
  userId: string | null,
  entryId: string,
): Promise<DiaryDraft | null> {
  return context.services.database.runTransaction(async (transaction) => {
    const stored = await getDraft(transaction, entryId);
    if (stored && hasUnsavedChanges(stored)) return stored;
    const entry = await getVisibleEntry(transaction, userId, entryId);
    if (!entry) return null;
    const { id, createdAt, localDate, content } = entry;
    const draft = { id, userId: entry.userId, createdAt, localDate, content, baseContent: content };
    await putDraft(transaction, draft);
    return draft;
  });
}

export function discardDraft(context: DiaryContext, draftId: string): Promise<void> {
  return commitChange(context, (transaction) => deleteDraft(transaction, draftId));
}

/** Returns the entry's id, which is new if another device changed the entry during the edit. */
export function saveDraft(context: DiaryContext, draft: DiaryDraft): Promise<string> {
  const updatedAt = new Date(context.services.clock.getTimeMs()).toISOString();
  return commitChange(context, async (transaction) => {
    await deleteDraft(transaction, draft.id);
    if (!hasUnsavedChanges(draft)) return draft.id;
    const { content, baseContent } = draft;
    const stored = await getEntry(transaction, draft.id);
    const isBaseCurrent = stored && baseContent && isSameContent(stored.content, baseContent);
    if (baseContent && (!isBaseCurrent || stored.isDeleted)) {
      return putConflictCopy(transaction, draft, content);
    }
    const entry = stored ?? buildEntry(draft, content);
    await putEdit(transaction, { ...entry, content, updatedAt, isConflictCopy: false });
    return draft.id;
  });
}

/** An entry of an account stays, hidden, until the server has deleted it too. */
export function deleteEntry(context: DiaryContext, entryId: string): Promise<void> {
  return commitChange(context, async (transaction) => {
    await deleteDraft(transaction, entryId);
    const entry = await getEntry(transaction, entryId);
    if (entry?.userId) await putEdit(transaction, { ...entry, isDeleted: true });
    else await purgeEntry(transaction, entryId);
  });
}

export function retryFailedEntries(context: DiaryContext, userId: string): Promise<void> {
  return commitChange(context, async (transaction) => {
    for (const entry of await listEntriesByState(transaction, userId, 'failed')) {
      // The entry keeps its deviceRevision, by which the server recognises a repeated upload.
      await putEntry(transaction, { ...entry, syncState: 'pending', attemptCount: 0 });
      // The device's counter triggers the sync.
      await incrementDeviceRevision(transaction);
    }
  });
}

export function adoptAnonymousEntries(context: DiaryContext, userId: string): Promise<void> {
  return commitChange(context, async (transaction) => {
    for (const entry of await listEntriesByState(transaction, null, 'local')) {
      await putEdit(transaction, { ...entry, userId });
    }
    for (const draft of await listDrafts(transaction, null)) {
      await putDraft(transaction, { ...draft, userId });
    }
  });
}
