import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';
import * as turkish from './tr';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Each language under its own name, so that it can be found from the other one. */
export const LANGUAGE_NAMES = { tr: 'Türkçe', en: 'English' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const resources: Record<Language, { translation: Translation<typeof english> }> = {
  en: { translation: { ...english } },
  tr: { translation: { ...turkish } },
};

/** For text in another language than the interface, such as a receipt, use `i18n.getFixedT(language)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
