import { buildRoute } from '../../../mobile/test/support/contentFixtures';
import type { Stage } from '../../src/api/types';
import { encodeGeometry } from '../../src/geo/coordinates';
import {
  addStop,
  buildPlanDays,
  createDayPlan,
  createStop,
  moveStop,
  removeStop,
  setRestDays,
  type PathStop,
} from '../../src/plan/dayPlan';
import { buildPersonalWalk, type PersonalRoute } from '../../src/plan/personalRoute';
import { buildWalkPath } from '../../src/walk/path';
import { buildLineStage, getCoordinate } from '../walk/fixtures';

const FIRST = buildLineStage('first', { A: 0, B: 12, C: 20 });
const SECOND = buildLineStage('second', { C: 20, D: 28, E: 40 });
const PATH = buildWalkPath([FIRST, SECOND]);
const [A, B, C, D, E] = PATH.villages;
const STOPS = [A, B, D, E].map(createStop);
const CHOICE = { routeId: 'french', variantId: null, isReversed: false };
const PLAN = createDayPlan(CHOICE, '2027-05-18', STOPS);

function listDayLengths(stops: PathStop[]) {
  return buildPlanDays(PATH, stops, '2027-05-18').map(({ km }) => km);
}

function openRoute(fields: Partial<PersonalRoute>, stages: Stage[]) {
  const route = buildRoute({ stageIds: stages.map(({ id }) => id) });
  const personalRoute = { id: 'id', name: 'Mine', stageIds: [], updatedAt: '', ...fields };
  return buildPersonalWalk(personalRoute, [route], stages);
}

describe('editing a plan', () => {
  it('moving a stop changes the two days around it', () => {
    expect(listDayLengths(moveStop(STOPS, 1, C))).toEqual([20, 8, 12]);
  });

  it('adding a stop splits a day', () => {
    expect(listDayLengths(addStop(STOPS, C))).toEqual([12, 8, 8, 12]);
  });

  it('removing a stop joins two days', () => {
    expect(listDayLengths(removeStop(STOPS, 1))).toEqual([28, 12]);
  });

  it('rest days postpone the later days', () => {
    const days = buildPlanDays(PATH, setRestDays(STOPS, 1, 2), '2027-05-30');
    expect(days.map(({ date }) => date)).toEqual(['2027-05-30', '2027-06-02', '2027-06-03']);
  });
});

describe('a saved plan after a content update', () => {
  it('keeps its villages when the km marks change', () => {
    const villages = FIRST.villages.map((village) => ({ ...village, km: village.km * 1.25 }));
    const { days } = openRoute({ plan: PLAN }, [{ ...FIRST, trackKm: 25, villages }, SECOND]);
    expect(days.map(({ toName, km }) => [toName, km])).toEqual([
      ['B', 15],
      ['D', 18],
      ['E', 12],
    ]);
  });

  it('keeps its days when a stage is replaced by two others', () => {
    const halves = [buildLineStage('x', { C: 20, D: 28 }), buildLineStage('y', { D: 28, E: 40 })];
    expect(openRoute({ plan: PLAN }, [FIRST, ...halves]).days.map(({ km }) => km)).toEqual([
      12, 16, 12,
    ]);
  });

  it('keeps a stop whose village is no longer listed', () => {
    const { days } = openRoute({ plan: PLAN }, [buildLineStage('first', { A: 0, C: 20 }), SECOND]);
    expect(days[0]).toMatchObject({ toName: 'B', km: expect.closeTo(12, 1) });
  });

  it('names the stops of a stage that was removed', () => {
    expect(openRoute({ plan: PLAN }, [FIRST]).lostStopNames).toEqual(['D', 'E']);
  });

  it('has no days when the route has no stages left', () => {
    expect(openRoute({ plan: PLAN }, []).days).toEqual([]);
  });
});

describe('a list of stages', () => {
  it('has a day for each stage, in the listed order', () => {
    const { days } = openRoute({ stageIds: ['second', 'first'] }, [FIRST, SECOND]);
    expect(days.map(({ villages }) => villages.map(({ name }) => name).join(''))).toEqual([
      'CDE',
      'ABC',
    ]);
  });

  it('counts the stages that left the guide', () => {
    expect(openRoute({ stageIds: ['first', 'gone'] }, [FIRST]).lostStageCount).toBe(1);
  });
});

it('a custom line is one day of its own length', () => {
  const customGeometry = encodeGeometry([getCoordinate(0), getCoordinate(3), getCoordinate(3, 4)]);
  expect(openRoute({ customGeometry }, []).days).toMatchObject([{ km: expect.closeTo(7, 2) }]);
});
