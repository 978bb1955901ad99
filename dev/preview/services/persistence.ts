import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import initializeSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database, FileStore, KeyValueStorage } from '../../../mobile/src/native/services';
import { createMemoryFileStore, type FileBytes } from '../../stand-ins/memoryFileStore';
import { createSqlJsDatabase } from '../../stand-ins/sqlJsDatabase';

const DATABASE_KEY = 'image';
const KEYCHAIN_PREFIX = 'keychain:';
const CHANGE_COUNTERS_SQL =
  'SELECT total_changes(), * FROM pragma_schema_version, pragma_user_version';

const databaseStore = createStore('vieiro-database', 'database');
const fileStore = createStore('vieiro-files', 'files');

/** A write resolves only after IndexedDB has it, so a reload loses no committed transaction. */
export async function openPersistentDatabase(): Promise<Database> {
  const sqlJs = await initializeSqlJs({ locateFile: () => wasmUrl });
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY, databaseStore));
  const readValues = (sql: string) => String(connection.exec(sql)[0]?.values);
  let savedCounters = readValues(CHANGE_COUNTERS_SQL);

  return createSqlJsDatabase(connection, async () => {
    if (readValues(CHANGE_COUNTERS_SQL) === savedCounters) return;
    // export() reopens the connection, which resets its pragmas.
    const foreignKeys = readValues('PRAGMA foreign_keys');
    const image = connection.export();
    connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    savedCounters = readValues(CHANGE_COUNTERS_SQL);
    await set(DATABASE_KEY, image, databaseStore);
  });
}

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
