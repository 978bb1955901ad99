import type { Services } from '../../native/services';
import { EXPORT_DIRECTORY } from './exportDiary';
import { removeUnrecordedPhotoFiles } from './photoFiles';

/** Frees the space of the last export and of photos whose writing a kill interrupted. */
export async function removeLeftoverFiles(services: Services): Promise<void> {
  await services.files.remove(EXPORT_DIRECTORY);
  await removeUnrecordedPhotoFiles(services);
}
