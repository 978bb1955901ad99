import { locateResourceStage, selectPlacement } from '../../src/utils/resourceStage';
import { buildRoute, buildStage } from '../support/contentFixtures';

const FRENCH = buildRoute({ stageIds: ['french-3', 'french-4'] });
const ROUTES = [FRENCH, buildRoute({ id: 'primitive', stageIds: ['primitive-6'] })];

function buildPlacement(stageId: string, distanceFromTrackM: number) {
  return { stageId, distanceFromTrackM, distanceAlongRouteKm: 45 };
}

it('prefers the first route on a shared stretch', () => {
  const placements = [buildPlacement('primitive-6', 10), buildPlacement('french-3', 16)];
  expect(selectPlacement({ placements }, ROUTES, null)?.routeId).toBe('french');
});

it('prefers a clearly nearer track', () => {
  const placements = [buildPlacement('primitive-6', 10), buildPlacement('french-3', 1800)];
  expect(selectPlacement({ placements }, ROUTES, null)?.routeId).toBe('primitive');
});

it("prefers the pilgrim's own walk", () => {
  const placements = [buildPlacement('primitive-6', 900), buildPlacement('french-3', 16)];
  expect(selectPlacement({ placements }, ROUTES, ['primitive-6'])?.routeId).toBe('primitive');
});

it('gives the km mark within the stage and the distance left', () => {
  const stages = [
    buildStage({ startKm: 40, trackKm: 22 }),
    buildStage({ id: 'french-4', startKm: 62, trackKm: 25, toName: 'Palas de Rei' }),
  ];
  const walkPlacement = {
    routeId: 'french',
    variantId: null,
    placement: buildPlacement('french-3', 0),
  };
  expect(locateResourceStage(walkPlacement, { route: FRENCH, stages })).toMatchObject({
    stageNumber: 1,
    kmMark: 5,
    remainingKm: 42,
    destinationName: 'Palas de Rei',
  });
});
