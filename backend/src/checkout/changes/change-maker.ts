import { Injectable } from '@nestjs/common';
import type { CheckoutErrorCode } from '@travel-booking/contract';
import { isDeepStrictEqual } from 'node:util';
import type { Booking } from '../../bookings/booking.entity';
import type { LockedBooking } from '../../bookings/locked-booking';
import type { OpenChange } from '../../bookings/trip-plan';
import { Database } from '../../database/database';
import { ItinerariesService } from '../../itineraries/itineraries.service';
import { TripAnnouncer } from '../../itineraries/trip-announcer';
import { TicketsService } from '../../tickets/tickets.service';
import { StatementsService } from '../documents/statements.service';
import { readChosenOffer } from '../planning/chosen-offer';
import { chosenIds } from '../planning/trip-planning';
import { changeNews } from './change-news';
import { runsAsQuoted, whyNotByMember, type TripState } from './change-rules';
import { voidedBy } from './trip-tickets';

/** Makes a quoted change, under the lock in which its money is settled. */
@Injectable()
export class ChangeMaker {
  constructor(
    private readonly db: Database,
    private readonly itineraries: ItinerariesService,
    private readonly tickets: TicketsService,
    private readonly announcer: TripAnnouncer,
    private readonly statements: StatementsService,
  ) {}

  /** What has happened since the quote that stands in its way. */
  async whyNot(
    change: OpenChange,
    state: TripState,
  ): Promise<CheckoutErrorCode | null> {
    if (
      !isDeepStrictEqual(change.cancelledLegs, state.cancelledLegs) ||
      !(await this.stillRuns(state.booking, change))
    )
      return 'change_lapsed';
    return change.byAgent ? null : whyNotByMember(change, state);
  }

  async make(
    locked: LockedBooking,
    change: OpenChange,
    { booking: before, tickets, now }: TripState,
  ): Promise<void> {
    const { plan, changedLegs, travellers } = change;
    const voided = voidedBy(change, tickets);
    if (voided.length > 0)
      await this.tickets.voidFor(before.id, {
        itemIds: voided
          .filter(({ direction }) =>
            changedLegs.some((leg) => leg === direction),
          )
          .map(({ itemId }) => itemId),
        travellerIds: voided
          .map(({ travellerId }) => travellerId)
          .filter((id) => !travellers.some((person) => person.id === id)),
      });
    const span = await this.itineraries.followChange(before, {
      ...before,
      ...plan,
    });
    await this.announcer.announce(
      before,
      changeNews({
        ...change,
        totalYen: plan.totalYen,
        isRefundByHand: change.settledByAgent,
        voidedTickets: voided.length,
      }),
    );
    await this.statements.issue({ ...before, ...plan }, now);
    await locked.applyChange(change, span);
  }

  private async stillRuns(
    { departureId }: Booking,
    change: OpenChange,
  ): Promise<boolean> {
    if (change.changedLegs.length === 0) return true;
    const chosen = chosenIds(change.plan);
    return runsAsQuoted(
      change,
      await readChosenOffer(this.db, departureId, chosen),
    );
  }
}
