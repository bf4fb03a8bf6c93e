import * as Location from 'expo-location';
import { createExpoLocation } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const location = createExpoLocation();
const POSITION = { lat: -23.56, lng: -46.69 };
const LOCATION_OBJECT: Location.LocationObject = {
  timestamp: 0,
  coords: {
    latitude: POSITION.lat,
    longitude: POSITION.lng,
    accuracy: 100,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
};

function setPermission(status: Location.PermissionStatus, canAskAgain = true): void {
  const granted = status === Location.PermissionStatus.GRANTED;
  const response = { status, granted, canAskAgain, expires: 'never' } as const;
  library.getForegroundPermissionsAsync.mockResolvedValue(response);
  library.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(Location.PermissionStatus.GRANTED);
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(LOCATION_OBJECT);
});

afterEach(() => jest.useRealTimers());

describe('getPermittedPosition', () => {
  it('does not prompt for an undetermined permission', async () => {
    setPermission(Location.PermissionStatus.UNDETERMINED);
    expect(await location.getPermittedPosition()).toBeNull();
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("suppresses Android's location settings dialog", async () => {
    await location.getPermittedPosition();
    expect(library.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it('resolves to null while location services are off', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    expect(await location.getPermittedPosition()).toBeNull();
  });
});

describe('requestPosition', () => {
  it('returns the current position', async () => {
    expect(await location.requestPosition()).toEqual({ position: POSITION, failure: null });
  });

  it('uses a recent position instead of waiting for a new fix', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(LOCATION_OBJECT);
    expect(await location.requestPosition()).toMatchObject({ position: POSITION });
    expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['denied', true],
    ['blocked', false],
  ])('reports %s for a denial with canAskAgain %s', async (failure, canAskAgain) => {
    setPermission(Location.PermissionStatus.DENIED, canAskAgain);
    expect(await location.requestPosition()).toEqual({ position: null, failure });
  });

  it('reports unavailable while location services are off', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    expect(await location.requestPosition()).toEqual({ position: null, failure: 'unavailable' });
  });

  it('times out if no fix arrives', async () => {
    jest.useFakeTimers();
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = location.requestPosition();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toEqual({ position: null, failure: 'unavailable' });
  });
});
