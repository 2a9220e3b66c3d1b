import { Injectable } from '@nestjs/common';
import {
  CHOICE_FIELDS,
  partySize,
  partyTotal,
  unitPrices,
  type OptionsInputDto,
  type TravellerInputDto,
  type UpdateBookingDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Booking } from '../../bookings/booking.entity';
import { Traveller } from '../../bookings/traveller.entity';
import { DeparturesService } from '../../catalog/departures/departures.service';
import { HoldsService } from '../../catalog/holds/holds.service';
import { invalidInput } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import type { Sale } from '../booking-lock';
import { checkoutError } from '../checkout-error';
import { OpenCheckouts } from '../payments/open-checkouts';
import { chosenId, findChoice, legsOverlap } from './choices';
import { checkTravellers, nameColumns } from './traveller-checks';

const SAVE_TRAVELLERS = `insert into traveller (id, booking_id, position, name_latin, family_name, ticket_name, birth_date)
  select id, $1, position, "nameLatin", "familyName", "ticketName", "birthDate"
  from json_to_recordset($2) as entered (id uuid, position int, "nameLatin" text, "familyName" text, "ticketName" text, "birthDate" date)
  on conflict (booking_id, position) do update set name_latin = excluded.name_latin,
    family_name = excluded.family_name, ticket_name = excluded.ticket_name, birth_date = excluded.birth_date`;

/** Applies names, contact and options to a held booking. A refusal rolls all of them back. */
@Injectable()
export class BookingEditor {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly departures: DeparturesService,
    private readonly holds: HoldsService,
    private readonly checkouts: OpenCheckouts,
  ) {}

  async apply(sale: Sale, changes: UpdateBookingDto): Promise<void> {
    const { booking } = sale;
    const { travellers, contact, options = {} } = changes;
    const isRechosen = await this.choose(sale, options);
    const isResplit = splitParty(booking, changes);
    if (contact)
      Object.assign(booking, {
        contactEmail: contact.email,
        contactPhone: contact.phone,
      });
    if (options.seatPreference) booking.seatPreference = options.seatPreference;
    if (options.request !== undefined) booking.request = options.request ?? '';
    if (travellers) await this.saveTravellers(booking, travellers);
    else if (isResplit) await this.recheckTravellers(booking);
    if (isRechosen || isResplit)
      await this.checkouts.close([booking.id], 'voided');
  }

  /** A choice that stays keeps its held price; a new one is priced as the catalog has it now. */
  private async choose(
    { booking, hold }: Sale,
    options: OptionsInputDto,
  ): Promise<boolean> {
    const changed = CHOICE_FIELDS.flatMap((field) => {
      const id = options[field];
      return id && id !== chosenId(booking, field) ? [{ field, id }] : [];
    });
    if (changed.length === 0) return false;
    const offer = await this.departures.offer(booking.departureId);
    const choices = changed.map(({ field, id }) => {
      const choice = findChoice(offer, booking, field, id);
      if (!choice) throw invalidInput({ [`options.${field}`]: 'choice' });
      return choice;
    });
    const dropped = hold.claims.filter((claim) =>
      changed.some(({ field }) => chosenId(booking, field) === claim.id),
    );
    const soldOutId = await this.holds.swapClaims(
      hold,
      dropped,
      choices.flatMap(({ claims }) => claims),
    );
    const soldOut = changed.find(({ id }) => id === soldOutId);
    if (soldOut)
      throw checkoutError('choice_sold_out', {
        [`options.${soldOut.field}`]: 'sold_out',
      });
    Object.assign(booking, ...choices.map(({ copy }) => copy));
    if (
      changed.some(({ field }) => field !== 'roomPlanId') &&
      legsOverlap(booking)
    )
      throw checkoutError('legs_overlap');
    reprice(booking);
    return true;
  }

  private async saveTravellers(
    booking: Booking,
    travellers: TravellerInputDto[],
  ): Promise<void> {
    checkTravellers(travellers, booking, this.clock.now());
    const rows = travellers.map((traveller, position) => ({
      id: randomUUID(),
      position,
      birthDate: traveller.birthDate,
      ...nameColumns(traveller),
    }));
    await this.db.query(SAVE_TRAVELLERS, [booking.id, JSON.stringify(rows)]);
  }

  private async recheckTravellers(booking: Booking): Promise<void> {
    const saved = await this.db.em.find(
      Traveller,
      { bookingId: booking.id },
      { orderBy: { position: 'asc' } },
    );
    if (saved.length > 0) checkTravellers(saved, booking, this.clock.now());
  }
}

function splitParty(
  booking: Booking,
  { adults = booking.adults, children = booking.children }: UpdateBookingDto,
): boolean {
  if (adults + children !== partySize(booking))
    throw invalidInput({ adults: 'party_size' });
  if (adults === booking.adults) return false;
  Object.assign(booking, { adults, children });
  reprice(booking);
  return true;
}

function reprice(booking: Booking): void {
  const base = {
    pricePerAdult: booking.basePricePerAdult,
    pricePerChild: booking.basePricePerChild,
  };
  const prices = unitPrices(
    base,
    [booking.outboundLeg, booking.returnLeg, booking.roomPlan].filter(
      (choice) => choice !== null,
    ),
  );
  Object.assign(booking, prices, { totalYen: partyTotal(prices, booking) });
}
