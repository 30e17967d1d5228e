import 'intl-pluralrules'; // Hermes has no Intl.PluralRules, which i18next needs for French.

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';

export type Language = 'en' | 'fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'fr' ? 'fr' : 'en';
}

export function getLanguage(): Language {
  return i18next.language === 'fr' ? 'fr' : 'en';
}

void i18next.use(initReactI18next).init({
  // `satisfies` makes a key that is missing in French a type error.
  resources: { en: { translation: en }, fr: { translation: fr satisfies typeof en } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

export { i18next as i18n };
