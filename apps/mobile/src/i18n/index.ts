// Hermes has no Intl.PluralRules, which i18next needs when it initializes.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const namespaces = Object.keys(en) as (keyof typeof en)[];

/** The first of the phone's languages that the app has. Portuguese readers get Spanish. */
export function detectDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  const match = languageCodes.find((code) => code === 'es' || code === 'pt' || code === 'en');
  return match === 'es' || match === 'pt' ? 'es' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: detectDeviceLanguage(),
  fallbackLng: 'en',
  ns: namespaces,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'es' ? 'es' : 'en';
}

/** Translates a key built from a server code, from whichever feature's namespace defines it. */
export function translateCode(key: string, defaultValue: string, values?: object): string {
  return i18n.t(key, { ...values, ns: namespaces, defaultValue });
}
