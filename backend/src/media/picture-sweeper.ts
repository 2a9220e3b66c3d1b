import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@travel-booking/contract';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { keepPictures } from './keep-pictures';
import { Picture } from './picture.entity';

/** Long, because a form that was never sent to the server may still hold the picture. */
export const UNUSED_PICTURE_DAYS = 90;

/** Every place but a booking that can hold a picture. A test fails when a table gains another. */
const PICTURE_USES = `
  select picture_id, true from destination
  union all select picture_id, true from accommodation
  union all select unnest(picture_ids), true from accommodation
  union all select unnest(picture_ids), true from room_plan
  union all select unnest(picture_ids), published from product
  union all select unnest(picture_ids), false from article
  union all select unnest(picture_ids), false from article_revision`;

interface Use {
  id: string;
  isPublic: boolean;
}

/** Deletes the pictures that nothing has used, and no staff have opened, for a long time. */
@Injectable()
export class PictureSweeper {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('sweep-pictures', DAY_MS, () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const unusedSince = this.clock.after(-UNUSED_PICTURE_DAYS * DAY_MS);
    await this.keep(await this.usesNotYetNoted());
    await this.keep(await this.bookedAmongUnused(unusedSince));
    await this.db.em.nativeDelete(Picture, {
      lastUsedAt: { $lt: unusedSince },
    });
  }

  private usesNotYetNoted(): Promise<Use[]> {
    return this.db.query(
      `select id, bool_or(use.is_public) as "isPublic"
       from (${PICTURE_USES}) use(id, is_public) join picture using (id)
       where last_used_at < $1 or use.is_public > picture.is_public group by id`,
      [this.clock.after(-DAY_MS / 2)],
    );
  }

  /** Bookings are many and have no index for this, so they are read only when a picture is about to go. */
  private async bookedAmongUnused(unusedSince: Date): Promise<Use[]> {
    const unused = await this.db.em.find(
      Picture,
      { lastUsedAt: { $lt: unusedSince } },
      { fields: ['id'] },
    );
    if (unused.length === 0) return [];
    return this.db.query(
      `select distinct product ->> 'pictureId' as id, true as "isPublic"
       from booking where product ->> 'pictureId' = any($1)`,
      [unused.map(({ id }) => id)],
    );
  }

  private async keep(uses: Use[]): Promise<void> {
    for (const isPublic of [true, false])
      await keepPictures(this.db, this.clock.now(), {
        ids: uses
          .filter((use) => use.isPublic === isPublic)
          .map(({ id }) => id),
        isPublic,
      });
  }
}
