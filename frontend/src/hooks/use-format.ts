import { type Format, FORMATS, type Locale } from '@travel-booking/contract';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function useFormat(): Format {
  return FORMATS[useLocale()];
}
