import { strToU8, Zip, ZipDeflate, type DeflateOptions } from 'fflate';
import type { FileStore, Services } from '../../native/services';
import { listVisibleEntries } from '../../offline/diaryEntries';
import { filterStoredPhotos } from '../../offline/diaryPhotos';
import { buildDiaryHtml, type DiaryHtmlLabels } from '../../utils/diary/diaryHtml';
import { getPhotoPath } from './photoFiles';

export const EXPORT_DIRECTORY = 'diary-export';
const ARCHIVE_PATH = `${EXPORT_DIRECTORY}/vieiro-diary.zip`;
/** JPEGs do not compress. Some unzip tools reject streamed files that are not deflate blocks. */
const PHOTO_OPTIONS: DeflateOptions = { level: 0 };

export interface DiaryArchive {
  path: string;
  /** Photos that are not on this device yet. */
  missingPhotoCount: number;
}

/** Appends each file to the archive as it is added, so only one is in memory. */
function createArchiveWriter(files: FileStore, path: string, modifiedAtMs: number) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await files.appendBytes(path, chunk);
  }

  return {
    addFile(name: string, bytes: Uint8Array, options?: DeflateOptions): Promise<void> {
      const file = new ZipDeflate(name, options);
      file.mtime = modifiedAtMs;
      zip.add(file);
      file.push(bytes, true);
      return flushChunks();
    },
    finishArchive(): Promise<void> {
      zip.end();
      return flushChunks();
    },
  };
}

/** Writes a ZIP with diary.html, oldest entry first, and the photos. */
export async function writeDiaryArchive(
  { database, files, clock }: Services,
  userId: string | null,
  labels: DiaryHtmlLabels,
  onProgress: (percent: number) => void,
): Promise<DiaryArchive> {
  const entries = (await listVisibleEntries(database, userId)).reverse();
  await files.remove(EXPORT_DIRECTORY);
  const writer = createArchiveWriter(files, ARCHIVE_PATH, clock.getTimeMs());
  const exportedEntries = [];
  let photoCount = 0;
  for (const [index, entry] of entries.entries()) {
    const photoPaths = [];
    for (const photoId of await filterStoredPhotos(database, entry.content.photoIds)) {
      photoCount += 1;
      const photoPath = `photos/${entry.localDate}-${String(photoCount).padStart(3, '0')}.jpg`;
      await writer.addFile(photoPath, await files.readBytes(getPhotoPath(photoId)), PHOTO_OPTIONS);
      photoPaths.push(photoPath);
    }
    exportedEntries.push({ entry, photoPaths });
    onProgress(Math.round(((index + 1) / entries.length) * 100));
  }
  await writer.addFile('diary.html', strToU8(buildDiaryHtml(exportedEntries, labels)));
  await writer.finishArchive();
  const listedPhotoCount = entries.flatMap((entry) => entry.content.photoIds).length;
  return { path: ARCHIVE_PATH, missingPhotoCount: listedPhotoCount - photoCount };
}
