import { computeScaleBar } from '../../src/utils/map/scaleBar';

it.each([
  [50, 'km', { value: 3, unit: 'km', widthPx: 60 }],
  [4, 'km', { value: 300, unit: 'm', widthPx: 75 }],
  [50, 'mi', { value: 2, unit: 'mi', widthPx: expect.closeTo(64.37) }],
  [4, 'mi', { value: 1000, unit: 'ft', widthPx: expect.closeTo(76.2) }],
])('picks a round length at %d m per pixel in %s', (metersPerPixel, distanceUnit, expected) => {
  expect(computeScaleBar(metersPerPixel, distanceUnit)).toEqual(expected);
});
