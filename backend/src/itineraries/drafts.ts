import { dateInZone, daysBetween } from '@travel-booking/contract';
import type { ItineraryItem } from './itinerary-item.entity';
import type { LocalContact } from './local-contact.entity';

export type ItemDraft = Omit<
  ItineraryItem,
  'id' | 'bookingId' | 'position' | 'day' | 'detail' | 'legId' | 'runDate'
> & {
  id?: string;
  detail: string;
  /** Left out, a stored item keeps its run. */
  legId?: string | null;
  runDate?: string | null;
};
export type ContactDraft = Omit<LocalContact, 'id' | 'bookingId' | 'position'>;

type Essentials = 'kind' | 'title' | 'start' | 'startZone';

export const BLANK_ITEM: Omit<ItemDraft, Essentials> = {
  titleJa: null,
  detail: '',
  detailJa: null,
  end: null,
  endZone: null,
  fromName: null,
  fromNameJa: null,
  toName: null,
  toNameJa: null,
  airportIata: null,
  arrivalIata: null,
  terminal: null,
  carrierCode: null,
  serviceNumber: null,
  serviceNumberJa: null,
  checkInUrl: null,
  accommodationId: null,
};

/** The fields of `after` that `before` doesn't have. Drafts are flat, and a deep comparison is slow over a whole train. */
export function differences<Draft extends object>(
  before: object,
  after: Draft,
): Partial<Draft> {
  const changed: Partial<Draft> = {};
  for (const field in after) {
    const [was, is] = [(before as Draft)[field], after[field]];
    if (was === is) continue;
    if (!(was instanceof Date && is instanceof Date && +was === +is))
      changed[field] = is;
  }
  return changed;
}

export function isSavedAs(row: object | undefined, draft: object): boolean {
  return row !== undefined && Object.keys(differences(row, draft)).length === 0;
}

/** Orders items by instant and numbers their days by local date. */
export function inTripOrder(
  drafts: ItemDraft[],
): (ItemDraft & { position: number; day: number })[] {
  const sorted = [...drafts].sort(
    (a, b) => a.start.getTime() - b.start.getTime(),
  );
  const dateOf = (item: ItemDraft): string =>
    dateInZone(item.start, item.startZone);
  let day = 1;
  return sorted.map((item, position) => {
    // Crossing the date line eastwards turns the date back, but never the trip's day.
    day = Math.max(day, daysBetween(dateOf(sorted[0]), dateOf(item)) + 1);
    return { ...item, position, day };
  });
}
