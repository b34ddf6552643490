import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { accounts } from './parts/accounts';
import { browsers } from './parts/browsers';
import { forms } from './parts/forms';
import { live } from './parts/live';
import { overlay } from './parts/overlay';
import { queues } from './parts/queues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof en &
        typeof accounts &
        typeof browsers &
        typeof forms &
        typeof live &
        typeof overlay &
        typeof queues;
    };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text, so escaping them would show the entities.
  interpolation: { escapeValue: false },
});
for (const part of [accounts, browsers, forms, live, overlay, queues])
  i18next.addResourceBundle('en', 'translation', part, true, true);
