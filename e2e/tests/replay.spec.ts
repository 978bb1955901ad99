/** Walks every route of the published guide with a noisy, intermittent location service. */
import { expect, test } from '@playwright/test';
import type { ContentPackage } from '@vieiro/common/api/types';
import { listWalkStages } from '@vieiro/common/routes/routeStages';
import { buildWalkPath, getLegAtKm, getPathCoordinate } from '@vieiro/common/walk/path';
import type { WalkPath } from '@vieiro/common/walk/path';
import { locateOnPath } from '@vieiro/common/walk/position';
import { gunzipSync } from 'node:zlib';
import { API_URL, HAS_OPEN_DATA } from '../support/stack';

const ROUTE_IDS = [
  'french',
  'fisterra-muxia',
  'silver',
  'portuguese',
  'primitive',
  'northern',
  'arousa-ulla',
  'winter',
];
const STEP_KM = 0.02;
/** The standard deviation on each axis. */
const NOISE_M = 15;
const GAP_PROBABILITY = 0.004;
const MAX_GAP_KM = 2;
const MAX_ERROR_KM = 0.1;

/** The Park-Miller generator: uniform between 0 and 1, exclusive. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Returns the share of the fixes whose km mark is within MAX_ERROR_KM of the true one. */
function replayWalk(path: WalkPath): number {
  const random = createRandom(20_270_518);
  const drawNoiseM = () =>
    NOISE_M * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const errorsKm = [];
  let markKm = 0;
  for (let km = 0; km < path.lengthKm; km += STEP_KM) {
    const { lat, lng } = getPathCoordinate(path, km);
    const fix = { lat: lat + drawNoiseM() / 111_195, lng: lng + drawNoiseM() / 81_500 };
    markKm = locateOnPath(path, fix, markKm)?.km ?? markKm;
    if (!getLegAtKm(path, km).isReturn) errorsKm.push(Math.abs(markKm - km));
    if (random() < GAP_PROBABILITY) km += random() * MAX_GAP_KM;
  }
  return errorsKm.filter((errorKm) => errorKm <= MAX_ERROR_KM).length / errorsKm.length;
}

test.skip(!HAS_OPEN_DATA, 'OPEN_DATA_DIR is not set, so the guide has no surveyed tracks');

for (const routeId of ROUTE_IDS) {
  test(`99% of the km marks on ${routeId} are within 100 m`, async ({ request }) => {
    const response = await request.get(`${API_URL}/content/package`);
    const { routes, stages }: ContentPackage = JSON.parse(
      gunzipSync(await response.body()).toString(),
    );
    const route = routes.find(({ id }) => id === routeId)!;

    for (const variantId of [null, ...route.variants.map(({ id }) => id)]) {
      for (const isReversed of route.reversible ? [false, true] : [false]) {
        const path = buildWalkPath(listWalkStages({ route, stages }, variantId), isReversed);
        const walkName = `variantId=${variantId} isReversed=${isReversed}`;
        expect(replayWalk(path), walkName).toBeGreaterThanOrEqual(0.99);
      }
    }
  });
}
