import { clampValue } from '@vieiro/common/geo/plane';
import { MIN_TOUCH_SIZE } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useFormat } from '../../hooks/format/useFormat';

/** A drag scrubs once it is this far sideways; one that first goes this far vertically scrolls. */
const DRAG_THRESHOLD_PX = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ProfileScrubberProps {
  width: number;
  lengthKm: number;
  selectedKm: number | null;
  /** Where screen reader adjustment starts while nothing is selected. */
  initialKm: number;
  getElevationM: (km: number) => number;
  onSelectKm: (km: number | null) => void;
  accessibilityLabel: string;
  children: ReactNode;
}

/** Selects a km mark by sideways drag, tap or screen reader. A tap on the selection clears it. */
export function ProfileScrubber(props: ProfileScrubberProps) {
  const { width, lengthKm, selectedKm, onSelectKm } = props;
  const { convertKm, formatDistance, formatElevation } = useFormat();
  const currentKm = selectedKm ?? props.initialKm;
  const selectAtX = (x: number) => onSelectKm(clampValue(x / width, 0, 1) * lengthKm);

  const pan = usePanGesture({
    testID: 'profile-pan',
    activeOffsetX: [-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX],
    failOffsetY: [-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX],
    onUpdate: ({ x }) => selectAtX(x),
  });
  const tap = useTapGesture({
    testID: 'profile-tap',
    maxDistance: DRAG_THRESHOLD_PX,
    onActivate: ({ x }) => {
      const isOnSelection =
        selectedKm !== null && Math.abs((selectedKm / lengthKm) * width - x) < MIN_TOUCH_SIZE / 2;
      if (isOnSelection) onSelectKm(null);
      else selectAtX(x);
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepKm = 1 / convertKm(1);
    const changeKm = nativeEvent.actionName === 'increment' ? stepKm : -stepKm;
    onSelectKm(clampValue(currentKm + changeKm, 0, lengthKm));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        accessible
        accessibilityRole="adjustable"
        aria-label={props.accessibilityLabel}
        aria-valuetext={`${formatDistance(currentKm)}, ${formatElevation(props.getElevationM(currentKm))}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        {props.children}
      </View>
    </GestureDetector>
  );
}
