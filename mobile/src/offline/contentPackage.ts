import type { ContentPackage } from '@vieiro/common/api/types';
import type { Language } from '@vieiro/common/languages';
import type { Database, SqlBatchStatement, SqlExecutor } from '../native/services';
import { createMutex } from '../utils/createMutex';
import { buildContentListInserts } from './contentLists';
import { buildFavouriteRedirect } from './favourites';
import { buildResourceInserts, RESOURCE_TABLES } from './resources';
import { buildRouteInserts } from './routes';
import { buildStageInserts } from './stages';

export interface InstalledPackage {
  version: number;
  publishedAt: string;
  sizeBytes: number;
  /** The app's language at download; the package holds all languages. */
  lang: Language | null;
}

/** The tables that a new version replaces. No table of user data belongs here. */
export const CONTENT_TABLES = [
  'installed_package',
  'content_sections',
  'content_lists',
  'routes',
  'stages',
  'stage_photos',
  ...RESOURCE_TABLES,
];

const CLEAR_STATEMENTS: SqlBatchStatement[] = CONTENT_TABLES.map((table) => ({
  sql: `DELETE FROM ${table}`,
  paramRows: [[]],
}));

/** storeSection reads before it writes, so no other content write may run in between. */
const runContentWrite = createMutex();

function buildContentInserts(content: ContentPackage): SqlBatchStatement[] {
  return [
    ...buildContentListInserts(content),
    ...buildRouteInserts(content.routes),
    ...buildStageInserts(content),
    ...buildResourceInserts(content.resources),
    buildFavouriteRedirect(content.resources),
  ];
}

export async function getInstalledPackage(database: SqlExecutor): Promise<InstalledPackage | null> {
  const [row] = await database.execute<InstalledPackage>(
    'SELECT version, published_at AS publishedAt, size_bytes AS sizeBytes, lang FROM installed_package',
  );
  return row ?? null;
}

/** Replaces all content in one transaction. */
export async function installPackage(
  database: Database,
  content: ContentPackage,
  { sizeBytes, lang }: Pick<InstalledPackage, 'sizeBytes' | 'lang'>,
): Promise<void> {
  await runContentWrite(() =>
    database.executeBatch([
      ...CLEAR_STATEMENTS,
      ...buildContentInserts(content),
      {
        sql: 'INSERT INTO installed_package (version, published_at, size_bytes, lang) VALUES (?, ?, ?, ?)',
        paramRows: [[content.version, content.publishedAt, sizeBytes, lang]],
      },
    ]),
  );
}

export async function getSectionVersion(
  database: SqlExecutor,
  section: string,
): Promise<number | null> {
  const [row] = await database.execute<{ version: number }>(
    'SELECT version FROM content_sections WHERE section = ?',
    [section],
  );
  return row?.version ?? null;
}

/**
 * Adds one section, unless a whole package was installed while it was being fetched. Sections of
 * another version are removed first, so that versions never mix; resolves to whether any were.
 */
export function storeSection(
  database: Database,
  section: string,
  content: ContentPackage,
): Promise<boolean> {
  return runContentWrite(async () => {
    if (await getInstalledPackage(database)) return false;
    const otherVersionRows = await database.execute(
      'SELECT 1 FROM content_sections WHERE version <> ?',
      [content.version],
    );
    const hasOtherVersion = otherVersionRows.length > 0;
    await database.executeBatch([
      ...(hasOtherVersion ? CLEAR_STATEMENTS : []),
      ...buildContentInserts(content),
      {
        sql: 'INSERT OR REPLACE INTO content_sections (section, version) VALUES (?, ?)',
        paramRows: [[section, content.version]],
      },
    ]);
    return hasOtherVersion;
  });
}
