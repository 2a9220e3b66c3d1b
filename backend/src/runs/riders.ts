import { Injectable } from '@nestjs/common';
import {
  type BookedLegDto,
  type PassengerDto,
  type RunBookingDto,
} from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import type { RunKey } from '../catalog/runs/timetables';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../database/json-sql';

/** Live bookings on the leg `$1` at the time `$2`, each with that leg as `ride`. `dates` is a test of the run's date. */
function ridingSql(dates: string): string {
  const riding = (leg: string): string =>
    `select *, ${leg} as ride from booking
     where ${leg} ->> 'id' = $1::text and ${leg} ->> 'date' ${dates} and status <> 'cancelled'
       and not ${leg} @> '{"replaced": true}' and (status <> 'held' or hold_expires_at > $2)`;
  return `(${riding('outbound_leg')} union all ${riding('return_leg')}) booking`;
}

const ON_RUN = ridingSql('= $3');

const passengerFields: SqlFields<PassengerDto> = {
  ...columns('traveller', 'id', 'nameLatin', 'birthDate', 'kind'),
  ...columns('ticket', 'car', 'seat', 'ticketNumber', 'reservationNumber'),
  ticketed: 'ticket.id is not null',
};

const ofRide = <Field extends keyof BookedLegDto>(
  ...fields: Field[]
): Record<Field, string> =>
  Object.fromEntries(
    fields.map((field) => [field, `ride -> '${field}'`]),
  ) as Record<Field, string>;

const bookingFields: SqlFields<RunBookingDto> = {
  ...columns('booking', 'id', 'number', 'status', 'channel', 'productId'),
  ...columns('booking', 'adults', 'children', 'infants', 'seatPreference'),
  ...ofRide('direction', 'fromName', 'fromNameJa', 'toName', 'toNameJa'),
  ...ofRide('departureTime', 'arrivalTime', 'arrivalDayOffset'),
  title: `booking.product -> 'title'`,
  titleJa: `booking.product -> 'titleJa'`,
  email:
    'coalesce(contact_email, (select email from account where id = booking.user_id))',
  phone: 'contact_phone',
  travellers: `(select ${jsonArray(jsonObject(passengerFields), 'traveller.position')}
    from traveller left join lateral (
      select ticket.* from ticket join itinerary_item item on item.id = ticket.itinerary_item_id
      where ticket.traveller_id = traveller.id and item.leg_id = $1::text::uuid and withdrawn_at is null and not added_by_member
      limit 1) ticket on true
    where traveller.booking_id = booking.id)`,
};

const LIST = `select ${jsonObject(bookingFields)} as party from ${ON_RUN} order by booking.created_at, booking.id`;

const PAID_UNTIL = `select ride ->> 'date' as date, ${jsonObject(bookingFields)} as party from ${ridingSql('between $3 and $4')}
  where status <> 'held' order by date, booking.created_at, booking.id limit $5`;

const CONTACTS = `select id, user_id as "userId", ${bookingFields.email} as email from ${ON_RUN}
  where status <> 'held' order by created_at, id`;

const UNTOLD = `select id from ${ON_RUN}
  where not exists (select from notice where user_id = booking.user_id and dedupe_key = $4 and booking_id = booking.id offset 0)
  order by id`;

const RIDES = `select ride, array_agg(id) as "bookingIds" from ${ridingSql('between $3 and $4')} group by ride`;

export interface SharedRide {
  ride: BookedLegDto;
  bookingIds: string[];
}

/** The booking's leg that is this run, if it is still on it. */
export function rideOf(
  { status, outboundLeg, returnLeg }: Booking,
  { legId, date }: RunKey,
): BookedLegDto | undefined {
  if (status === 'cancelled') return undefined;
  return [outboundLeg, returnLeg].find(
    (leg): leg is BookedLegDto =>
      leg?.id === legId && leg.date === date && !leg.replaced,
  );
}

/** Who is on a run, whichever product sold it. */
@Injectable()
export class Riders {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The passenger list, in the order of booking. */
  async list(run: RunKey): Promise<RunBookingDto[]> {
    const rows = await this.read<{ party: RunBookingDto }>(LIST, run);
    return rows.map(({ party }) => party);
  }

  /** The paid parties from one date to another, by date. */
  paidUntil(
    run: RunKey,
    lastDate: string,
    limit: number,
  ): Promise<{ date: string; party: RunBookingDto }[]> {
    return this.read(PAID_UNTIL, run, lastDate, limit);
  }

  async count(run: RunKey): Promise<number> {
    const [{ count }] = await this.read<{ count: number }>(
      `select count(*) from ${ON_RUN}`,
      run,
    );
    return count;
  }

  /** Of the paid bookings. */
  contacts(
    run: RunKey,
  ): Promise<{ id: string; userId: string; email: string }[]> {
    return this.read(CONTACTS, run);
  }

  /** The ids of those with no notice of this key. */
  async untold(run: RunKey, dedupeKey: string): Promise<string[]> {
    const rows = await this.read<{ id: string }>(UNTOLD, run, dedupeKey);
    return rows.map(({ id }) => id);
  }

  /** The bookings from one date to another, grouped by the ride that they show. */
  rides(run: RunKey, lastDate: string): Promise<SharedRide[]> {
    return this.read(RIDES, run, lastDate);
  }

  private read<Row>(
    sql: string,
    { legId, date }: RunKey,
    ...more: unknown[]
  ): Promise<Row[]> {
    return this.db.query<Row>(sql, [legId, this.clock.now(), date, ...more]);
  }
}
