import { createInstance } from 'i18next';
import { common } from './en/common';
import { editor } from './en/editor';
import { errors } from './en/errors';
import { fontDetail } from './en/fontDetail';
import { history } from './en/history';
import { home } from './en/home';
import { results } from './en/results';
import { settings } from './en/settings';
import { toasts } from './en/toasts';

const en = { common, editor, errors, fontDetail, history, home, results, settings, toasts };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
