import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../common/access';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { writeRows } from '../database/write-rows';
import {
  inTripOrder,
  isSavedAs,
  type ContactDraft,
  type ItemDraft,
} from './drafts';
import { ItineraryItem } from './itinerary-item.entity';
import { Itinerary } from './itinerary.entity';
import { LocalContact } from './local-contact.entity';

export interface StoredItinerary {
  version: number;
  items: ItineraryItem[];
  contacts: LocalContact[];
}

export interface Rewrite {
  bookingId: string;
  existing: ItineraryItem[];
  /** A draft's `id` must be one of `existing`. */
  drafts: ItemDraft[];
}

const OF_BOOKINGS = 'where booking_id = any ((select $1::uuid[])::uuid[])';

function changedRows({
  bookingId,
  existing,
  drafts,
}: Rewrite): ItineraryItem[] {
  return inTripOrder(drafts).flatMap((draft) => {
    const stored = existing.find(({ id }) => id === draft.id);
    if (isSavedAs(stored, draft)) return [];
    const id = draft.id ?? randomUUID();
    return [{ legId: null, runDate: null, ...stored, ...draft, id, bookingId }];
  });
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
    const { em } = this.db;
    const untracked = { disableIdentityMap: true };
    const inOrder = { ...untracked, orderBy: { position: 'asc' as const } };
    const { version } = await em.findOneOrFail(
      Itinerary,
      { bookingId },
      untracked,
    );
    return {
      version,
      items: await em.find(ItineraryItem, { bookingId }, inOrder),
      contacts: await em.find(LocalContact, { bookingId }, inOrder),
    };
  }

  /** Each booking's items, in order. */
  async readItems(bookingIds: string[]): Promise<Map<string, ItineraryItem[]>> {
    const items = await readRows(
      this.db,
      ItineraryItem,
      `${OF_BOOKINGS} order by position`,
      [bookingIds],
    );
    const byBooking = new Map<string, ItineraryItem[]>(
      bookingIds.map((id) => [id, []]),
    );
    for (const item of items) byBooking.get(item.bookingId)!.push(item);
    return byBooking;
  }

  async stamp(
    bookingIds: string[],
    actor: Pick<Actor, 'email'>,
    now: Date,
  ): Promise<void> {
    await this.db.write('itinerary', [
      `update itinerary set version = version + 1, updated_by = $2, updated_at = $3 ${OF_BOOKINGS}`,
      [bookingIds, actor.email, now],
    ]);
  }

  /** Gives the ids of the bookings in which anything differs. */
  async writeItems(rewrites: Rewrite[]): Promise<string[]> {
    const removed = rewrites.flatMap(({ existing, drafts }) =>
      existing.filter(({ id }) => !drafts.some((draft) => draft.id === id)),
    );
    if (removed.length > 0)
      await this.db.em.nativeDelete(ItineraryItem, {
        id: removed.map(({ id }) => id),
      });
    const changed = rewrites.flatMap(changedRows);
    await writeRows(this.db, ItineraryItem, changed);
    return [...new Set([...removed, ...changed].map((row) => row.bookingId))];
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
