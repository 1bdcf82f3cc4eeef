import { createInstance } from 'i18next';
import { en } from './en';
import { ja } from './ja';

const RESOURCES = { en: { translation: en }, ja: { translation: ja } };

export function selectLanguage(languageCodes) {
  return languageCodes.find((code) => code in RESOURCES) ?? 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
