import * as Location from 'expo-location';
import { location } from '../../src/services/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const POSITION = { coords: { latitude: 35.68, longitude: 139.76, accuracy: 12 } };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test('hasPermission returns the current status', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.hasPermission()).toBe(false);
});

test("requestPermission returns the user's answer", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await location.requestPermission()).toBe(true);
});

describe('getPosition', () => {
  test('returns a recent position without waiting for a new one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

    expect(await location.getPosition()).toEqual({ lat: 35.68, lng: 139.76, accuracyMeters: 12 });
  });

  test("never opens Android's location settings dialog", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

    await location.getPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
      accuracy: 4,
      mayShowUserSettingsDialog: false,
    });
  });

  test('requests a position when there is no recent one', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

    expect(await location.getPosition()).toEqual({ lat: 35.68, lng: 139.76, accuracyMeters: 12 });
  });

  test('rejects with location_services_off when services are disabled', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(location.getPosition()).rejects.toMatchObject({ code: 'location_services_off' });
  });

  test('rejects with location_timeout after 15 seconds', async () => {
    const errorCode = location.getPosition().catch((error) => error.code);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await errorCode).toBe('location_timeout');
  });

  test.each([
    ['ERR_LOCATION_SETTINGS_UNSATISFIED', 'location_services_off'],
    ['ERR_CURRENT_LOCATION_IS_UNAVAILABLE', 'location_timeout'],
    ['ERR_LOCATION_UNAVAILABLE', 'location_timeout'],
  ])('maps %s to %s', async (nativeCode, expectedCode) => {
    Location.getCurrentPositionAsync.mockRejectedValue({ code: nativeCode });

    await expect(location.getPosition()).rejects.toMatchObject({ code: expectedCode });
  });
});
