import { Injectable } from '@nestjs/common';
import {
  LEG_DIRECTIONS,
  partySize,
  splitParty,
  type RoomParty,
  type UpdateBookingDto,
} from '@travel-booking/contract';
import { isDeepStrictEqual } from 'node:util';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import type { LockedBooking } from '../../bookings/locked-booking';
import { stockNeeds } from '../../bookings/trip-plan';
import { HoldsService } from '../../catalog/holds/holds.service';
import { invalidInput } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { readChosenOffer } from '../planning/chosen-offer';
import { takeMore } from '../planning/shortages';
import { chosenIds, keepsLeg, replanTrip } from '../planning/trip-planning';
import { requireRoomsAsAsked, travellerRows } from './traveller-rows';

function partyAsked(booking: Booking, changes: UpdateBookingDto): RoomParty {
  const party = {
    adults: changes.adults ?? booking.adults,
    children: changes.children ?? booking.children,
    infants: changes.infants ?? booking.infants,
  };
  if (partySize(party) !== partySize(booking))
    throw invalidInput({ adults: 'party_size' });
  return party;
}

/** Applies names, contact, rooms and options to a held booking. A refusal rolls all of them back. */
@Injectable()
export class BookingEditor {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly rows: BookingRows,
    private readonly holds: HoldsService,
  ) {}

  async apply(locked: LockedBooking, changes: UpdateBookingDto): Promise<void> {
    const { travellers, contact, options } = changes;
    const isReplanned = await this.replan(locked, changes);
    await locked.enterDetails({ ...options, contact });
    const people =
      travellers ??
      (isReplanned ? await this.rows.travellersOf(locked.booking.id) : []);
    if (people.length === 0) return;
    const rows = travellerRows(people, locked.booking, this.clock.now());
    if (travellers) requireRoomsAsAsked(travellers, rows);
    await locked.setTravellers(rows);
  }

  /** False when the party, rooms and runs come out as they were. */
  private async replan(
    locked: LockedBooking,
    changes: UpdateBookingDto,
  ): Promise<boolean> {
    const { booking } = locked;
    const { options = {}, rooms } = changes;
    const party = partyAsked(booking, changes);
    const chosen = chosenIds(booking, options);
    const keepsParty =
      party.adults === booking.adults && party.infants === booking.infants;
    const asksForNothing =
      keepsParty &&
      !rooms &&
      !options.roomCount &&
      chosen.roomPlanId === booking.roomPlan?.id &&
      LEG_DIRECTIONS.every((way) => keepsLeg(booking, way, options));
    if (asksForNothing) return false;

    const offer = await readChosenOffer(this.db, booking.departureId, chosen);
    const plan = replanTrip(booking, offer, {
      party,
      options,
      rooms,
      roomsAsTheyAre: keepsParty
        ? booking.rooms
        : splitParty(party, booking.rooms.length),
      infantTerms: booking.product,
    });
    if (isDeepStrictEqual({ ...booking, ...plan }, booking)) return false;
    const needs = stockNeeds(booking, plan);
    const excess = await this.holds.excessOver(booking.holdId, needs);
    await takeMore(offer, plan, excess, () => locked.replan(plan));
    return true;
  }
}
