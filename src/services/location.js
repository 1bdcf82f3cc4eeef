import * as Location from 'expo-location';
import { AppError } from '../domain/errors/AppError';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 15_000;

const APP_ERROR_CODES = {
  ERR_LOCATION_SETTINGS_UNSATISFIED: 'location_services_off',
  ERR_CURRENT_LOCATION_IS_UNAVAILABLE: 'location_timeout',
  ERR_LOCATION_UNAVAILABLE: 'location_timeout',
};

async function requestCurrentPosition() {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new AppError('location_timeout', `No position within ${POSITION_TIMEOUT_MS} ms`));
    }, POSITION_TIMEOUT_MS);
  });
  try {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Closing Android's dialog returns the app to the foreground, which would open it again.
      mayShowUserSettingsDialog: false,
    });
    return await Promise.race([request, timeout]);
  } catch (cause) {
    const code = APP_ERROR_CODES[cause.code];
    throw code ? new AppError(code, cause.message, { cause }) : cause;
  } finally {
    clearTimeout(timer);
  }
}

export const location = {
  async hasPermission() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted;
  },

  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted;
  },

  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new AppError('location_services_off', 'Location services are disabled on the device');
    }
    const recentPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
    });
    const { coords } = recentPosition ?? (await requestCurrentPosition());
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
