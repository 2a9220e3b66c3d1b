import type {
  ArticleCount,
  ArticleDto,
  ArticleIdsDto,
  ArticlePageDto,
  ArticlePlaceListDto,
  ArticleQueryDto,
  DestinationListDto,
  DestinationQueryDto,
  Locale,
  NamedPlaceDto,
  ReadArticleQueryDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';

export async function fetchArticles(
  params: ArticleQueryDto,
): Promise<ArticlePageDto> {
  return (await apiClient.get<ArticlePageDto>('/articles', { params })).data;
}

export async function fetchArticlePlaces(
  language: Locale,
): Promise<NamedPlaceDto[]> {
  return (
    await apiClient.get<ArticlePlaceListDto>('/articles/destinations', {
      params: { language },
    })
  ).data.items;
}

export async function fetchArticle(
  id: string,
  params: ReadArticleQueryDto,
): Promise<ArticleDto> {
  return (await apiClient.get<ArticleDto>(`/articles/${id}`, { params })).data;
}

export async function fetchStillPublished(ids: string[]): Promise<string[]> {
  return (
    await apiClient.get<ArticleIdsDto>('/articles/published', {
      params: { ids },
    })
  ).data.ids;
}

/** Nobody waits for it, and one that fails is not counted. */
export function countArticle(id: string, of: ArticleCount): void {
  apiClient
    .post(`/articles/${id}/count`, undefined, { params: { of } })
    .catch(() => {});
}

export async function fetchDestinationPage(
  params: DestinationQueryDto,
): Promise<DestinationListDto> {
  return (await apiClient.get<DestinationListDto>('/destinations', { params }))
    .data;
}
