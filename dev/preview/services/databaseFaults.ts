import type { Database } from '../../../mobile/src/native/services';
import { switches } from '../sharedState';

async function applyDatabaseSwitch(): Promise<void> {
  while (switches.get().database === 'stalled') {
    await new Promise<void>((resolve) => {
      const unsubscribe = switches.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
  if (switches.get().database === 'failing') throw new Error('SQLITE_IOERR: disk I/O error');
}

/** Makes `database` stall or fail according to the `database` switch. */
export function addDatabaseFaults(database: Database): Database {
  return {
    execute: (sql, params) => applyDatabaseSwitch().then(() => database.execute(sql, params)),
    runTransaction: (work) => applyDatabaseSwitch().then(() => database.runTransaction(work)),
    executeBatch: (statements) =>
      applyDatabaseSwitch().then(() => database.executeBatch(statements)),
  };
}
