import { NO_ZOOM, panPhoto, scalePhoto } from '../../src/utils/photoZoom';

const SIZE = { width: 400, height: 600 };

it('keeps the point under the fingers still', () => {
  expect(scalePhoto(NO_ZOOM, 2, { x: 300, y: 200 }, SIZE)).toEqual({ scale: 2, x: -100, y: 100 });
});

it('stops at four times the size', () => {
  expect(scalePhoto(NO_ZOOM, 10, { x: 200, y: 300 }, SIZE).scale).toBe(4);
});

it('stops a pan at the edge', () => {
  const zoom = panPhoto({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, SIZE);
  expect(zoom).toEqual({ scale: 2, x: 200, y: -300 });
});
