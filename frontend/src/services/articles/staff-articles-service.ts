import type {
  ArticleContentDto,
  ArticleCopyDto,
  ArticleDto,
  ArticleResultsDto,
  ArticleRevisionDto,
  ArticleRevisionListDto,
  DatedTravellerFilterDto,
  PublishArticleDto,
  SavedWorkingCopyDto,
  SaveWorkingCopyDto,
  StaffArticleDto,
} from '@travel-booking/contract';
import { apiClient } from '../api-client';

const PATH = '/staff/articles';

export function toContentDto({
  hero,
  ...content
}: ArticleCopyDto): ArticleContentDto {
  return { ...content, heroPictureId: hero?.id ?? null };
}

export const staffArticles = {
  get: async (id: string): Promise<StaffArticleDto> =>
    (await apiClient.get(`${PATH}/${id}`)).data,

  save: async (
    id: string,
    dto: SaveWorkingCopyDto,
  ): Promise<SavedWorkingCopyDto> =>
    (await apiClient.patch(`${PATH}/${id}/working-copy`, dto)).data,

  remove: (id: string, version: number): Promise<unknown> =>
    apiClient.delete(`${PATH}/${id}`, { params: { version } }),

  publish: async (
    id: string,
    dto: PublishArticleDto,
  ): Promise<StaffArticleDto> =>
    (await apiClient.post(`${PATH}/${id}/publish`, dto)).data,

  reschedule: async (
    id: string,
    publishedAt: string,
  ): Promise<StaffArticleDto> =>
    (await apiClient.post(`${PATH}/${id}/reschedule`, { publishedAt })).data,

  unpublish: async (id: string, version: number): Promise<StaffArticleDto> =>
    (await apiClient.post(`${PATH}/${id}/unpublish`, { version })).data,

  pin: async (id: string, isLead: boolean): Promise<StaffArticleDto> =>
    (await apiClient.put(`${PATH}/${id}/lead`, { isLead })).data,

  linkTranslation: async (
    id: string,
    translationId: string | null,
  ): Promise<StaffArticleDto> =>
    (await apiClient.put(`${PATH}/${id}/translation`, { translationId })).data,

  revisions: async (id: string): Promise<ArticleRevisionListDto> =>
    (await apiClient.get(`${PATH}/${id}/revisions`)).data,

  revision: async (
    id: string,
    revisionId: string,
  ): Promise<ArticleRevisionDto> =>
    (await apiClient.get(`${PATH}/${id}/revisions/${revisionId}`)).data,

  results: async (id: string): Promise<ArticleResultsDto> =>
    (await apiClient.get(`${PATH}/${id}/results`)).data,

  preview: async (
    content: ArticleCopyDto,
    params: DatedTravellerFilterDto,
  ): Promise<ArticleDto> =>
    (await apiClient.post(`${PATH}/preview`, toContentDto(content), { params }))
      .data,
};
