import {
  LockMode,
  type EntityClass,
  type FilterQuery,
  type RequiredEntityData,
} from '@mikro-orm/core';
import type { EntityManager } from '@mikro-orm/postgresql';
import { Injectable } from '@nestjs/common';
import type { FieldProblems } from '@travel-booking/contract';
import type { Actor } from '../../common/access';
import {
  ApiError,
  editConflict,
  invalidInput,
  notFound,
} from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import type { Row, StaffRecord } from '../../database/row';
import { keepPictures, type PictureUse } from '../../media/keep-pictures';

export function refuseProblems(problems: FieldProblems): void {
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
}

/** How every catalog record is written: checked, stamped and saved in one transaction. */
@Injectable()
export abstract class StaffRecords<
  Saved extends StaffRecord,
  Input extends object,
  Dto,
> {
  protected abstract readonly entity: EntityClass<Saved>;
  /** Its name in messages. */
  protected abstract readonly what: string;

  constructor(
    protected readonly db: Database,
    protected readonly clock: Clock,
  ) {}

  async get(id: string): Promise<Dto> {
    const [dto] = await this.present([await this.find(id)]);
    return dto;
  }

  async create(actor: Actor, input: Input): Promise<Dto> {
    const [id] = await this.createAll(actor, [input]);
    return this.get(id);
  }

  /** Gives the new ids in the inputs' order. */
  createAll(actor: Actor, inputs: Input[]): Promise<string[]> {
    return this.db.transaction(async (em) => {
      for (const input of inputs) await this.accept(input);
      const records = inputs.map((input) =>
        em.create(
          this.entity,
          this.columnsOf(input) as RequiredEntityData<Saved>,
        ),
      );
      for (const record of records) record.stamp(actor, this.clock.now());
      await em.flush();
      records.forEach(({ id }, index) => this.addParts(em, id, inputs[index]));
      return records.map(({ id }) => id);
    });
  }

  async update(
    actor: Actor,
    id: string,
    { version, ...fields }: Input & { version: number },
  ): Promise<Dto> {
    const input = fields as Input;
    await this.db.transaction(async (em) => {
      const record = await this.find(id, LockMode.PESSIMISTIC_WRITE);
      if (record.version !== version) throw editConflict();
      await this.accept(input, record);
      await this.removeParts(em, id);
      record.stamp(actor, this.clock.now());
      Object.assign(record, this.columnsOf(input));
      this.addParts(em, id, input);
    });
    return this.get(id);
  }

  /** Foreign keys refuse the rest of what is in use. */
  remove(id: string): Promise<void> {
    return this.db.transaction(async (em) => {
      const record = await this.find(id, LockMode.PESSIMISTIC_WRITE);
      if (await this.isBooked(record))
        throw new ApiError(
          409,
          'in_use',
          `Bookings refer to this ${this.what}.`,
        );
      em.remove(record);
    });
  }

  protected abstract present(records: Saved[]): Dto[] | Promise<Dto[]>;

  /** What only the database can tell is wrong. An edit passes the locked record as it was. */
  protected async problemsOf(
    _input: Input,
    _before?: Saved,
  ): Promise<FieldProblems> {
    return {};
  }

  protected picturesOf(_input: Input): PictureUse {
    return { ids: [], isPublic: false };
  }

  protected columnsOf(input: Input): object {
    return { ...input };
  }

  /** Writes the rows that are saved with the record and replaced on each edit. */
  protected addParts(_em: EntityManager, _id: string, _input: Input): void {}

  protected async removeParts(_em: EntityManager, _id: string): Promise<void> {}

  protected async isBooked(_record: Saved): Promise<boolean> {
    return false;
  }

  /** `condition` is SQL with the id as $1: bookings are a layer above, so their entity is out of reach. */
  protected async hasBookingWhere(
    condition: string,
    id: string,
  ): Promise<boolean> {
    const booking = await this.db.queryOne(
      `select from booking where ${condition} limit 1`,
      [id],
    );
    return booking !== undefined;
  }

  /** The problem `gone` at `path` when an id was given and there is no such row. */
  protected async unknownReference(
    path: string,
    entity: EntityClass<Row>,
    id: string | null,
  ): Promise<FieldProblems> {
    return id === null || (await this.db.em.count(entity, { id })) > 0
      ? {}
      : { [path]: 'gone' };
  }

  private async accept(input: Input, before?: Saved): Promise<void> {
    await keepPictures(this.db, this.clock.now(), this.picturesOf(input));
    refuseProblems(await this.problemsOf(input, before));
  }

  private async find(
    id: string,
    lockMode?: LockMode.PESSIMISTIC_WRITE,
  ): Promise<Saved> {
    const record = await this.db.em.findOne(
      this.entity,
      { id } as FilterQuery<Saved>,
      { lockMode, refresh: true },
    );
    if (!record) throw notFound(this.what);
    return record;
  }
}
