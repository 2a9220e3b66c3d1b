import { Injectable } from '@nestjs/common';
import {
  DELAY_STATUS_LIFETIME_MS,
  tripSpanOf,
  type FieldProblems,
  type SaveItineraryDto,
  type StaffItineraryDto,
} from '@travel-booking/contract';
import { isDeepStrictEqual } from 'node:util';
import type { Booking } from '../bookings/booking.entity';
import { TripStatusService } from '../bookings/trip-status.service';
import { Accommodation, Destination } from '../catalog/entities';
import type { Actor } from '../common/access';
import {
  ApiError,
  editConflict,
  invalidInput,
  notFound,
} from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { inTripOrder, type ContactDraft, type ItemDraft } from './drafts';
import { ItineraryItem } from './itinerary-item.entity';
import { contactsJson, itemsJson } from './itinerary-sql';
import { Itinerary } from './itinerary.entity';
import { LocalContact } from './local-contact.entity';
import { planContacts } from './plan-contacts';
import { planItinerary } from './plan-itinerary';
import { readContact, readItem } from './read-edits';
import { TripAnnouncer, type TripNews } from './trip-announcer';

const CONTENT = `select ${itemsJson('$1', '$2')} as items, ${contactsJson('$1')} as contacts`;

const CHANGED: TripNews = {
  kind: 'itinerary_changed',
  text: {
    en: (trip) => ({
      title: 'Your itinerary has changed',
      body: `We have updated ${trip}. Open the trip to see the latest plan.`,
    }),
    ja: (trip) => ({
      title: '旅程が変更されました',
      body: `${trip}の旅程を更新しました。アプリで最新の内容をご確認ください。`,
    }),
  },
};

function holds(row: object, values: object): boolean {
  return Object.entries(values).every(([key, value]) =>
    isDeepStrictEqual(Reflect.get(row, key), value),
  );
}

@Injectable()
export class ItinerariesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly tripStatus: TripStatusService,
    private readonly announcer: TripAnnouncer,
  ) {}

  /** Writes a booking's first itinerary, in the transaction that loaded and confirms it. */
  writeFromBooking(booking: Booking): Promise<void> {
    return this.db.transaction(async (em) => {
      const { accommodationId, destinationId, market } = booking.product;
      const lodging = accommodationId
        ? await em.findOne(Accommodation, accommodationId)
        : null;
      em.create(Itinerary, {
        bookingId: booking.id,
        updatedBy: '',
        updatedAt: this.clock.now(),
      });
      this.writeItems(booking, [], planItinerary(booking, lodging));
      if (market === 'overseas') {
        const destination = await em.findOne(Destination, destinationId);
        this.writeContacts(
          booking,
          [],
          planContacts(destination?.country ?? '', lodging),
        );
      }
    });
  }

  async read(bookingId: string): Promise<StaffItineraryDto> {
    const itinerary = await this.db.em.findOne(Itinerary, { bookingId });
    if (!itinerary) throw notFound('itinerary');
    const [content] = await this.db.query<
      Pick<StaffItineraryDto, 'items' | 'contacts'>
    >(CONTENT, [bookingId, this.clock.after(-DELAY_STATUS_LIFETIME_MS)]);
    return { ...itinerary.staffFields(), bookingId, ...content };
  }

  /** However many edits a save holds, the member gets one notice; with none, no notice. */
  save(
    bookingId: string,
    edit: SaveItineraryDto,
    actor: Actor,
  ): Promise<StaffItineraryDto> {
    return this.db.transaction(async (em) => {
      const booking = await this.tripStatus.lockPaid(bookingId);
      const itinerary = await em.findOneOrFail(Itinerary, { bookingId });
      if (edit.version !== itinerary.version) throw editConflict();
      const inOrder = { orderBy: { position: 'asc' } } as const;
      const items = await em.find(ItineraryItem, { bookingId }, inOrder);
      const contacts = await em.find(LocalContact, { bookingId }, inOrder);

      const drafts = await this.checkedItems(booking, items, edit);
      await this.refuseToStrandTickets(bookingId, drafts);
      const itemsChanged = this.writeItems(booking, items, drafts);
      const contactsChanged = this.writeContacts(
        booking,
        contacts,
        edit.contacts.map(readContact),
      );
      if (itemsChanged || contactsChanged) {
        itinerary.stamp(actor, this.clock.now());
        await this.announcer.announce(booking, CHANGED);
      }
      await em.flush();
      return this.read(bookingId);
    });
  }

  /** Agents' free text may name people. Tickets go with their items. */
  async eraseFor(bookingIds: string[]): Promise<void> {
    await this.db.em.nativeDelete(ItineraryItem, { bookingId: bookingIds });
    await this.db.em.nativeDelete(LocalContact, { bookingId: bookingIds });
  }

  private async checkedItems(
    booking: Booking,
    existing: ItineraryItem[],
    edit: SaveItineraryDto,
  ): Promise<ItemDraft[]> {
    const lodgings = await this.db.em.find(Accommodation, {
      id: edit.items.flatMap(({ accommodationId }) => accommodationId ?? []),
    });
    const unclaimedIds = new Set<string>(existing.map(({ id }) => id));
    const fields: FieldProblems = {};
    const drafts = edit.items.map((input, index) => {
      const { draft, problems } = readItem(input, booking);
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

  private async refuseToStrandTickets(
    bookingId: string,
    drafts: ItemDraft[],
  ): Promise<void> {
    const ticketed = await this.db.query<{
      id: string;
      kind: string;
      title: string;
    }>(
      `select id, kind, title from itinerary_item item where booking_id = $1
       and exists (select from ticket where itinerary_item_id = item.id and withdrawn_at is null)`,
      [bookingId],
    );
    const stranded = ticketed.find(
      ({ id, kind }) =>
        !drafts.some((draft) => draft.id === id && draft.kind === kind),
    );
    if (stranded)
      throw new ApiError(
        409,
        'item_has_tickets',
        `Withdraw the tickets of "${stranded.title}" first.`,
      );
  }

  /** True when anything differs from `existing`. */
  private writeItems(
    booking: Booking,
    existing: ItineraryItem[],
    drafts: ItemDraft[],
  ): boolean {
    const { em } = this.db;
    const removed = existing.filter(
      ({ id }) => !drafts.some((draft) => draft.id === id),
    );
    let changed = removed.length > 0;
    em.remove(removed);
    for (const draft of inTripOrder(drafts)) {
      const item = existing.find(({ id }) => id === draft.id);
      if (item && holds(item, draft)) continue;
      changed = true;
      if (item) em.assign(item, draft);
      else em.create(ItineraryItem, { ...draft, bookingId: booking.id });
    }
    this.tripStatus.setSpan(booking, tripSpanOf(drafts, booking.timeZone));
    return changed;
  }

  private writeContacts(
    booking: Booking,
    existing: LocalContact[],
    drafts: ContactDraft[],
  ): boolean {
    if (
      existing.length === drafts.length &&
      drafts.every((draft, index) => holds(existing[index], draft))
    )
      return false;
    const { em } = this.db;
    em.remove(existing);
    drafts.forEach((draft, position) =>
      em.create(LocalContact, { ...draft, position, bookingId: booking.id }),
    );
    return true;
  }
}
