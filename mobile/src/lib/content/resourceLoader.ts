import { getErrorStatus } from '@vieiro/common/api/errors';
import type { ContentPackage, Resource } from '@vieiro/common/api/types';
import type { AxiosInstance } from 'axios';
import type { SqlExecutor } from '../../native/services';
import { getResource } from '../../offline/resources';
import { assertSupportedSchema } from './contentErrors';

/**
 * Reads a resource, or fetches one that is newer than the installed package. The fetched record is
 * not stored, so that the tables hold one version. Resolves to null if it has left the guide.
 */
export async function loadResource(
  database: SqlExecutor,
  api: AxiosInstance,
  resourceId: string,
): Promise<Resource | null> {
  const storedResource = await getResource(database, resourceId);
  if (storedResource) return storedResource;
  try {
    const path = `/content/resources/${encodeURIComponent(resourceId)}`;
    const { data } = await api.get<ContentPackage>(path);
    assertSupportedSchema(data);
    return data.resources[0] ?? null;
  } catch (error) {
    if (getErrorStatus(error) === 404) return null;
    throw error;
  }
}
