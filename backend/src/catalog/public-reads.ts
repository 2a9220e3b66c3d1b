import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Settings } from '../common/settings';
import { Turns } from '../common/turns';

const MAX_WAIT_MS = 5000;

function turnsOf(atOnce: number): Turns {
  return new Turns({
    atOnce: Math.max(1, Math.floor(atOnce)),
    maxWaitMs: MAX_WAIT_MS,
    refusal: () =>
      new ApiError(
        429,
        'too_many_requests',
        'Many searches are waiting. Try again in a moment.',
      ),
  });
}

/**
 * Anyone may read the catalog, and some reads are long. They take turns on a third of the node's
 * connections, so that a sale or a ticket never waits behind them.
 */
@Injectable()
export class PublicReads {
  private readonly turns: Turns;
  private readonly wideTurns: Turns;

  constructor({ databasePoolSize }: Settings) {
    this.turns = turnsOf(databasePoolSize / 3);
    this.wideTurns = turnsOf(databasePoolSize / 9);
  }

  inTurn<Answer>(read: () => Promise<Answer>): Promise<Answer> {
    return this.turns.take(read);
  }

  /** A search with no destination reads the whole catalog. It gets a third of the turns, so that other searches go on. */
  search<Answer>(
    {
      destinationId,
      productId,
    }: { destinationId?: string; productId?: string },
    read: () => Promise<Answer>,
  ): Promise<Answer> {
    return destinationId || productId
      ? this.inTurn(read)
      : this.wideTurns.take(() => this.inTurn(read));
  }
}
