import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { firstDateOnSale } from '@travel-booking/contract';
import pLimit from 'p-limit';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import type { CatalogCopy } from './copy/catalog-copy';
import { readCopy } from './copy/read-copy';
import { LiveStock } from './live-stock';
import type { Steps } from './steps';

/** What a search has to go on. */
export interface Shelf {
  catalog: CatalogCopy;
  stock: LiveStock;
}

/** Answers searches from the node's copy of the catalog and the database's live stock. */
@Injectable()
export class TripFinder implements OnApplicationBootstrap {
  private catalog!: CatalogCopy;
  private readonly oneCatchUpAtATime = pLimit(1);
  private readonly oneStretchAtATime = pLimit(1);

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    this.catalog = await readCopy(this.db, firstDateOnSale(this.clock.now()));
  }

  /**
   * The first read of stock also tells the catalog's edition. If the copy is behind, it is brought up to date
   * and the search starts again, so an answer shows every edit that committed before it was asked for.
   * Not for use inside a transaction.
   */
  async find<Answer>(search: (shelf: Shelf) => Steps<Answer>): Promise<Answer> {
    const start = (catalog: CatalogCopy): [LiveStock, Steps<Answer>] => {
      const stock = new LiveStock();
      return [stock, search({ catalog, stock })];
    };
    const { catalog } = this;
    let [stock, steps] = start(catalog);
    let step = await this.advance(steps);
    const edition = await stock.read(this.db);
    if (!this.isCurrent(catalog, edition)) {
      [stock, steps] = start(await this.catchUp(edition));
      step = await this.advance(steps);
    }
    for (; !step.done; step = await this.advance(steps))
      if (stock.hasQuestions) await stock.read(this.db);
    return step.value;
  }

  /** One stretch of one search in each turn of the event loop, which is all that a sale's next statement waits for. */
  private advance<Answer>(
    steps: Steps<Answer>,
  ): Promise<IteratorResult<void, Answer>> {
    return this.oneStretchAtATime(async () => {
      await letOthersRun();
      return steps.next();
    });
  }

  private isCurrent(catalog: CatalogCopy, edition: number | null): boolean {
    return (
      catalog.edition === edition &&
      catalog.firstDate <= firstDateOnSale(this.clock.now())
    );
  }

  private catchUp(edition: number | null): Promise<CatalogCopy> {
    return this.oneCatchUpAtATime(async () => {
      if (this.isCurrent(this.catalog, edition)) return this.catalog;
      const firstDate = firstDateOnSale(this.clock.now());
      // A clock that was set back puts dates on sale that the copy lacks.
      const earlier =
        firstDate < this.catalog.firstDate ? undefined : this.catalog;
      return (this.catalog = await readCopy(this.db, firstDate, earlier));
    });
  }
}
