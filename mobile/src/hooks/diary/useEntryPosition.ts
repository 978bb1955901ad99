import type { Stage } from '@vieiro/common/api/types';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCurrentPosition } from '../device/useCurrentPosition';
import type { PositionState } from '../device/usePosition';
import { useFindStageAtPosition } from '../walk/useActiveWalk';

interface EntryPositionOptions {
  /** Whether the stage is looked up as soon as there is a fix. */
  needsStage: boolean;
  onStageFound: (stage: Stage) => void;
  onPositionFound: (position: Coordinate) => void;
}

export interface EntryPosition {
  isRequested: boolean;
  setRequested: (isRequested: boolean) => void;
  /** Its fix is null while the last one is too old for an entry. */
  state: PositionState;
}

/** Gives an entry its stage by itself, and its position only on request. */
export function useEntryPosition(options: EntryPositionOptions): EntryPosition {
  const [isRequested, setIsRequested] = useState(false);
  const [hasSearchedStage, setHasSearchedStage] = useState(false);
  const needsStage = options.needsStage && !hasSearchedStage;
  const position = useCurrentPosition(isRequested || needsStage);
  const findStageAtPosition = useFindStageAtPosition();
  const { fix } = position;

  const applyFix = useEffectEvent(async ({ lat, lng }: Coordinate) => {
    if (isRequested) options.onPositionFound({ lat, lng });
    const stage = await findStageAtPosition({ lat, lng }).catch(() => null);
    if (stage) options.onStageFound(stage);
    if (isRequested) setIsRequested(false);
    setHasSearchedStage(true);
  });
  useEffect(() => {
    if (fix) void applyFix(fix);
  }, [fix, isRequested]);

  return {
    isRequested,
    setRequested(nextIsRequested) {
      setIsRequested(nextIsRequested);
      if (nextIsRequested) void position.permission.request();
    },
    state: position,
  };
}
