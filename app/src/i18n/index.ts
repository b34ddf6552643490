import { DEFAULT_LANGUAGE, isolated } from '@frontline/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { locale } from './device';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text, so a value needs no HTML escaping.
  interpolation: { escape: isolated },
});

// i18next would write numbers by the language, and everything else writes them as the device does.
const number = new Intl.NumberFormat(locale);
i18next.services.formatter?.add('number', (value) => number.format(value));
