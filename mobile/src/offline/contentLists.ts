import type { ContentPackage } from '@vieiro/common/api/types';
import type { SqlBatchStatement, SqlExecutor } from '../native/services';
import { selectJsonRow } from './jsonRows';

/** Short lists of the package that are always read whole. */
const LIST_NAMES = [
  'sources',
  'municipalities',
  'emergencyNumbers',
  'publicHolidays',
  'events',
] as const;

type ContentListName = (typeof LIST_NAMES)[number];

export function buildContentListInserts(content: ContentPackage): SqlBatchStatement[] {
  const names = LIST_NAMES.filter((name) => content[name].length > 0);
  return [
    {
      sql: 'INSERT OR REPLACE INTO content_lists (name, data) VALUES (?, ?)',
      paramRows: names.map((name) => [name, JSON.stringify(content[name])]),
    },
  ];
}

export async function getContentList<Name extends ContentListName>(
  database: SqlExecutor,
  name: Name,
): Promise<ContentPackage[Name]> {
  const sql = 'SELECT data FROM content_lists WHERE name = ?';
  return (await selectJsonRow<ContentPackage[Name]>(database, sql, [name])) ?? [];
}
