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
  Locale,
  NamedPlaceDto,
} from '@travel-booking/contract';
import {
  fetchArticlePlaces,
  fetchArticles,
  fetchStillPublished,
} from '../../services/articles/articles-service';
import { BY_CURSOR } from '../../services/query-client';
import {
  forgetArticles,
  savedArticleCards,
} from '../../services/articles/saved-articles';
import { useRefetchOnReturn } from '../search/use-catalog';
import { useLocale } from '../use-format';

export const ARTICLE_LISTS = ['articles', 'list'];
const SUGGESTED = 3;

async function forgetUnpublished(): Promise<void> {
  const saved = (await savedArticleCards()).map(({ id }) => id);
  if (saved.length === 0) return;
  const published = await fetchStillPublished(saved);
  await forgetArticles(saved.filter((id) => !published.includes(id)));
}

async function fetchPage(query: ArticleQueryDto): Promise<ArticlePageDto> {
  const page = await fetchArticles(query);
  // The next list tries again.
  if (!query.cursor && !query.q) forgetUnpublished().catch(() => {});
  return page;
}

/** Asked for again whenever it comes into view, since articles come and go by the clock. */
export function useArticles(
  filter: Omit<ArticleQueryDto, 'cursor'>,
  enabled = true,
): UseInfiniteQueryResult<InfiniteData<ArticlePageDto>> {
  return useRefetchOnReturn(
    useInfiniteQuery({
      ...BY_CURSOR,
      queryKey: [...ARTICLE_LISTS, filter],
      queryFn: ({ pageParam }) => fetchPage({ ...filter, cursor: pageParam }),
      placeholderData: keepPreviousData,
      staleTime: 0,
      enabled,
    }),
  );
}

/** The first few in the reader's language. */
export function useSuggestedArticles(destinationId?: string): ArticleCardDto[] {
  const list = useArticles({
    destinationId,
    language: useLocale(),
    limit: SUGGESTED,
  });
  return (!list.isPlaceholderData && list.data?.pages[0].items) || [];
}

export function useArticlePlaces(
  language: Locale,
): UseQueryResult<NamedPlaceDto[]> {
  return useRefetchOnReturn(
    useQuery({
      queryKey: ['articles', 'places', language],
      queryFn: () => fetchArticlePlaces(language),
      placeholderData: keepPreviousData,
    }),
  );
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
