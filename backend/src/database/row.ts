import {
  Entity,
  ManyToOne,
  PrimaryKey,
  Property,
  type EntityClass,
  type ManyToOneOptions,
  type Opt,
} from '@mikro-orm/core';
import type { StaffRecordDto } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../common/access';
import { editConflict } from '../common/api-error';

@Entity({ abstract: true })
export abstract class Row {
  @PrimaryKey({ type: 'uuid' })
  id: string & Opt = randomUUID();
}

/** A record that staff edit: it knows who saved it last, and refuses a stale edit. */
@Entity({ abstract: true })
export abstract class StaffRecord extends Row {
  @Property({ type: 'integer', version: true })
  version!: number & Opt;

  @Property({ type: 'text' })
  updatedBy!: string & Opt;

  @Property({ type: 'timestamptz' })
  updatedAt!: Date & Opt;

  /** Call on every write; an edit passes the version that its form was opened at. */
  stamp(actor: Actor, now: Date, openedVersion?: number): void {
    if (openedVersion !== undefined && openedVersion !== this.version)
      throw editConflict();
    this.updatedBy = actor.email;
    this.updatedAt = now;
  }

  staffFields(): StaffRecordDto {
    return {
      id: this.id,
      version: this.version,
      updatedBy: this.updatedBy,
      updatedAt: this.updatedAt.toISOString(),
    };
  }
}

type ReferenceOptions = Pick<
  ManyToOneOptions<object, object>,
  'nullable' | 'deleteRule' | 'index' | 'unique' | 'primary'
>;

/** A foreign key that reads as a plain id: `productId` is the column `product_id`. */
export function References(
  entity: () => EntityClass<object>,
  options: ReferenceOptions = {},
): PropertyDecorator {
  return (target, key) => {
    const fieldName = String(key).replace(
      /[A-Z]/g,
      (letter) => `_${letter.toLowerCase()}`,
    );
    ManyToOne(entity, {
      mapToPk: true,
      fieldName,
      deleteRule: 'restrict',
      ...options,
    })(target, key as string);
  };
}
