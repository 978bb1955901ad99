import type { NitroSQLite, NitroSQLiteConnection, Transaction } from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '../services';

/** The native connection outlives a JavaScript reload, and the library refuses to open it twice. */
function openOrReopen(library: typeof NitroSQLite, name: string): NitroSQLiteConnection {
  try {
    return library.open({ name });
  } catch (error) {
    if (!String(error).includes('is already open')) throw error;
    library.native.close(name);
    return library.open({ name });
  }
}

export function openConnection(library: typeof NitroSQLite, name: string): NitroSQLiteConnection {
  const connection = openOrReopen(library, name);
  // On Android, SQLite may find no writable temporary directory, which fails VACUUM and large sorts.
  connection.execute('PRAGMA temp_store = MEMORY');
  return connection;
}

function createExecutor(getTarget: () => Pick<Transaction, 'executeAsync'>): SqlExecutor {
  return {
    async execute<Row>(sql: string, params: SqlValue[] = []) {
      const result = await getTarget().executeAsync(sql, params);
      return result.rows._array as Row[];
    },
  };
}

/**
 * The library queues the asynchronous operations of a connection, so they never interleave with a
 * transaction. The connection opens on first use: a failure to open rejects that query instead of
 * crashing the app before it can show the emergency numbers.
 */
export function createDatabase(connect: () => NitroSQLiteConnection): Database {
  let connection: NitroSQLiteConnection | undefined;

  function getConnection(): NitroSQLiteConnection {
    connection ??= connect();
    return connection;
  }

  return {
    ...createExecutor(getConnection),

    async runTransaction(work) {
      // The library replaces a thrown error with a NitroSQLiteError, which loses its class.
      let workError: unknown;
      try {
        return await getConnection().transaction(async (transaction) => {
          try {
            return await work(createExecutor(() => transaction));
          } catch (error) {
            workError = error;
            throw error;
          }
        });
      } catch (error) {
        throw workError ?? error;
      }
    },

    async executeBatch(statements) {
      // The library runs a command with empty `params` once, and rejects an empty batch.
      const commands = statements
        .filter(({ paramRows }) => paramRows.length > 0)
        .map(({ sql, paramRows }) => ({ query: sql, params: paramRows }));
      if (commands.length > 0) await getConnection().executeBatchAsync(commands);
    },
  };
}
