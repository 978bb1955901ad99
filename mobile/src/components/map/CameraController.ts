import type { Point, Size } from '@vieiro/common/geo/plane';
import { Animated, Easing } from 'react-native';

import {
  computeLayerTransform,
  interpolateCamera,
  panCamera,
  requiresRedraw,
  zoomCamera,
  type Camera,
} from '../../utils/map/camera';

const ZOOM_DURATION_MS = 280;
const FLING_DURATION_MS = 540;
/** With cubic easing, this makes the animation start at the finger's velocity. */
const FLING_TRAVEL_SECONDS = FLING_DURATION_MS / 3 / 1000;
const MIN_FLING_SPEED_PX_PER_SECOND = 250;

/** What is on screen, and how to replace it. */
export interface Drawing {
  camera: Camera;
  size: Size;
  minZoom: number;
  isMotionReduced: boolean;
  requestRedraw: (camera: Camera) => void;
}

/**
 * Holds the camera while it moves. Movement only updates the transform of the existing drawing,
 * without a React render; a redraw is requested when movement ends or outgrows the drawing.
 */
export class CameraController {
  readonly translateX = new Animated.Value(0);
  readonly translateY = new Animated.Value(0);
  readonly scale = new Animated.Value(1);

  private camera: Camera;
  private requestedCamera: Camera | null = null;
  private animation: Animated.CompositeAnimation | null = null;

  constructor(private drawing: Drawing) {
    this.camera = drawing.camera;
  }

  /** Call after each redraw. A camera that the controller did not request replaces its own. */
  setDrawing(drawing: Drawing, isRequested: boolean): void {
    this.drawing = drawing;
    this.requestedCamera = null;
    if (!isRequested) {
      this.stopAnimation();
      this.camera = drawing.camera;
    }
    this.updateTransform();
  }

  panBy(offset: Point): void {
    this.moveTo(panCamera(this.camera, offset));
  }

  /** `focalPoint` is in viewport pixels. */
  zoomBy(levelChange: number, focalPoint: Point): void {
    this.moveTo(this.computeZoomedCamera(levelChange, focalPoint));
  }

  animateZoomBy(levelChange: number, focalPoint?: Point): void {
    this.animateTo(this.computeZoomedCamera(levelChange, focalPoint));
  }

  /** Continues a pan with inertia when `velocity`, in pixels per second, is high enough. */
  flingWith(velocity: Point): void {
    if (Math.hypot(velocity.x, velocity.y) < MIN_FLING_SPEED_PX_PER_SECOND) return;
    const offset = { x: velocity.x * FLING_TRAVEL_SECONDS, y: velocity.y * FLING_TRAVEL_SECONDS };
    this.animateTo(panCamera(this.camera, offset), FLING_DURATION_MS);
  }

  animateTo(target: Camera, durationMs = ZOOM_DURATION_MS): void {
    this.stopAnimation();
    const start = this.camera;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => this.moveTo(interpolateCamera(start, target, value)));
    this.animation = Animated.timing(progress, {
      toValue: 1,
      duration: this.drawing.isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    this.animation.start(({ finished }) => {
      this.animation = null;
      if (finished) this.redraw();
    });
  }

  stopAnimation(): void {
    this.animation?.stop();
  }

  /** Call when a gesture ends. A running animation redraws at its own end. */
  redrawIfIdle(): void {
    if (!this.animation) this.redraw();
  }

  private redraw(): void {
    if (this.camera === (this.requestedCamera ?? this.drawing.camera)) return;
    this.requestedCamera = this.camera;
    this.drawing.requestRedraw(this.camera);
  }

  private computeZoomedCamera(levelChange: number, focalPoint?: Point): Camera {
    const { size, minZoom } = this.drawing;
    const focalOffset = focalPoint
      ? { x: focalPoint.x - size.width / 2, y: focalPoint.y - size.height / 2 }
      : { x: 0, y: 0 };
    return zoomCamera(this.camera, levelChange, focalOffset, minZoom);
  }

  private moveTo(camera: Camera): void {
    this.camera = camera;
    this.updateTransform();
    if (!this.requestedCamera && requiresRedraw(this.drawing.camera, camera, this.drawing.size)) {
      this.redraw();
    }
  }

  private updateTransform(): void {
    const { x, y, scale } = computeLayerTransform(this.drawing.camera, this.camera);
    this.translateX.setValue(x);
    this.translateY.setValue(y);
    this.scale.setValue(scale);
  }
}
