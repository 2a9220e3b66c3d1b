import { Injectable } from '@nestjs/common';
import {
  MINUTE_MS,
  rideOnRun,
  type BookedLegDto,
} from '@travel-booking/contract';
import { BookingLock } from '../bookings/booking-lock';
import type { Booking } from '../bookings/booking.entity';
import { holdsLooseStock, type LockedRiders } from '../bookings/locked-riders';
import { Timetables, type DatedRun } from '../catalog/runs/timetables';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { DueWork, type DueQueue } from '../database/due-work';
import { ItinerariesService } from '../itineraries/itineraries.service';
import { TripAnnouncer } from '../itineraries/trip-announcer';
import { rideOf, Riders } from './riders';
import { cancelledNews, reinstatedNews, retimedNews } from './run-news';
import { RunUpdate } from './run-update.entity';

/** Bookings in one transaction: few enough that no member waits long on the lock. */
const BATCH = 200;

/** A sale that read the timetable just before an update is stored by then, and a last pass finds it. */
const LAST_PASS_AFTER_MS = MINUTE_MS;

const REPLY_WITHIN_MS = 5000;

interface Rider {
  booking: Booking;
  ride: BookedLegDto;
}

type Step = (
  locked: LockedRiders,
  riders: Rider[],
  run: DatedRun,
) => Promise<void>;

/** Carries a run's updates to its bookings. A pass takes only those that are still behind, so it can stop anywhere and start again. */
@Injectable()
export class RunFollower {
  private readonly queue: DueQueue<RunUpdate>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly timetables: Timetables,
    private readonly riders: Riders,
    private readonly lock: BookingLock,
    private readonly itineraries: ItinerariesService,
    private readonly announcer: TripAnnouncer,
    dueWork: DueWork,
  ) {
    this.queue = dueWork.queue({
      name: 'follow-runs',
      entity: RunUpdate,
      dueAt: 'dueAt',
      pollMs: 2000,
      atOnce: 1,
      claimMs: 20_000,
      retry: { firstMs: 2000, maxMs: MINUTE_MS },
      work: (update) => this.pass(update),
    });
  }

  /** Call outside a transaction. What there is no time for goes on after the reply. */
  async followNow(updateIds: string[]): Promise<void> {
    const until = performance.now() + REPLY_WITHIN_MS;
    for (const id of updateIds) {
      if (performance.now() > until) return this.queue.wake();
      await this.queue.tryNow(id);
    }
  }

  private async pass(update: RunUpdate): Promise<void> {
    const lastPassAt = new Date(
      update.createdAt.getTime() + LAST_PASS_AFTER_MS,
    );
    const isLast =
      update.kind === 'reinstated' || this.clock.now() >= lastPassAt;
    if (update.kind === 'retimed') await this.followTimes(update);
    else await this.followStatus(update);
    await this.db.em.nativeUpdate(RunUpdate, update.id, {
      isDone: true,
      dueAt: isLast ? null : lastPassAt,
    });
  }

  private async followTimes(update: RunUpdate): Promise<void> {
    const { actual } = await this.timetables.run(update);
    const behind = (await this.riders.rides(update, update.date))
      .filter(({ ride }) => rideOnRun(ride, actual))
      .flatMap(({ bookingIds }) => bookingIds)
      .sort();
    await this.inBatches(update, behind, (...batch) => this.retime(...batch));
  }

  private async retime(
    locked: LockedRiders,
    riders: Rider[],
    { actual }: DatedRun,
  ): Promise<void> {
    const moves = riders.flatMap(({ booking, ride }) => {
      const leg = rideOnRun(ride, actual);
      return leg ? [{ booking, ride, leg }] : [];
    });
    const spans = await this.itineraries.followChanges(
      moves
        .filter(({ booking }) => booking.status !== 'held')
        .map(({ booking, leg }) => ({
          before: booking,
          after: { ...booking, [`${leg.direction}Leg`]: leg },
        })),
    );
    await this.announcer.announceAll(
      moves.map(({ booking, ride, leg }) => ({
        booking,
        news: retimedNews(ride, leg),
      })),
    );
    await locked.retime(
      moves.map((move) => ({ ...move, span: spans.get(move.booking.id) })),
    );
  }

  private async followStatus(update: RunUpdate): Promise<void> {
    const dedupeKey = `run:${update.id}`;
    const cancels = update.kind === 'cancelled';
    const untold = await this.riders.untold(update, dedupeKey);
    await this.inBatches(update, untold, async (locked, all) => {
      if (await this.isOvertaken(update)) return;
      const riders = all.filter(
        ({ booking }) => cancels || booking.status !== 'held',
      );
      await this.announcer.announceAll(
        riders.map(({ booking, ride }) => ({
          booking,
          dedupeKey,
          news: cancels
            ? cancelledNews(ride, booking.status === 'held')
            : reinstatedNews(ride),
        })),
      );
      await locked.unsettle(riders.map(({ booking }) => booking));
    });
  }

  /** Whether the run has been put back, or cancelled again, since. */
  private async isOvertaken({
    legId,
    date,
    position,
  }: RunUpdate): Promise<boolean> {
    const later = await this.db.em.count(RunUpdate, {
      legId,
      date,
      kind: ['cancelled', 'reinstated'],
      position: { $gt: position },
    });
    return later > 0;
  }

  private async inBatches(
    update: RunUpdate,
    ids: string[],
    step: Step,
  ): Promise<void> {
    for (let first = 0; first < ids.length; first += BATCH) {
      const batch = ids.slice(first, first + BATCH);
      for (const id of await this.take(update, batch, step))
        await this.take(update, [id], step);
    }
  }

  /** Gives the ids of those that need a transaction of their own. */
  private take(
    update: RunUpdate,
    ids: string[],
    step: Step,
  ): Promise<string[]> {
    return this.db.transaction(async () => {
      const locked = await this.lock.lockRiders(ids);
      const later =
        ids.length > 1 ? locked.bookings.filter(holdsLooseStock) : [];
      const riders = locked.bookings.flatMap((booking) => {
        const ride = rideOf(booking, update);
        return ride && !later.includes(booking) ? [{ booking, ride }] : [];
      });
      // Read under the lock, so that a slow pass never undoes a later update.
      await step(locked, riders, await this.timetables.run(update));
      return later.map(({ id }) => id);
    });
  }
}
