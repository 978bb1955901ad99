import type { Schemas } from '@vieiro/common/api/types';
import type { SqlExecutor } from '../native/services';

/** `rejected` means that the server found the body invalid, so a retry cannot succeed. */
export type OutboxState = 'queued' | 'sent' | 'rejected';

export type OutboxMessage =
  | { kind: 'survey'; body: Schemas['SurveySubmission'] }
  | { kind: 'feedback'; body: Schemas['FeedbackSubmission'] };

export type OutboxItem = OutboxMessage & { id: string; state: OutboxState };

export async function insertOutboxItem(
  database: SqlExecutor,
  id: string,
  message: OutboxMessage,
): Promise<void> {
  await database.execute("INSERT INTO outbox (id, state, data) VALUES (?, 'queued', ?)", [
    id,
    JSON.stringify(message),
  ]);
}

/** Returns the oldest item first. */
export async function listOutboxItems(database: SqlExecutor): Promise<OutboxItem[]> {
  const rows = await database.execute<{ id: string; state: OutboxState; data: string }>(
    'SELECT id, state, data FROM outbox ORDER BY rowid',
  );
  return rows.map(({ id, state, data }) => ({ id, state, ...(JSON.parse(data) as OutboxMessage) }));
}

export async function setOutboxState(
  database: SqlExecutor,
  id: string,
  state: OutboxState,
): Promise<void> {
  await database.execute('UPDATE outbox SET state = ? WHERE id = ?', [state, id]);
}
