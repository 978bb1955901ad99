import type { Database } from '../native/services';
import { MIGRATIONS } from './migrations';

/** Applies each pending migration in its own transaction, and records it in user_version. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
