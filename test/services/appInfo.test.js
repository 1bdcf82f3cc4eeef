import { appInfo } from '../../src/services/appInfo';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: null }, { languageCode: 'en' }],
}));

test('takes the version from the app config', () => {
  expect(appInfo.version).toBe('1.2.3');
});

test('lists the known language codes in order of preference', () => {
  expect(appInfo.getLanguageCodes()).toEqual(['ja', 'en']);
});
