import { createInstance } from 'i18next';
import once from 'lodash/once';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders text literally, and the PDF templates escape for themselves.
  interpolation: { escapeValue: false },
});

/** Makes `{{count, number}}` follow the phone's locale instead of the text's language. */
export function setNumberLocale(languageTag: string) {
  const getNumberFormat = once(() => new Intl.NumberFormat(languageTag));
  i18n.services.formatter?.add('number', value =>
    getNumberFormat().format(value),
  );
}
