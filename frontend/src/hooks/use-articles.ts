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
} from '../services/articles-service';
import { BY_CURSOR } from '../services/query-client';
import { savedArticleCards } from '../services/saved-articles';

export const ARTICLE_LISTS = ['articles', 'list'];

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

export function useArticlePlaces(): UseQueryResult<NamedPlaceDto[]> {
  return useQuery({
    queryKey: ['articles', 'places'],
    queryFn: fetchArticlePlaces,
  });
}

export function useSavedArticleCards(enabled: boolean): ArticleCardDto[] {
  const { data } = useQuery({
    queryKey: ['articles', 'saved-cards'],
    queryFn: savedArticleCards,
    networkMode: 'always',
    staleTime: 0,
    enabled,
  });
  return data ?? [];
}
