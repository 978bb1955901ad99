import type { Stage } from '../../src/api/types';
import { SANTIAGO_CATHEDRAL } from '../../src/geo/outline';
import { checkCompostela } from '../../src/plan/compostela';
import { buildStageWalk } from '../../src/walk/days';
import { buildLineStage } from '../walk/fixtures';

const FIRST = buildLineStage('first', { A: 0, B: 60 });
const NORTHWARD = buildLineStage('last', { B: 60, Santiago: 100 });
const [START, END] = NORTHWARD.villages;
const LAST = { ...NORTHWARD, villages: [START, { ...END, ...SANTIAGO_CATHEDRAL }] };

function checkStages(...stages: Stage[]) {
  return checkCompostela(buildStageWalk(stages).days);
}

it('is reached by 100 km on foot to the Cathedral', () => {
  expect(checkStages(FIRST, LAST)).toEqual({ outcome: 'reached', footKm: 100 });
});

it('goes by the published lengths', () => {
  expect(checkStages({ ...FIRST, km: 59.9 }, LAST)).toEqual({ outcome: 'tooShort', footKm: 99.9 });
});

it('does not count a boat leg', () => {
  expect(checkStages({ ...FIRST, mode: 'boat' }, LAST)).toEqual({
    outcome: 'tooShort',
    footKm: 40,
  });
});

it('does not count what lies before a gap', () => {
  const distantStage = buildLineStage('distant', { Y: -80, Z: -10 });
  expect(checkStages(distantStage, LAST)).toEqual({ outcome: 'tooShort', footKm: 40 });
});

it('is not reached by a walk that ends elsewhere', () => {
  expect(checkStages(FIRST, NORTHWARD).outcome).toBe('endsElsewhere');
});
