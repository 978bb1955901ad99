import { getErrorStatus } from '@vieiro/common/api/errors';
import type { Schemas } from '@vieiro/common/api/types';
import { HttpStatusCode, type AxiosInstance } from 'axios';
import type { Services } from '../../native/services';
import { getDeviceId } from '../../offline/deviceRevision';
import type { PhotoReference } from '../../offline/diaryPhotos';
import type { DiaryEntry } from '../../utils/diary/entry';
import { getPhotoPath } from './photoFiles';

/** A photo of 600 kB passes at 40 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

export type RemoteEntry = Schemas['DiaryEntry'];

export interface DiaryApi {
  listChanges(since: number): Promise<Schemas['DiaryChanges']>;
  /** Like downloadPhoto, returns null for a 404. */
  getEntry(entryId: string): Promise<RemoteEntry | null>;
  saveEntry(entry: DiaryEntry): Promise<RemoteEntry>;
  deleteEntry(entry: DiaryEntry): Promise<void>;
  uploadPhoto(photo: PhotoReference): Promise<void>;
  downloadPhoto(photo: PhotoReference): Promise<Uint8Array | null>;
}

function convertNotFoundToNull(error: unknown): null {
  if (getErrorStatus(error) === HttpStatusCode.NotFound) return null;
  throw error;
}

export function createDiaryApi(api: AxiosInstance, { database, files }: Services): DiaryApi {
  async function buildWriteCondition({ serverRevision, deviceRevision }: DiaryEntry) {
    return { baseRevision: serverRevision, deviceId: await getDeviceId(database), deviceRevision };
  }

  return {
    async listChanges(since) {
      const options = { params: { since }, timeout: TRANSFER_TIMEOUT_MS };
      return (await api.get<Schemas['DiaryChanges']>('/diary', options)).data;
    },

    getEntry: (entryId) =>
      api.get<RemoteEntry>(`/diary/${entryId}`).then(({ data }) => data, convertNotFoundToNull),

    async saveEntry(entry) {
      const data: Schemas['DiaryEntryInput'] = {
        ...entry.content,
        ...(await buildWriteCondition(entry)),
        createdAt: entry.createdAt,
        localDate: entry.localDate,
      };
      const method = entry.serverRevision === 0 ? 'post' : 'put';
      return (await api.request<RemoteEntry>({ method, url: `/diary/${entry.id}`, data })).data;
    },

    async deleteEntry(entry) {
      await api.delete(`/diary/${entry.id}`, { params: await buildWriteCondition(entry) });
    },

    async uploadPhoto({ entryId, photoId }) {
      const form = new FormData();
      form.append('photoId', photoId);
      await files.appendToFormData(form, 'file', getPhotoPath(photoId), 'image/jpeg');
      await api.post(`/diary/${entryId}/photos`, form, {
        // Without the header, axios on React Native labels the body as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },

    downloadPhoto: ({ entryId, photoId }) =>
      api
        .get<ArrayBuffer>(`/diary/${entryId}/photos/${photoId}`, {
          responseType: 'arraybuffer',
          timeout: TRANSFER_TIMEOUT_MS,
        })
        .then(({ data }) => new Uint8Array(data), convertNotFoundToNull),
  };
}
