import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../locales/createFormatters';

/** Returns `t`, the `language` and the formatters of that language. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => ({ t, language, ...createFormatters(t, language) }), [t, language]);
}
