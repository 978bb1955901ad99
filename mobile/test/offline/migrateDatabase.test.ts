import { migrateDatabase } from '../../src/offline/migrateDatabase';
import { createEmptyDatabase } from '../support/fakeServices';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];

it('applies only the pending migrations and keeps the data', async () => {
  const database = await createEmptyDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);
  await migrateDatabase(database, [FIRST_MIGRATION, ['ALTER TABLE notes ADD lang TEXT']]);
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'kept', lang: null }]);
});

it('rolls a failing migration back', async () => {
  const database = await createEmptyDatabase();
  const migrations = [FIRST_MIGRATION, ['DELETE FROM notes', 'NOT SQL']];
  await expect(migrateDatabase(database, migrations)).rejects.toThrow('syntax error');
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});
