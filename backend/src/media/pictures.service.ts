import { Injectable } from '@nestjs/common';
import type { PictureDto } from '@travel-booking/contract';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { preparePicture, resizePicture } from './picture-processing';
import { picturesJson } from './picture-sql';
import { Picture } from './picture.entity';

@Injectable()
export class PicturesService {
  /** Requests that arrive while a copy is being made share the one job. */
  private readonly copiesUnderWay = new Map<string, Promise<Buffer>>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Takes a JPEG, PNG or WebP. Decoding is slow, so call it outside a transaction. */
  async store(upload: Buffer, actorId: string): Promise<PictureDto> {
    const prepared = await preparePicture(upload);
    const { id, width, height, placeholder } = await this.db.transaction(
      async (em) =>
        em.create(Picture, {
          ...prepared,
          uploadedBy: actorId,
          uploadedAt: this.clock.now(),
        }),
    );
    return { id, width, height, placeholder };
  }

  /** In the order asked for; an unknown id is left out. */
  async findMany(ids: string[]): Promise<PictureDto[]> {
    const [{ pictures }] = await this.db.query<{ pictures: PictureDto[] }>(
      `select ${picturesJson('$1')} as pictures`,
      [ids],
    );
    return pictures;
  }

  async jpeg(id: string): Promise<Buffer> {
    const picture = await this.db.queryOne<{ jpeg: Buffer }>(
      'select jpeg from picture where id = $1',
      [id],
    );
    if (!picture) throw notFound('picture');
    return picture.jpeg;
  }

  async webp(id: string, width: number): Promise<Buffer> {
    const copy = await this.db.queryOne<{ webp: Buffer }>(
      'select webp from picture_copy where picture_id = $1 and width = $2',
      [id, width],
    );
    if (copy) return copy.webp;

    const key = `${id}/${width}`;
    const job =
      this.copiesUnderWay.get(key) ??
      this.makeCopy(id, width).finally(() => this.copiesUnderWay.delete(key));
    this.copiesUnderWay.set(key, job);
    return job;
  }

  private async makeCopy(id: string, width: number): Promise<Buffer> {
    const webp = await resizePicture(await this.jpeg(id), width);
    await this.db.query(
      `insert into picture_copy (picture_id, width, webp) values ($1, $2, $3)
       on conflict do nothing`,
      [id, width, webp],
    );
    return webp;
  }
}
