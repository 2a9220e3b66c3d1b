import { Injectable } from '@nestjs/common';
import type {
  IssueTicketsDto,
  StaffTicketListDto,
} from '@travel-booking/contract';
import { Traveller } from '../bookings/traveller.entity';
import { BookingLock } from '../bookings/booking-lock';
import type { Actor } from '../common/access';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { ItineraryItem } from '../itineraries/itinerary-item.entity';
import { TripAnnouncer } from '../itineraries/trip-announcer';
import { Barcode } from './barcodes/barcode.entity';
import { BarcodesService } from './barcodes/barcodes.service';
import { checkTickets } from './check-tickets';
import { findOtherHolders } from './other-holders';
import { readStandingTickets, toStaffTicket } from './standing-tickets';
import { ISSUED, REISSUED, withdrawnNews, withheldNews } from './ticket-news';
import { TicketRows } from './ticket-rows';
import { Ticket } from './ticket.entity';

export interface VoidedPlaces {
  travellerIds?: string[];
  itemIds?: string[];
}

@Injectable()
export class TicketsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly lock: BookingLock,
    private readonly barcodes: BarcodesService,
    private readonly rows: TicketRows,
    private readonly announcer: TripAnnouncer,
  ) {}

  async list(bookingId: string): Promise<StaffTicketListDto> {
    const [tickets] = await readStandingTickets(this.db, [bookingId]);
    if (!tickets) throw notFound('booking');
    return { items: tickets.map(toStaffTicket), nextCursor: null };
  }

  /** Issues and reissues all of the tickets or none, and answers with all that the booking then has. */
  issue(
    { bookingId, tickets: inputs }: IssueTicketsDto,
    actor: Actor,
  ): Promise<StaffTicketListDto> {
    return this.db.transaction(async (em) => {
      const { booking } = await this.lock.lockPaid(bookingId);
      const [standing] = await readStandingTickets(this.db, [bookingId]);
      const choices = {
        standing,
        items: await em.find(ItineraryItem, { bookingId }),
        travellers: await em.find(Traveller, { bookingId }),
        barcodes: await em.find(Barcode, {
          id: inputs.flatMap(({ barcodeId }) => barcodeId ?? []),
        }),
      };
      const checked = await checkTickets(inputs, choices, (tickets) =>
        findOtherHolders(this.db, tickets),
      );
      const ids = await this.rows.write(
        { bookingId, addedByMember: false },
        checked,
        actor,
      );
      const issued = await this.list(bookingId);
      const withheld = issued.items.filter(
        ({ id, barcodeWithheld }) =>
          ids.includes(id) && barcodeWithheld.length > 0,
      );
      const news = inputs.some(({ version }) => version) ? REISSUED : ISSUED;
      await this.announcer.announce(
        booking,
        withheld.length > 0
          ? withheldNews(withheld.map(({ travellerName }) => travellerName))
          : news,
      );
      return issued;
    });
  }

  withdraw(id: string, version: number, actor: Actor): Promise<void> {
    return this.db.transaction(async (em) => {
      const ticket = await em.findOne(Ticket, {
        id,
        addedByMember: false,
        withdrawnAt: null,
      });
      if (!ticket) throw notFound('ticket');
      const { booking } = await this.lock.lockPaid(ticket.bookingId);
      const { barcodeId } = ticket;
      ticket.stamp(actor, this.clock.now(), version);
      em.assign(ticket, { withdrawnAt: ticket.updatedAt, barcodeId: null });
      if (barcodeId) await this.barcodes.discard([barcodeId]);
      const traveller = await em.findOneOrFail(Traveller, ticket.travellerId);
      const item = await em.findOneOrFail(
        ItineraryItem,
        ticket.itineraryItemId,
      );
      await this.announcer.announce(
        booking,
        withdrawnNews(traveller.ticketName, item),
      );
    });
  }

  async hasTicket(travellerId: string): Promise<boolean> {
    return (
      (await this.db.em.count(Ticket, {
        travellerId,
        addedByMember: false,
        withdrawnAt: null,
      })) > 0
    );
  }

  /**
   * Voids the tickets of these travellers, and everyone's on these items; the rest stay.
   * Call under the booking's lock, before the travellers or items go. The caller tells the member.
   */
  async voidFor(
    bookingId: string,
    { travellerIds = [], itemIds = [] }: VoidedPlaces,
  ): Promise<number> {
    return this.rows.remove({
      bookingId,
      withdrawnAt: null,
      $or: [
        { travellerId: { $in: travellerIds } },
        { itineraryItemId: { $in: itemIds } },
      ],
    });
  }

  /** Deletes the tickets and their barcodes, which hold names. Call before the travellers or items go. */
  async eraseFor(bookingIds: string[]): Promise<void> {
    await this.rows.remove({ bookingId: { $in: bookingIds } });
  }
}
