// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import i18next from 'i18next';
import en from '../../translations/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

i18next.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  interpolation: {escapeValue: false},
});

export const t = i18next.t;
