import { getCurrentPosition } from 'react-native-geolocation-service';
import { createLocator } from '../locator';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const COORDS = { latitude: 47.5, longitude: -122.5, accuracy: 12 };
const locator = createLocator(async () => true);

beforeEach(() => getCurrentPosition.mockReset());

test('a cached fix keeps the time at which it was taken', async () => {
  getCurrentPosition.mockImplementation(found => found({ coords: COORDS, timestamp: 1000.25 }));
  expect(await locator.currentFix()).toEqual({
    lat: 47.5,
    lon: -122.5,
    accuracyM: 12,
    takenAt: 1000,
  });
});

test('a time-out gives no fix', async () => {
  getCurrentPosition.mockImplementation((_found, failed) => failed({ code: 3 }));
  expect(await locator.currentFix()).toBeNull();
});

test('a position that iOS marks as not valid gives no fix', async () => {
  const coords = { ...COORDS, accuracy: -1 };
  getCurrentPosition.mockImplementation(found => found({ coords, timestamp: 1000 }));
  expect(await locator.currentFix()).toBeNull();
});

test('without permission the receiver is not asked', async () => {
  expect(await createLocator(async () => false).currentFix()).toBeNull();
  expect(getCurrentPosition).not.toHaveBeenCalled();
});
