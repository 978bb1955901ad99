import { computeRevealOffset } from '../../src/components/common/FormScrollView';

it('scrolls an input to just above the bottom of the viewport', () => {
  expect(computeRevealOffset(900, 140, 400)).toBe(656);
});

it('scrolls an input that is taller than the viewport to its top', () => {
  expect(computeRevealOffset(900, 320, 200)).toBe(900);
});
