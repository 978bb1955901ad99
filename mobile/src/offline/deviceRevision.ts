/** Numbers this device's edits of diary entries and personal routes. */
import { v4 as generateUuid } from 'uuid';
import type { SqlExecutor } from '../native/services';

export async function getDeviceId(database: SqlExecutor): Promise<string | undefined> {
  const [row] = await database.execute<{ id: string }>('SELECT id FROM diary_device');
  return row?.id;
}

/** Returns the number of edits made on this device. */
export async function getDeviceRevision(database: SqlExecutor): Promise<number> {
  const [row] = await database.execute<{ revision: number }>('SELECT revision FROM diary_device');
  return row?.revision ?? 0;
}

/** Returns the number of a new edit. The first edit also gives the device its id. */
export async function incrementDeviceRevision(transaction: SqlExecutor): Promise<number> {
  const revision = (await getDeviceRevision(transaction)) + 1;
  if (revision > 1) await transaction.execute('UPDATE diary_device SET revision = ?', [revision]);
  else await transaction.execute('INSERT INTO diary_device VALUES (?, 1)', [generateUuid()]);
  return revision;
}

export async function renewDeviceId(database: SqlExecutor): Promise<void> {
  await database.execute('UPDATE diary_device SET id = ?', [generateUuid()]);
}
