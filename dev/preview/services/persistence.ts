import { clear, createStore, del, entries, set } from 'idb-keyval';
import type { FileStore, KeyValueStorage } from '../../../mobile/src/native/services';
import { createMemoryFileStore, type FileBytes } from '../../stand-ins/memoryFileStore';
import { databaseStore } from './persistentDatabase';

const KEYCHAIN_PREFIX = 'keychain:';

const fileStore = createStore('vieiro-files', 'files');

export async function openPersistentFileStore(): Promise<FileStore> {
  return createMemoryFileStore({
    initialFiles: await entries<string, FileBytes>(fileStore),
    onChange: (path, bytes) => (bytes ? set(path, bytes, fileStore) : del(path, fileStore)),
  });
}

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

export const settingsStorage = createLocalStorage('');
export const secureStorage = createLocalStorage(KEYCHAIN_PREFIX);

export async function eraseAppData(): Promise<void> {
  await Promise.all([clear(databaseStore), clear(fileStore)]);
  Object.keys(localStorage)
    .filter((key) => !key.startsWith('preview:') && !key.startsWith(KEYCHAIN_PREFIX))
    .forEach((key) => localStorage.removeItem(key));
}
