import { useQueries } from '@tanstack/react-query';
import { localized } from '@travel-booking/contract';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../services/request-error';
import { fetchProduct } from '../../services/search/catalog-service';
import { useLocale } from '../use-format';

export function useTripTitles(productIds: string[]): string[] {
  const { t } = useTranslation();
  const locale = useLocale();
  return useQueries({
    queries: productIds.map((id) => ({
      queryKey: ['articles', 'chosen-trip', id],
      queryFn: () => fetchProduct(id),
    })),
  }).map(({ data, error }) => {
    if (data) return localized(data, 'title', locale);
    return hasErrorCode(error, 'not_found')
      ? t('articles.editor.tripGone')
      : '…';
  });
}
