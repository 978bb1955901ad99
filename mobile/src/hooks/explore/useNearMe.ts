import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { isInGaliciaBounds } from '@vieiro/common/geo/outline';
import { useState } from 'react';
import { usePosition, type PositionState } from '../device/usePosition';
import { useStableOrigin } from '../device/useStableOrigin';

export interface NearMe {
  /** False when location is refused. */
  isAvailable: boolean;
  isSelected: boolean;
  /** What distances are measured from; null until "near me" is selected and has a fix. */
  origin: Coordinate | null;
  position: PositionState;
  toggleSelection: () => void;
}

/** Selected by default on the way, but not for a pilgrim who is still planning at home. */
export function useNearMe(): NearMe {
  const [choice, setChoice] = useState<boolean | null>(null);
  const position = usePosition(choice !== false);
  const { fix, permission } = position;
  const isAvailable = permission.status === 'granted' || permission.status === 'requestable';
  const isSelected = isAvailable && (choice ?? (fix !== null && isInGaliciaBounds(fix)));
  return {
    isAvailable,
    isSelected,
    origin: useStableOrigin(isSelected ? fix : null),
    position,
    toggleSelection: () => {
      setChoice(!isSelected);
      if (!isSelected) void permission.request();
    },
  };
}
