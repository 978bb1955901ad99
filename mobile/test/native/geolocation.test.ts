import { createLocationService } from '../../src/native/adapters/geolocation';

const POSITION = { coords: { latitude: 42.78, longitude: -7.41, accuracy: 8 }, timestamp: 1000 };
const EXPECTED_FIX = { lat: 42.78, lng: -7.41, accuracyM: 8, timestampMs: 1000 };

function createService() {
  const geolocation = {
    setRNConfiguration: jest.fn(),
    watchPosition: jest.fn().mockReturnValue(1000),
    clearWatch: jest.fn(),
  };
  const emitPosition = () => geolocation.watchPosition.mock.calls[0][0](POSITION);
  const emitError = () => geolocation.watchPosition.mock.calls[0][1]({ code: 2, message: 'off' });
  return { geolocation, emitPosition, emitError, service: createLocationService(geolocation) };
}

describe('createLocationService', () => {
  it('gives a new subscriber the last fix immediately', () => {
    const { service, emitPosition } = createService();
    service.watchPosition(jest.fn(), jest.fn());
    emitPosition();
    const onFix = jest.fn();

    service.watchPosition(onFix, jest.fn());

    expect(onFix.mock.calls).toEqual([[EXPECTED_FIX]]);
  });

  it('keeps the native watch while a subscriber remains', () => {
    const { service, geolocation } = createService();
    const unsubscribe = service.watchPosition(jest.fn(), jest.fn());
    service.watchPosition(jest.fn(), jest.fn());

    unsubscribe();

    expect(geolocation.clearWatch).not.toHaveBeenCalled();
  });

  it('clears the native watch when the last subscriber leaves', () => {
    const { service, geolocation, emitPosition } = createService();
    const unsubscribe = service.watchPosition(jest.fn(), jest.fn());
    emitPosition();

    unsubscribe();

    expect(geolocation.clearWatch.mock.calls).toEqual([[1000]]);
  });

  it.each(['emitPosition', 'emitError'] as const)(
    'clears a watch that is still starting only at its first event: %s',
    (emitterName) => {
      const { service, geolocation, ...emitters } = createService();
      service.watchPosition(jest.fn(), jest.fn())();
      const earlyCallCount = geolocation.clearWatch.mock.calls.length;

      emitters[emitterName]();

      expect([earlyCallCount, geolocation.clearWatch.mock.calls]).toEqual([0, [[1000]]]);
    },
  );
});

describe('after a location error', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('restarts the native watch', () => {
    const { service, geolocation, emitError } = createService();
    service.watchPosition(jest.fn(), jest.fn());

    emitError();
    jest.advanceTimersByTime(15_000);

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('keeps a watch that recovers by itself', () => {
    const { service, geolocation, emitError, emitPosition } = createService();
    service.watchPosition(jest.fn(), jest.fn());

    emitError();
    emitPosition();
    jest.advanceTimersByTime(15_000);

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('does not restart without subscribers', () => {
    const { service, geolocation, emitError } = createService();
    const unsubscribe = service.watchPosition(jest.fn(), jest.fn());

    emitError();
    unsubscribe();
    jest.advanceTimersByTime(15_000);

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
