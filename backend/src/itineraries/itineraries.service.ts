import { Injectable } from '@nestjs/common';
import {
  DELAY_STATUS_LIFETIME_MS,
  FORMATS,
  tripSpanOf,
  type AccommodationDto,
  type FieldProblems,
  type SaveItineraryDto,
  type StaffItineraryDto,
  type TripSpan,
} from '@travel-booking/contract';
import { isoInstant } from '../bookings/booking-sql';
import type { Booking } from '../bookings/booking.entity';
import { BookingLock } from '../bookings/booking-lock';
import { BookingRows } from '../bookings/booking-rows';
import { stockNeeds } from '../bookings/trip-plan';
import { accommodationFields } from '../catalog/catalog-sql';
import { Accommodation, Leg } from '../catalog/entities';
import { HoldsService } from '../catalog/holds/holds.service';
import type { Actor } from '../common/access';
import {
  ApiError,
  editConflict,
  invalidInput,
  notFound,
} from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { jsonObject } from '../database/json-sql';
import type { ContactDraft, ItemDraft } from './drafts';
import { followEdits, tiedToRuns } from './follow-edits';
import { PlanFollower } from './follow-plans';
import { ItineraryItem } from './itinerary-item.entity';
import { ItineraryRows } from './itinerary-rows';
import { contactsJson, itemsJson } from './itinerary-sql';
import { LocalContact } from './local-contact.entity';
import { planContacts } from './plan-contacts';
import { planItinerary, planKey } from './plan-itinerary';
import { readContact, readItem } from './read-edits';
import { TripAnnouncer, type TripNews } from './trip-announcer';

const FOR_STAFF = `select id, version, updated_by as "updatedBy", ${isoInstant('updated_at')} as "updatedAt",
    booking_id as "bookingId", ${itemsJson('$1', '$2')} as items, ${contactsJson('$1')} as contacts
  from itinerary where booking_id = $1`;

/** What a first itinerary needs from the catalog, beside the booking's own copy. */
interface Surroundings {
  lodging: AccommodationDto | null;
  country: string | null;
}

export interface FirstItinerary {
  bookingId: string;
  items: ItemDraft[];
  contacts: ContactDraft[];
  span: TripSpan;
}

/** The lock waits for an edit of the inn, which can't yet see this trip to update it. */
const SURROUNDINGS = `select
  (select ${jsonObject(accommodationFields('lodging'))} from accommodation lodging where id = $1 for key share) as lodging,
  (select country from destination where id = $2) as country`;

const LODGINGS = `select ${jsonObject(accommodationFields('lodging'))} as lodging
  from accommodation lodging where id = any ((select $1::uuid[])::uuid[])`;

/** `newDate` is given where the trip now starts on another day. */
function changedNews(newDate?: string): TripNews {
  const { en, ja } = FORMATS;
  return {
    kind: 'itinerary_changed',
    text: {
      en: (trip) => ({
        title: 'Your itinerary has changed',
        body: `We have updated ${trip}.${newDate ? ` It now starts on ${en.date(newDate)}.` : ''} Open the trip to see the latest plan.`,
      }),
      ja: (trip) => ({
        title: '旅程が変更されました',
        body: `${trip}の旅程を更新しました。${newDate ? `ご出発日は${ja.date(newDate)}になります。` : ''}アプリで最新の内容をご確認ください。`,
      }),
    },
  };
}

@Injectable()
export class ItinerariesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly rows: ItineraryRows,
    private readonly lock: BookingLock,
    private readonly bookings: BookingRows,
    private readonly holds: HoldsService,
    private readonly announcer: TripAnnouncer,
  ) {}

  /** Call in the transaction that confirms the booking, and give the result to `writeFirst`. */
  async planFirst(booking: Booking): Promise<FirstItinerary> {
    const { id: bookingId, product } = booking;
    const [{ lodging, country }] = await this.db.query<Surroundings>(
      SURROUNDINGS,
      [product.accommodationId, product.destinationId],
    );
    const items = planItinerary(booking, lodging);
    const contacts =
      product.market === 'overseas' ? planContacts(country ?? '', lodging) : [];
    return {
      bookingId,
      items,
      contacts,
      span: tripSpanOf(items, booking.timeZone),
    };
  }

  async writeFirst({
    bookingId,
    items,
    contacts,
  }: FirstItinerary): Promise<void> {
    await this.rows.create(bookingId, this.clock.now());
    await this.rows.writeItems([{ bookingId, existing: [], drafts: items }]);
    await this.rows.writeContacts(bookingId, [], contacts);
  }

  /** Rewrites only the items that a change affects, and gives the trip's span. The caller holds the lock and tells the member. */
  async followChange(before: Booking, after: Booking): Promise<TripSpan> {
    if (planKey(before, null) === planKey(after, null))
      return { startsAt: before.startsAt, endsAt: before.endsAt };
    return (await this.followChanges([{ before, after }])).get(before.id)!;
  }

  /** The same for many bookings, in as many statements. Gives the spans by booking. */
  async followChanges(
    changes: { before: Booking; after: Booking }[],
  ): Promise<Map<string, TripSpan>> {
    const lodgings = await this.db.query<{ lodging: AccommodationDto }>(
      LODGINGS,
      [changes.map(({ before }) => before.product.accommodationId)],
    );
    const stored = await this.rows.readItems(
      changes.map(({ before }) => before.id),
    );
    const follower = new PlanFollower();
    const rewrites = changes.map(({ before, after }) => {
      const { id: bookingId, product, timeZone } = before;
      const lodging =
        lodgings.find((row) => row.lodging.id === product.accommodationId)
          ?.lodging ?? null;
      const existing = stored.get(bookingId)!;
      const drafts = follower.follow(
        existing,
        [before, lodging],
        [after, lodging],
      );
      return { bookingId, existing, drafts, timeZone };
    });
    const changedIds = await this.rows.writeItems(rewrites);
    await this.rows.stamp(changedIds, { email: '' }, this.clock.now());
    return new Map(
      rewrites.map(({ bookingId, drafts, timeZone }) => [
        bookingId,
        tripSpanOf(drafts, timeZone),
      ]),
    );
  }

  async read(bookingId: string): Promise<StaffItineraryDto> {
    const found = await this.db.queryOne<
      Omit<StaffItineraryDto, 'outsideBlocks'>
    >(FOR_STAFF, [bookingId, this.clock.after(-DELAY_STATUS_LIFETIME_MS)]);
    if (!found) throw notFound('itinerary');
    const booking = (await this.bookings.find(bookingId))!;
    if (booking.status === 'cancelled')
      return { ...found, outsideBlocks: false };
    const { claims } = await this.holds.excessOver(
      booking.holdId,
      stockNeeds(booking, booking),
    );
    return { ...found, outsideBlocks: claims.length > 0 };
  }

  /** However many edits a save holds, the member gets one notice; with none, no notice. */
  save(bookingId: string, edit: SaveItineraryDto, actor: Actor): Promise<void> {
    return this.db.transaction(async () => {
      const locked = await this.lock.lockPaid(bookingId);
      const { booking } = locked;
      const { version, items, contacts } = await this.rows.read(bookingId);
      if (edit.version !== version) throw editConflict();
      const typed = {
        stored: items,
        drafts: await this.checkedItems(booking, items, edit),
      };
      await this.refuseToStrandTickets(items, typed.drafts);
      const arrangement = followEdits({
        ...typed,
        booking,
        serviceNumbers: await this.serviceNumbersOf(items),
      });
      const drafts = tiedToRuns(typed, arrangement);

      const rewritten = await this.rows.writeItems([
        { bookingId, existing: items, drafts },
      ]);
      const hasNewContacts = await this.rows.writeContacts(
        bookingId,
        contacts,
        edit.contacts.map(readContact),
      );
      if (rewritten.length > 0 || hasNewContacts) {
        await this.rows.stamp([bookingId], actor, this.clock.now());
        await locked.setSpan(tripSpanOf(drafts, booking.timeZone));
        const { departureDate } = arrangement;
        await this.announcer.announce(
          booking,
          changedNews(
            departureDate === booking.departureDate ? undefined : departureDate,
          ),
        );
        await locked.rearrange(arrangement);
      }
    });
  }

  /** Agents' free text may name people. Tickets go with their items. */
  async eraseFor(bookingIds: string[]): Promise<void> {
    await this.db.em.nativeDelete(ItineraryItem, { bookingId: bookingIds });
    await this.db.em.nativeDelete(LocalContact, { bookingId: bookingIds });
  }

  private async serviceNumbersOf(
    items: ItineraryItem[],
  ): Promise<Map<string, string>> {
    const legs = await this.db.em.find(
      Leg,
      items.flatMap(({ legId }) => legId ?? []),
      { fields: ['serviceNumber'] },
    );
    return new Map(legs.map(({ id, serviceNumber }) => [id, serviceNumber]));
  }

  private async checkedItems(
    booking: Booking,
    existing: ItineraryItem[],
    edit: SaveItineraryDto,
  ): Promise<ItemDraft[]> {
    const lodgings = await this.db.em.find(
      Accommodation,
      edit.items.flatMap(({ accommodationId }) => accommodationId ?? []),
      { fields: ['id'] },
    );
    const unclaimedIds = new Set<string>(existing.map(({ id }) => id));
    const fields: FieldProblems = {};
    const drafts = edit.items.map((input, index) => {
      const { draft, problems } = readItem(
        input,
        booking,
        existing.find(({ id }) => id === input.id),
      );
      // An item that someone else removed meanwhile comes back as a new one.
      if (draft.id && !unclaimedIds.delete(draft.id)) delete draft.id;
      if (
        draft.accommodationId &&
        !lodgings.some(({ id }) => id === draft.accommodationId)
      ) {
        problems.accommodationId = 'choice';
      }
      for (const [field, problem] of Object.entries(problems))
        fields[`items.${index}.${field}`] = problem;
      return draft;
    });
    if (edit.contacts.length && booking.product.market !== 'overseas')
      fields.contacts = 'overseas_only';
    if (Object.keys(fields).length) throw invalidInput(fields);
    return drafts;
  }

  /** An item that is removed, or becomes another kind, must have no ticket. */
  private async refuseToStrandTickets(
    existing: ItineraryItem[],
    drafts: ItemDraft[],
  ): Promise<void> {
    const lost = existing.filter(
      ({ id, kind }) =>
        !drafts.some((draft) => draft.id === id && draft.kind === kind),
    );
    if (lost.length === 0) return;
    const stranded = await this.db.queryOne<{ title: string }>(
      `select title from itinerary_item item where id = any ($1)
       and exists (select from ticket where itinerary_item_id = item.id and withdrawn_at is null and not added_by_member)
       order by position`,
      [lost.map(({ id }) => id)],
    );
    if (stranded)
      throw new ApiError(
        409,
        'item_has_tickets',
        `Withdraw the tickets of "${stranded.title}" first.`,
      );
  }
}
