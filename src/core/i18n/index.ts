// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import type { Language } from '@/domain/account';

import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    it: { translation: it },
  } satisfies Record<Language, object>,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** Rewords every open screen. Counts in sentences are written by `writeNumber`, like all others. */
export function speak(language: Language, writeNumber: (value: number) => string): void {
  i18n.services.formatter?.add('number', (value: number) => writeNumber(value));
  void i18n.changeLanguage(language);
}

export type Translate = TFunction;

export const useT = (): Translate => useTranslation().t;
