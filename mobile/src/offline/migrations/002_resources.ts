export default [
  `CREATE TABLE resources (id TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT`,
  // Explore scans this narrow table and reads the JSON of one page only.
  // x, y and z are the position's unit vector.
  `CREATE TABLE resource_index (
    key INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    category TEXT NOT NULL,
    is_official INTEGER NOT NULL,
    availability_id INTEGER,
    stage_set_id INTEGER NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    z REAL NOT NULL,
    search_text TEXT NOT NULL,
    route_order TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    name TEXT NOT NULL,
    id TEXT NOT NULL UNIQUE
  ) STRICT`,
  `CREATE INDEX resource_index_by_stage_set ON resource_index (stage_set_id)`,
  // Many resources share a schedule, so "open now" evaluates each distinct one once.
  `CREATE TABLE availabilities (id INTEGER PRIMARY KEY, data TEXT NOT NULL UNIQUE) STRICT`,
  // Likewise for the lists of stages that pass a resource, which "my route" tests.
  `CREATE TABLE stage_sets (id INTEGER PRIMARY KEY, data TEXT NOT NULL UNIQUE) STRICT`,
  `CREATE TABLE placements (
    stage_id TEXT NOT NULL,
    km REAL NOT NULL,
    resource_key INTEGER NOT NULL,
    PRIMARY KEY (stage_id, km, resource_key)
  ) STRICT, WITHOUT ROWID`,
  // User data: a favourite outlives a content version that lacks its resource.
  `CREATE TABLE favourites (resource_id TEXT PRIMARY KEY) STRICT`,
];
