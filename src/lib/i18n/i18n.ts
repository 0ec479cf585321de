import { createInstance } from 'i18next';
import { englishResources } from './englishResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishResources };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishResources } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** For text built outside React. Components use `useTranslation`. */
export const t = i18n.t;
