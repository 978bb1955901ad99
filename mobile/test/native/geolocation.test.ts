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
  return { geolocation, emitPosition, service: createLocationService(geolocation) };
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
    const { service, geolocation } = createService();

    service.watchPosition(jest.fn(), jest.fn())();

    expect(geolocation.clearWatch.mock.calls).toEqual([[1000]]);
  });
});
