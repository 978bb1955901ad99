import { crc32, deflateSync } from 'node:zlib';
import { logIn } from '../../src/lib/account/accountApi';
import { deleteEntry, openEntryDraft, openNewDraft, saveDraft } from '../../src/lib/diary/editing';
import { importPhoto, recordDraftPhoto } from '../../src/lib/diary/photoFiles';
import { listVisibleEntries } from '../../src/offline/diaryEntries';
import { selectAccount } from '../../src/store/accountSlice';
import type { DiaryDraft } from '../../src/utils/diary/entry';
import { throwNetworkError, type FakeHandler } from '../support/fakeHttp';
import { createFakeDevice } from '../support/fakeServices';
import { startRuntime } from '../support/startRuntime';
import { forwardRequest, PASSWORD, type TestAccount } from './standInApi';

function buildPngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A PNG of one grey pixel. */
export function drawPhoto(grey = 128): Buffer {
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildPngChunk('IHDR', Buffer.from([0, 0, 0, 1, 0, 0, 0, 1, 8, 0, 0, 0, 0])),
    buildPngChunk('IDAT', deflateSync(Buffer.from([0, grey]))),
    buildPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** The server handles the request, and the device never learns it. */
export const loseResponse: FakeHandler = (request) =>
  forwardRequest(request).then(throwNetworkError);

/** A phone that runs the app's diary code against the stand-in API. */
export async function createDiaryDevice(account?: TestAccount) {
  const device = await createFakeDevice();
  const { services, http } = device;
  http.addHandler(forwardRequest);
  let runtime = await startRuntime(services);
  const getUserId = () => selectAccount(runtime.store.getState())?.id ?? null;

  async function fillDraft(draft: DiaryDraft, text: string, photoCount: number) {
    const content = { ...draft.content, text, photoIds: [...draft.content.photoIds] };
    for (let index = 0; index < photoCount; index += 1) {
      const uri = `data:image/png;base64,${drawPhoto(index).toString('base64')}`;
      const photoId = await importPhoto(services, { uri, width: 1, height: 1 });
      content.photoIds.push(photoId);
      await recordDraftPhoto(services, { ...draft, content }, photoId);
    }
    return { ...draft, content };
  }

  const diaryDevice = {
    ...device,
    getUserId,
    getRuntime: () => runtime,
    async relaunch() {
      // redux-persist writes a slice per timer tick.
      await new Promise((resolve) => setTimeout(resolve, 30));
      runtime = await startRuntime(services);
    },
    async signIn({ email }: TestAccount) {
      await runtime.auth.startSession(await logIn(runtime.api, { email, password: PASSWORD }));
    },
    startEntry: async (text: string, photoCount = 0) =>
      fillDraft(await openNewDraft(runtime, getUserId()), text, photoCount),
    startEdit: async (entryId: string, text: string, photoCount = 0) =>
      fillDraft((await openEntryDraft(runtime, getUserId(), entryId))!, text, photoCount),
    saveDraft: (draft: DiaryDraft) => saveDraft(runtime, draft),
    addEntry: async (text: string, photoCount = 0) =>
      saveDraft(runtime, await diaryDevice.startEntry(text, photoCount)),
    editEntry: async (entryId: string, text: string, photoCount = 0) =>
      saveDraft(runtime, await diaryDevice.startEdit(entryId, text, photoCount)),
    deleteEntry: (entryId: string) => deleteEntry(runtime, entryId),
    syncDiary: () => runtime.diarySync.syncAccount(getUserId()!),
    /** Syncs under a fault, which may make the sync reject. */
    async syncWithHandler(handler: FakeHandler) {
      const removeHandler = http.addHandler(handler);
      await diaryDevice.syncDiary().catch(() => undefined);
      removeHandler();
    },
    listEntries: () => listVisibleEntries(services.database, getUserId()),
    listTexts: async () =>
      (await diaryDevice.listEntries()).map(({ content }) => content.text).sort(),
    listStates: async () => (await diaryDevice.listEntries()).map((entry) => entry.syncState),
    listPhotoFiles: () => services.files.listDirectory('diary'),
    advanceTime: (seconds: number) =>
      device.setTime(new Date(services.clock.getTimeMs() + seconds * 1000).toISOString()),
  };
  if (account) await diaryDevice.signIn(account);
  return diaryDevice;
}

export type DiaryDevice = Awaited<ReturnType<typeof createDiaryDevice>>;
