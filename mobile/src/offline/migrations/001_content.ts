/** Content tables. A `data` column holds the record's JSON; other columns serve queries. */
export default [
  `CREATE TABLE installed_package (
    version INTEGER NOT NULL,
    published_at TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    lang TEXT
  ) STRICT`,
  `CREATE TABLE content_sections (section TEXT PRIMARY KEY, version INTEGER NOT NULL) STRICT`,
  `CREATE TABLE content_lists (name TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT`,
  `CREATE TABLE routes (id TEXT PRIMARY KEY, list_index INTEGER NOT NULL, data TEXT NOT NULL) STRICT`,
  `CREATE TABLE stages (id TEXT PRIMARY KEY, route_id TEXT NOT NULL, data TEXT NOT NULL) STRICT`,
  `CREATE TABLE stage_photos (
    stage_id TEXT NOT NULL,
    url TEXT NOT NULL,
    credit TEXT NOT NULL,
    PRIMARY KEY (stage_id, url)
  ) STRICT`,
];
