import type { Coordinate } from '@vieiro/common/geo/coordinates';
import type { Size } from '@vieiro/common/geo/plane';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import { useReducedMotion } from '../../hooks/device/useReducedMotion';
import type { MapInsets } from '../../native/mapProps';
import { computeMinZoom, fitCamera, type Camera } from '../../utils/map/camera';
import { CameraController, type Drawing } from './CameraController';

interface MovedCamera {
  camera: Camera;
  /** The `focusPoints` array under which the user moved the map. */
  focusPoints: Coordinate[];
}

/** Returns the camera to draw: fitted to `focusPoints` until the user moves the map. */
export function useMapCamera(
  focusPoints: Coordinate[],
  size: Size,
  insets: MapInsets,
): { camera: Camera; controller: CameraController } {
  const isMotionReduced = useReducedMotion();
  const [moved, setMoved] = useState<MovedCamera | null>(null);
  if (moved && moved.focusPoints !== focusPoints) setMoved(null);
  const fitted = useMemo(() => fitCamera(focusPoints, size, insets), [focusPoints, size, insets]);
  const camera = moved?.camera ?? fitted;

  const drawing = useMemo<Drawing>(
    () => ({
      camera,
      size,
      minZoom: computeMinZoom(size, insets),
      isMotionReduced,
      requestRedraw: (requested) => setMoved({ camera: requested, focusPoints }),
    }),
    [camera, size, insets, isMotionReduced, focusPoints],
  );
  const [controller] = useState(() => new CameraController(drawing));
  const isMoved = moved !== null;
  useLayoutEffect(() => controller.setDrawing(drawing, isMoved), [controller, drawing, isMoved]);
  useEffect(() => () => controller.stopAnimation(), [controller]);

  return { camera, controller };
}
