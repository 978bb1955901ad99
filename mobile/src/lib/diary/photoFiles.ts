import { v4 as generateUuid } from 'uuid';
import type { PickedPhoto, Services } from '../../native/services';
import { updateDraft } from '../../offline/diaryDrafts';
import {
  deleteUnusedPhotos,
  filterStoredPhotos,
  insertStoredPhoto,
} from '../../offline/diaryPhotos';
import type { DiaryDraft } from '../../utils/diary/entry';

const PHOTO_DIRECTORY = 'diary';
const MAX_EDGE_PX = 1600;

/** Relative to the file store, so it survives a move of the app's container. */
export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** Returns null while the file is not on this device. */
export async function resolvePhotoUri(
  { database, files }: Services,
  photoId: string,
): Promise<string | null> {
  const [storedId] = await filterStoredPhotos(database, [photoId]);
  return storedId ? files.resolveUri(getPhotoPath(photoId)) : null;
}

/** Copies a resized photo out of the picker's cache and returns its id. */
export async function importPhoto(
  { files, photoPicker }: Services,
  photo: PickedPhoto,
): Promise<string> {
  const photoId = generateUuid();
  const resizedPhoto = await photoPicker.resizePhoto(photo, MAX_EDGE_PX);
  await files.copyFromUri(resizedPhoto.uri, getPhotoPath(photoId));
  return photoId;
}

/** `draft` lists the photo. Both are stored together, so the photo never counts as unused. */
export function recordDraftPhoto(
  { database }: Services,
  draft: DiaryDraft,
  photoId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertStoredPhoto(transaction, photoId);
    await updateDraft(transaction, draft);
  });
}

export async function removeUnusedPhotos({ database, files }: Services): Promise<void> {
  for (const photoId of await database.runTransaction(deleteUnusedPhotos)) {
    await files.remove(getPhotoPath(photoId));
  }
}

/** Removes files that a kill left unrecorded. No photo may be added while it runs. */
export async function removeUnrecordedPhotoFiles({ database, files }: Services): Promise<void> {
  const names = await files.listDirectory(PHOTO_DIRECTORY);
  const photoIds = names.map((name) => name.replace('.jpg', ''));
  const storedIds = new Set(await filterStoredPhotos(database, photoIds));
  for (const photoId of photoIds) {
    if (!storedIds.has(photoId)) await files.remove(getPhotoPath(photoId));
  }
}
