import type { Resource } from '@vieiro/common/api/types';
import type { PathResource } from '@vieiro/common/walk/placement';
import { getServiceKind, SERVICE_KINDS } from '@vieiro/common/walk/services';
import { useMemo } from 'react';
import { useResourceName } from '../../hooks/explore/useResourceName';
import type { MapPin } from '../../native/mapProps';
import { buildResourcePin } from '../resource/resourceStyle';

/** What a walker looks for first has the lowest rank: a hostel, another bed, food, water... */
function getPinRank(resource: Resource): number {
  if (resource.type === 'hostel') return -1;
  const kind = getServiceKind(resource);
  return kind ? SERVICE_KINDS.indexOf(kind) : SERVICE_KINDS.length;
}

/** A resource that the path passes twice has one pin. Keep `items` referentially stable. */
export function useResourcePins(items: PathResource[]): MapPin[] {
  const getResourceName = useResourceName();
  return useMemo(
    () =>
      [...new Set(items.map(({ resource }) => resource))].map((resource) => ({
        ...buildResourcePin(resource, getResourceName(resource)),
        rank: getPinRank(resource),
      })),
    [getResourceName, items],
  );
}
