import { createLiveUpdates } from '../../src/lib/live/liveUpdates';
import { createSyncTask } from '../../src/lib/live/syncTask';
import { FakeSocket } from '../support/fakeSocket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectLiveUpdates() {
  const sockets: FakeSocket[] = [];
  const liveUpdates = createLiveUpdates({
    apiUrl: 'https://api.test',
    openSocket(url) {
      sockets.push(new FakeSocket(url));
      return sockets.at(-1)!;
    },
  });
  return { liveUpdates, sockets, disconnect: liveUpdates.connect(async () => 'secret') };
}

it('sends the token in the first message and not in the URL', async () => {
  const socket = connectLiveUpdates().sockets[0]!;
  socket.onopen?.();
  await jest.advanceTimersByTimeAsync(0);
  expect([socket.url, socket.sentMessages]).toEqual([
    'wss://api.test/live',
    ['{"accessToken":"secret"}'],
  ]);
});

it('calls only the listeners of the hinted topics', () => {
  const { liveUpdates, sockets } = connectLiveUpdates();
  const calls: string[] = [];
  liveUpdates.subscribe('offers', () => calls.push('offers'));
  liveUpdates.subscribe('events', () => calls.push('events'));
  sockets[0]!.receiveHint('offers', 'future_topic');
  expect(calls).toEqual(['offers']);
});

it('waits longer after repeated failures', () => {
  const { sockets } = connectLiveUpdates();
  for (const maxDelayMs of [2000, 4000, 8000]) {
    sockets.at(-1)!.onclose?.();
    jest.advanceTimersByTime(maxDelayMs);
  }
  sockets.at(-1)!.onclose?.();
  jest.advanceTimersByTime(7999);
  expect(sockets).toHaveLength(4);
});

it('replaces a socket that has been silent for a minute', () => {
  const { sockets } = connectLiveUpdates();
  jest.advanceTimersByTime(62_000);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('stays closed after disconnecting', () => {
  const { sockets, disconnect } = connectLiveUpdates();
  disconnect();
  jest.advanceTimersByTime(600_000);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});

it('runs a sync once more for all the requests made during a run', async () => {
  const sync = jest.fn(async () => undefined);
  const task = createSyncTask(sync);
  task.start();
  task.request();
  task.request();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(sync).toHaveBeenCalledTimes(2);
});

it('retries a failed sync until it succeeds', async () => {
  const sync = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  createSyncTask(sync).start();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(sync).toHaveBeenCalledTimes(3);
});
