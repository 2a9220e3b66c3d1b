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
        'Many requests are waiting. Try again in a moment.',
      ),
  });
}

/**
 * Anyone may read the catalog, articles and pictures. Long reads take turns on a third of the node's
 * connections and short ones on another, so that a sale or a ticket never waits behind either, nor a
 * booking's choices behind a search.
 */
@Injectable()
export class PublicReads {
  private readonly shortTurns: Turns;
  private readonly longTurns: Turns;
  private readonly searchTurns: Turns;
  private readonly wideTurns: Turns;

  constructor({ databasePoolSize }: Settings) {
    this.shortTurns = turnsOf(databasePoolSize / 3);
    this.longTurns = turnsOf(databasePoolSize / 3);
    this.searchTurns = turnsOf(databasePoolSize / 3);
    this.wideTurns = turnsOf(databasePoolSize / 9);
  }

  /** For one product, departure, place, article or picture. */
  short<Answer>(read: () => Promise<Answer>): Promise<Answer> {
    return this.shortTurns.take(read);
  }

  long<Answer>(read: () => Promise<Answer>): Promise<Answer> {
    return this.searchTurns.take(() => this.longTurns.take(read));
  }

  /** Takes the next long turn, ahead of the searches that wait, so that an article opens however many there are. */
  chips<Answer>(read: () => Promise<Answer>): Promise<Answer> {
    return this.longTurns.take(read);
  }

  /** A search with no destination reads the whole catalog. It gets a third of the long turns, so that other searches go on. */
  search<Answer>(
    {
      destinationId,
      productId,
    }: { destinationId?: string; productId?: string },
    read: () => Promise<Answer>,
  ): Promise<Answer> {
    if (productId) return this.short(read);
    return destinationId
      ? this.long(read)
      : this.wideTurns.take(() => this.long(read));
  }
}
