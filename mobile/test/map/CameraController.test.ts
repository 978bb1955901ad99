import { CameraController } from '../../src/components/map/CameraController';

const CAMERA = { x: 122, y: 94, zoom: 10 };

function createController() {
  const requestRedraw = jest.fn();
  const size = { width: 400, height: 600 };
  const drawing = { camera: CAMERA, size, minZoom: 7, isMotionReduced: false, requestRedraw };
  return { controller: new CameraController(drawing), drawing, requestRedraw };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not redraw during a pan within the overscan', () => {
  const { controller, requestRedraw } = createController();
  for (let frameIndex = 0; frameIndex < 60; frameIndex++) controller.panBy({ x: 2, y: 1 });
  expect(requestRedraw).not.toHaveBeenCalled();
});

it('redraws when the pan ends', () => {
  const { controller, requestRedraw } = createController();
  controller.panBy({ x: 128, y: 0 });
  controller.redrawIfIdle();
  expect(requestRedraw.mock.calls).toEqual([[{ x: 121.875, y: 94, zoom: 10 }]]);
});

it('requests no second redraw while one is pending', () => {
  const { controller, requestRedraw } = createController();
  controller.panBy({ x: 200, y: 0 });
  controller.panBy({ x: 10, y: 0 });
  expect(requestRedraw).toHaveBeenCalledTimes(1);
});

it('keeps the movement that happened while a redraw was pending', () => {
  const { controller, drawing, requestRedraw } = createController();
  controller.panBy({ x: 192, y: 0 });
  controller.panBy({ x: 64, y: 0 });
  controller.setDrawing({ ...drawing, camera: requestRedraw.mock.lastCall[0] }, true);
  controller.redrawIfIdle();
  expect(requestRedraw).toHaveBeenLastCalledWith({ x: 121.75, y: 94, zoom: 10 });
});

it('redraws at the end of an animated zoom', () => {
  const { controller, requestRedraw } = createController();
  controller.animateZoomBy(1);
  jest.advanceTimersByTime(1000);
  expect(requestRedraw).toHaveBeenLastCalledWith({ x: 122, y: 94, zoom: 11 });
});

it('abandons a fling when a new focus is drawn', () => {
  const { controller, drawing, requestRedraw } = createController();
  controller.flingWith({ x: 2000, y: 0 });
  controller.setDrawing({ ...drawing, camera: { x: 123, y: 94, zoom: 12 } }, false);
  jest.advanceTimersByTime(1000);
  expect(requestRedraw).not.toHaveBeenCalled();
});
