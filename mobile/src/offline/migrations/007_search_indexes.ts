/** Each index covers the count of one Explore filter, so the count reads no table row. */
export default [
  `CREATE INDEX resource_index_by_type ON resource_index (type, category, stage_set_id)`,
  `CREATE INDEX resource_index_by_availability ON resource_index (availability_id, stage_set_id)
    WHERE availability_id IS NOT NULL`,
  `DROP INDEX resource_index_by_stage_set`,
  `CREATE INDEX resource_index_by_stage_set ON resource_index (stage_set_id, category, search_text)`,
];
