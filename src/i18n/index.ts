import { createInstance } from 'i18next';
import { common } from './en/common';
import { contacts } from './en/contacts';
import { craft } from './en/craft';
import { planning } from './en/planning';
import { safety } from './en/safety';
import { setup } from './en/setup';
import { trips } from './en/trips';

const translation = { ...common, ...setup, ...planning, ...trips, ...safety, contacts, craft };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Strings go into native text views, never into HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
