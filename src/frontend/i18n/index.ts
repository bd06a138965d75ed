// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { memoByValue } from '../domain/common/memo';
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

const lookUp = catalogue.t as (key: string, values?: object) => string;
const plainWords = memoByValue((key: string) => lookUp(key));

/** A look-up is slow, and every row of a list asks for the same words. */
export const t = ((key: string, values?: object) =>
  values ? lookUp(key, values) : plainWords(key)) as typeof catalogue.t;

/** The words are English, but `{{count, number}}` in them is written as the phone writes numbers. */
export const writeNumbersWith = (write: (value: number) => string): void =>
  catalogue.services.formatter?.add('number', (value) => write(value));
