import type { GuideEvent } from '@vieiro/common/api/types';
import { listEvents, syncEvents } from '../../src/lib/events/eventSync';
import { installPackage } from '../../src/offline/contentPackage';
import { isEventInRange } from '../../src/utils/eventDates';
import { buildPackage } from '../support/contentFixtures';
import { createFakeDevice } from '../support/fakeServices';
import { buildEvent } from '../support/listingFixtures';
import { startRuntime } from '../support/startRuntime';

const PACKAGE_DETAILS = { sizeBytes: 1, lang: null };

async function syncChanges(changes: GuideEvent[]) {
  const { services, http } = await createFakeDevice();
  const runtime = await startRuntime(services);
  const content = buildPackage({ publishedAt: '2027-05-01T00:00:00Z', events: [buildEvent()] });
  await installPackage(services.database, content, PACKAGE_DETAILS);
  http.addHandler(() => ({ data: changes }));
  await syncEvents(runtime);
  return { database: services.database, http };
}

it("asks for the changes since the package's publication", async () => {
  const { http } = await syncChanges([]);
  expect(http.requests.at(-1)?.params).toEqual({ since: '2027-05-01T00:00:00Z' });
});

it('merges new events with the packaged ones by start', async () => {
  const { database } = await syncChanges([
    buildEvent({ id: 'new', startsAt: '2027-05-19T08:00Z' }),
  ]);
  expect((await listEvents(database)).map(({ id }) => id)).toEqual(['new', 'fair']);
});

it('removes a packaged event that was cancelled', async () => {
  const { database } = await syncChanges([buildEvent({ cancelled: true })]);
  expect(await listEvents(database)).toEqual([]);
});

it('lets a later package override the stored changes', async () => {
  const { database } = await syncChanges([buildEvent({ id: 'new' })]);
  const content = buildPackage({ version: 8, publishedAt: '2027-05-15T00:00:00Z', events: [] });
  await installPackage(database, content, PACKAGE_DETAILS);
  expect(await listEvents(database)).toEqual([]);
});

it.each([
  ['2027-05-19', false],
  ['2027-05-20', true],
  ['2027-05-21', false],
])('matches an all-day event on 20 May against the Madrid date %s: %s', (date, expected) => {
  expect(isEventInRange(buildEvent(), { first: date, last: date })).toBe(expected);
});
