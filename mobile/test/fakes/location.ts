import type { LocationDevice } from '../../src/device/location';

/** A device on which the member denies the location permission. */
export function createFakeLocation() {
  const location: LocationDevice = {
    getPermittedPosition: jest.fn(() => Promise.resolve(null)),
    requestPosition: jest.fn(() => Promise.resolve({ position: null, failure: 'denied' } as const)),
    openSettings: jest.fn(() => Promise.resolve()),
  };
  return jest.mocked(location);
}
