/** The diary. A `data` column holds the record's JSON; other columns serve queries. */
export default [
  `CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY,
    user_id TEXT,
    created_at TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    is_deleted INTEGER NOT NULL,
    data TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX diary_entries_by_time ON diary_entries (created_at, id)`,
  `CREATE TABLE diary_drafts (id TEXT PRIMARY KEY, user_id TEXT, data TEXT NOT NULL) STRICT`,
  // The photos whose file is complete on this device.
  `CREATE TABLE diary_photos (id TEXT PRIMARY KEY) STRICT`,
  `CREATE TABLE diary_cursors (user_id TEXT PRIMARY KEY, cursor INTEGER NOT NULL) STRICT`,
  // At most one row.
  `CREATE TABLE diary_device (id TEXT NOT NULL, revision INTEGER NOT NULL) STRICT`,
];
