import type { ContentPackage } from '@vieiro/common/api/types';
import type { Database } from '../../src/native/services';
import { installPackage } from '../../src/offline/contentPackage';
import { migrateDatabase } from '../../src/offline/migrateDatabase';
import { buildPackage } from './contentFixtures';

export async function installContent(database: Database, overrides: Partial<ContentPackage>) {
  await migrateDatabase(database);
  await installPackage(database, buildPackage(overrides), { sizeBytes: 0, lang: 'en' });
  return database;
}
