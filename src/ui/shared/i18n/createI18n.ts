import { createInstance, type i18n } from 'i18next';

import type { Language } from '@data/api/generated/types.gen';

import { en, type Translation } from './en';
import { es } from './es';
import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const TRANSLATIONS: Record<Language, Translation> = { en, es, nl };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
