import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { useMemo } from 'react';
import { getContentList } from '../../offline/contentLists';
import {
  BUNDLED_CONTACTS,
  getEmergencyContacts,
  type EmergencyContacts,
} from '../../offline/emergencyContacts';
import { listRoutes } from '../../offline/routes';
import { listStages } from '../../offline/stages';
import {
  findSurroundings,
  findSurroundingsFromCentres,
  type Geography,
  type Surroundings,
} from '../../utils/emergency/positionReport';
import { useContentQuery } from '../content/useContentQuery';
import { useActiveWalk } from '../walk/useActiveWalk';

const NO_GEOGRAPHY: Geography = { routes: [], stages: [], municipalities: [] };

/** Never waits: the bundled contacts stand in while the database is read, or if that fails. */
export function useEmergencyContacts(): EmergencyContacts {
  const { data } = useContentQuery({
    key: ['emergencyContacts'],
    sections: [],
    read: getEmergencyContacts,
  });
  return data ?? BUNDLED_CONTACTS;
}

/** Uses what the phone has stored and never the network. */
export function useSurroundings({ lat, lng }: Coordinate): Surroundings {
  const activeRouteId = useActiveWalk()?.routeId ?? null;
  const { data: geography = NO_GEOGRAPHY } = useContentQuery({
    key: ['geography'],
    sections: [],
    read: async (database): Promise<Geography> => ({
      routes: await listRoutes(database),
      stages: await listStages(database),
      municipalities: await getContentList(database, 'municipalities'),
    }),
  });
  return useMemo(
    () =>
      geography.stages.length > 0
        ? findSurroundings({ lat, lng }, geography, activeRouteId)
        : findSurroundingsFromCentres({ lat, lng }, BUNDLED_CONTACTS.careCentres),
    [activeRouteId, geography, lat, lng],
  );
}
