import { useNavigation } from '@react-navigation/native';
import {
  type InfiniteData,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ArticleCardDto,
  ArticleDto,
  ArticlePageDto,
  Locale,
  ReadArticleQueryDto,
} from '@travel-booking/contract';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  countArticle,
  fetchArticle,
} from '../../services/articles/articles-service';
import { downloadPicture } from '../../services/pictures-service';
import { hasErrorCode } from '../../services/request-error';
import {
  forgetArticles,
  saveArticle,
  savedArticle,
  savedPicture,
  savePicture,
} from '../../services/articles/saved-articles';
import { sizes } from '../../styles';
import { ARTICLE_LISTS } from './use-articles';
import { usePricing } from './use-pricing';
import { useRefetchOnReturn } from '../search/use-catalog';

/** The saved copy has no prices, so showing it at once would make the text jump when they come. */
const PATIENCE_MS = 1500;

export interface OpenArticle extends Pick<
  UseQueryResult,
  'error' | 'fetchStatus' | 'refetch'
> {
  data: ArticleDto | undefined;
  isSavedCopy: boolean;
  /** What a list already knows, to draw the header with while the text loads. */
  card: ArticleCardDto | undefined;
}

async function fetchAndSave(
  id: string,
  query: ReadArticleQueryDto,
): Promise<ArticleDto> {
  try {
    const article = await fetchArticle(id, query);
    void saveArticle(article);
    return article;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) void forgetArticles([id]);
    throw error;
  }
}

/** In `language`, if the article is written in it or has been translated. */
export function useArticle(id: string, language: Locale): OpenArticle {
  const pricing = usePricing();
  const isAreaPending = pricing === undefined;
  const live = useQuery({
    queryKey: ['articles', 'one', id, language, pricing],
    queryFn: () => fetchAndSave(id, { ...pricing, language }),
    enabled: !isAreaPending,
    // A change to the Search form reprices the chips without closing the text.
    placeholderData: (earlier, asked) =>
      asked?.queryKey[2] === id ? earlier : undefined,
    gcTime: 0,
  });
  useRefetchOnReturn(live);
  const navigation = useNavigation();
  const readId = live.data?.id;
  useEffect(() => {
    // A browser loads the covered screens again on its return from sign-in or checkout.
    if (readId && navigation.isFocused()) countArticle(readId, 'reads');
  }, [readId, navigation]);
  const saved = useQuery({
    queryKey: ['articles', 'saved', id, language],
    queryFn: () => savedArticle(id, language),
    networkMode: 'always',
    gcTime: 0,
  });
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  const listed = useQueryClient()
    .getQueriesData<InfiniteData<ArticlePageDto>>({ queryKey: ARTICLE_LISTS })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find((card) => card.id === id);

  const { error, refetch } = live;
  const fetchStatus = isAreaPending ? 'fetching' : live.fetchStatus;
  const isGone = hasErrorCode(error, 'not_found');
  const standIn = isSlow || fetchStatus !== 'fetching' ? saved.data : null;
  const data = isGone ? undefined : (live.data ?? standIn ?? undefined);
  return {
    data,
    error,
    fetchStatus: saved.isPending ? 'fetching' : fetchStatus,
    refetch,
    isSavedCopy: Boolean(data && !live.data),
    card: isGone ? undefined : (data ?? listed),
  };
}

async function loadPicture(
  articleId: string,
  pictureId: string,
  width: number,
): Promise<string> {
  const saved = await savedPicture(articleId, pictureId);
  if (saved) return saved;
  const dataUri = await downloadPicture(pictureId, width);
  void savePicture(articleId, pictureId, dataUri);
  return dataUri;
}

export type LoadedPictures = Record<string, string | undefined>;

/** The cover and the body's pictures as `data:` addresses by id, so the reader itself fetches nothing. */
export function useArticlePictures(
  article: ArticleDto | undefined,
): LoadedPictures {
  const { id = '', hero, pictures = [] } = article ?? {};
  const width = Math.min(useWindowDimensions().width, sizes.readableWidth);
  const pictureIds = [
    ...new Set([...(hero ? [hero] : []), ...pictures].map((one) => one.id)),
  ];
  return useQueries({
    queries: pictureIds.map((pictureId) => ({
      queryKey: ['articles', 'picture', id, pictureId],
      queryFn: () => loadPicture(id, pictureId, width),
      networkMode: 'offlineFirst' as const,
      retry: 2,
      staleTime: Infinity,
      gcTime: 0,
    })),
    combine: (results) =>
      Object.fromEntries(
        results.map(({ data }, index) => [pictureIds[index], data]),
      ),
  });
}
