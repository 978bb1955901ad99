import type { Point } from '@vieiro/common/geo/plane';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { CameraController } from './CameraController';

const PAN_THRESHOLD_PX = 6;
const TAP_TOLERANCE_PX = 24;

interface MapGesturesProps {
  controller: CameraController;
  children: ReactNode;
}

/** Returns null unless two touches are down at different points. */
function measurePinch([first, second]: Point[]): { spanPx: number; focalPoint: Point } | null {
  if (!first || !second) return null;
  const spanPx = Math.hypot(second.x - first.x, second.y - first.y);
  const focalPoint = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return spanPx > 0 ? { spanPx, focalPoint } : null;
}

/** Moves the camera on pan, pinch and double tap. */
export function MapGestures({ controller, children }: MapGesturesProps) {
  const hasPinchedRef = useRef(false);
  const spanPxRef = useRef<number | null>(null);

  const pan = usePanGesture({
    minDistance: PAN_THRESHOLD_PX,
    averageTouches: true,
    onBegin: () => {
      hasPinchedRef.current = false;
      controller.stopAnimation();
    },
    onUpdate: ({ changeX, changeY }) => controller.panBy({ x: changeX, y: changeY }),
    onDeactivate: ({ velocityX, velocityY }) => {
      // The fingers' velocity at the end of a pinch is not a fling.
      if (!hasPinchedRef.current) controller.flingWith({ x: velocityX, y: velocityY });
    },
    onFinalize: () => controller.redrawIfIdle(),
  });
  // The zoom follows the touches: the gesture's own scale omits the movement that activates it,
  // which would let the map slide out from under the fingers.
  const pinch = usePinchGesture({
    onTouchesDown: ({ allTouches }) => {
      spanPxRef.current = measurePinch(allTouches)?.spanPx ?? null;
    },
    onTouchesUp: () => {
      spanPxRef.current = null;
    },
    onTouchesMove: ({ allTouches }) => {
      const fingers = measurePinch(allTouches);
      if (fingers && spanPxRef.current) {
        hasPinchedRef.current = true;
        controller.zoomBy(Math.log2(fingers.spanPx / spanPxRef.current), fingers.focalPoint);
      }
      spanPxRef.current = fingers?.spanPx ?? null;
    },
    onFinalize: () => controller.redrawIfIdle(),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_TOLERANCE_PX,
    onActivate: ({ x, y }) => controller.animateZoomBy(1, { x, y }),
  });
  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
