import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import {
  addDays,
  todayInJapan,
  type ArticleCount,
  type ArticleCountsDto,
  type ArticleDayDto,
  type ArticleResultsDto,
} from '@travel-booking/contract';
import { jsonObject, type SqlFields } from '../database/json-sql';
import { Clock } from '../common/clock';
import { log } from '../common/log';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { ArticleDay } from './article-day.entity';
import { CountAllowance } from './count-allowance';

const STORE_EVERY_MS = 10_000;
const RECENT_DAYS = 30;
/** Ids are checked only when the counts are stored, so made-up ones must not fill the memory. */
const MAX_WAITING = 20_000;

const SUMS: SqlFields<ArticleCountsDto> = {
  reads: 'coalesce(sum(reads), 0)',
  chipTaps: 'coalesce(sum(chip_taps), 0)',
  bookings: 'coalesce(sum(bookings), 0)',
};

/** A sub-select giving an article's `ArticleCountsDto` from a date on. */
export function countsJson(articleId: string, since: string): string {
  return `(select ${jsonObject(SUMS)} from article_day where article_id = ${articleId} and date >= ${since})`;
}

export function firstRecentDay(now: Date): string {
  return addDays(todayInJapan(now), 1 - RECENT_DAYS);
}

const ADD = `
  insert into article_day as day (article_id, date, reads, chip_taps, bookings)
  select a.id, date, reads, "chipTaps", bookings
  from json_to_recordset($1) counted (id uuid, date date, reads int, "chipTaps" int, bookings int)
  join article a on a.id = counted.id and a.published_at <= $2
  order by a.id, date for key share of a
  on conflict (article_id, date) do update set reads = day.reads + excluded.reads,
    chip_taps = day.chip_taps + excluded.chip_taps, bookings = day.bookings + excluded.bookings`;

const NONE: ArticleCountsDto = { reads: 0, chipTaps: 0, bookings: 0 };

function sumOf(days: ArticleDay[]): ArticleCountsDto {
  const sum = (count: ArticleCount): number =>
    days.reduce((total, day) => total + day[count], 0);
  return {
    reads: sum('reads'),
    chipTaps: sum('chipTaps'),
    bookings: sum('bookings'),
  };
}

/** Counts in memory and stores the sums now and then, so that reading never waits for a write. */
@Injectable()
export class ArticleCounts implements BeforeApplicationShutdown {
  private readonly waiting = new Map<string, ArticleDayDto & { id: string }>();
  private readonly allowance = new CountAllowance();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('store-article-counts', STORE_EVERY_MS, () => this.store());
  }

  /** Past the address's allowance nothing is counted, and the caller is not told. */
  add(id: string, count: ArticleCount, network: string): void {
    if (!this.allowance.take(network, count, this.clock.now())) return;
    const date = todayInJapan(this.clock.now());
    const key = `${id} ${date}`;
    if (!this.waiting.has(key) && this.waiting.size >= MAX_WAITING) return;
    const day = this.waiting.get(key) ?? { id, date, ...NONE };
    day[count] += 1;
    this.waiting.set(key, day);
  }

  async results(id: string): Promise<ArticleResultsDto> {
    await this.store();
    const since = firstRecentDay(this.clock.now());
    const stored = await this.db.em.find(ArticleDay, { articleId: id });
    const days = Array.from({ length: RECENT_DAYS }, (_none, index) => {
      const date = addDays(since, index);
      return { date, ...sumOf(stored.filter((day) => day.date === date)) };
    });
    return { total: sumOf(stored), days };
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.store().catch((error: unknown) =>
      log.error({ error }, 'article counts were lost'),
    );
  }

  /** A failure loses these few seconds' counts; trying again could count them twice. */
  private async store(): Promise<void> {
    if (this.waiting.size === 0) return;
    const days = JSON.stringify([...this.waiting.values()]);
    this.waiting.clear();
    await this.db.query(ADD, [days, this.clock.now()]);
  }
}
