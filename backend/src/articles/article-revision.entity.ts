import { Entity, Index, Property } from '@mikro-orm/core';
import type { RevisionKind } from '@travel-booking/contract';
import { References, Row } from '../database/row';
import type { Content } from './article-content';
import { Article } from './article.entity';

/** An earlier state of an article's content. The working copy is always among them, which keeps its pictures. */
@Entity()
@Index({ properties: ['articleId', 'position'] })
export class ArticleRevision extends Row {
  @References(() => Article, { deleteRule: 'cascade' })
  articleId!: string;

  @Property({ type: 'integer' })
  position!: number;

  @Property({ type: 'text' })
  kind!: RevisionKind;

  @Property({ type: 'json' })
  content!: Content;

  @Property({ type: 'array', columnType: 'uuid[]' })
  pictureIds!: string[];

  @Property({ type: 'uuid' })
  writerId!: string;

  @Property({ type: 'text' })
  savedBy!: string;

  @Property({ type: 'timestamptz' })
  startedAt!: Date;

  @Property({ type: 'timestamptz' })
  savedAt!: Date;
}
