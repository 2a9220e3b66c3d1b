import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@travel-booking/contract';
import { StaffDestinationsService } from '../catalog/staff/staff-destinations.service';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { findPlaces, namesById, wordsOf } from './article-words';
import type { Article } from './article.entity';
import { labelChips } from './clean-body';

type LinkedArticle = Pick<
  Article,
  'title' | 'summary' | 'body' | 'locale' | 'linkedDestinationIds'
>;

/**
 * Rewrites what articles store of a destination that is renamed or deleted, and
 * the search terms of an earlier release. The version stays, so that an editor's
 * open form doesn't become a conflict.
 */
@Injectable()
export class ArticleIndexer {
  constructor(
    private readonly db: Database,
    destinations: StaffDestinationsService,
    scheduler: Scheduler,
  ) {
    scheduler.every('index-articles', DAY_MS, () => this.catchUp());
    destinations.onNameChange((id) => this.follow(id));
  }

  private async catchUp(): Promise<void> {
    const indexNext = async (): Promise<boolean> => {
      const next = await this.db.queryOne<{ id: string }>(
        'select id from article where headline_terms is null limit 1 for no key update skip locked',
      );
      if (next) await this.rewrite(next.id);
      return next !== undefined;
    };
    while (await this.db.transaction(indexNext));
  }

  private async follow(destinationId: string): Promise<void> {
    const linked = await this.db.query<{ id: string }>(
      'select id from article where linked_destination_ids @> array[$1::uuid] order by id for no key update',
      [destinationId],
    );
    // One at a time, so that requests are served in between.
    for (const { id } of linked) await this.rewrite(id);
  }

  private async rewrite(id: string): Promise<void> {
    const [article] = await this.db.query<LinkedArticle>(
      `select title, summary, body, locale, linked_destination_ids as "linkedDestinationIds"
       from article where id = $1`,
      [id],
    );
    const places = await findPlaces(this.db, article.linkedDestinationIds);
    const body = labelChips(article.body, namesById(places, article.locale));
    const { teaser, searchTerms, headlineTerms } = wordsOf(
      { ...article, body },
      places,
    );
    await this.db.query(
      `update article set body = $2, teaser = $3, search_terms = $4, linked_destination_ids = $5, headline_terms = $6,
         destination_ids = array(select kept from unnest(destination_ids) kept where kept = any($5))
       where id = $1`,
      [
        id,
        body,
        teaser,
        searchTerms,
        places.map((place) => place.id),
        headlineTerms,
      ],
    );
  }
}
