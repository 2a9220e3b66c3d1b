import pLimit, { type Limit } from 'p-limit';

export interface TurnLimits {
  atOnce: number;
  maxWaitMs: number;
  /** What a caller gets who has waited that long. */
  refusal: () => Error;
}

/** Shares something scarce, such as connections or memory, in order of arrival. */
export class Turns {
  private readonly line: Limit;

  constructor(private readonly limits: TurnLimits) {
    this.line = pLimit(limits.atOnce);
  }

  async take<Result>(work: () => Promise<Result>): Promise<Result> {
    const endTurn = await this.waitForTurn();
    try {
      return await work();
    } finally {
      endTurn();
    }
  }

  private waitForTurn(): Promise<() => void> {
    return new Promise((begin, refuse) => {
      let hasLeft = false;
      const timer = setTimeout(() => {
        hasLeft = true;
        refuse(this.limits.refusal());
      }, this.limits.maxWaitMs);
      void this.line(() => {
        clearTimeout(timer);
        return hasLeft ? undefined : new Promise<void>(begin);
      });
    });
  }
}

/** Separate turns for each key, so that those who wait for one row leave connections for the rest. */
export class TurnsByKey {
  private readonly queues = new Map<string, { turns: Turns; users: number }>();

  constructor(private readonly limits: TurnLimits) {}

  async take<Result>(
    key: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const queue = this.queues.get(key) ?? {
      turns: new Turns(this.limits),
      users: 0,
    };
    this.queues.set(key, queue);
    queue.users++;
    try {
      return await queue.turns.take(work);
    } finally {
      if (--queue.users === 0) this.queues.delete(key);
    }
  }
}
