import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Actor } from '../common/access';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { writeRows } from '../database/write-rows';
import { inTripOrder, type ContactDraft, type ItemDraft } from './drafts';
import { ItineraryItem } from './itinerary-item.entity';
import { Itinerary } from './itinerary.entity';
import { LocalContact } from './local-contact.entity';

export interface StoredItinerary {
  version: number;
  items: ItineraryItem[];
  contacts: LocalContact[];
}

const OF_BOOKING = 'where booking_id = $1';
const IN_ORDER = `${OF_BOOKING} order by position`;

function isSavedAs(row: object | undefined, draft: object): boolean {
  return (
    row !== undefined &&
    Object.entries(draft).every(([key, value]) =>
      isDeepStrictEqual(Reflect.get(row, key), value),
    )
  );
}

/** Stores itineraries by prepared statements. The caller holds the booking's lock. */
@Injectable()
export class ItineraryRows {
  constructor(private readonly db: Database) {}

  create(bookingId: string, now: Date): Promise<void> {
    return writeRows(this.db, Itinerary, [
      {
        id: randomUUID(),
        bookingId,
        version: 1,
        updatedBy: '',
        updatedAt: now,
      },
    ]);
  }

  async read(bookingId: string): Promise<StoredItinerary> {
    const { db } = this;
    const [{ version }] = await readRows(db, Itinerary, OF_BOOKING, [
      bookingId,
    ]);
    return {
      version,
      items: await readRows(db, ItineraryItem, IN_ORDER, [bookingId]),
      contacts: await readRows(db, LocalContact, IN_ORDER, [bookingId]),
    };
  }

  async stamp(
    bookingId: string,
    actor: Pick<Actor, 'email'>,
    now: Date,
  ): Promise<void> {
    await this.db.query(
      `update itinerary set version = version + 1, updated_by = $2, updated_at = $3 ${OF_BOOKING}`,
      [bookingId, actor.email, now],
    );
  }

  /** True when anything differs from `existing`. A draft's `id` must be one of those. */
  async writeItems(
    bookingId: string,
    existing: ItineraryItem[],
    drafts: ItemDraft[],
  ): Promise<boolean> {
    const removedIds = existing
      .map(({ id }) => id)
      .filter((id) => !drafts.some((draft) => draft.id === id));
    if (removedIds.length > 0)
      await this.db.em.nativeDelete(ItineraryItem, { id: removedIds });
    const changed = inTripOrder(drafts).filter(
      (draft) =>
        !isSavedAs(
          existing.find(({ id }) => id === draft.id),
          draft,
        ),
    );
    await writeRows(
      this.db,
      ItineraryItem,
      changed.map((draft) => ({
        legId: null,
        runDate: null,
        ...existing.find(({ id }) => id === draft.id),
        ...draft,
        id: draft.id ?? randomUUID(),
        bookingId,
      })),
    );
    return removedIds.length + changed.length > 0;
  }

  /** True when anything differs from `existing`. */
  async writeContacts(
    bookingId: string,
    existing: LocalContact[],
    drafts: ContactDraft[],
  ): Promise<boolean> {
    if (
      existing.length === drafts.length &&
      drafts.every((draft, index) => isSavedAs(existing[index], draft))
    )
      return false;
    if (existing.length > 0)
      await this.db.em.nativeDelete(LocalContact, { bookingId });
    await writeRows(
      this.db,
      LocalContact,
      drafts.map((draft, position) => ({
        ...draft,
        id: randomUUID(),
        bookingId,
        position,
      })),
    );
    return true;
  }
}
