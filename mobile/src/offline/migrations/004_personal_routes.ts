/** User data. `data` is the PersonalRoute as JSON. */
export default [
  `CREATE TABLE personal_routes (
    id TEXT PRIMARY KEY,
    updated_at TEXT NOT NULL,
    data TEXT NOT NULL
  ) STRICT`,
];
