import { Injectable } from '@nestjs/common';
import type { StaffArticleDto } from '@travel-booking/contract';
import { ApiError, invalidInput } from '../../common/api-error';
import { Database } from '../../database/database';
import { Article } from '../article.entity';
import { StaffArticleViews } from './staff-article-views';

/** How articles stand to one another. No content changes, so no version does. */
@Injectable()
export class ArticlePlacement {
  constructor(
    private readonly db: Database,
    private readonly views: StaffArticleViews,
  ) {}

  /** A language has one lead story. */
  pin(id: string, isLead: boolean): Promise<StaffArticleDto> {
    return this.rearrange(id, async ({ state, locale }) => {
      if (isLead && state !== 'published')
        throw new ApiError(
          409,
          'not_published',
          'Only a published article can lead.',
        );
      await this.db.query(
        'update article set is_lead = (id = $1 and $2) where id = $1 or (is_lead and locale = $3 and $2)',
        [id, isLead, locale],
      );
    });
  }

  /** Each of the two leaves any earlier translation. */
  linkTranslation(
    id: string,
    translationId: string | null,
  ): Promise<StaffArticleDto> {
    return this.rearrange(id, async () => {
      if (
        translationId &&
        !(await this.db.em.count(Article, {
          id: { $eq: translationId, $ne: id },
        }))
      )
        throw invalidInput({ translationId: 'choice' });
      await this.db.query(
        `update article set translation_id = case id when $1 then $2::uuid when $2 then $1::uuid end
         where id in ($1, $2) or translation_id in ($1, $2)`,
        [id, translationId],
      );
    });
  }

  private rearrange(
    id: string,
    work: (article: StaffArticleDto) => Promise<void>,
  ): Promise<StaffArticleDto> {
    return this.db.transaction(async () => {
      await this.db.lockName('article-placement');
      await work(await this.views.get(id));
      return this.views.get(id);
    });
  }
}
