import { AppError } from '../../src/domain/errors/AppError';

/** `permission` is `granted`, `denied`, or `undetermined`, which a request turns into `granted`. */
export function createFakeLocation({
  permission = 'undetermined',
  position = null,
  errorCode = null,
} = {}) {
  const location = {
    permission,
    position,
    hasPermission: async () => location.permission === 'granted',
    async requestPermission() {
      if (location.permission === 'undetermined') location.permission = 'granted';
      return location.hasPermission();
    },
    async getPosition() {
      if (errorCode) throw new AppError(errorCode, `Fake location failed: ${errorCode}`);
      return { accuracyMeters: 10, ...location.position };
    },
  };
  return location;
}
