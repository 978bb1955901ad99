import { clampValue, type Point, type Size } from '@vieiro/common/geo/plane';

const MAX_SCALE = 4;

/** A scale about the view's centre, followed by a translation in view pixels. */
export interface PhotoZoom extends Point {
  scale: number;
}

export const NO_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };

/** Keeps the view covered: the scaled content's edges stop at the view's. */
export function panPhoto({ scale, x, y }: PhotoZoom, change: Point, size: Size): PhotoZoom {
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + change.x, -maxX, maxX),
    y: clampValue(y + change.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor` and keeps the content under `focus`, in view pixels, still. */
export function scalePhoto(zoom: PhotoZoom, factor: number, focus: Point, size: Size): PhotoZoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const shiftRatio = 1 - scale / zoom.scale;
  const change = {
    x: (focus.x - size.width / 2 - zoom.x) * shiftRatio,
    y: (focus.y - size.height / 2 - zoom.y) * shiftRatio,
  };
  return panPhoto({ ...zoom, scale }, change, size);
}
