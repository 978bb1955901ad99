const MAX_TAP_DISTANCE_PX = 10;

/** A browser reports a click at the end of a mouse drag; a phone reports no tap. */
export function suppressClicksAfterDrag(): void {
  let start = { x: 0, y: 0 };
  document.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isMouseClick = event instanceof PointerEvent && event.pointerType === 'mouse';
      const distancePx = Math.hypot(event.x - start.x, event.y - start.y);
      if (isMouseClick && distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
    },
    { capture: true },
  );
}
