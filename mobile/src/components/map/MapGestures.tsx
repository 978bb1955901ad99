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

/** Moves the camera on pan, pinch and double tap. */
export function MapGestures({ controller, children }: MapGesturesProps) {
  const hasPinchedRef = useRef(false);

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
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      hasPinchedRef.current = true;
      controller.zoomBy(Math.log2(scaleChange), { x: focalX, y: focalY });
    },
    onDeactivate: () => controller.redrawIfIdle(),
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
