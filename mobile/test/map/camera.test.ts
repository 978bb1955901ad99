import { projectCoordinate } from '@vieiro/common/geo/mercator';

import {
  computeLayerTransform,
  fitCamera,
  interpolateCamera,
  NO_INSETS,
  panCamera,
  requiresRedraw,
  zoomCamera,
} from '../../src/utils/map/camera';
import { createFrame, projectOntoFrame } from '../../src/utils/map/frame';

const SIZE = { width: 400, height: 600 };
const SANTIAGO = { lat: 42.88, lng: -8.54 };
const TUI = { lat: 42.05, lng: -8.64 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const CAMERA = { ...projectCoordinate(SANTIAGO), zoom: 10 };
const CENTER = { x: 0, y: 0 };

function locateOnScreen(coordinate, camera) {
  const { x, y } = projectOntoFrame(coordinate, createFrame(camera, SIZE, 0));
  return { x: Math.round(x), y: Math.round(y) };
}

describe('fitCamera', () => {
  it('fits the points between the insets, with padding', () => {
    const camera = fitCamera([SANTIAGO, TUI], SIZE, { top: 100, bottom: 20 });
    expect([SANTIAGO, TUI].map((town) => locateOnScreen(town, camera).y)).toEqual([128, 552]);
  });

  it('keeps the points from under the corner buttons', () => {
    const southEast = { lat: 42.05, lng: -7.85 };
    const camera = fitCamera([SANTIAGO, southEast], SIZE, {
      top: 0,
      bottom: 0,
      cornerButtonCount: 2,
    });
    expect(locateOnScreen(southEast, camera).y).toBe(528);
  });

  it('shows a single point at street level', () => {
    expect(fitCamera([SANTIAGO], SIZE, NO_INSETS).zoom).toBe(15);
  });

  it('ignores a point far from Galicia', () => {
    const camera = fitCamera([SANTIAGO, BERLIN], SIZE, NO_INSETS);
    expect(locateOnScreen(SANTIAGO, camera)).toEqual({ x: 200, y: 300 });
  });

  it('shows Galicia when there are no points', () => {
    expect(fitCamera([], SIZE, NO_INSETS).zoom).toBeCloseTo(7.45, 1);
  });

  it('stays finite when the insets cover the viewport', () => {
    expect(fitCamera([SANTIAGO, TUI], SIZE, { top: 400, bottom: 400 }).zoom).toBeCloseTo(5.9, 1);
  });
});

describe('panCamera', () => {
  it('moves the content with the finger', () => {
    expect(locateOnScreen(SANTIAGO, panCamera(CAMERA, { x: 30, y: -50 }))).toEqual({
      x: 230,
      y: 250,
    });
  });

  it('stops off the Atlantic coast', () => {
    const camera = panCamera(CAMERA, { x: 1e6, y: 0 });
    expect(locateOnScreen({ lat: 42.88, lng: -9.6 }, camera)).toEqual({ x: 200, y: 300 });
  });
});

describe('zoomCamera', () => {
  const panned = panCamera(CAMERA, { x: 100, y: 50 });
  const zoomed = zoomCamera(panned, 2, { x: 100, y: 50 }, 7);

  it('keeps the focal point fixed', () => {
    expect(locateOnScreen(SANTIAGO, zoomed)).toEqual({ x: 300, y: 350 });
  });

  it('keeps the focal point fixed halfway through an animation', () => {
    expect(locateOnScreen(SANTIAGO, interpolateCamera(panned, zoomed, 0.5))).toEqual({
      x: 300,
      y: 350,
    });
  });

  it.each([
    [20, 19],
    [-20, 7],
  ])('limits a change of %d levels to zoom %d', (levelChange, expectedZoom) => {
    expect(zoomCamera(CAMERA, levelChange, CENTER, 7).zoom).toBe(expectedZoom);
  });
});

it('transforms the drawing by the pan, magnified by the zoom', () => {
  const live = zoomCamera(panCamera(CAMERA, { x: 32, y: -16 }), 1, CENTER, 7);
  expect(computeLayerTransform(CAMERA, live)).toEqual({ x: 64, y: -32, scale: 2 });
});

describe('requiresRedraw', () => {
  it.each([
    ['a pan within the overscan', panCamera(CAMERA, { x: 150, y: 0 }), false],
    ['a pan past the overscan', panCamera(CAMERA, { x: 170, y: 0 }), true],
    ['half a level in', { ...CAMERA, zoom: 10.5 }, false],
    ['a level in', { ...CAMERA, zoom: 11 }, true],
    ['a level out', { ...CAMERA, zoom: 9 }, true],
  ])('after %s', (_name, live, expected) => {
    expect(requiresRedraw(CAMERA, live, SIZE)).toBe(expected);
  });
});
