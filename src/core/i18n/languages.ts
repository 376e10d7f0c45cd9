import { LANGUAGES, type Language } from '@/domain/account';

/** Each in its own words, so that it can be found from a screen that one cannot read. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
};

/** The first of the device's languages that the app speaks. */
export const languageFor = (locales: readonly { languageCode: string | null }[]): Language =>
  locales.flatMap(({ languageCode }) => LANGUAGES.filter((one) => one === languageCode))[0] ?? 'en';
