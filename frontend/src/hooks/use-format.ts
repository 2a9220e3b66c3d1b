import { type Format, FORMATS, type Locale } from '@travel-booking/contract';
import { useSyncExternalStore } from 'react';
import { currentLocale, watchLocale } from '../services/i18n';

export function useLocale(): Locale {
  return useSyncExternalStore(watchLocale, currentLocale);
}

export function useFormat(): Format {
  return FORMATS[useLocale()];
}
