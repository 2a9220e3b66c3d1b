import { Clock } from '../common/clock';

/** Within this it is left alone, so that time never jitters backwards. */
const TOLERANCE_MS = 250;

/** The database's time, so that nodes agree on when a hold ends whatever their own clocks say. */
export class DatabaseClock extends Clock {
  private originMs: number = performance.timeOrigin;

  /** Runs on the monotonic clock, which a jump of the machine's own doesn't move. */
  override now(): Date {
    return new Date(this.originMs + performance.now());
  }

  /** Takes the time that the database has just told, `roundTripMs` after it was asked. */
  follow(told: Date, roundTripMs: number): void {
    const aheadMs = this.now().getTime() - told.getTime();
    if (aheadMs < -TOLERANCE_MS || aheadMs > roundTripMs + TOLERANCE_MS)
      this.originMs -= aheadMs;
  }
}
