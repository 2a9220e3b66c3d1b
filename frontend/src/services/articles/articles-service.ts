import type {
  ArticleDto,
  ArticlePageDto,
  ArticlePlaceListDto,
  ArticleQueryDto,
  DestinationListDto,
  DestinationQueryDto,
  NamedPlaceDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';

export async function fetchArticles(
  params: ArticleQueryDto,
): Promise<ArticlePageDto> {
  return (await apiClient.get<ArticlePageDto>('/articles', { params })).data;
}

export async function fetchArticlePlaces(): Promise<NamedPlaceDto[]> {
  return (await apiClient.get<ArticlePlaceListDto>('/articles/destinations'))
    .data.items;
}

export async function fetchArticle(
  id: string,
  departureAreaId?: string,
): Promise<ArticleDto> {
  const params = { departureAreaId };
  return (await apiClient.get<ArticleDto>(`/articles/${id}`, { params })).data;
}

export async function fetchDestinationPage(
  params: DestinationQueryDto,
): Promise<DestinationListDto> {
  return (await apiClient.get<DestinationListDto>('/destinations', { params }))
    .data;
}
