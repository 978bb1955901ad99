import { strFromU8, unzipSync } from 'fflate';
import { discardDraft, openNewDraft } from '../../src/lib/diary/editing';
import { writeDiaryArchive } from '../../src/lib/diary/exportDiary';
import { importPhoto, resolvePhotoUri } from '../../src/lib/diary/photoFiles';
import { updateDraft } from '../../src/offline/diaryDrafts';
import { createMemoryFileStore } from '../../../dev/stand-ins/memoryFileStore';
import { createDiaryDevice, drawPhoto, type DiaryDevice } from './diaryDevice';

const LABELS = { language: 'en', title: 'My diary', formatDate: (date: string) => date };

let phone: DiaryDevice;

beforeEach(async () => {
  phone = await createDiaryDevice();
});

async function exportFiles() {
  const { path } = await writeDiaryArchive(phone.services, null, LABELS, () => undefined);
  return unzipSync(await phone.services.files.readBytes(path));
}

it('keeps an anonymous entry local and sends no request', async () => {
  await phone.addEntry('Fog');
  expect([await phone.listStates(), phone.http.requests]).toEqual([['local'], []]);
});

it('lists the newest entry first, also after an older one is edited', async () => {
  const firstId = await phone.addEntry('First');
  phone.advanceTime(60);
  await phone.addEntry('Second');
  await phone.editEntry(firstId, 'First, edited');
  const texts = (await phone.listEntries()).map(({ content }) => content.text);
  expect(texts).toEqual(['Second', 'First, edited']);
});

it('finds a photo after the app container has moved', async () => {
  await phone.addEntry('Fog', 1);
  const [photoId] = (await phone.listEntries())[0].content.photoIds;
  const files = { ...phone.services.files, resolveUri: async (path) => `file:///moved/${path}` };
  expect(await resolvePhotoUri({ ...phone.services, files }, photoId)).toBe(
    `file:///moved/diary/${photoId}.jpg`,
  );
});

it('stores its own copy of the photo, resized to 1,600 px', async () => {
  const files = createMemoryFileStore();
  const resizePhoto = async (photo, maxEdgePx) => ({ ...photo, uri: `data:,${maxEdgePx}` });
  const services = {
    ...phone.services,
    files,
    photoPicker: { ...phone.services.photoPicker, resizePhoto },
  };
  const photoId = await importPhoto(services, { uri: 'data:,original', width: 4032, height: 3024 });
  expect(strFromU8(await files.readBytes(`diary/${photoId}.jpg`))).toBe('1600');
});

describe('drafts', () => {
  it('restores the text and the photo after a kill', async () => {
    const draft = await phone.startEntry('a'.repeat(900), 1);
    await phone.relaunch();
    expect(await openNewDraft(phone.getRuntime(), null)).toEqual(draft);
    expect(await phone.listPhotoFiles()).toHaveLength(1);
  });

  it('ignores an autosave that arrives after Save', async () => {
    const draft = await phone.startEntry('Fog');
    await phone.saveDraft(draft);
    await updateDraft(phone.services.database, draft);
    expect((await openNewDraft(phone.getRuntime(), null)).content.text).toBe('');
  });

  it('removes only the added photo when an edit is discarded', async () => {
    const entryId = await phone.addEntry('Fog', 1);
    const savedFiles = await phone.listPhotoFiles();
    await phone.startEdit(entryId, 'Fog', 1);
    await discardDraft(phone.getRuntime(), entryId);
    expect(await phone.listPhotoFiles()).toEqual(savedFiles);
  });
});

it('removes a half-written photo on the next start', async () => {
  await phone.services.files.writeBytes('diary/interrupted.jpg', new Uint8Array(3));
  await phone.relaunch();
  expect(await phone.listPhotoFiles()).toEqual([]);
});

it('deletes an anonymous diary without a request', async () => {
  await phone.addEntry('Fog', 1);
  await phone.getRuntime().dataDeletion.deleteData();
  expect([await phone.listTexts(), await phone.listPhotoFiles(), phone.http.requests]).toEqual([
    [],
    [],
    [],
  ]);
});

describe('export', () => {
  it('holds the document and the unchanged photos that it links', async () => {
    await phone.addEntry('Fog', 2);
    const files = await exportFiles();
    const paths = [...strFromU8(files['diary.html']).matchAll(/<img src="(.+?)"/g)].map(
      ([, path]) => path,
    );
    expect(paths.map((path) => Buffer.from(files[path]))).toEqual([drawPhoto(0), drawPhoto(1)]);
  });

  it('keeps markup in the text as text', async () => {
    await phone.addEntry('<img src=x> & Portomarín 🐚');
    expect(strFromU8((await exportFiles())['diary.html'])).toContain(
      '<p>&lt;img src=x&gt; &amp; Portomarín 🐚</p>',
    );
  });

  it('replaces the previous archive', async () => {
    const entryId = await phone.addEntry('Fog', 1);
    await exportFiles();
    await phone.editEntry(entryId, 'Sun');
    expect(strFromU8((await exportFiles())['diary.html'])).toContain('<p>Sun</p>');
  });
});
