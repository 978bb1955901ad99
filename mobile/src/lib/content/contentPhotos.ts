import type { AxiosInstance } from 'axios';
import type { FileStore } from '../../native/services';

const CONTENT_PHOTO_DIRECTORY = 'content-photos';

const PHOTO_TIMEOUT_MS = 60_000;

/**
 * Returns a local URI for a photo of the guide, downloading it on first use. The server names
 * photos by their digest, so a stored file never goes out of date.
 */
export async function loadContentPhoto(
  files: FileStore,
  api: AxiosInstance,
  photoUrl: string,
): Promise<string> {
  const path = `${CONTENT_PHOTO_DIRECTORY}/${photoUrl.replace(/[^\w.]+/g, '-')}`;
  if (!(await files.getSizeBytes(path))) {
    const { data } = await api.get<ArrayBuffer>(photoUrl, {
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT_MS,
    });
    try {
      await files.writeBytes(path, new Uint8Array(data));
    } catch (error) {
      await files.remove(path);
      throw error;
    }
  }
  return files.resolveUri(path);
}
