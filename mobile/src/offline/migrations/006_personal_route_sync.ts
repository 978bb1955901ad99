/**
 * User data. `user_id` is null for an anonymous route. `server_revision` is 0 until the first
 * upload. `device_revision` numbers the edit that the server lacks, and is null once it has it.
 */
export default [
  'ALTER TABLE personal_routes ADD COLUMN user_id TEXT',
  'ALTER TABLE personal_routes ADD COLUMN server_revision INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE personal_routes ADD COLUMN device_revision INTEGER',
  'ALTER TABLE personal_routes ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0',
  'CREATE TABLE personal_route_cursors (user_id TEXT PRIMARY KEY, revision INTEGER NOT NULL) STRICT',
];
