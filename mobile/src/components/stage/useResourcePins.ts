import type { PathResource } from '@vieiro/common/walk/placement';
import { useMemo } from 'react';
import { useResourceName } from '../../hooks/useResourceName';
import type { MapPin } from '../../native/mapProps';
import { buildResourcePin } from '../resource/resourceStyle';

/** A resource that the path passes twice has one pin. Keep `items` referentially stable. */
export function useResourcePins(items: PathResource[]): MapPin[] {
  const getResourceName = useResourceName();
  return useMemo(
    () =>
      [...new Set(items.map(({ resource }) => resource))].map((resource) =>
        buildResourcePin(resource, getResourceName(resource)),
      ),
    [getResourceName, items],
  );
}
