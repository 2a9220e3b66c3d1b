import { MINUTE_MS, type ArticleCount } from '@travel-booking/contract';

const WINDOW_MS = 10 * MINUTE_MS;
/** Generous, because a mobile carrier puts many readers behind one address. */
const MAX_IN_WINDOW: Record<ArticleCount, number> = {
  reads: 100,
  chipTaps: 100,
  bookings: 5,
};
const MAX_REMEMBERED = 100_000;

/** How much one network address may count. It is kept in memory, unlike `RateLimits`, so that no reader is stored and reading waits for no write. */
export class CountAllowance {
  private readonly used = new Map<string, number>();
  private endsAt = 0;

  take(network: string, count: ArticleCount, now: Date): boolean {
    if (now.getTime() >= this.endsAt || this.used.size >= MAX_REMEMBERED) {
      this.used.clear();
      this.endsAt = now.getTime() + WINDOW_MS;
    }
    const key = `${count} ${network}`;
    const used = (this.used.get(key) ?? 0) + 1;
    this.used.set(key, used);
    return used <= MAX_IN_WINDOW[count];
  }
}
