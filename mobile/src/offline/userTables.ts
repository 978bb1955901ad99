import type { Database } from '../native/services';
import { CONTENT_TABLES } from './contentPackage';

/** Empties every table that is not content, so a new feature's table needs no registration. */
export async function clearUserTables(database: Database): Promise<void> {
  const tables = await database.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  await database.executeBatch(
    tables
      .filter(({ name }) => !CONTENT_TABLES.includes(name))
      .map(({ name }) => ({ sql: `DELETE FROM "${name}"`, paramRows: [[]] })),
  );
  // Deleted text stays readable in the file's free pages until they are dropped.
  await database.execute('VACUUM');
}
