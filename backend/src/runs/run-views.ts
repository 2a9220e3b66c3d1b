import { Injectable } from '@nestjs/common';
import {
  addDays,
  rideOnRun,
  todayInJapan,
  type BookedRunDto,
  type LegDto,
  type RunDto,
  type RunUpdateDto,
} from '@travel-booking/contract';
import {
  Timetables,
  type DatedRun,
  type RunKey,
} from '../catalog/runs/timetables';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Riders } from './riders';
import { RunUpdate } from './run-update.entity';

const FAR_FUTURE = '9999-12-31';

export function hasSameRoute(one: DatedRun, other: DatedRun): boolean {
  return (
    one.timetable.fromName === other.timetable.fromName &&
    one.timetable.toName === other.timetable.toName
  );
}

function toLegDto({ timetable }: DatedRun): LegDto {
  const { stops: _stops, ...leg } = timetable;
  return leg;
}

function toUpdateDto(update: RunUpdate): RunUpdateDto {
  const { id, kind, summary, bookingCount, isDone, createdBy } = update;
  const createdAt = update.createdAt.toISOString();
  return { id, kind, summary, bookingCount, isDone, createdBy, createdAt };
}

@Injectable()
export class RunViews {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly timetables: Timetables,
    private readonly riders: Riders,
  ) {}

  async read(key: RunKey): Promise<RunDto> {
    const run = await this.timetables.run(key);
    const bookings = await this.riders.list(key);
    const twins = await this.timetables.twinsOf(key);
    const updates = await this.db.em.find(RunUpdate, key, {
      orderBy: { position: 'desc' },
    });
    const { departureTime, arrivalTime, arrivalDayOffset, stops } = run.actual;
    return {
      leg: toLegDto(run),
      date: run.date,
      status: run.cancelled ? 'cancelled' : run.status,
      departureTime,
      arrivalTime,
      arrivalDayOffset,
      stops,
      version: run.version,
      bookingCount: bookings.length,
      passengerCount: bookings.reduce(
        (sum, { adults, children, infants }) =>
          sum + adults + children + infants,
        0,
      ),
      bookings,
      twins: await Promise.all(
        twins.map(async (twin) => ({
          leg: toLegDto(twin),
          status: twin.status,
          bookingCount: await this.riders.count(twin),
          sameRoute: hasSameRoute(run, twin),
        })),
      ),
      updates: updates.map(toUpdateDto),
    };
  }

  /** From yesterday, which is today somewhere, unless a later date is given. */
  async booked(legId: string, from: string = ''): Promise<BookedRunDto[]> {
    const yesterday = addDays(todayInJapan(this.clock.now()), -1);
    const first = { legId, date: from > yesterday ? from : yesterday };
    await this.timetables.run(first);
    const rides = await this.riders.rides(first, FAR_FUTURE);
    const runs = await this.timetables.runs(legId, [
      ...new Set(rides.map(({ ride }) => ride.date)),
    ]);
    return runs.map(({ date, status, actual }) => {
      const ofDay = rides.filter(({ ride }) => ride.date === date);
      const count = (some: typeof rides): number =>
        some.reduce((sum, { bookingIds }) => sum + bookingIds.length, 0);
      const behind = ofDay.filter(({ ride }) => rideOnRun(ride, actual));
      return {
        date,
        status,
        bookingCount: count(ofDay),
        behindCount: status === 'cancelled' ? 0 : count(behind),
      };
    });
  }
}
