import { plainWidth, ticketName } from '@travel-booking/contract';
import type { SqlValues } from '../catalog/sql-values';
import { containsPattern } from '../common/paging';

const MAX_NAME_WORDS = 4;

/** A query for the bookings whose number starts with the text, or whose member or a traveller contains it. */
export function matchingBookingIds(typed: string, values: SqlValues): string {
  const text = plainWidth(typed);
  const pattern = values.add(containsPattern(text.toLowerCase()), 'text');
  const number = values.add(text.replace(/[ -]/g, '').toUpperCase(), 'text');
  // Each word by itself, so that given and family name may come in either order.
  const nameWords = ticketName(text).split(' ').slice(0, MAX_NAME_WORDS);
  const isInName = nameWords.map(
    (word) =>
      `ticket_name like ${values.add(containsPattern(word || text), 'text')}`,
  );
  return `
    select id from booking where number between ${number} and ${number} || 'ZZZZZZZZ' and starts_with(number, nullif(${number}, ''))
    union all
    select booking.id from account join booking on booking.user_id = account.id
    where account.email like ${pattern} or account.name_local ilike ${pattern}
    union all
    select booking_id from traveller where ${isInName.join(' and ')}`;
}
