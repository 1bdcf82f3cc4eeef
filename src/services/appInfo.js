import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export const appInfo = {
  version: Constants.expoConfig.version,
  platform: Platform.OS,

  getLanguageCodes() {
    return getLocales()
      .map((locale) => locale.languageCode)
      .filter(Boolean);
  },
};
