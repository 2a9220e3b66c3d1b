import type { LegDirection } from '@travel-booking/contract';
import { cancelledLegsSql } from '../../bookings/booking-sql';
import type { Booking } from '../../bookings/booking.entity';
import type { OpenChange } from '../../bookings/trip-plan';
import type { Database } from '../../database/database';

/** A ticket that has not been withdrawn. */
export interface TripTicket {
  itemId: string;
  travellerId: string;
  addedByMember: boolean;
  /** Null on an item that is not one of the booking's two legs. */
  direction: LegDirection | null;
}

export interface TripRides {
  /** The directions whose run is cancelled. */
  cancelledLegs: LegDirection[];
  tickets: TripTicket[];
}

const RIDES = `select ${cancelledLegsSql('$1')} as "cancelledLegs", coalesce(json_agg(standing), '[]') as tickets from (
    select item.id as "itemId", traveller_id as "travellerId", added_by_member as "addedByMember",
      case item.leg_id when $2 then 'outbound' when $3 then 'return' end as direction
    from ticket join itinerary_item item on item.id = itinerary_item_id
    where ticket.booking_id = $1 and withdrawn_at is null) standing`;

export async function readTripRides(
  db: Database,
  { id, outboundLeg, returnLeg }: Booking,
): Promise<TripRides> {
  const [rides] = await db.query<TripRides>(RIDES, [
    id,
    outboundLeg?.id,
    returnLeg?.id,
  ]);
  return rides;
}

/** Those on a leg that changes, and those of anyone who goes. */
export function voidedBy(
  { changedLegs, travellers }: Pick<OpenChange, 'changedLegs' | 'travellers'>,
  tickets: TripTicket[],
): TripTicket[] {
  return tickets.filter(
    ({ direction, travellerId }) =>
      changedLegs.some((leg) => leg === direction) ||
      !travellers.some(({ id }) => id === travellerId),
  );
}
