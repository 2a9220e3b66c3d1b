import type { Locale } from '@travel-booking/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../locales/en';
import type { enConsole } from '../locales/en/console';
import { ja } from '../locales/ja';
import { deviceLanguage } from './device/language';
import { secrets } from './device/secrets';

export type Words = typeof en & typeof enConsole;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
  }
}

// Kept beside the session because that store reads synchronously: the first frame is in the right language.
const LOCALE_KEY = 'locale';

const toLocale = (language: string | null | undefined): Locale =>
  language === 'ja' ? 'ja' : 'en';

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: toLocale(secrets.read(LOCALE_KEY) ?? deviceLanguage()),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function currentLocale(): Locale {
  return toLocale(i18n.language);
}

export function watchLocale(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Switches the app's language, and keeps the choice on this device. */
export function setLocale(locale: Locale): void {
  secrets.write(LOCALE_KEY, locale);
  void i18n.changeLanguage(locale);
}
