/** "Delete my data": the server first, then the device. Each step is recorded, so it can resume. */
import type { QueryClient } from '@tanstack/react-query';
import { SessionEndedError } from '@vieiro/common/accounts/authClient';
import type { Persistor } from 'redux-persist';
import type { Services } from '../../native/services';
import { clearUserTables } from '../../offline/userTables';
import { selectAccount, selectIsAccountDeleted } from '../../store/accountSlice';
import { resetUserState, type AppStore } from '../../store/createAppStore';
import { createMutex } from '../../utils/createMutex';
import { DOWNLOAD_DIRECTORY } from '../content/packageDownload';
import { resetDataQueries } from '../createQueryClient';
import type { DiarySync } from '../diary/createDiarySync';
import type { Auth } from './createAuth';

export const DELETION_QUERY_KEY = 'dataDeletion';
const STORAGE_KEY = 'data-deletion';

export type PendingDeletion = { step: 'server'; accountId: string } | { step: 'device' };

export interface DataDeletion {
  getPendingDeletion(): Promise<PendingDeletion | null>;
  /** Records the request and runs it. If it rejects, the request stays pending. */
  deleteData(): Promise<void>;
  /** Runs a pending request, if there is one. */
  resumeDeletion(): Promise<void>;
  /** Completes a request that needs no network any more. */
  finishDeviceStep(): Promise<void>;
  /** Withdraws a request that has not reached the device step. */
  cancelDeletion(): Promise<void>;
  /**
   * Aborted once the device's data is being erased. A task takes it before it reads user data,
   * and checks it before it stores or sends that data.
   */
  getErasureSignal(): AbortSignal;
}

interface Dependencies {
  services: Services;
  store: AppStore;
  persistor: Persistor;
  queryClient: QueryClient;
  auth: Auth;
  diarySync: DiarySync;
}

async function deleteAccount({ auth, store }: Dependencies, accountId: string): Promise<void> {
  try {
    await auth.createAccountApi(accountId).delete('/account');
  } catch (error) {
    // An earlier request, whose response was lost, or another device has deleted it.
    const isDeleted =
      error instanceof SessionEndedError && selectIsAccountDeleted(store.getState());
    if (!isDeleted) throw error;
  }
}

async function eraseDevice(dependencies: Dependencies): Promise<void> {
  const { services, store, persistor, queryClient, auth, diarySync } = dependencies;
  await auth.endSession();
  await diarySync.waitUntilIdle();
  for (const name of await services.files.listDirectory('')) {
    if (name !== DOWNLOAD_DIRECTORY) await services.files.remove(name);
  }
  await services.clearImageCaches();
  await clearUserTables(services.database);
  store.dispatch(resetUserState());
  await persistor.flush();
  void resetDataQueries(queryClient);
}

export function createDataDeletion(dependencies: Dependencies): DataDeletion {
  const { services, store, queryClient } = dependencies;
  const runExclusive = createMutex();
  let erasure = new AbortController();

  async function getPendingDeletion(): Promise<PendingDeletion | null> {
    const json = await services.settingsStorage.getItem(STORAGE_KEY);
    return json ? (JSON.parse(json) as PendingDeletion) : null;
  }

  async function setPendingDeletion(deletion: PendingDeletion | null): Promise<void> {
    if (deletion) await services.settingsStorage.setItem(STORAGE_KEY, JSON.stringify(deletion));
    else await services.settingsStorage.removeItem(STORAGE_KEY);
    await queryClient.cancelQueries({ queryKey: [DELETION_QUERY_KEY] });
    queryClient.setQueryData([DELETION_QUERY_KEY], deletion);
  }

  async function runDeletion(deletion: PendingDeletion): Promise<void> {
    if (deletion.step === 'server') {
      await deleteAccount(dependencies, deletion.accountId);
      await setPendingDeletion({ step: 'device' });
    }
    erasure.abort();
    await eraseDevice(dependencies).finally(() => (erasure = new AbortController()));
    await setPendingDeletion(null);
  }

  return {
    getPendingDeletion,
    getErasureSignal: () => erasure.signal,
    deleteData: () =>
      runExclusive(async () => {
        const accountId = selectAccount(store.getState())?.id;
        const deletion: PendingDeletion = accountId
          ? { step: 'server', accountId }
          : { step: 'device' };
        await setPendingDeletion(deletion);
        await runDeletion(deletion);
      }),
    resumeDeletion: () =>
      runExclusive(async () => {
        const deletion = await getPendingDeletion();
        if (!deletion) return;
        // Signing out withdraws the request: it must not erase what the next user writes.
        const isWithdrawn =
          deletion.step === 'server' && deletion.accountId !== selectAccount(store.getState())?.id;
        await (isWithdrawn ? setPendingDeletion(null) : runDeletion(deletion));
      }),
    finishDeviceStep: () =>
      runExclusive(async () => {
        const deletion = await getPendingDeletion();
        if (deletion?.step === 'device') await runDeletion(deletion);
      }),
    cancelDeletion: () =>
      runExclusive(async () => {
        if ((await getPendingDeletion())?.step === 'server') await setPendingDeletion(null);
      }),
  };
}
