import type { NitroSQLite, NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { createDatabase, openConnection } from '../../src/native/adapters/nitroSqlite';

function createDatabaseOn(connection: object) {
  return createDatabase(() => connection as NitroSQLiteConnection);
}

describe('createDatabase', () => {
  it('rethrows the error of the transaction callback, not the wrapper of the library', async () => {
    const database = createDatabaseOn({
      transaction: (callback: () => Promise<void>) =>
        callback().catch(() => Promise.reject(new Error('NitroSQLiteError'))),
    });
    const error = new RangeError('version=8');

    await expect(database.runTransaction(() => Promise.reject(error))).rejects.toBe(error);
  });

  it('omits a statement without parameter rows from a batch', async () => {
    const executeBatchAsync = jest.fn();

    await createDatabaseOn({ executeBatchAsync }).executeBatch([
      { sql: 'DELETE FROM stages', paramRows: [[]] },
      { sql: 'INSERT INTO stages VALUES (?)', paramRows: [] },
    ]);

    expect(executeBatchAsync.mock.calls).toEqual([
      [[{ query: 'DELETE FROM stages', params: [[]] }]],
    ]);
  });

  it('does not submit an empty batch', async () => {
    const executeBatchAsync = jest.fn();

    await createDatabaseOn({ executeBatchAsync }).executeBatch([
      { sql: 'SELECT ?', paramRows: [] },
    ]);

    expect(executeBatchAsync).not.toHaveBeenCalled();
  });

  it('rejects the query when the connection cannot be opened', async () => {
    const database = createDatabase(() => {
      throw new Error('disk full');
    });

    await expect(database.execute('SELECT 1')).rejects.toThrow('disk full');
  });
});

describe('openConnection', () => {
  it('replaces the native connection that a JavaScript reload left open', () => {
    const connection = { execute: jest.fn() };
    const openNames = new Set(['guide']);
    const library = {
      native: { close: (name: string) => openNames.delete(name) },
      open({ name }: { name: string }) {
        if (openNames.has(name)) throw new Error(`Database ${name} is already open.`);
        return connection;
      },
    };

    expect(openConnection(library as unknown as typeof NitroSQLite, 'guide')).toBe(connection);
  });

  it('keeps temporary tables in memory', () => {
    const execute = jest.fn();

    openConnection({ open: () => ({ execute }) } as unknown as typeof NitroSQLite, 'guide');

    expect(execute.mock.calls).toEqual([['PRAGMA temp_store = MEMORY']]);
  });
});
