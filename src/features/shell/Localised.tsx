import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { createFormat, FormatContext } from '@/core/format';
import { setLanguage, TranslateContext } from '@/core/i18n';
import { languageFor } from '@/core/i18n/languages';
import { useSettings } from '@/stores/settings';

/** Keeps words, numbers and dates in step with the language setting and the device. */
export function Localised({ children }: { children: ReactNode }) {
  const locales = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const chosen = useSettings((settings) => settings.language);
  const language = chosen === 'system' ? languageFor(locales) : chosen;
  const format = useMemo(
    () => createFormat({ ...locales[0], uses24hourClock }, language),
    [locales, uses24hourClock, language],
  );
  // While rendering, so that no frame shows in the wrong language.
  const t = useMemo(() => setLanguage(language, format.number), [language, format]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <TranslateContext value={t}>
      <FormatContext value={format}>{children}</FormatContext>
    </TranslateContext>
  );
}
