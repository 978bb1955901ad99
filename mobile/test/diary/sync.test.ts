import { AxiosError } from 'axios';
import { retryFailedEntries } from '../../src/lib/diary/editing';
import { CAPTIVE_PORTAL_RESPONSE, throwNetworkError } from '../support/fakeHttp';
import { createDiaryDevice, loseResponse, type DiaryDevice } from './diaryDevice';
import { createAccount, forwardRequest, registerStandInApi, type TestAccount } from './standInApi';

registerStandInApi();

let account: TestAccount;
let phone: DiaryDevice;

beforeEach(async () => {
  account = await createAccount();
  phone = await createDiaryDevice(account);
});

function throwTimeout(): never {
  throw new AxiosError('timeout', 'ECONNABORTED');
}

async function listStatesAfterAttempts(handler, attemptCount: number) {
  const states = [];
  for (let index = 0; index < attemptCount; index += 1) {
    await phone.syncWithHandler(handler);
    states.push(...(await phone.listStates()));
    phone.advanceTime(60);
  }
  return states;
}

describe('attempts', () => {
  it.each([
    ['a server error', () => ({ status: 503 })],
    ['a timeout', throwTimeout],
  ])('fails an entry on the third attempt that ends in %s', async (_, handler) => {
    await phone.addEntry('Fog');
    expect(await listStatesAfterAttempts(handler, 3)).toEqual(['pending', 'pending', 'failed']);
  });

  it('fails an entry at once on a 4xx', async () => {
    await phone.addEntry('Fog');
    expect(await listStatesAfterAttempts(() => ({ status: 422 }), 1)).toEqual(['failed']);
  });

  it.each([
    ['without a network', throwNetworkError],
    ['behind a captive portal', () => CAPTIVE_PORTAL_RESPONSE],
  ])('counts no attempt %s', async (_, handler) => {
    await phone.addEntry('Fog');
    await listStatesAfterAttempts(handler, 4);
    expect(await phone.listEntries()).toMatchObject([{ syncState: 'pending', attemptCount: 0 }]);
  });

  it('waits before the next attempt', async () => {
    await phone.addEntry('Fog');
    await phone.syncWithHandler(() => ({ status: 503 }));
    phone.advanceTime(4);
    const isDoneEarly = await phone.syncDiary();
    phone.advanceTime(1);
    expect([isDoneEarly, await phone.syncDiary()]).toEqual([false, true]);
  });

  it('sends a failed entry only after a manual retry', async () => {
    await phone.addEntry('Fog');
    await phone.syncWithHandler(() => ({ status: 422 }));
    await phone.syncDiary();
    const textsBeforeRetry = await account.listTexts();
    await retryFailedEntries(phone.getRuntime(), phone.getUserId()!);
    await phone.syncDiary();
    expect([textsBeforeRetry, await account.listTexts()]).toEqual([[], ['Fog']]);
  });
});

describe('changes during an upload', () => {
  function syncDuring(change: () => Promise<unknown>) {
    return phone.syncWithHandler(async (request) => {
      if (request.method !== 'post') return undefined;
      await change();
      return forwardRequest(request);
    });
  }

  it('keeps an edited entry pending, then sends the edit', async () => {
    const entryId = await phone.addEntry('First');
    await syncDuring(() => phone.editEntry(entryId, 'Second'));
    const states = await phone.listStates();
    await phone.syncDiary();
    expect([states, await account.listTexts()]).toEqual([['pending'], ['Second']]);
  });

  it('removes a deleted entry from the server afterwards', async () => {
    const entryId = await phone.addEntry('First');
    await syncDuring(() => phone.deleteEntry(entryId));
    await phone.syncDiary();
    expect([await phone.listTexts(), await account.listTexts()]).toEqual([[], []]);
  });
});

describe('lost responses', () => {
  it('stores one entry with its photos in order, and is synced only then', async () => {
    await phone.addEntry('Fog', 2);
    await phone.syncWithHandler((request) =>
      request.url?.endsWith('/photos') ? loseResponse(request) : undefined,
    );
    const [pendingEntry] = await phone.listEntries();
    await phone.syncDiary();
    expect([pendingEntry.syncState, ...(await phone.listStates())]).toEqual(['pending', 'synced']);
    expect(await account.listEntries()).toMatchObject([
      {
        photos: pendingEntry.content.photoIds.map((id) => ({ id, remoteUrl: expect.any(String) })),
      },
    ]);
  });

  it('makes no copy when the entry is edited after a lost response', async () => {
    const entryId = await phone.addEntry('First');
    await phone.syncWithHandler(loseResponse);
    await phone.editEntry(entryId, 'Second');
    await phone.syncDiary();
    expect(await account.listTexts()).toEqual(['Second']);
  });

  it('purges a deleted entry and its photo after repeating the request', async () => {
    const entryId = await phone.addEntry('Fog', 1);
    await phone.syncDiary();
    await phone.deleteEntry(entryId);
    await phone.syncWithHandler(loseResponse);
    await phone.syncDiary();
    const rows = await phone.services.database.execute('SELECT id FROM diary_entries');
    expect([rows, await phone.listPhotoFiles()]).toEqual([[], []]);
  });
});

describe('a second device', () => {
  let tablet: DiaryDevice;
  let entryId: string;

  beforeEach(async () => {
    entryId = await phone.addEntry('Original', 2);
    await phone.syncDiary();
    tablet = await createDiaryDevice(account);
    await tablet.syncDiary();
  });

  async function listTextsAfterSync() {
    for (const device of [phone, tablet, tablet, phone]) await device.syncDiary();
    return [await phone.listTexts(), await tablet.listTexts(), await account.listTexts()];
  }

  it('restores every entry and downloads each photo once', async () => {
    await tablet.syncDiary();
    const downloads = tablet.http.requests.filter(({ url }) => url?.includes('/photos/'));
    expect([await tablet.listTexts(), downloads.length]).toEqual([['Original'], 2]);
    expect(await tablet.listPhotoFiles()).toEqual(await phone.listPhotoFiles());
  });

  it('restores the other photos when the server fails on one', async () => {
    const [photoId] = (await phone.listEntries())[0].content.photoIds;
    const laptop = await createDiaryDevice(account);
    await laptop.syncWithHandler(({ url }) =>
      url?.endsWith(photoId) ? { status: 500 } : undefined,
    );
    expect(await laptop.listPhotoFiles()).toHaveLength(1);
  });

  it('follows a deletion, photos included', async () => {
    await phone.deleteEntry(entryId);
    expect([await listTextsAfterSync(), await tablet.listPhotoFiles()]).toEqual([[[], [], []], []]);
  });

  it('keeps both texts when both devices edit', async () => {
    await phone.editEntry(entryId, 'Phone');
    await tablet.editEntry(entryId, 'Tablet');
    expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Phone', 'Tablet']));
  });

  it('keeps an edit of a deleted entry as a new entry with its photos', async () => {
    await phone.deleteEntry(entryId);
    await tablet.editEntry(entryId, 'Tablet');
    expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Tablet']));
    expect(await phone.listPhotoFiles()).toHaveLength(2);
  });

  it('does not delete an edit that it has not seen', async () => {
    await phone.editEntry(entryId, 'Phone');
    await tablet.deleteEntry(entryId);
    expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Phone']));
  });

  it('keeps both texts when a copied installation signs in and both edit', async () => {
    const [{ id }] = await phone.services.database.execute('SELECT id FROM diary_device');
    await tablet.services.database.execute('INSERT INTO diary_device VALUES (?, 1)', [id]);
    await tablet.signIn(account);
    await phone.editEntry(entryId, 'Phone');
    await tablet.editEntry(entryId, 'Tablet');
    expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Phone', 'Tablet']));
  });

  describe('that has received an edit whose response was lost', () => {
    beforeEach(async () => {
      await phone.editEntry(entryId, 'Phone', 1);
      await phone.syncWithHandler(loseResponse);
      await tablet.syncDiary();
    });

    async function editOnTablet() {
      await tablet.editEntry(entryId, 'Tablet');
      await tablet.syncDiary();
    }

    it('replaces the edit without a copy', async () => {
      await editOnTablet();
      expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Tablet']));
    });

    it('still receives the photo of the edit', async () => {
      await editOnTablet();
      await phone.syncDiary();
      await listTextsAfterSync();
      expect(await tablet.listPhotoFiles()).toHaveLength(3);
    });

    it('deletes the entry without a copy', async () => {
      await tablet.deleteEntry(entryId);
      await tablet.syncDiary();
      expect(await listTextsAfterSync()).toEqual([[], [], []]);
    });

    it('replaces the edit without a copy after a manual retry', async () => {
      await listStatesAfterAttempts(throwTimeout, 3);
      await editOnTablet();
      await retryFailedEntries(phone.getRuntime(), phone.getUserId()!);
      expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Tablet']));
    });

    it('keeps a further edit as a copy', async () => {
      await editOnTablet();
      await phone.editEntry(entryId, 'Phone again');
      await phone.syncDiary();
      expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Phone again', 'Tablet']));
    });

    it('keeps an edit made during the retry as a copy', async () => {
      await editOnTablet();
      await phone.syncWithHandler(async ({ method }) => {
        if (method === 'put') await phone.editEntry(entryId, 'Phone again');
      });
      expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Phone again', 'Tablet']));
    });
  });

  it('makes no copy of an entry that it deletes during the photo upload', async () => {
    await phone.editEntry(entryId, 'Phone', 1);
    await phone.syncWithHandler(async ({ url }) => {
      if (!url?.endsWith('/photos')) return;
      await tablet.syncDiary();
      await tablet.deleteEntry(entryId);
      await tablet.syncDiary();
    });
    expect(await listTextsAfterSync()).toEqual([[], [], []]);
  });

  it('keeps an edit that arrives while the editor is open', async () => {
    const draft = await tablet.startEdit(entryId, 'Tablet');
    await phone.editEntry(entryId, 'Phone');
    await listTextsAfterSync();
    await tablet.saveDraft(draft);
    expect(await listTextsAfterSync()).toEqual(Array(3).fill(['Phone', 'Tablet']));
  });
});

it('deletes nothing when the server returns an empty list', async () => {
  await phone.addEntry('Fog');
  await phone.syncDiary();
  await phone.syncWithHandler(() => ({
    data: { entries: [], deletedIds: [], cursor: 0, hasMore: false },
  }));
  expect(await phone.listTexts()).toEqual(['Fog']);
});

it('syncs an unchanged diary with one small request', async () => {
  await phone.addEntry('Fog', 1);
  await phone.syncDiary();
  const responseBodies = [];
  await phone.syncWithHandler(async (request) => {
    const response = await forwardRequest(request);
    responseBodies.push(response.data);
    return response;
  });
  expect(responseBodies).toEqual(['{"entries":[],"deletedIds":[],"cursor":2,"hasMore":false}']);
});

it('uploads an entry that has a photo and no text', async () => {
  await phone.addEntry('', 1);
  await phone.syncDiary();
  expect(await phone.listStates()).toEqual(['synced']);
});
