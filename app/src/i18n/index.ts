import { isolated } from '@frontline/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { locale } from './device';
import { en } from './en';
import { steps } from './parts/steps';
import { peers } from './parts/peers';
import { floor } from './parts/floor';
import { roster } from './parts/roster';
import { access } from './parts/access';
import { board } from './parts/board';
import { help } from './parts/help';
import { uploads } from './parts/uploads';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof en &
        typeof roster &
        typeof access &
        typeof steps &
        typeof peers &
        typeof floor &
        typeof board &
        typeof help &
        typeof uploads;
    };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text, so a value needs no HTML escaping.
  interpolation: { escape: isolated },
});
const number = new Intl.NumberFormat(locale);
i18next.services.formatter?.add('number', (value) => number.format(value));
for (const part of [roster, access, steps, peers, floor, board, help, uploads])
  i18next.addResourceBundle('en', 'translation', part, true, true);
