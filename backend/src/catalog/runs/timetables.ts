import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  hasSameTimes,
  retimed,
  type LegDto,
  type LegStop,
  type RunStatus,
  type RunTimes,
} from '@travel-booking/contract';
import type { Actor } from '../../common/access';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { jsonObject } from '../../database/json-sql';
import { legFields } from '../catalog-sql';
import { joinRunSql, RUN_TIMES, runStatusSql } from '../departures/stock-sql';
import { Run } from '../entities';

export interface RunKey {
  legId: string;
  date: string;
}

type Service = LegDto & { stops: LegStop[] };

export interface DatedRun extends RunKey {
  timetable: Service;
  /** The service with that day's times. */
  actual: Service;
  status: RunStatus;
  cancelled: boolean;
  version: number;
}

const TIMETABLE = { ...legFields('leg'), stops: 'leg.stops' };

const runsOf = (legs: string): string =>
  `select leg.id as "legId", asked.date, ${jsonObject(TIMETABLE)} as timetable,
     ${jsonObject({ ...TIMETABLE, ...RUN_TIMES, stops: 'coalesce(run.stops, leg.stops)' })} as actual,
     ${runStatusSql('asked.date')} as status, coalesce(run.cancelled, false) as cancelled, coalesce(run.version, 0) as version
   from unnest($2::date[]) asked (date) cross join leg ${joinRunSql('asked.date')}
   where ${legs} order by asked.date, leg.code`;

const service = (leg: string): string =>
  `(${leg}.mode, lower(${leg}.carrier), lower(replace(${leg}.service_number, ' ', '')))`;

const OF_LEG = runsOf('leg.id = $1');
const OF_TWINS = runsOf(
  `leg.id <> $1 and ${service('leg')} in (select ${service('own').slice(1, -1)} from leg own where id = $1)`,
);

/** How services run on given dates, and the only writer of their retimings and cancellations. */
@Injectable()
export class Timetables {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async run({ legId, date }: RunKey): Promise<DatedRun> {
    const [run] = await this.runs(legId, [date]);
    if (!run) throw notFound('train or flight');
    return run;
  }

  runs(legId: string, dates: string[]): Promise<DatedRun[]> {
    return this.db.query<DatedRun>(OF_LEG, [legId, dates]);
  }

  /** The other legs that are the same vehicle on that date. */
  async twinsOf({ legId, date }: RunKey): Promise<DatedRun[]> {
    const twins = await this.db.query<DatedRun>(OF_TWINS, [legId, [date]]);
    return twins.filter(({ status }) => status !== 'not_running');
  }

  /** Call in a transaction, before reading the runs that are to change. */
  async lock(legIds: string[]): Promise<void> {
    await this.db.query(
      'select from leg where id = any ($1) order by id for no key update',
      [legIds],
    );
  }

  /** A run that is put back to the timetable's times follows its later edits again. */
  retime(run: DatedRun, times: RunTimes, actor: Actor): Promise<void> {
    const isUsual = hasSameTimes(times, run.timetable);
    return this.save(run, actor, {
      departureTime: isUsual ? null : times.departureTime,
      arrivalTime: isUsual ? null : times.arrivalTime,
      arrivalDayOffset: isUsual ? null : times.arrivalDayOffset,
      stops: isUsual ? null : retimed(run.timetable, times).stops,
    });
  }

  setCancelled(run: RunKey, cancelled: boolean, actor: Actor): Promise<void> {
    return this.save(run, actor, { cancelled });
  }

  private save(
    { legId, date }: RunKey,
    actor: Actor,
    changes: Partial<Run>,
  ): Promise<void> {
    return this.db.transaction(async (em) => {
      const row =
        (await em.findOne(
          Run,
          { legId, date },
          { lockMode: LockMode.PESSIMISTIC_WRITE },
        )) ?? em.create(Run, { legId, date });
      Object.assign(row, changes).stamp(actor, this.clock.now());
    });
  }
}
