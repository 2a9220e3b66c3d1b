import { plainWidth, ticketName } from '@travel-booking/contract';
import type { SqlValues } from '../catalog/sql-values';
import { containsPattern } from '../common/paging';

const MAX_NAME_WORDS = 4;

/** Sorts after every character of an address. */
const LAST_CHARACTER = '\x7f';

/**
 * Whether an account's address contains the text. An address has one `@`, so what is typed before it
 * must end the mailbox name. That is one index range, where trigrams would read everyone at the domain.
 */
function addressContains(text: string, values: SqlValues): string {
  const at = text.indexOf('@');
  if (at < 1) return `email like ${values.add(containsPattern(text), 'text')}`;
  const ending = [...text.slice(0, at)].reverse().join('');
  return `reverse(split_part(email, '@', 1)) collate "C"
      between ${values.add(ending, 'text')} and ${values.add(ending + LAST_CHARACTER, 'text')}
    and strpos(email, ${values.add(text, 'text')}) > 0`;
}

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
    where (${addressContains(text.toLowerCase(), values)}) or name_local ilike ${pattern}
    union all
    select booking_id from traveller where ${isInName.join(' and ')}`;
}
