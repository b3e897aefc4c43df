// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import {en} from '../constants/strings/en';
import {zh} from '../constants/strings/zh';
import type {Language} from '../types/dependencies';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {en: {translation: en}, zh: {translation: zh}},
    initAsync: false,
    // Strings go to Text components and receipts, never to HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
