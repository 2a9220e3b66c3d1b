import { Injectable } from '@nestjs/common';
import type {
  IssueTicketsDto,
  StaffTicketDto,
  StaffTicketListDto,
} from '@travel-booking/contract';
import { Traveller } from '../bookings/traveller.entity';
import { TripStatusService } from '../bookings/trip-status.service';
import type { Actor } from '../common/access';
import { editConflict, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { ItineraryItem } from '../itineraries/itinerary-item.entity';
import { TripAnnouncer } from '../itineraries/trip-announcer';
import { Barcode } from './barcodes/barcode.entity';
import { BarcodesService } from './barcodes/barcodes.service';
import { parseBoardingPass } from './barcodes/boarding-pass';
import { checkTickets } from './check-tickets';
import { ISSUED, REISSUED, WITHDRAWN } from './ticket-news';
import { ticketsJson } from './ticket-sql';
import { Ticket } from './ticket.entity';

type StaffTicketRow = Omit<StaffTicketDto, 'boardingPass'> & {
  payloadHex: string | null;
};

export interface VoidedPlaces {
  travellerIds?: string[];
  itemIds?: string[];
}

const STAFF_TICKETS = `select ${ticketsJson('booking', {
  updatedBy: 'ticket.updated_by',
  payloadHex: `encode(barcode.payload, 'hex')`,
})} as tickets from booking where id = $1`;

@Injectable()
export class TicketsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly tripStatus: TripStatusService,
    private readonly barcodes: BarcodesService,
    private readonly announcer: TripAnnouncer,
  ) {}

  async list(bookingId: string): Promise<StaffTicketListDto> {
    const row = await this.db.queryOne<{ tickets: StaffTicketRow[] }>(
      STAFF_TICKETS,
      [bookingId],
    );
    if (!row) throw notFound('booking');
    const items = row.tickets.map(({ payloadHex, ...ticket }) => ({
      ...ticket,
      boardingPass: payloadHex
        ? parseBoardingPass(Buffer.from(payloadHex, 'hex'))
        : null,
    }));
    return { items, nextCursor: null };
  }

  /** Issues and reissues all of the tickets or none, and answers with all that the booking then has. */
  issue(
    { bookingId, tickets: inputs }: IssueTicketsDto,
    actor: Actor,
  ): Promise<StaffTicketListDto> {
    return this.db.transaction(async (em) => {
      const booking = await this.tripStatus.lockPaid(bookingId);
      const checked = checkTickets(inputs, {
        items: await em.find(ItineraryItem, { bookingId }),
        travellers: await em.find(Traveller, { bookingId }),
        barcodes: await em.find(Barcode, {
          id: inputs.flatMap(({ barcodeId }) => barcodeId ?? []),
        }),
      });
      const earlier = await em.find(Ticket, { bookingId });
      const earlierBarcodeIds = earlier.flatMap(
        ({ barcodeId }) => barcodeId ?? [],
      );
      const issuedAt = this.clock.now();

      checked.forEach((facts, index) => {
        const row = earlier.find(
          ({ itineraryItemId, travellerId }) =>
            itineraryItemId === facts.itineraryItemId &&
            travellerId === facts.travellerId,
        );
        // A valid ticket is replaced only by an agent who has seen it as it stands.
        if (
          inputs[index].version !==
          (row?.withdrawnAt ? undefined : row?.version)
        )
          throw editConflict();
        const values = { ...facts, bookingId, issuedAt, withdrawnAt: null };
        (row ? em.assign(row, values) : em.create(Ticket, values)).stamp(
          actor,
          issuedAt,
        );
      });

      await this.barcodes.discard(earlierBarcodeIds);
      await this.announcer.announce(
        booking,
        inputs.some(({ version }) => version) ? REISSUED : ISSUED,
      );
      return this.list(bookingId);
    });
  }

  withdraw(id: string, version: number, actor: Actor): Promise<void> {
    return this.db.transaction(async (em) => {
      const ticket = await em.findOne(Ticket, { id, withdrawnAt: null });
      if (!ticket) throw notFound('ticket');
      const booking = await this.tripStatus.lockPaid(ticket.bookingId);
      const { barcodeId } = ticket;
      ticket.stamp(actor, this.clock.now(), version);
      em.assign(ticket, { withdrawnAt: ticket.updatedAt, barcodeId: null });
      if (barcodeId) await this.barcodes.discard([barcodeId]);
      await this.announcer.announce(booking, WITHDRAWN);
    });
  }

  async hasTicket(travellerId: string): Promise<boolean> {
    return (
      (await this.db.em.count(Ticket, { travellerId, withdrawnAt: null })) > 0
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
    const voided = await this.db.query<{ barcodeId: string | null }>(
      `delete from ticket
       where booking_id = $1 and withdrawn_at is null and (traveller_id = any($2) or itinerary_item_id = any($3))
       returning barcode_id as "barcodeId"`,
      [bookingId, travellerIds, itemIds],
    );
    await this.barcodes.discard(
      voided.flatMap(({ barcodeId }) => barcodeId ?? []),
    );
    return voided.length;
  }

  /** Deletes the tickets and their barcodes, which hold names. Call before the travellers or items go. */
  async eraseFor(bookingIds: string[]): Promise<void> {
    const erased = await this.db.query<{ barcodeId: string | null }>(
      'delete from ticket where booking_id = any($1) returning barcode_id as "barcodeId"',
      [bookingIds],
    );
    await this.barcodes.discard(
      erased.flatMap(({ barcodeId }) => barcodeId ?? []),
    );
  }
}
