import { Injectable } from '@nestjs/common';
import type { PictureDto } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Decoder } from '../uploads/decoder';
import { preparePicture } from './picture-processing';
import { picturesJson } from './picture-sql';

@Injectable()
export class PicturesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly decoder: Decoder,
  ) {}

  /** Takes a JPEG, PNG or WebP. Decoding is slow, so call it outside a transaction. */
  async store(upload: Buffer, actorId: string): Promise<PictureDto> {
    const { jpeg, width, height, placeholder } = await preparePicture(
      this.decoder,
      upload,
    );
    const id = randomUUID();
    // The ORM would spell the bytes out in the statement's text, on the thread that serves requests.
    await this.db.query(
      `insert into picture (id, width, height, placeholder, jpeg, uploaded_by, uploaded_at, last_used_at)
       values ($1, $2, $3, $4, $5, $6, $7, $7)`,
      [id, width, height, placeholder, jpeg, actorId, this.clock.now()],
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
}
