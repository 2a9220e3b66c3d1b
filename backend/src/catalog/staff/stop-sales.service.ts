import type { EntityClass } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  datesInRange,
  rangeProblems,
  todayInJapan,
  type StoppedDatesDto,
  type StopSaleDto,
  type StopSaleResultDto,
  type StopSaleTargetDto,
} from '@travel-booking/contract';
import type { Actor } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import {
  Accommodation,
  Departure,
  Leg,
  Product,
  Run,
  StoppedNight,
} from '../entities';
import { refuseProblems } from './staff-records';

/** `stop` and `resume` take the owner, the dates, who and when, and return a row for each date changed. */
interface Stoppable {
  owner: EntityClass<{ id: string }>;
  days: EntityClass<{ date: string }>;
  isStopped: object;
  stop: string;
  resume: string;
}

const NEW_DAYS = 'select gen_random_uuid(), $1, unnest($2::date[]), $3, $4';

function markSql(table: string, owner: string, stopped: boolean): string {
  return `update ${table} set stopped = ${stopped}, version = version + 1, updated_by = $3, updated_at = $4
    where id in (select id from ${table} where ${owner} = $1 and date = any ($2::date[]) and stopped <> ${stopped}
      order by date for no key update)
    returning date`;
}

const STOPPABLE: Record<keyof StopSaleTargetDto, Stoppable> = {
  productId: {
    owner: Product,
    days: Departure,
    isStopped: { stopped: true },
    stop: markSql('departure', 'product_id', true),
    resume: markSql('departure', 'product_id', false),
  },
  legId: {
    owner: Leg,
    days: Run,
    isStopped: { stopped: true },
    stop: `insert into run (id, leg_id, date, updated_by, updated_at, stopped) ${NEW_DAYS}, true
      on conflict (leg_id, date) do update set stopped = true, version = run.version + 1, updated_by = $3, updated_at = $4
      where not run.stopped returning date`,
    resume: markSql('run', 'leg_id', false),
  },
  accommodationId: {
    owner: Accommodation,
    days: StoppedNight,
    isStopped: {},
    stop: `insert into stopped_night (id, accommodation_id, date, updated_by, updated_at) ${NEW_DAYS}
      on conflict do nothing returning date`,
    resume: `delete from stopped_night where accommodation_id = $1 and date = any ($2::date[])
      returning date, $3::text, $4::timestamptz`,
  },
};

const TARGET_FIELDS = Object.keys(STOPPABLE) as (keyof StopSaleTargetDto)[];

/** Takes dates off sale and puts them back. Seats, prices, holds and bookings stay as they are. */
@Injectable()
export class StopSalesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async stoppedDates(target: StopSaleTargetDto): Promise<StoppedDatesDto> {
    const field = await this.fieldOf(target);
    const { days, isStopped } = STOPPABLE[field];
    const rows = await this.db.em.find(
      days,
      {
        ...isStopped,
        [field]: target[field],
        date: { $gte: todayInJapan(this.clock.now()) },
      },
      { fields: ['date'], orderBy: { date: 'asc' } },
    );
    return { dates: rows.map(({ date }) => date) };
  }

  async set(actor: Actor, sale: StopSaleDto): Promise<StopSaleResultDto> {
    const now = this.clock.now();
    refuseProblems(rangeProblems(sale, todayInJapan(now)));
    const field = await this.fieldOf(sale);
    const changed = await this.db.query(
      STOPPABLE[field][sale.stopped ? 'stop' : 'resume'],
      [sale[field], datesInRange(sale), actor.email, now],
    );
    return { changed: changed.length };
  }

  private async fieldOf(
    target: StopSaleTargetDto,
  ): Promise<keyof StopSaleTargetDto> {
    const [field, another] = TARGET_FIELDS.filter((name) => target[name]);
    if (!field) throw invalidInput({ productId: 'required' });
    if (another) throw invalidInput({ [another]: 'only_one_target' });
    if (
      (await this.db.em.count(STOPPABLE[field].owner, {
        id: target[field],
      })) === 0
    )
      throw invalidInput({ [field]: 'gone' });
    return field;
  }
}
