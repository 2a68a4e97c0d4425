import './plural-rules';

import { createInstance, type i18n as I18n } from 'i18next';

import { usePreferences } from '@/services/preferences';

import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n: I18n = createInstance({
  resources: { en, tr },
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

void i18n.init();

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
