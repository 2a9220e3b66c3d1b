import type { UnitPrices } from '@travel-booking/contract';
import type { Day } from './days';

/** What staff have set on a product's departures, in order of date. As objects, a million would not fit in a node. */
export class Fares {
  private readonly count: number;
  private readonly columns: Int32Array;

  /** Every day, then every adult price, every child price, and every capacity. */
  constructor(columns: number[]) {
    this.count = columns.length / 4;
    this.columns = new Int32Array(columns);
  }

  day(position: number): Day {
    return this.columns[position];
  }

  prices(position: number): UnitPrices {
    return {
      pricePerAdult: this.columns[this.count + position],
      pricePerChild: this.columns[2 * this.count + position],
    };
  }

  /** Its seats, sold or not; 0 while it is stopped. */
  capacity(position: number): number {
    return this.columns[3 * this.count + position];
  }

  get lastDay(): Day {
    return this.count > 0 ? this.day(this.count - 1) : -Infinity;
  }

  /** The position of the first departure on or after `day`, which may be one past the last. */
  positionOf(day: Day): number {
    let low = 0;
    for (let high = this.count; low < high;) {
      const middle = (low + high) >> 1;
      if (this.day(middle) < day) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
