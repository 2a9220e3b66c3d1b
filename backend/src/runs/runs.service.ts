import { Injectable } from '@nestjs/common';
import {
  addDays,
  hasSameTimes,
  readRunTimes,
  todayInJapan,
  type RunMessageDto,
  type RunReachDto,
  type RunTimes,
  type RunUpdateKind,
  type SaveRunDto,
} from '@travel-booking/contract';
import {
  Timetables,
  type DatedRun,
  type RunKey,
} from '../catalog/runs/timetables';
import { refuseProblems } from '../catalog/staff/staff-records';
import type { Actor } from '../common/access';
import { ApiError, editConflict, invalidInput } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import {
  NoticesService,
  type OutgoingNotice,
} from '../notices/notices.service';
import { Riders } from './riders';
import { RunUpdate } from './run-update.entity';
import { hasSameRoute, RunViews } from './run-views';

/** Cancelling a run makes its trips free to cancel, so one that is long gone is left alone. */
const EDITABLE_DAYS_AFTER = 2;

function timesText({ departureTime, arrivalTime }: RunTimes): string {
  return `${departureTime} → ${arrivalTime}`;
}

/** What agents do to a run. Each change leaves an update, which `RunFollower` carries to the bookings. */
@Injectable()
export class RunsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly timetables: Timetables,
    private readonly riders: Riders,
    private readonly views: RunViews,
    private readonly notices: NoticesService,
  ) {}

  /** Gives the ids of its updates: none where the runs are so already. */
  save(key: RunKey, edit: SaveRunDto, actor: Actor): Promise<string[]> {
    return this.db.transaction(async () => {
      const runs = await this.lockWithTwins(key, edit.alsoLegIds);
      if (edit.version !== undefined && edit.version !== runs[0].version)
        throw editConflict();
      const today = todayInJapan(this.clock.now());
      if (addDays(key.date, EDITABLE_DAYS_AFTER) < today)
        throw new ApiError(409, 'run_over', 'That date is past.');
      if (!edit.status) return this.retime(runs, edit, actor);
      if (edit.departureTime || edit.arrivalTime)
        throw invalidInput({ status: 'not_with_times' });
      return this.setCancelled(runs, edit.status === 'cancelled', actor);
    });
  }

  /** Moves the trips that still show an earlier timetable. A run with times of its own keeps them. */
  followTimetable(
    legId: string,
    from: string,
    actor: Actor,
  ): Promise<RunReachDto & { updateIds: string[] }> {
    return this.db.transaction(async () => {
      await this.timetables.lock([legId]);
      const behind = (await this.views.booked(legId, from)).filter(
        ({ behindCount }) => behindCount > 0,
      );
      const dates = behind.map(({ date }) => date);
      const updateIds: string[] = [];
      for (const run of await this.timetables.runs(legId, dates))
        updateIds.push(
          await this.record(run, 'retimed', timesText(run.actual), actor),
        );
      const bookingCount = behind.reduce(
        (sum, { behindCount }) => sum + behindCount,
        0,
      );
      return { bookingCount, updateIds };
    });
  }

  /** One notice for each member with a paid booking, and a mail to each contact address. */
  write(
    key: RunKey,
    { title, body, alsoLegIds }: RunMessageDto,
    actor: Actor,
  ): Promise<RunReachDto> {
    return this.db.transaction(async () => {
      const text = { en: { title, body }, ja: { title, body } };
      const byMember = new Map<string, OutgoingNotice>();
      let bookingCount = 0;
      for (const run of await this.lockWithTwins(key, alsoLegIds)) {
        for (const { id, userId, email } of await this.riders.contacts(run)) {
          const earlier = byMember.get(userId);
          byMember.set(userId, {
            userId,
            bookingId: earlier?.bookingId ?? id,
            kind: 'announcement',
            text,
            mail: { alsoTo: [...(earlier?.mail?.alsoTo ?? []), email] },
          });
          bookingCount++;
        }
        await this.record(run, 'message', title, actor);
      }
      if (bookingCount === 0)
        throw new ApiError(409, 'nobody_on_run', 'Nobody is booked on it.');
      await this.notices.sendAll([...byMember.values()]);
      return { bookingCount };
    });
  }

  /** The run comes first. */
  private async lockWithTwins(
    key: RunKey,
    twinIds: string[] = [],
  ): Promise<DatedRun[]> {
    await this.timetables.lock([key.legId, ...twinIds]);
    const run = await this.timetables.run(key);
    const twins = (await this.timetables.twinsOf(key)).filter(({ legId }) =>
      twinIds.includes(legId),
    );
    if (twins.length < new Set(twinIds).size)
      throw invalidInput({ alsoLegIds: 'another_service' });
    return [run, ...twins];
  }

  private async retime(
    runs: DatedRun[],
    { departureTime, arrivalTime, arrivalDayOffset }: SaveRunDto,
    actor: Actor,
  ): Promise<string[]> {
    if (!departureTime) throw invalidInput({ departureTime: 'required' });
    if (!arrivalTime) throw invalidInput({ arrivalTime: 'required' });
    const typed = { departureTime, arrivalTime, arrivalDayOffset };
    const updateIds: string[] = [];
    for (const run of runs) {
      if (!hasSameRoute(run, runs[0]))
        throw invalidInput({ alsoLegIds: 'another_service' });
      if (run.cancelled)
        throw new ApiError(409, 'run_cancelled', 'That run is cancelled.');
      const { times, problems } = readRunTimes(run.timetable, run.date, typed);
      refuseProblems(problems);
      if (hasSameTimes(times, run.actual) && !(await this.isAnyoneBehind(run)))
        continue;
      await this.timetables.retime(run, times, actor);
      updateIds.push(
        await this.record(run, 'retimed', timesText(times), actor),
      );
    }
    return updateIds;
  }

  private async isAnyoneBehind({ legId, date }: RunKey): Promise<boolean> {
    const [next] = await this.views.booked(legId, date);
    return next?.date === date && next.behindCount > 0;
  }

  private async setCancelled(
    runs: DatedRun[],
    cancelled: boolean,
    actor: Actor,
  ): Promise<string[]> {
    const kind = cancelled ? 'cancelled' : 'reinstated';
    const updateIds: string[] = [];
    for (const run of runs.filter((one) => one.cancelled !== cancelled)) {
      await this.timetables.setCancelled(run, cancelled, actor);
      updateIds.push(await this.record(run, kind, '', actor));
    }
    return updateIds;
  }

  private async record(
    { legId, date }: RunKey,
    kind: RunUpdateKind,
    summary: string,
    actor: Actor,
  ): Promise<string> {
    const { em } = this.db;
    const now = this.clock.now();
    const isDone = kind === 'message';
    return em.create(RunUpdate, {
      legId,
      date,
      position: await em.count(RunUpdate, { legId, date }),
      kind,
      summary,
      bookingCount: await this.riders.count({ legId, date }),
      isDone,
      dueAt: isDone ? null : now,
      createdBy: actor.email,
      createdAt: now,
    }).id;
  }
}
