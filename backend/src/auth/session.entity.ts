import { Entity, Property } from '@mikro-orm/core';
import type { SessionEndReason } from '@travel-booking/contract';
import { References, Row } from '../database/row';
import { User } from '../users/user.entity';

@Entity()
export class Session extends Row {
  @References(() => User, { index: true })
  userId!: string;

  @Property({ type: 'timestamptz' })
  expiresAt!: Date;

  @Property({ type: 'boolean' })
  revoked!: boolean;

  @Property({ type: 'text', nullable: true })
  endReason?: SessionEndReason | null;
}
