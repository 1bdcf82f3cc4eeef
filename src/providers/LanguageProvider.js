import { useCallback, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { createI18n, selectLanguage } from '../locales/i18n';

export default function LanguageProvider({ appInfo, children }) {
  const [i18n] = useState(() => createI18n(selectLanguage(appInfo.getLanguageCodes())));

  // Android changes the language without restarting the app.
  useForegroundEffect(
    useCallback(() => {
      const language = selectLanguage(appInfo.getLanguageCodes());
      if (language !== i18n.language) i18n.changeLanguage(language);
    }, [appInfo, i18n])
  );

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
