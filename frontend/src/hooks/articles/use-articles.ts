import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ArticleCardDto,
  ArticlePageDto,
  ArticleQueryDto,
  NamedPlaceDto,
} from '@travel-booking/contract';
import {
  fetchArticlePlaces,
  fetchArticles,
} from '../../services/articles/articles-service';
import { BY_CURSOR } from '../../services/query-client';
import { savedArticleCards } from '../../services/articles/saved-articles';
import { byRelevance } from '../../utils/articles/article-order';
import { useRefetchOnReturn } from '../search/use-catalog';
import { useLocale } from '../use-format';

export const ARTICLE_LISTS = ['articles', 'list'];
const SUGGESTED = 3;

export function useArticles(
  filter: Omit<ArticleQueryDto, 'cursor'>,
): UseInfiniteQueryResult<InfiniteData<ArticlePageDto>> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: [...ARTICLE_LISTS, filter],
    queryFn: ({ pageParam }) => fetchArticles({ ...filter, cursor: pageParam }),
    placeholderData: keepPreviousData,
  });
}

/** A few of the latest articles, the most relevant first. */
export function useSuggestedArticles(destinationId?: string): ArticleCardDto[] {
  const locale = useLocale();
  const list = useArticles({ destinationId, limit: 3 * SUGGESTED });
  const latest = (!list.isPlaceholderData && list.data?.pages[0].items) || [];
  return byRelevance(latest, locale, destinationId).slice(0, SUGGESTED);
}

export function useArticlePlaces(): UseQueryResult<NamedPlaceDto[]> {
  return useQuery({
    queryKey: ['articles', 'places'],
    queryFn: fetchArticlePlaces,
  });
}

export function useSavedArticleCards(enabled: boolean): ArticleCardDto[] {
  const { data } = useRefetchOnReturn(
    useQuery({
      queryKey: ['articles', 'saved-cards'],
      queryFn: savedArticleCards,
      networkMode: 'always',
      staleTime: 0,
      enabled,
    }),
  );
  return data ?? [];
}
