import { Injectable } from '@nestjs/common';
import type { TripFilterDto } from '@travel-booking/contract';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/settings';

export const MAX_WAIT_MS = 5000;

/**
 * A search with no destination reads the whole catalog, and anyone may send one.
 * They take turns on a third of the node's connections, so that bookings never wait behind them.
 */
@Injectable()
export class WideSearches {
  private freeTurns: number;
  private readonly waiting: (() => void)[] = [];

  constructor(
    private readonly clock: Clock,
    settings: Settings,
  ) {
    this.freeTurns = Math.floor(settings.databasePoolSize / 3);
  }

  async inTurn<Answer>(
    filter: TripFilterDto,
    search: () => Promise<Answer>,
  ): Promise<Answer> {
    if (filter.destinationId || filter.productId) return search();
    const giveUpAt = this.clock.after(MAX_WAIT_MS);
    if (this.freeTurns > 0) this.freeTurns--;
    else await new Promise<void>((resolve) => this.waiting.push(resolve));
    try {
      if (this.clock.now() > giveUpAt)
        throw new ApiError(
          429,
          'too_many_requests',
          'Many searches are waiting. Choose a destination, or try again in a moment.',
        );
      return await search();
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.freeTurns++;
    }
  }
}
