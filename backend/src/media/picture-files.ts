import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { PublicReads } from '../database/public-reads';
import { keepPictures } from './keep-pictures';
import { resizePicture } from './picture-processing';
import { Picture } from './picture.entity';

export interface PictureFile {
  bytes: Buffer;
  isPublic: boolean;
}

/** Takes the picture as $1 and `now` as $2. Counting, unlike `exists`, never tempts the planner off the index. */
const IS_PUBLIC = `(is_public or (select count(*) > 0 from article
  where picture_ids @> array[$1::uuid] and published_at <= $2)) as "isPublic"`;

/** A picture's bytes, for anyone once it has been published, and before that for staff alone. */
@Injectable()
export class PictureFiles implements OnApplicationShutdown {
  /** Requests that arrive while a copy is being made share the one job. */
  private readonly copiesUnderWay = new Map<string, Promise<Buffer>>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reads: PublicReads,
  ) {}

  /** WebP at `width`, or with none the stored JPEG. `isStaff` is asked only about a picture that isn't public. */
  async read(
    id: string,
    width: number | null,
    isStaff: () => Promise<boolean>,
  ): Promise<PictureFile> {
    const now = this.clock.now();
    const found = await this.reads.short(() =>
      this.db.queryOne<{
        bytes: Buffer | null;
        isPublic: boolean;
      }>(
        `select ${IS_PUBLIC}, case when $3::int is null then jpeg
         else (select webp from picture_copy where picture_id = $1 and width = $3) end as bytes
       from picture where id = $1`,
        [id, now, width],
      ),
    );
    if (!found) throw notFound('picture');
    const { bytes, isPublic } = found;
    if (!isPublic) {
      if (!(await isStaff())) throw notFound('picture');
      // The form that shows it may never have been saved.
      await keepPictures(this.db, now, { ids: [id], isPublic });
    }
    return { bytes: bytes ?? (await this.copy(id, width!)), isPublic };
  }

  /** A copy outlives a request whose caller hung up, and still needs the database. */
  async onApplicationShutdown(): Promise<void> {
    await Promise.allSettled(this.copiesUnderWay.values());
  }

  private copy(id: string, width: number): Promise<Buffer> {
    const key = `${id}/${width}`;
    const job =
      this.copiesUnderWay.get(key) ??
      this.makeCopy(id, width).finally(() => this.copiesUnderWay.delete(key));
    this.copiesUnderWay.set(key, job);
    return job;
  }

  private async makeCopy(id: string, width: number): Promise<Buffer> {
    const picture = await this.db.em.findOne(Picture, id, { fields: ['jpeg'] });
    if (!picture) throw notFound('picture');
    const webp = await resizePicture(picture.jpeg, width);
    await this.db.query(
      `insert into picture_copy (picture_id, width, webp)
       select id, $2, $3 from picture where id = $1 for key share on conflict do nothing`,
      [id, width, webp],
    );
    return webp;
  }
}
