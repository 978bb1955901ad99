import type { Stage } from '@vieiro/common/api/types';
import { expect, it } from 'vitest';
import { addStage, moveStage } from '../src/routes/stageSelection';

const STAGES = ['a1', 'a2', 'a3', 'b1'].map(
  (id) => ({ id, routeId: id[0], startKm: Number(id[1]) * 20 }) as Stage,
);

it.each([
  ['before a later stage of its route', ['a1', 'a3'], ['a1', 'a2', 'a3']],
  ['after the earlier stages of its route', ['a1', 'b1'], ['a1', 'a2', 'b1']],
  ['at the end when its route is new', ['b1'], ['b1', 'a2']],
  ['only once', ['a2'], ['a2']],
])('adds a stage %s', (_description, stageIds, expected) => {
  expect(addStage(stageIds, STAGES[1], STAGES)).toEqual(expected);
});

it('moves a stage down by one position', () => {
  expect(moveStage(['a1', 'a2', 'a3'], 0, 1)).toEqual(['a2', 'a1', 'a3']);
});
