import { settingsStorage } from '../../src/services/settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

test('returns a stored value', async () => {
  await settingsStorage.setItem('mapStyle', 'aerial');

  expect(await settingsStorage.getItem('mapStyle')).toBe('aerial');
});

test('returns null for an unknown key', async () => {
  expect(await settingsStorage.getItem('unknown')).toBeNull();
});
