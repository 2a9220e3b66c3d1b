import { Check, Entity, Index, Property } from '@mikro-orm/core';
import { Destination } from '../catalog/entities';
import { References, StaffRecord } from '../database/row';

@Entity()
@Check({ name: 'coupon_period', expression: 'valid_from <= valid_to' })
@Index({ properties: ['destinationId', 'validTo'] })
@Index({ properties: ['validTo', 'id'] })
export class Coupon extends StaffRecord {
  @References(() => Destination)
  destinationId!: string;

  @Property({ type: 'text' })
  title!: string;

  @Property({ type: 'text', nullable: true })
  titleJa: string | null = null;

  @Property({ type: 'text' })
  code!: string;

  @Property({ type: 'text' })
  conditions!: string;

  @Property({ type: 'text', nullable: true })
  conditionsJa: string | null = null;

  @Property({ type: 'date' })
  validFrom!: string;

  @Property({ type: 'date' })
  validTo!: string;
}
