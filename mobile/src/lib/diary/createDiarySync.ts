import { listEntriesByState } from '../../offline/diaryEntries';
import { listPhotosToDownload } from '../../offline/diaryPhotos';
import { createMutex } from '../../utils/createMutex';
import type { Auth } from '../account/createAuth';
import type { DiaryContext } from './context';
import { createDiaryApi } from './diaryApi';
import { downloadPhoto, pullChanges, type SyncContext } from './pull';
import { pushPendingEntries } from './push';

export interface DiarySync {
  /** Uploads, then downloads. Resolves to false while an entry or a photo needs another attempt. */
  syncAccount(userId: string): Promise<boolean>;
  waitUntilIdle(): Promise<void>;
}

async function runSync(context: SyncContext): Promise<boolean> {
  const { database } = context.services;
  await pushPendingEntries(context);
  await pullChanges(context);
  let hasAllPhotos = true;
  for (const photo of await listPhotosToDownload(database, context.userId)) {
    if (!(await downloadPhoto(context, photo))) hasAllPhotos = false;
    // A long restore must not hold back an entry that is saved meanwhile.
    await pushPendingEntries(context);
  }
  const pendingEntries = await listEntriesByState(database, context.userId, 'pending');
  return hasAllPhotos && pendingEntries.length === 0;
}

export function createDiarySync(context: DiaryContext, auth: Auth): DiarySync {
  const runExclusive = createMutex();
  return {
    syncAccount(userId) {
      const api = createDiaryApi(auth.createAccountApi(userId), context.services);
      return runExclusive(() => runSync({ ...context, userId, api }));
    },
    waitUntilIdle: () => runExclusive(async () => undefined),
  };
}
