import { Entity, Property } from '@mikro-orm/core';
import { References, Row } from '../database/row';
import { User } from '../users/user.entity';

/** Who asked for which write, or list of guests, and when. */
@Entity()
export class StaffAction extends Row {
  @References(() => User)
  userId!: string;

  /** Such as `DELETE /staff/coupons/<id>`. */
  @Property({ type: 'text' })
  request!: string;

  /** The reply's HTTP status; null if the node died before it answered. */
  @Property({ type: 'integer', nullable: true })
  status: number | null = null;

  @Property({ type: 'timestamptz', index: true })
  requestedAt!: Date;
}
