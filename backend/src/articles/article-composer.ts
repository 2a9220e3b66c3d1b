import { Injectable } from '@nestjs/common';
import {
  ARTICLE_LIMITS,
  articleBodyRule,
  chipIdsIn,
  factsOf,
  judge,
  openingOf,
  localized,
  pictureIdsIn,
  plainTextOf,
  replaceChips,
  type ArticleContentDto,
  type NamedPlaceDto,
} from '@travel-booking/contract';
import { invalidInput } from '../common/api-error';
import { Database } from '../database/database';
import type { StaffRecord } from '../database/row';
import { PicturesService } from '../media/pictures.service';
import { placesJson } from './article-sql';
import type { Article } from './article.entity';
import { cleanBody, resolveReferences } from './clean-body';
import { toSearchVector } from './search-terms';

export type ComposedArticle = Omit<
  Article,
  keyof StaffRecord | 'publishedAt' | 'saveId'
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
    private readonly pictures: PicturesService,
  ) {}

  async compose(content: ArticleContentDto): Promise<ComposedArticle> {
    const { title, summary, heroAlt } = content;
    const heroPictureId = content.heroPictureId ?? null;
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

    const places = await this.places([
      ...new Set([...destinationIds, ...chipIds]),
    ]);
    const linkedDestinationIds = places.map(({ id }) => id);
    const pictureIds = await this.storedPictureIds(
      heroPictureId ? [heroPictureId, ...bodyPictureIds] : bodyPictureIds,
    );
    if (destinationIds.some((id) => !linkedDestinationIds.includes(id)))
      throw invalidInput({ destinationIds: 'choice' });
    if (heroPictureId && !pictureIds.has(heroPictureId))
      throw invalidInput({ heroPictureId: 'choice' });

    // Chips are left out, so that their names can't tip the language that they are written in.
    const { locale, readingMinutes } = factsOf(
      `${title}\n${plainTextOf(replaceChips(cleaned, () => ' '))}`,
    );
    const body = resolveReferences(cleaned, {
      destinationNames: new Map(
        places.map((place) => [place.id, localized(place, 'name', locale)]),
      ),
      pictureIds,
    });
    // Escaping can lengthen a body, and what is stored must be accepted when it is saved again.
    refuseBodyIf(judge(articleBodyRule, body) !== null, 'body_too_large');

    const text = plainTextOf(body);
    const placeNames = places.flatMap(({ name, nameJa }) => [name, nameJa]);
    return {
      title,
      summary,
      body,
      heroPictureId,
      heroAlt,
      destinationIds,
      linkedDestinationIds,
      teaser: summary || openingOf(text, locale),
      locale,
      readingMinutes,
      searchTerms: toSearchVector(
        [title, summary, ...placeNames, text].join('\n'),
      ),
    };
  }

  private async places(ids: string[]): Promise<NamedPlaceDto[]> {
    const [{ places }] = await this.db.query<{ places: NamedPlaceDto[] }>(
      `select ${placesJson('$1')} as places`,
      [ids],
    );
    return places;
  }

  private async storedPictureIds(ids: string[]): Promise<Set<string>> {
    return new Set((await this.pictures.findMany(ids)).map(({ id }) => id));
  }
}
