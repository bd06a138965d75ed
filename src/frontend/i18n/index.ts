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
