import type { SqlExecutor } from '../native/services';

export async function getDiaryCursor(database: SqlExecutor, userId: string): Promise<number> {
  const [row] = await database.execute<{ cursor: number }>(
    'SELECT cursor FROM diary_cursors WHERE user_id = ?',
    [userId],
  );
  return row?.cursor ?? 0;
}

export async function setDiaryCursor(
  database: SqlExecutor,
  userId: string,
  cursor: number,
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO diary_cursors VALUES (?, ?)', [userId, cursor]);
}
