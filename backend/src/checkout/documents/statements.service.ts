import { Injectable } from '@nestjs/common';
import {
  tripStatusAt,
  type DraftStatementDto,
  type StatementDto,
  type StatementListDto,
} from '@travel-booking/contract';
import { isDeepStrictEqual } from 'node:util';
import { BookingAccess } from '../../bookings/booking-access';
import type { Booking } from '../../bookings/booking.entity';
import { liveChange } from '../../bookings/trip-plan';
import type { Actor } from '../../common/access';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { checkoutError } from '../checkout-error';
import { missedBy, statementOf } from './statement';
import { AGREE, ALL_STATEMENTS, ISSUE } from './statement-sql';

/** Statements of terms: drafted from a booking, agreed to, and stored when the sale or change is made. */
@Injectable()
export class StatementsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly access: BookingAccess,
  ) {}

  async draft(actor: Actor, id: string): Promise<DraftStatementDto> {
    const booking = await this.access.readable(actor, id);
    const now = this.clock.now();
    const change = liveChange(booking, now);
    if (!change && tripStatusAt(booking, now) !== 'held')
      throw checkoutError(
        booking.confirmedAt ? 'change_lapsed' : 'hold_expired',
      );
    const offered = { ...booking, ...change?.plan };
    const known = change ? missedBy(booking) : [];
    return {
      ...statementOf(offered, this.settings.agency),
      missed: missedBy(offered).filter(
        (one) => !known.some((old) => isDeepStrictEqual(old, one)),
      ),
    };
  }

  async list(actor: Actor, id: string): Promise<StatementListDto> {
    await this.access.readable(actor, id);
    const rows = await this.db.query<{ statement: StatementDto }>(
      ALL_STATEMENTS,
      [id],
    );
    return { items: rows.map(({ statement }) => statement) };
  }

  /** Notes the member's consent to the booking as it would be, or refuses a stale one. Call under its lock. */
  async agree(
    offered: Booking,
    seenVersion: string | undefined,
  ): Promise<void> {
    if (seenVersion === undefined) return;
    const { version } = statementOf(offered, this.settings.agency);
    if (version !== seenVersion)
      throw new ApiError(
        409,
        'terms_changed',
        'The statement of terms has changed. Read it before agreeing.',
      );
    await this.db.write('statement', [
      AGREE,
      [offered.id, version, this.clock.now()],
    ]);
  }

  /** Call under the lock that makes the sale or the change. */
  async issue(booking: Booking, at: Date): Promise<void> {
    const { version, text } = statementOf(booking, this.settings.agency);
    await this.db.write('statement', [
      ISSUE,
      [booking.id, version, JSON.stringify(text), at],
    ]);
  }
}
