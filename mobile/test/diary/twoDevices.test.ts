import fc from 'fast-check';
import { throwNetworkError, type FakeHandler } from '../support/fakeHttp';
import { createDiaryDevice, loseResponse, type DiaryDevice } from './diaryDevice';
import { createAccount, forwardRequest, registerStandInApi } from './standInApi';

registerStandInApi();

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(
    ...['add', 'edit', 'edit', 'delete', 'sync', 'sync', 'relaunch', 'deliverDelayed'],
    ...['loseRequest', 'loseResponse', 'delayRequest', 'editInFlight'],
  ),
  entryIndex: fc.nat(2),
  photoCount: fc.nat(2),
  /** Which request of the sync has the fault. */
  requestIndex: fc.nat(2),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Tracks each saved text until a user edits or deletes it on a device that shows it. */
class Simulation {
  readonly expectedTexts = new Set<string>();
  private readonly delayedRequests: Parameters<FakeHandler>[0][] = [];
  private textCount = 0;

  createText(): string {
    const text = `Text ${(this.textCount += 1)}`;
    this.expectedTexts.add(text);
    return text;
  }

  async changeEntry(device: DiaryDevice, { action, entryIndex, photoCount }: Step) {
    const entries = await device.listEntries();
    const entry = entries[entryIndex % entries.length];
    if (!entry) return;
    this.expectedTexts.delete(entry.content.text);
    if (action === 'delete') return device.deleteEntry(entry.id);
    const addedCount = Math.min(photoCount, 10 - entry.content.photoIds.length);
    await device.editEntry(entry.id, this.createText(), addedCount);
  }

  async deliverDelayedRequests() {
    for (const request of this.delayedRequests.splice(0)) await forwardRequest(request);
  }

  async runStep(device: DiaryDevice, step: Step) {
    // Entries with equal times would be ordered by their random ids.
    device.advanceTime(1);
    const faults: Record<string, FakeHandler> = {
      loseRequest: throwNetworkError,
      loseResponse,
      delayRequest: (request) => (this.delayedRequests.push(request), throwNetworkError()),
      editInFlight: (request) => this.changeEntry(device, step).then(() => forwardRequest(request)),
    };
    let requestCount = 0;
    switch (step.action) {
      case 'add':
        return device.addEntry(this.createText(), step.photoCount);
      case 'edit':
      case 'delete':
        return this.changeEntry(device, step);
      case 'sync':
        return device.syncDiary();
      case 'relaunch':
        return device.relaunch();
      case 'deliverDelayed':
        return this.deliverDelayedRequests();
      default:
        return device.syncWithHandler((request) =>
          request.url?.startsWith('/diary') && requestCount++ === step.requestIndex
            ? faults[step.action](request)
            : undefined,
        );
    }
  }
}

async function describeDevice(device: DiaryDevice) {
  const entries = (await device.listEntries()).map(({ id, syncState, content }) =>
    [id, syncState, content.text, ...content.photoIds].join(' '),
  );
  return { entries: entries.sort(), photoFiles: (await device.listPhotoFiles()).sort() };
}

function describeServer(remoteEntries) {
  const entries = remoteEntries.map(({ id, text, photos }) =>
    [id, 'synced', text, ...photos.map((photo) => (photo.remoteUrl ? photo.id : 'missing'))].join(
      ' ',
    ),
  );
  const photoFiles = remoteEntries.flatMap(({ photos }) => photos.map(({ id }) => `${id}.jpg`));
  return { entries: entries.sort(), photoFiles: [...new Set(photoFiles)].sort() };
}

it('ends with two devices equal to the server and no saved text lost', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 25, maxLength: 50 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const account = await createAccount();
    const devices = [await createDiaryDevice(account), await createDiaryDevice(account)];
    const simulation = new Simulation();
    await devices[0].addEntry(simulation.createText(), 1);
    for (const device of devices) await device.syncDiary();

    for (const step of steps) await simulation.runStep(devices[step.deviceIndex], step);
    await simulation.deliverDelayedRequests();
    for (const device of [...devices, ...devices, ...devices]) await device.syncDiary();

    const server = describeServer(await account.listEntries());
    expect(await Promise.all(devices.map(describeDevice))).toEqual([server, server]);
    expect(await account.listTexts()).toEqual(
      expect.arrayContaining([...simulation.expectedTexts]),
    );
  });
  const numRuns = Number(process.env.SYNC_RUN_COUNT ?? 12);
  await fc.assert(property, { seed: 20270518, numRuns, endOnFailure: true });
}, 900_000);
