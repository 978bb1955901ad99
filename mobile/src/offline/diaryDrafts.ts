import type { SqlExecutor } from '../native/services';
import type { DiaryDraft } from '../utils/diary/entry';
import { selectJsonRow, selectJsonRows } from './jsonRows';
import { IS_VISIBLE_TO_USER } from './visibility';

export function getDraft(database: SqlExecutor, id: string): Promise<DiaryDraft | null> {
  return selectJsonRow(database, 'SELECT data FROM diary_drafts WHERE id = ?', [id]);
}

export function listDrafts(database: SqlExecutor, userId: string | null): Promise<DiaryDraft[]> {
  const sql = `SELECT data FROM diary_drafts WHERE ${IS_VISIBLE_TO_USER} ORDER BY rowid DESC`;
  return selectJsonRows(database, sql, [userId]);
}

export async function putDraft(database: SqlExecutor, draft: DiaryDraft): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO diary_drafts (id, user_id, data) VALUES (?, ?, ?)',
    [draft.id, draft.userId, JSON.stringify(draft)],
  );
}

/** Does nothing once the draft is saved or discarded, so a late autosave cannot restore it. */
export async function updateDraft(database: SqlExecutor, draft: DiaryDraft): Promise<void> {
  const data = JSON.stringify(draft);
  await database.execute('UPDATE diary_drafts SET data = ? WHERE id = ?', [data, draft.id]);
}

export async function deleteDraft(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM diary_drafts WHERE id = ?', [id]);
}
