import { useMemo } from 'react';

import type { MapPin, MapProps } from '../../native/mapProps';
import { PinIndex } from '../../utils/map/clusters';

export function usePinIndex({ pins, selectedPinId }: Pick<MapProps, 'pins' | 'selectedPinId'>): {
  pinIndex: PinIndex;
  selectedPin: MapPin | undefined;
} {
  const pinIndex = useMemo(() => new PinIndex(pins ?? []), [pins]);
  const selectedPin = useMemo(
    () => pins?.find(({ id }) => id === selectedPinId),
    [pins, selectedPinId],
  );
  return { pinIndex, selectedPin };
}
