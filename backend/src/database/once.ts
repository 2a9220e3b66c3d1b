import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@travel-booking/contract';
import { ApiError } from '../common/api-error';
import type { KeyedAttempt } from '../common/attempt';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { AnsweredRequest } from './answered-request.entity';
import { Database } from './database';

const REMEMBERED_MS = 30 * DAY_MS;

/** Does a write once, however often its sender repeats it for want of a reply. */
@Injectable()
export class Once {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('forget-answered-requests', HOUR_MS, () =>
      db.em.nativeDelete(AnsweredRequest, {
        answeredAt: { $lt: clock.after(-REMEMBERED_MS) },
      }),
    );
  }

  /**
   * A repeat gets the first result, which is stored as JSON. The same key with other content
   * gets 409 `key_reused`. A write that fails leaves its key unused.
   */
  run<Result>(
    attempt: KeyedAttempt | null,
    write: () => Promise<Result>,
  ): Promise<Result> {
    if (!attempt) return write();
    const { userId, key, fingerprint } = attempt;
    return this.db.transaction(async (em) => {
      // A repeat that overtakes the first waits here for its outcome.
      await this.db.lockName(userId + key);
      const first = await em.findOne(AnsweredRequest, { userId, key });
      if (first?.fingerprint === fingerprint)
        return first.result.value as Result;
      if (first)
        throw new ApiError(
          409,
          'key_reused',
          'An earlier request with this key went through, and it asked for something else.',
        );
      const value = await write();
      em.create(AnsweredRequest, {
        ...attempt,
        result: { value },
        answeredAt: this.clock.now(),
      });
      return value;
    });
  }
}
