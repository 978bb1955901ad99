import type { SqlExecutor, SqlValue } from '../native/services';

/** Runs a query that selects a JSON column named `data` and parses each row. */
export async function selectJsonRows<Value>(
  database: SqlExecutor,
  sql: string,
  params: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await database.execute<{ data: string }>(sql, params);
  return rows.map((row) => JSON.parse(row.data) as Value);
}

export async function selectJsonRow<Value>(
  database: SqlExecutor,
  sql: string,
  params: SqlValue[] = [],
): Promise<Value | null> {
  const [value] = await selectJsonRows<Value>(database, sql, params);
  return value ?? null;
}
