// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

export function initialiseI18n(): void {
  void i18next.use(initReactI18next).init({
    resources: { en, es, fr },
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Strings are rendered as React Native text, never as markup.
    interpolation: { escapeValue: false },
  });
}
