import type { ContentPackage, ContentVersion } from '@vieiro/common/api/types';
import type { AxiosInstance } from 'axios';
import { gunzipSync } from 'fflate';
import type { FileStore } from '../../native/services';
import { decodeUtf8 } from '../../utils/decodeUtf8';
import { CorruptPackageError } from './contentErrors';

export const DOWNLOAD_DIRECTORY = 'content-download';

/** A chunk arrives within the timeout at 20 kbit/s, and an interruption loses at most one chunk. */
const CHUNK_SIZE_BYTES = 128 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;
const PARTIAL_CONTENT = 206;

export interface DownloadOptions {
  api: AxiosInstance;
  files: FileStore;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** The server published another version during the download. */
export class PackageSupersededError extends CorruptPackageError {}

/** The file is named by its digest, so that bytes of two versions are never joined. */
async function preparePartialFile(files: FileStore, sha256: string): Promise<string> {
  for (const name of await files.listDirectory(DOWNLOAD_DIRECTORY)) {
    if (name !== sha256) await files.remove(`${DOWNLOAD_DIRECTORY}/${name}`);
  }
  return `${DOWNLOAD_DIRECTORY}/${sha256}`;
}

async function fetchChunk(
  { sha256, sizeBytes }: ContentVersion,
  startByte: number,
  { api, signal, onProgress }: DownloadOptions,
): Promise<Uint8Array> {
  const endByte = Math.min(startByte + CHUNK_SIZE_BYTES, sizeBytes) - 1;
  const response = await api.get<ArrayBuffer>('/content/package', {
    headers: { Range: `bytes=${startByte}-${endByte}`, 'If-Range': `"${sha256}"` },
    responseType: 'arraybuffer',
    timeout: CHUNK_TIMEOUT_MS,
    signal,
    onDownloadProgress: ({ loaded }) => onProgress(Math.min(startByte + loaded, endByte + 1)),
  });
  const bytes = new Uint8Array(response.data);
  if (response.status === PARTIAL_CONTENT && bytes.length > 0) return bytes;
  // A proxy may ignore Range and send the whole file.
  if (bytes.length === sizeBytes && String(response.headers.etag).includes(sha256)) {
    return bytes.subarray(startByte);
  }
  throw new PackageSupersededError(`The server no longer serves sha256=${sha256}`);
}

async function readVerifiedPackage(
  files: FileStore,
  path: string,
  expectedSha256: string,
): Promise<ContentPackage> {
  const sha256 = await files.computeSha256(path);
  if (sha256 !== expectedSha256) {
    throw new CorruptPackageError(`sha256=${sha256} differs from expected ${expectedSha256}`);
  }
  const bytes = await files.readBytes(path);
  try {
    return JSON.parse(decodeUtf8(gunzipSync(bytes))) as ContentPackage;
  } catch (error) {
    throw new CorruptPackageError(`path=${path} is not gzipped JSON: ${String(error)}`);
  }
}

/** Downloads the package of `version`, resuming an earlier attempt, and verifies it. */
export async function downloadPackage(
  version: ContentVersion,
  options: DownloadOptions,
): Promise<ContentPackage> {
  const { files, onProgress } = options;
  const path = await preparePartialFile(files, version.sha256);
  let receivedBytes = (await files.getSizeBytes(path)) ?? 0;
  onProgress(receivedBytes);
  while (receivedBytes < version.sizeBytes) {
    const chunk = await fetchChunk(version, receivedBytes, options);
    await files.appendBytes(path, chunk);
    receivedBytes += chunk.length;
    onProgress(receivedBytes);
  }
  try {
    return await readVerifiedPackage(files, path, version.sha256);
  } catch (error) {
    if (error instanceof CorruptPackageError) await files.remove(path);
    throw error;
  }
}
