import { Injectable } from '@nestjs/common';
import {
  canOpenCompanion,
  couponState,
  dateInZone,
  DELAY_STATUS_LIFETIME_MS,
  idRule,
  isCouponValid,
  type BookingDto,
  type CompanionDto,
  type CouponDto,
  type PaymentDto,
  type TripDto,
  type TripListDto,
  type TripListQueryDto,
  type TripSyncDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../bookings/booking-access';
import { toChangeDto } from '../bookings/booking-dto';
import { changePaymentJson } from '../bookings/booking-sql';
import { BookingViews } from '../bookings/booking-views';
import { Booking } from '../bookings/booking.entity';
import { SqlValues } from '../database/sql-values';
import { latestStatementJson } from '../checkout/documents/statement-sql';
import type { Actor } from '../common/access';
import { Clock } from '../common/clock';
import { cursorInstant, pageSize, readCursor, toPage } from '../common/paging';
import { Settings } from '../common/settings';
import { CouponsService } from '../coupons/coupons.service';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import {
  accommodationsJson,
  contactsJson,
  itemsJson,
} from '../itineraries/itinerary-sql';
import {
  hasTicketEndingAfter,
  TICKET_KEPT_MS,
  ticketsJson,
  withdrawnTicketsJson,
} from '../tickets/ticket-sql';
import { IS_LISTED, isInGroupAt, isLiveAt } from './trip-filters';

type TripContent = Pick<
  TripDto,
  | 'itinerary'
  | 'accommodations'
  | 'tickets'
  | 'withdrawnTickets'
  | 'contacts'
  | 'statement'
>;

// The ids are in a sub-select so that PostgreSQL plans this once, not for each request.
const CONTENT = `
  select ${itemsJson('booking.id', '$2')} as itinerary,
         ${accommodationsJson('booking.id')} as accommodations,
         ${ticketsJson('booking')} as tickets,
         ${withdrawnTicketsJson('booking')} as "withdrawnTickets",
         ${contactsJson('booking.id')} as contacts,
         ${latestStatementJson('booking.id')} as statement,
         ${changePaymentJson('booking')} as "changePayment"
  from unnest((select $1::uuid[])) with ordinality as asked (id, position)
  join booking using (id)
  order by asked.position`;

const KEPT_ON_PHONE = `where user_id = $1 and ${isLiveAt('$3')}
  and (ends_at > $2 or ${hasTicketEndingAfter('booking', '$3')}) order by starts_at, id`;

const CANCELLED = `select id from booking where user_id = $1 and status = 'cancelled'
  and exists (select from itinerary where booking_id = booking.id) order by id`;

/** The read model of trips. Each method makes the same number of queries for one trip as for many. */
@Injectable()
export class TripsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly access: BookingAccess,
    private readonly views: BookingViews,
    private readonly coupons: CouponsService,
  ) {}

  async list(userId: string, query: TripListQueryDto): Promise<TripListDto> {
    const { status } = query;
    const isSoonestFirst = status === 'upcoming' || status === 'in_travel';
    const [order, beyond] = isSoonestFirst ? ['asc', '>'] : ['desc', '<'];
    const cursor = readCursor<[string, string]>(query, [cursorInstant, idRule]);
    const values = new SqlValues();
    const conditions = [`user_id = ${values.add(userId, 'uuid')}`, IS_LISTED];
    if (status)
      conditions.push(
        isInGroupAt(status, values.add(this.clock.now(), 'timestamptz')),
      );
    if (cursor)
      conditions.push(
        `(starts_at, id) ${beyond} (${values.add(cursor[0], 'timestamptz')}, ${values.add(cursor[1], 'uuid')})`,
      );
    const bookings = await readRows(
      this.db,
      Booking,
      ...values.statement(
        `where ${conditions.join(' and ')}
       order by starts_at ${order}, id ${order} limit ${values.add(pageSize(query) + 1, 'integer')}`,
      ),
    );
    const page = toPage(bookings, query, (last) => [last.startsAt, last.id]);
    return { ...page, items: await this.views.ofMany(page.items) };
  }

  async detail(actor: Actor, bookingId: string): Promise<TripDto> {
    const [trip] = await this.whole([
      await this.access.readable(actor, bookingId),
    ]);
    return trip;
  }

  async sync(userId: string): Promise<TripSyncDto> {
    const bookings = await readRows(this.db, Booking, KEPT_ON_PHONE, [
      userId,
      this.clock.now(),
      this.clock.after(-TICKET_KEPT_MS),
    ]);
    // Read second, so that a trip cancelled in between is never in neither list.
    const cancelled = await this.db.query<{ id: string }>(CANCELLED, [userId]);
    return {
      userId,
      trips: await this.whole(bookings),
      cancelledIds: cancelled.map(({ id }) => id),
    };
  }

  private async whole(bookings: Booking[]): Promise<TripDto[]> {
    if (bookings.length === 0) return [];
    const now = this.clock.now();
    const [summaries, contents, coupons] = await Promise.all([
      this.views.ofMany(bookings),
      this.db.query<TripContent & { changePayment: PaymentDto | null }>(
        CONTENT,
        [
          bookings.map(({ id }) => id),
          this.clock.after(-DELAY_STATUS_LIFETIME_MS),
        ],
      ),
      this.coupons.forDestinations(
        bookings.map(({ product }) => product.destinationId),
      ),
    ]);
    return contents.map(({ changePayment, ...content }, index) => ({
      ...summaries[index],
      ...content,
      ...couponsFor(
        summaries[index],
        coupons.get(bookings[index].product.destinationId) ?? [],
        now,
      ),
      companion: this.companionFor(summaries[index], now),
      openChange: toChangeDto(bookings[index], now, changePayment),
    }));
  }

  private companionFor(booking: BookingDto, now: Date): CompanionDto | null {
    const { companion } = this.settings;
    if (!companion || !canOpenCompanion(booking, now)) return null;
    return {
      ...companion,
      link: companion.link.replaceAll('{booking}', booking.number),
    };
  }
}

function couponsFor(
  booking: BookingDto,
  all: CouponDto[],
  now: Date,
): Pick<TripDto, 'coupons' | 'laterCoupons'> {
  // A hold is free to make, so it must not be a way to collect codes.
  const offered =
    booking.status === 'held' || booking.status === 'cancelled' ? [] : all;
  const startsInTime = ({ validFrom, timeZone }: CouponDto): boolean =>
    validFrom <= dateInZone(new Date(Date.parse(booking.endsAt) - 1), timeZone);
  return {
    coupons: offered.filter((coupon) => isCouponValid(coupon, now)),
    laterCoupons: offered.filter(
      (coupon) =>
        couponState(coupon, now) === 'upcoming' && startsInTime(coupon),
    ),
  };
}
