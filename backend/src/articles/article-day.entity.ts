import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { References } from '../database/row';
import { Article } from './article.entity';

/** An article's counts for one day in Japan. Nothing is stored about who was counted. */
@Entity()
export class ArticleDay {
  @References(() => Article, { primary: true, deleteRule: 'cascade' })
  articleId!: string;

  @PrimaryKey({ type: 'date' })
  date!: string;

  @Property({ type: 'integer' })
  reads!: number;

  @Property({ type: 'integer' })
  chipTaps!: number;

  @Property({ type: 'integer' })
  bookings!: number;
}
