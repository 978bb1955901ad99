import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { NO_ZOOM, panPhoto, scalePhoto } from '../../utils/photoZoom';
import { useViewSize } from './useViewSize';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_TOLERANCE_PX = 24;

interface ZoomableViewProps {
  /** False resets the zoom. */
  isActive: boolean;
  /** While zoomed, a drag pans the content, so a pager around it has to stop scrolling. */
  onZoomChange: (isZoomed: boolean) => void;
}

/** Fills its parent, and zooms `children` on a pinch or a double tap. */
export function ZoomableView({
  isActive,
  onZoomChange,
  children,
}: PropsWithChildren<ZoomableViewProps>): ReactNode {
  const [measuredSize, handleLayout] = useViewSize();
  const size = measuredSize ?? { width: 0, height: 0 };
  const [zoom, setZoom] = useState(NO_ZOOM);
  const isZoomed = zoom.scale > 1;
  if (isZoomed && !isActive) setZoom(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) return;
    onZoomChange(true);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setZoom((current) => scalePhoto(current, scaleChange, { x: focalX, y: focalY }, size)),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setZoom((current) => panPhoto(current, { x: changeX, y: changeY }, size)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_TOLERANCE_PX,
    onActivate: ({ x, y }) =>
      setZoom(isZoomed ? NO_ZOOM : scalePhoto(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size)),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={styles.frame} onLayout={handleLayout}>
        <View style={[styles.content, { transform }]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
