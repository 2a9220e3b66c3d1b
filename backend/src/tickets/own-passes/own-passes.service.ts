import { Injectable } from '@nestjs/common';
import {
  HOUR_MS,
  type AddedPassesDto,
  type OwnPassPlaceDto,
  type TicketDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { Traveller } from '../../bookings/traveller.entity';
import { BookingLock } from '../../bookings/booking-lock';
import type { Actor } from '../../common/access';
import { ApiError, invalidInput } from '../../common/api-error';
import { Database } from '../../database/database';
import { RateLimits, type RateLimit } from '../../database/rate-limits';
import { ItineraryItem } from '../../itineraries/itinerary-item.entity';
import { RealtimeService } from '../../realtime/realtime.service';
import { BarcodeEngine } from '../barcodes/barcode-engine';
import { BarcodesService } from '../barcodes/barcodes.service';
import { fillTicket, isSamePlace, type FilledTicket } from '../fill-ticket';
import { TicketRows } from '../ticket-rows';
import { ticketsJson } from '../ticket-sql';
import { Ticket } from '../ticket.entity';
import { placeOwnPasses, type PlacedCode } from './place-own-passes';

/** A party of nine with a screenshot each, and some second tries. */
const FILES: RateLimit = { name: 'own-passes', max: 20, windowMs: HOUR_MS };

const TICKETS = `select ${ticketsJson('booking')} as tickets from booking where id = $1`;

/** Kiosks ask for the numbers when a scan fails, so the agency's fill in for those that a pass lacks. */
function ownTicket(
  { barcode, item, travellerId }: PlacedCode,
  issued: Ticket[],
): FilledTicket {
  const place = { itineraryItemId: item.id, travellerId };
  const filled = fillTicket(place, item, barcode);
  const agency = issued.find((ticket) => isSamePlace(ticket, place));
  filled.facts.ticketNumber ??= agency?.ticketNumber ?? null;
  filled.facts.reservationNumber ??= agency?.reservationNumber ?? null;
  return filled;
}

/** Boarding passes that members got from online check-in. They stand beside the agency's tickets and never change them. */
@Injectable()
export class OwnPassesService {
  constructor(
    private readonly db: Database,
    private readonly access: BookingAccess,
    private readonly lock: BookingLock,
    private readonly limits: RateLimits,
    private readonly engine: BarcodeEngine,
    private readonly barcodes: BarcodesService,
    private readonly rows: TicketRows,
    private readonly realtime: RealtimeService,
  ) {}

  async add(
    bookingId: string,
    file: Buffer | undefined,
    choice: OwnPassPlaceDto,
    member: Actor,
  ): Promise<AddedPassesDto> {
    await this.access.owned(member, bookingId);
    if (!file?.length) throw invalidInput({ file: 'required' });
    // Before the costly reading, and again under the lock.
    await this.flightsOf(bookingId);
    await this.limits.consume(FILES, member.id);
    const found = await this.engine.run(
      { kind: 'file', bytes: file },
      'member',
    );

    return this.db.transaction(async (em) => {
      await this.lock.lockPaid(bookingId);
      const trip = {
        flights: await this.flightsOf(bookingId),
        travellers: await em.find(Traveller, { bookingId }),
      };
      const { placed, unused } = placeOwnPasses(
        await this.barcodes.keep(found),
        trip,
        choice,
      );
      const issued = await em.find(Ticket, {
        bookingId,
        addedByMember: false,
        withdrawnAt: null,
      });
      const ids = await this.rows.write(
        { bookingId, addedByMember: true },
        placed.map((code) => ownTicket(code, issued)),
        member,
      );
      await this.realtime.toUser(member.id, 'itinerary.changed', { bookingId });
      const [{ tickets }] = await this.db.query<{ tickets: TicketDto[] }>(
        TICKETS,
        [bookingId],
      );
      return { items: tickets.filter(({ id }) => ids.includes(id)), unused };
    });
  }

  /** Removing a pass that is already gone succeeds, so that a retry does. */
  async remove(
    bookingId: string,
    ticketId: string,
    member: Actor,
  ): Promise<void> {
    await this.access.owned(member, bookingId);
    await this.db.transaction(async (em) => {
      await this.lock.lockPaid(bookingId);
      if (
        await em.count(Ticket, {
          id: ticketId,
          bookingId,
          addedByMember: false,
        })
      )
        throw new ApiError(
          409,
          'issued_by_agency',
          'Only the agency can withdraw a ticket that it issued.',
        );
      await this.rows.remove({ id: ticketId, bookingId });
      await this.realtime.toUser(member.id, 'itinerary.changed', { bookingId });
    });
  }

  private async flightsOf(bookingId: string): Promise<ItineraryItem[]> {
    const flights = await this.db.em.find(
      ItineraryItem,
      { bookingId, kind: 'flight' },
      { orderBy: { position: 'asc' } },
    );
    if (flights.length === 0)
      throw new ApiError(
        409,
        'no_flight',
        'This trip has no confirmed flight.',
      );
    return flights;
  }
}
