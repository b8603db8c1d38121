import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & { sentences: Record<string, string> };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // Text is only ever drawn as text.
  interpolation: { escapeValue: false },
});

/**
 * An English sentence from the contract or the server. It is its own key, so
 * another language translates it in a `sentences` file.
 */
export function sentence(text: string): string {
  return i18n.t(text, {
    ns: 'sentences',
    defaultValue: text,
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
}

export default i18n;
