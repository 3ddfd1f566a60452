import { createInstance, type i18n } from 'i18next';

import { en } from './locales/en';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, tr: { translation: tr } };

/** Returns an initialized instance in the first supported language of `languageCodes`, or else in English. */
export function createI18n(languageCodes: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: languageCodes.find((code) => code in resources) ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders no HTML. `skipOnVariables` keeps `$t(…)` and `{{…}}` in a value as text.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
