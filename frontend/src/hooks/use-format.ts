import type { Locale } from '@travel-booking/contract';
import { useTranslation } from 'react-i18next';
import { type Format, FORMATS } from '../utils/format';

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function useFormat(): Format {
  return FORMATS[useLocale()];
}
