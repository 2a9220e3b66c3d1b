import type {
  ArticleContentDto,
  ArticleDto,
  CreateArticleDto,
  PublishArticleDto,
  StaffArticleDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';
import { staffResource } from '../staff/staff-service';

const PATH = '/staff/articles';

export const staffArticles = {
  ...staffResource<StaffArticleDto, CreateArticleDto>('articles'),

  remove: (id: string, version: number): Promise<unknown> =>
    apiClient.delete(`${PATH}/${id}`, { params: { version } }),

  publish: async (
    id: string,
    dto: PublishArticleDto,
  ): Promise<StaffArticleDto> =>
    (await apiClient.post(`${PATH}/${id}/publish`, dto)).data,

  unpublish: async (id: string, version: number): Promise<StaffArticleDto> =>
    (await apiClient.post(`${PATH}/${id}/unpublish`, { version })).data,

  preview: async (content: ArticleContentDto): Promise<ArticleDto> =>
    (await apiClient.post(`${PATH}/preview`, content)).data,
};
