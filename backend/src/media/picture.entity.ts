import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { References, Row } from '../database/row';
import { User } from '../users/user.entity';

/** Its bytes never change once stored, which is why its copies may be cached for good. */
@Entity()
export class Picture extends Row {
  @Property({ type: 'integer' })
  width!: number;

  @Property({ type: 'integer' })
  height!: number;

  @Property({ type: 'text' })
  placeholder!: string;

  /** The upload as an upright JPEG with no metadata. The uploaded file is not kept. */
  @Property({ type: 'blob', lazy: true })
  jpeg!: Buffer;

  @References(() => User)
  uploadedBy!: string;

  @Property({ type: 'timestamptz' })
  uploadedAt!: Date;

  /** The catalog has shown it. An article's pictures are public only while the article is. */
  @Property({ type: 'boolean', default: false })
  isPublic!: boolean;

  /** When it was last saved into a record, found in one, or opened by staff. */
  @Property({ type: 'timestamptz', defaultRaw: 'now()' })
  lastUsedAt!: Date;
}

/** A picture at one served width, made the first time that it is asked for. */
@Entity()
export class PictureCopy {
  @References(() => Picture, { primary: true, deleteRule: 'cascade' })
  pictureId!: string;

  @PrimaryKey({ type: 'integer' })
  width!: number;

  @Property({ type: 'blob' })
  webp!: Buffer;
}
