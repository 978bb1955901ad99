/**
 * Keeps sql.js in IndexedDB, as an image and a journal of the writes since. Saving the whole image
 * for each write would block the page, which a phone's database never does.
 */
import { createStore, get, set, setMany } from 'idb-keyval';
import initializeSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database, SqlBatchStatement } from '../../../mobile/src/native/services';
import { createSqlJsDatabase } from '../../stand-ins/sqlJsDatabase';

const MAX_JOURNAL_ROW_COUNT = 200;

interface Journal {
  /** The image that the statements follow. Another browser tab may have replaced it. */
  imageId: string | undefined;
  statements: SqlBatchStatement[];
}

export const databaseStore = createStore('vieiro-database', 'database');

function isWrite({ sql }: SqlBatchStatement): boolean {
  return !/^\s*SELECT\b/.test(sql);
}

/** VACUUM erases deleted data, so the old image and the journal must go too. */
function needsNewImage({ statements }: Journal): boolean {
  const rowCount = statements.reduce((sum, { paramRows }) => sum + paramRows.length, 0);
  return rowCount > MAX_JOURNAL_ROW_COUNT || statements.some(({ sql }) => sql === 'VACUUM');
}

async function readJournal(): Promise<Journal> {
  const imageId = await get<string>('imageId', databaseStore);
  const journal = await get<Journal>('journal', databaseStore);
  return journal && journal.imageId === imageId ? journal : { imageId, statements: [] };
}

/** A write resolves only after IndexedDB has it, so a reload loses no committed transaction. */
export async function openPersistentDatabase(): Promise<Database> {
  const sqlJs = await initializeSqlJs({ locateFile: () => wasmUrl });
  const connection = new sqlJs.Database(await get<Uint8Array>('image', databaseStore));
  let journal = await readJournal();
  await createSqlJsDatabase(connection).executeBatch(journal.statements);

  return createSqlJsDatabase(connection, async (statements) => {
    if (!statements.some(isWrite)) return;
    journal.statements.push(...statements.filter(isWrite));
    if (!needsNewImage(journal)) return set('journal', journal, databaseStore);
    journal = { imageId: String(Math.random()), statements: [] };
    await setMany(
      [
        ['image', connection.export()],
        ['imageId', journal.imageId],
        ['journal', journal],
      ],
      databaseStore,
    );
  });
}
