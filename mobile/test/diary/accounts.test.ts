import { AxiosError } from 'axios';
import { adoptAnonymousEntries } from '../../src/lib/diary/editing';
import { selectSignedInAccount } from '../../src/store/accountSlice';
import { updateSettings } from '../../src/store/settingsSlice';
import { throwNetworkError } from '../support/fakeHttp';
import { createFakeDevice } from '../support/fakeServices';
import { startRuntime } from '../support/startRuntime';
import { createDiaryDevice, loseResponse, type DiaryDevice } from './diaryDevice';
import { createAccount, forwardRequest, registerStandInApi, type TestAccount } from './standInApi';

registerStandInApi();

let account: TestAccount;
let phone: DiaryDevice;

beforeEach(async () => {
  account = await createAccount();
  phone = await createDiaryDevice(account);
});

const getSignedInEmail = () => selectSignedInAccount(phone.getRuntime().store.getState())?.email;
const countRefreshes = () =>
  phone.http.requests.filter(({ url }) => url === '/auth/refresh').length;

/** Answers 401 to the current access token, and refreshes through `refreshHandler`. */
async function rejectAccessToken(refreshHandler = forwardRequest) {
  const accessToken = await phone.getRuntime().auth.getAccessToken();
  phone.http.addHandler((request) => {
    if (request.url === '/auth/refresh') return refreshHandler(request);
    return request.headers.Authorization === `Bearer ${accessToken}` ? { status: 401 } : undefined;
  });
}

describe('tokens', () => {
  it('refreshes once for five requests that get a 401 together', async () => {
    await rejectAccessToken();
    const requests = Array.from({ length: 5 }, () => phone.getRuntime().auth.api.get('/account'));
    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    expect([statuses, countRefreshes()]).toEqual([Array(5).fill(200), 1]);
  });

  it('refreshes an expired token before the request', async () => {
    phone.setTime(new Date().toISOString());
    await phone.signIn(account);
    phone.advanceTime(31 * 60);
    await phone.getRuntime().auth.api.get('/account');
    expect(phone.http.requests.slice(-2).map(({ url }) => url)).toEqual([
      '/auth/refresh',
      '/account',
    ]);
  });

  it('does not refresh for every request when the device clock is ahead', async () => {
    phone.setTime('2099-01-01T00:00Z');
    await phone.signIn(account);
    await phone.getRuntime().auth.api.get('/account');
    expect(countRefreshes()).toBe(0);
  });

  it('stays signed in when the refresh times out', async () => {
    await rejectAccessToken(() => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));
    await expect(phone.syncDiary()).rejects.toThrow('timeout');
    expect(getSignedInEmail()).toBe(account.email);
  });

  it('keeps the diary readable and pending when the refresh is rejected', async () => {
    await phone.addEntry('Fog');
    await rejectAccessToken(async () => ({ status: 401 }));
    await expect(phone.syncDiary()).rejects.toThrow('The session has ended');
    expect([getSignedInEmail(), await phone.listStates()]).toEqual([undefined, ['pending']]);
  });

  it('stays signed in after a relaunch', async () => {
    await phone.relaunch();
    expect((await phone.getRuntime().auth.api.get('/account')).data.email).toBe(account.email);
  });

  it('is signed out after a reinstall that keeps the keychain', async () => {
    const { secureStorage } = phone.services;
    const { store } = await startRuntime((await createFakeDevice({ secureStorage })).services);
    expect([store.getState().account.current, await secureStorage.getItem('tokens')]).toEqual([
      null,
      null,
    ]);
  });
});

describe('a shared phone', () => {
  async function switchAccount(nextAccount: TestAccount) {
    await phone.getRuntime().auth.endSession();
    await phone.signIn(nextAccount);
  }

  it('neither shows nor uploads the pending entries of another account', async () => {
    const otherAccount = await createAccount();
    await phone.addEntry('Private');
    await switchAccount(otherAccount);
    await phone.syncDiary();
    expect([await phone.listTexts(), await otherAccount.listTexts()]).toEqual([[], []]);
  });

  it('uploads pending entries when their account returns', async () => {
    await phone.addEntry('Private');
    await switchAccount(await createAccount());
    await switchAccount(account);
    await phone.syncDiary();
    expect(await account.listTexts()).toEqual(['Private']);
  });

  it('sends nothing with the token of an account that signs in during a sync', async () => {
    const otherAccount = await createAccount();
    await phone.addEntry('First');
    await phone.addEntry('Second');
    await phone.syncWithHandler(async (request) => {
      if (!request.url?.startsWith('/diary/')) return undefined;
      const response = await forwardRequest(request);
      await switchAccount(otherAccount);
      return response;
    });
    expect(await otherAccount.listTexts()).toEqual([]);
  });

  it('uploads anonymous entries only once they are adopted', async () => {
    await phone.getRuntime().auth.endSession();
    await phone.addEntry('Anonymous');
    await phone.signIn(account);
    await phone.syncDiary();
    const textsBeforeAdoption = await account.listTexts();
    await adoptAnonymousEntries(phone.getRuntime(), phone.getUserId()!);
    await phone.syncDiary();
    expect([textsBeforeAdoption, await account.listTexts()]).toEqual([[], ['Anonymous']]);
  });
});

describe('deleting all data', () => {
  const DELETED = { status: 401, entryCount: 0, files: [], tokens: null };
  const INTACT = { status: 200, entryCount: 1, files: ['diary'], tokens: expect.any(String) };

  beforeEach(async () => {
    await phone.addEntry('Fog', 1);
    await phone.syncDiary();
  });

  async function describeData() {
    const { database, files, secureStorage } = phone.services;
    return {
      status: (await account.sendRequest('/account')).status,
      entryCount: (await database.execute('SELECT id FROM diary_entries')).length,
      files: await files.listDirectory(''),
      tokens: await secureStorage.getItem('tokens'),
    };
  }

  async function deleteWithHandler(handler) {
    const removeHandler = phone.http.addHandler(handler);
    await expect(phone.getRuntime().dataDeletion.deleteData()).rejects.toThrow();
    removeHandler();
  }

  it('removes the account, the rows, the files and the tokens', async () => {
    await phone.getRuntime().dataDeletion.deleteData();
    expect(await describeData()).toEqual(DELETED);
  });

  it('empties a table that it does not know, and keeps the content', async () => {
    const { database } = phone.services;
    await database.execute("CREATE TABLE later_feature AS SELECT 'secret' AS value");
    await database.execute("INSERT INTO content_lists VALUES ('sources', '[]')");
    await phone.getRuntime().dataDeletion.deleteData();
    expect(
      await database.execute(
        'SELECT value FROM later_feature UNION SELECT name FROM content_lists',
      ),
    ).toEqual([{ value: 'sources' }]);
  });

  it('resets the stored settings except the language', async () => {
    phone.getRuntime().store.dispatch(updateSettings({ lang: 'de', offersAlerts: true }));
    await phone.getRuntime().dataDeletion.deleteData();
    const { store } = await startRuntime(phone.services);
    expect(store.getState()).toMatchObject({
      account: { current: null },
      settings: { lang: 'de', offersAlerts: false },
    });
  });

  it('removes nothing while offline', async () => {
    await deleteWithHandler(throwNetworkError);
    expect(await describeData()).toEqual(INTACT);
  });

  it.each([
    ['an offline request', throwNetworkError],
    ['a lost response', loseResponse],
  ])('resumes after %s and a kill', async (_, handler) => {
    await deleteWithHandler(handler);
    await phone.relaunch();
    await phone.syncDiary().catch(() => undefined);
    await phone.getRuntime().dataDeletion.resumeDeletion();
    expect(await describeData()).toEqual(DELETED);
  });

  it('finishes on the next start when the device step was interrupted', async () => {
    jest.mocked(phone.services.clearImageCaches).mockRejectedValueOnce(new Error('Interrupted'));
    await deleteWithHandler(() => undefined);
    await phone.relaunch();
    expect(await describeData()).toEqual(DELETED);
  });

  it('does not resume a cancelled request', async () => {
    await deleteWithHandler(throwNetworkError);
    await phone.getRuntime().dataDeletion.cancelDeletion();
    await phone.getRuntime().dataDeletion.resumeDeletion();
    expect(await describeData()).toEqual(INTACT);
  });

  it('does not delete another account that signs in before the request resumes', async () => {
    const otherAccount = await createAccount();
    await deleteWithHandler(throwNetworkError);
    await phone.signIn(otherAccount);
    await phone.getRuntime().dataDeletion.resumeDeletion();
    expect((await otherAccount.sendRequest('/account')).status).toBe(200);
  });
});
