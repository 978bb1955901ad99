import type { ContentPackage, Resource } from '@vieiro/common/api/types';
import bundledContent from '../assets/emergency.generated.json';
import type { SqlExecutor } from '../native/services';
import { getContentList } from './contentLists';
import { getInstalledPackage } from './contentPackage';
import { selectJsonRows } from './jsonRows';

export interface EmergencyContacts {
  emergencyNumbers: ContentPackage['emergencyNumbers'];
  careCentres: Resource[];
}

/** Where a pilgrim can walk in and see a doctor. Other hospitals include specialist clinics. */
const CARE_CATEGORIES = ['health_centre', 'out_of_hours', 'emergency_department'];

/** Generated from the catalog and shipped inside the app. */
export const BUNDLED_CONTENT = bundledContent as Pick<
  ContentPackage,
  'emergencyNumbers' | 'resources' | 'sources'
>;

function isCareCentre({ category, reportedClosed }: Resource): boolean {
  return CARE_CATEGORIES.includes(category) && !reportedClosed;
}

export const BUNDLED_CONTACTS: EmergencyContacts = {
  emergencyNumbers: BUNDLED_CONTENT.emergencyNumbers,
  careCentres: BUNDLED_CONTENT.resources.filter(isCareCentre),
};

/** Online sections hold only some centres, so without a whole package the bundled list is used. */
export async function getEmergencyContacts(database: SqlExecutor): Promise<EmergencyContacts> {
  if (!(await getInstalledPackage(database))) return BUNDLED_CONTACTS;
  const resources = await selectJsonRows<Resource>(
    database,
    `SELECT data FROM resource_index JOIN resources USING (id)
      WHERE category IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(CARE_CATEGORIES)],
  );
  return {
    emergencyNumbers: await getContentList(database, 'emergencyNumbers'),
    careCentres: resources.filter(isCareCentre),
  };
}
