import { Injectable } from '@nestjs/common';
import {
  birthDateProblem,
  FORMATS,
  isErasedAddress,
  isSamePerson,
  type ContactDto,
  type CorrectBookingDto,
  type FieldProblems,
  type TravellerCorrectionDto,
  type TravellerNameDto,
  type WaiveFeeDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { feesOf } from '../../bookings/booking-dto';
import { BookingLock } from '../../bookings/booking-lock';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import type { LockedBooking } from '../../bookings/locked-booking';
import { isByHand, RefundBook } from '../../bookings/refund-book';
import type { Traveller } from '../../bookings/traveller.entity';
import type { Actor } from '../../common/access';
import { invalidInput, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { TripAnnouncer } from '../../itineraries/trip-announcer';
import { NoticesService } from '../../notices/notices.service';
import { RealtimeService } from '../../realtime/realtime.service';
import { TicketsService } from '../../tickets/tickets.service';
import { memberErased, UsersService } from '../../users/users.service';
import { requireLiveTrip } from '../booking-states';
import { checkoutError, refuseProblems } from '../checkout-error';
import { nameColumns } from '../details/traveller-rows';
import { BookingNotices } from '../notices/booking-notices';
import { historyLines, type Line } from './change-lines';
import { changeNews } from './change-news';

/** A history is read whole with its booking. */
const MAX_HISTORY_BY_MEMBER = 200;

function corrected(
  person: Traveller,
  { nameLatin, familyName, birthDate }: Partial<TravellerCorrectionDto> = {},
): Traveller {
  const name = {
    nameLatin: nameLatin ?? person.nameLatin,
    familyName: familyName ?? (nameLatin ? undefined : person.familyName),
  };
  return {
    ...person,
    ...nameColumns(name),
    birthDate: birthDate ?? person.birthDate,
  };
}

function travellerLines(before: Traveller, after: Traveller): Line[] {
  const born =
    ({ birthDate }: Traveller, name: string = ''): Line['after'] =>
    (locale) =>
      `${name} ${FORMATS[locale].birthDate(birthDate)}`.trim();
  const name: Line = {
    label: 'name',
    before: () => before.nameLatin,
    after: () => after.nameLatin,
  };
  if (before.birthDate === after.birthDate) return [name];
  return [
    name,
    {
      label: 'birthDate',
      before: born(before),
      after: born(after, after.nameLatin),
    },
  ];
}

function contactLine(
  { contactEmail, contactPhone }: Booking,
  contact: ContactDto,
): Line {
  return {
    label: 'contact',
    before: () => [contactEmail, contactPhone].filter(Boolean).join(', '),
    after: () => `${contact.email}, ${contact.phone}`,
  };
}

/** Mends what was entered wrongly on a paid booking, and returns fees. None of it moves stock. */
@Injectable()
export class CorrectionsService {
  constructor(
    private readonly clock: Clock,
    private readonly lock: BookingLock,
    private readonly rows: BookingRows,
    private readonly refunds: RefundBook,
    private readonly users: UsersService,
    private readonly tickets: TicketsService,
    private readonly notices: BookingNotices,
    private readonly sentNotices: NoticesService,
    private readonly announcer: TripAnnouncer,
    private readonly realtime: RealtimeService,
  ) {}

  /** A member may until a ticket is issued. An agent always may, since they reissue the ticket. */
  correctName(
    actor: Actor,
    id: string,
    travellerId: string,
    name: TravellerNameDto,
  ): Promise<Booking> {
    return this.lock.asOwnerOrAgent(actor, id, async (locked) => {
      requireLiveTrip(locked.booking, this.clock.now());
      const travellers = await this.rows.travellersOf(id);
      if (!travellers.some((one) => one.id === travellerId))
        throw notFound('traveller');
      if (actor.role !== 'agent') {
        if (await this.tickets.hasTicket(travellerId))
          throw checkoutError('ticket_issued');
        if (locked.booking.history.length >= MAX_HISTORY_BY_MEMBER)
          throw checkoutError('too_many_changes');
      }
      const lines = await this.correctTravellers(
        locked,
        travellers,
        [{ ...name, id: travellerId }],
        () => '',
      );
      await this.record(locked, actor, lines);
      return locked.booking;
    });
  }

  /** One that is repeated finds nothing left to correct, and so is not stale. */
  correct(
    agent: Actor,
    id: string,
    request: CorrectBookingDto,
  ): Promise<Booking> {
    return this.lock.asOwnerOrAgent(agent, id, async (locked) => {
      const before = locked.booking;
      if (!before.confirmedAt) throw checkoutError('not_confirmed');
      const member = await this.users.get(before.userId);
      if (isErasedAddress(member.email)) throw memberErased();
      const lines = await this.correctTravellers(
        locked,
        await this.rows.travellersOf(id),
        request.travellers ?? [],
        (index) => `travellers.${index}.`,
      );
      const { email = member.email } = request;
      const isMoved = email !== member.email;
      // The mistyped address is usually the contact too.
      const contact =
        request.contact ??
        (isMoved && before.contactEmail === member.email
          ? { email, phone: before.contactPhone! }
          : undefined);
      if (contact) lines.push(contactLine(before, contact));
      await locked.enterDetails({ contact });
      if (isMoved) {
        lines.push({ label: 'member', after: () => email });
        await this.move(locked, email);
      }
      const isCorrected = await this.record(locked, agent, lines);
      if (isCorrected && isStale(before, request))
        throw checkoutError('booking_changed');
      return locked.booking;
    });
  }

  waiveFee(
    agent: Actor,
    id: string,
    { amountYen, feesYen }: WaiveFeeDto,
  ): Promise<void> {
    return this.lock.asOwnerOrAgent(agent, id, async (locked) => {
      if (feesYen !== feesOf(locked.booking))
        throw checkoutError('fee_changed');
      if (amountYen > feesYen)
        throw invalidInput({ amountYen: `too_large:${feesYen}` });
      const shares = await this.refunds.sharesOf(id, amountYen);
      const waiver = {
        dueYen: -amountYen,
        lines: historyLines([
          {
            label: 'waived',
            after: (locale) => FORMATS[locale].yen(amountYen),
          },
        ]),
      };
      await locked.waiveFees(amountYen);
      await locked.record({
        ...waiver,
        id: randomUUID(),
        kind: 'waiver',
        byAgent: true,
        feeYen: -amountYen,
      });
      await locked.stamp(agent);
      await this.announcer.announce(
        locked.booking,
        changeNews({ ...waiver, isRefundByHand: isByHand(shares) }),
      );
    });
  }

  /** `pathOf` gives the start of a correction's field paths. */
  private async correctTravellers(
    locked: LockedBooking,
    travellers: Traveller[],
    corrections: TravellerCorrectionDto[],
    pathOf: (index: number) => string,
  ): Promise<Line[]> {
    const { departureDate, product } = locked.booking;
    const ageTerms = { departureDate, infantAgeLimit: product.infantAgeLimit };
    const after = travellers.map((person) =>
      corrected(
        person,
        corrections.find(({ id }) => id === person.id),
      ),
    );
    const problems: FieldProblems = {};
    corrections.forEach(({ id, birthDate }, index) => {
      const path = pathOf(index);
      const person = after.find((one) => one.id === id);
      if (!person) return void (problems[`${path}id`] = 'choice');
      const age =
        birthDate &&
        birthDateProblem(birthDate, person.kind, ageTerms, this.clock.now());
      if (age) problems[`${path}birthDate`] = age;
      if (
        after.some((other) => other !== person && isSamePerson(other, person))
      )
        problems[`${path}nameLatin`] = 'same_person';
    });
    refuseProblems(problems);
    if (isDeepStrictEqual(after, travellers)) return [];
    await locked.setTravellers(after);
    await locked.dropChange();
    return travellers.flatMap((person, index) =>
      travellerLines(person, after[index]),
    );
  }

  /** An app booking is its maker's, who has proved their address. */
  private async move(locked: LockedBooking, email: string): Promise<void> {
    const { id: bookingId, channel, userId, status } = locked.booking;
    if (channel === 'app') throw invalidInput({ email: 'fixed' });
    await locked.handTo((await this.users.findOrCreateByEmail(email)).id);
    await this.sentNotices.takeBack(userId, bookingId);
    await this.realtime.toUser(userId, 'itinerary.changed', { bookingId });
    if (status !== 'cancelled') await this.notices.confirmed(locked.booking);
  }

  /** False when the lines say that nothing changed. The member is told of what an agent did. */
  private async record(
    locked: LockedBooking,
    actor: Actor,
    changes: Line[],
  ): Promise<boolean> {
    const lines = historyLines(changes);
    if (lines.en.length === 0) return false;
    const byAgent = actor.role === 'agent';
    await locked.record({
      id: randomUUID(),
      kind: 'correction',
      byAgent,
      feeYen: 0,
      dueYen: 0,
      lines,
    });
    await locked.stamp(actor);
    if (byAgent)
      await this.announcer.announce(locked.booking, changeNews({ lines }));
    return true;
  }
}

function isStale({ updatedAt }: Booking, request: CorrectBookingDto): boolean {
  if (request.updatedAt === undefined) return false;
  const seenMs = request.updatedAt && Date.parse(request.updatedAt);
  return seenMs !== (updatedAt?.getTime() ?? null);
}
