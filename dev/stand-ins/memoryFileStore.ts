import type { FileStore } from '../../mobile/src/native/services';

export type FileBytes = Uint8Array<ArrayBuffer>;

interface MemoryFileStoreOptions {
  initialFiles?: Iterable<[path: string, bytes: FileBytes]>;
  /** Awaited after each change; `bytes` is null for a removed file. */
  onChange?: (path: string, bytes: FileBytes | null) => Promise<void>;
}

function toDirectoryPrefix(path: string): string {
  return path === '' || path.endsWith('/') ? path : `${path}/`;
}

export function createMemoryFileStore({
  initialFiles,
  onChange,
}: MemoryFileStoreOptions = {}): FileStore {
  const files = new Map(initialFiles);
  const objectUrls = new WeakMap<FileBytes, string>();

  function getFile(path: string): FileBytes {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no file at path=${path}`);
    }
    return bytes;
  }

  async function setFile(path: string, bytes: FileBytes): Promise<void> {
    files.set(path, bytes);
    await onChange?.(path, bytes);
  }

  function listDescendants(path: string): string[] {
    return [...files.keys()].filter((filePath) => filePath.startsWith(toDirectoryPrefix(path)));
  }

  return {
    getSizeBytes: async (path) => files.get(path)?.length ?? null,
    readBytes: async (path) => getFile(path).slice(),
    writeBytes: (path, bytes) => setFile(path, Uint8Array.from(bytes)),
    async appendBytes(path, bytes) {
      const existingBytes = files.get(path) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      joinedBytes.set(existingBytes);
      joinedBytes.set(bytes, existingBytes.length);
      await setFile(path, joinedBytes);
    },
    async copyFromUri(uri, path) {
      const response = await fetch(uri);
      await setFile(path, new Uint8Array(await response.arrayBuffer()));
    },
    async remove(path) {
      for (const filePath of [path, ...listDescendants(path)]) {
        if (files.delete(filePath)) {
          await onChange?.(filePath, null);
        }
      }
    },
    async listDirectory(path) {
      const prefixLength = toDirectoryPrefix(path).length;
      const names = listDescendants(path).map((filePath) =>
        filePath.slice(prefixLength).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async computeSha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', getFile(path)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    async resolveUri(path) {
      const bytes = files.get(path);
      if (!bytes) {
        // As on a phone, the URI of a missing file resolves and then fails to load.
        return `blob:missing/${path}`;
      }
      const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(bytes, url);
      return url;
    },
    async appendToFormData(form, field, path, mimeType) {
      form.append(field, new Blob([getFile(path)], { type: mimeType }), path.split('/').pop());
    },
  };
}
