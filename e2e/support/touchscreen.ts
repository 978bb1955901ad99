import type { Page } from '@playwright/test';

const STEP_COUNT = 12;
/** Longer than the window in which a release counts as a fling. */
const REST_DURATION_MS = 300;

interface TouchPoint {
  x: number;
  y: number;
}

/** Moves each finger from its first point to its second, rests, then lifts them. */
export async function dragFingers(page: Page, fingers: [TouchPoint, TouchPoint][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type: 'touchStart' | 'touchMove', fraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });

  await dispatchTouches('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step++)
    await dispatchTouches('touchMove', step / STEP_COUNT);
  await page.waitForTimeout(REST_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Pinches about `center` with two fingers, one above the other. */
export function pinchFingers(
  page: Page,
  center: TouchPoint,
  startGapPx: number,
  endGapPx: number,
): Promise<void> {
  return dragFingers(
    page,
    [-0.5, 0.5].map((side) => [
      { x: center.x, y: center.y + side * startGapPx },
      { x: center.x, y: center.y + side * endGapPx },
    ]),
  );
}
