// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { createContext, use } from 'react';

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

void i18n.init({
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

export type Translate = TFunction;

/** Sets the app's language. Counts in sentences are written by `writeNumber`, like all others. */
export function setLanguage(language: Language, writeNumber: (value: number) => string): Translate {
  i18n.services.formatter?.add('number', (value: number) => writeNumber(value));
  void i18n.changeLanguage(language);
  return i18n.getFixedT(language);
}

/** Provided once at the root, since a subscription in every row slows a list's first draw. */
export const TranslateContext = createContext<Translate>(i18n.t);

export const useT = (): Translate => use(TranslateContext);
