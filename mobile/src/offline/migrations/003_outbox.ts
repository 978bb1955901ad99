export default [
  `CREATE TABLE outbox (id TEXT PRIMARY KEY, state TEXT NOT NULL, data TEXT NOT NULL) STRICT`,
  `CREATE TABLE remote_cache (key TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT`,
];
