import { Entity, Index, Property, Type } from '@mikro-orm/core';
import type { Locale } from '@travel-booking/contract';
import { References, StaffRecord } from '../database/row';
import { Picture } from '../media/picture.entity';
import type { Content, FieldEdits } from './article-content';

/** The ORM's own full-text type would have PostgreSQL cut the terms up again. */
class ReadyMadeTerms extends Type<string, string> {
  override getColumnType(): string {
    return 'tsvector';
  }
}

/** Its content is what readers get once it is published. Only a draft's is edited in place. */
@Entity()
@Index({ properties: ['locale', 'publishedAt', 'id'] })
@Index({ properties: ['headlineTerms'], type: 'gin' })
@Index({
  name: 'article_leads',
  expression:
    'create index "article_leads" on "article" ("locale") where is_lead',
})
@Index({ properties: ['publishedAt', 'id'] })
@Index({ properties: ['updatedAt', 'id'] })
@Index({ properties: ['linkedDestinationIds'], type: 'gin' })
@Index({ properties: ['pictureIds'], type: 'gin' })
@Index({ properties: ['searchTerms'], type: 'gin' })
export class Article extends StaffRecord {
  @Property({ type: 'text' })
  title!: string;

  @Property({ type: 'text' })
  summary!: string;

  @Property({ type: 'text' })
  body!: string;

  @References(() => Picture, { nullable: true })
  heroPictureId!: string | null;

  @Property({ type: 'text' })
  heroAlt!: string;

  @Property({ type: 'array', columnType: 'uuid[]' })
  destinationIds!: string[];

  @Property({ type: 'array', columnType: 'uuid[]', defaultRaw: "'{}'" })
  productIds!: string[];

  /** The fields in which the working copy differs; null when it doesn't. */
  @Property({ type: 'json', nullable: true })
  changes: Partial<Content> | null = null;

  @Property({ type: 'json', defaultRaw: "'{}'" })
  fieldEdits: FieldEdits = {};

  @Property({ type: 'boolean', default: false })
  isLead: boolean = false;

  /** Each of a pair names the other. */
  @References(() => Article, {
    nullable: true,
    deleteRule: 'set null',
    index: true,
  })
  translationId: string | null = null;

  /** Null for a draft; in the future for a scheduled article. */
  @Property({ type: 'timestamptz', nullable: true })
  publishedAt!: Date | null;

  @Property({ type: 'uuid' })
  saveId!: string;

  // The rest is worked out from the content on every save.

  /** The destinations under the title, then those only in the text. */
  @Property({ type: 'array', columnType: 'uuid[]' })
  linkedDestinationIds!: string[];

  /** The cover and the pictures in the text. */
  @Property({ type: 'array', columnType: 'uuid[]', defaultRaw: "'{}'" })
  pictureIds!: string[];

  /** The summary, or else the opening of the text. */
  @Property({ type: 'text' })
  teaser!: string;

  @Property({ type: 'text' })
  locale!: Locale;

  @Property({ type: 'integer' })
  readingMinutes!: number;

  @Property({ type: ReadyMadeTerms, lazy: true })
  searchTerms!: string;

  /** The title's terms alone. Null until an article of an earlier release has been indexed again. */
  @Property({ type: ReadyMadeTerms, lazy: true, nullable: true })
  headlineTerms!: string | null;
}
