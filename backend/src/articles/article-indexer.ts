import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@travel-booking/contract';
import { StaffDestinationsService } from '../catalog/staff/staff-destinations.service';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { findPlaces, namesById, wordsOf } from './article-words';
import { Article } from './article.entity';
import { labelChips } from './clean-body';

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
    const article = await this.db.em.findOneOrFail(Article, id, {
      disableIdentityMap: true,
    });
    const places = await findPlaces(this.db, article.linkedDestinationIds);
    const body = labelChips(article.body, namesById(places, article.locale));
    const placeIds = places.map((place) => place.id);
    await this.db.em.nativeUpdate(Article, id, {
      body,
      ...wordsOf({ ...article, body }, places),
      linkedDestinationIds: placeIds,
      destinationIds: article.destinationIds.filter((kept) =>
        placeIds.includes(kept),
      ),
      // Left out, it would be raised.
      version: article.version,
    });
  }
}
