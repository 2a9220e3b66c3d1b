import { Injectable } from '@nestjs/common';
import {
  ARTICLE_LIMITS,
  articleBodyRule,
  chipIdsIn,
  factsOf,
  judge,
  pictureIdsIn,
  plainTextOf,
  replaceChips,
  type NamedPlaceDto,
} from '@travel-booking/contract';
import { Product } from '../catalog/entities';
import { invalidInput } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { keepPictures } from '../media/keep-pictures';
import { PicturesService } from '../media/pictures.service';
import type { Content } from './article-content';
import { findPlaces, namesById, wordsOf } from './article-words';
import type { Article } from './article.entity';
import { cleanBody, resolveReferences } from './clean-body';

export type ComposedArticle = Content &
  ReturnType<typeof wordsOf> &
  Pick<
    Article,
    'linkedDestinationIds' | 'pictureIds' | 'locale' | 'readingMinutes'
  >;

/** Parsing time grows with the square of the nesting, so this is checked before parsing. */
const MAX_TAGS = 40_000;

function refuseBodyIf(isRefused: boolean, problem: string): void {
  if (isRefused) throw invalidInput({ body: problem });
}

/** Turns what an editor sent into what is stored. Every write and the preview go through it. */
@Injectable()
export class ArticleComposer {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pictures: PicturesService,
  ) {}

  /** As `compose`, but refuses a cover, place or trip that doesn't exist. */
  async composeExactly(content: Content): Promise<ComposedArticle> {
    const composed = await this.compose(content);
    for (const field of ['destinationIds', 'productIds'] as const)
      if (composed[field].length < new Set(content[field]).size)
        throw invalidInput({ [field]: 'choice' });
    if (composed.heroPictureId !== content.heroPictureId)
      throw invalidInput({ heroPictureId: 'choice' });
    return composed;
  }

  /**
   * Leaves out what has been deleted since the content was written. Inside a
   * transaction, its places can't be renamed nor its pictures deleted until that ends.
   */
  async compose(content: Content): Promise<ComposedArticle> {
    const { title, summary, heroAlt, heroPictureId } = content;
    const destinationIds = [...new Set(content.destinationIds)];

    refuseBodyIf(content.body.split('<').length > MAX_TAGS, 'body_too_large');
    const cleaned = cleanBody(content.body);
    const chipIds = chipIdsIn(cleaned);
    const bodyPictureIds = pictureIdsIn(cleaned);
    refuseBodyIf(
      chipIds.length > ARTICLE_LIMITS.chips,
      `too_many_chips:${ARTICLE_LIMITS.chips}`,
    );
    refuseBodyIf(
      bodyPictureIds.length > ARTICLE_LIMITS.pictures,
      `too_many_pictures:${ARTICLE_LIMITS.pictures}`,
    );

    const places = await this.lockPlaces([
      ...new Set([...destinationIds, ...chipIds]),
    ]);
    const linkedDestinationIds = places.map(({ id }) => id);
    const pictureIds = await this.keepStoredPictures(
      heroPictureId ? [heroPictureId, ...bodyPictureIds] : bodyPictureIds,
    );

    // Chips are left out, so that their names can't tip the language that they are written in.
    const { locale, readingMinutes } = factsOf(
      `${title}\n${plainTextOf(replaceChips(cleaned, () => ' '))}`,
    );
    const body = resolveReferences(cleaned, {
      destinationNames: namesById(places, locale),
      pictureIds,
    });
    // Escaping can lengthen a body, and what is stored must be accepted when it is saved again.
    refuseBodyIf(judge(articleBodyRule, body) !== null, 'body_too_large');

    return {
      title,
      summary,
      body,
      heroPictureId:
        heroPictureId && pictureIds.has(heroPictureId) ? heroPictureId : null,
      heroAlt,
      destinationIds: destinationIds.filter((id) =>
        linkedDestinationIds.includes(id),
      ),
      productIds: await this.storedProducts(content.productIds),
      linkedDestinationIds,
      pictureIds: [...pictureIds],
      locale,
      readingMinutes,
      ...wordsOf({ title, summary, body, locale }, places),
    };
  }

  private async lockPlaces(ids: string[]): Promise<NamedPlaceDto[]> {
    await this.db.query(
      'select from destination where id = any($1) for key share',
      [ids],
    );
    return findPlaces(this.db, ids);
  }

  private async storedProducts(ids: string[]): Promise<string[]> {
    if (ids.length === 0) return [];
    const stored = await this.db.em.find(
      Product,
      { id: { $in: ids } },
      {
        fields: ['id'],
        disableIdentityMap: true,
      },
    );
    return [...new Set(ids)].filter((id) =>
      stored.some((product) => product.id === id),
    );
  }

  private async keepStoredPictures(ids: string[]): Promise<Set<string>> {
    await keepPictures(this.db, this.clock.now(), { ids, isPublic: false });
    return new Set((await this.pictures.findMany(ids)).map(({ id }) => id));
  }
}
