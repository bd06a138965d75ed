// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const catalogue = createInstance();

void catalogue.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native draws text and never parses it as markup.
  interpolation: { escapeValue: false },
});

export const t = catalogue.t;

/** The words are English, but `{{count, number}}` in them is written as the phone writes numbers. */
export const writeNumbersWith = (write: (value: number) => string): void =>
  catalogue.services.formatter?.add('number', (value) => write(value));
