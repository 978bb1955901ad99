import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystem } from 'react-native-file-access';
import type { FileStore } from '../services';

export type NativeFileSystem = Pick<
  typeof FileSystem,
  | 'appendFile'
  | 'cp'
  | 'df'
  | 'exists'
  | 'hash'
  | 'isDir'
  | 'ls'
  | 'mkdir'
  | 'readFile'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;

const MIN_FREE_BYTES = 10_000_000;

/** React Native's FormData uploads a file that is described by this object instead of a Blob. */
interface FilePartForm {
  append(field: string, part: { uri: string; name: string; type: string }): void;
}

export function createFileStore(fileSystem: NativeFileSystem, rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => `${rootDirectory}/${path}`;

  const buildFileUri = (path: string): string =>
    `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`;

  async function createParentDirectory(path: string): Promise<void> {
    const directory = resolvePath(path).replace(/\/[^/]*$/, '');
    try {
      await fileSystem.mkdir(directory);
    } catch (error) {
      // Android rejects mkdir if the directory exists, or if a concurrent call creates it first.
      if (!(await fileSystem.isDir(directory))) throw error;
    }
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await createParentDirectory(path);
    await fileSystem.writeFile(resolvePath(path), fromByteArray(bytes), 'base64');
  }

  async function remove(path: string): Promise<void> {
    if (await fileSystem.exists(resolvePath(path))) await fileSystem.unlink(resolvePath(path));
  }

  return {
    writeBytes,
    remove,

    async getSizeBytes(path) {
      if (!(await fileSystem.exists(resolvePath(path)))) return null;
      return (await fileSystem.stat(resolvePath(path))).size;
    },

    async readBytes(path) {
      return toByteArray(await fileSystem.readFile(resolvePath(path), 'base64'));
    },

    async appendBytes(path, bytes) {
      // iOS rejects appendFile if the file does not exist.
      if (!(await fileSystem.exists(resolvePath(path)))) return writeBytes(path, bytes);
      // On iOS, appendFile raises an uncaught exception on a full disk, which ends the process.
      const { internal_free: freeBytes } = await fileSystem.df();
      if (freeBytes < bytes.length + MIN_FREE_BYTES) {
        throw new Error(`freeBytes=${freeBytes} is too little to append to path=${path}`);
      }
      await fileSystem.appendFile(resolvePath(path), fromByteArray(bytes), 'base64');
    },

    async copyFromUri(uri, path) {
      await createParentDirectory(path);
      // cp reads file:// and content:// URIs itself. iOS rejects it if the target exists.
      await remove(path);
      await fileSystem.cp(uri, resolvePath(path));
    },

    async listDirectory(path) {
      return (await fileSystem.isDir(resolvePath(path))) ? fileSystem.ls(resolvePath(path)) : [];
    },

    computeSha256: (path) => fileSystem.hash(resolvePath(path), 'SHA-256'),

    resolveUri: async (path) => buildFileUri(path),

    async appendToFormData(form, field, path, mimeType) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      (form as unknown as FilePartForm).append(field, {
        uri: buildFileUri(path),
        name,
        type: mimeType,
      });
    },
  };
}
