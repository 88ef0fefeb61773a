// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from '../types/settings';
import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Functions, so that only the language in use is evaluated.
const TRANSLATIONS: Record<Language, () => object> = {
  en: () => en,
  zh: () => require('./zh').default,
  es: () => require('./es').default,
  hi: () => require('./hi').default,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing here is HTML.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;

const load = (language: Language) => {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', TRANSLATIONS[language]());
};

/** Makes `t` and every screen use the language. */
export const speak = (language: Language) => {
  load(language);
  if (language !== i18n.language) i18n.changeLanguage(language);
};

/** A `t` for one language, whichever the app is speaking. */
export const translatorFor = (language: Language) => {
  load(language);
  return i18n.getFixedT(language);
};
