import type { StatementDto } from '@travel-booking/contract';
import { isoInstant } from '../../bookings/booking-sql';
import { columns, jsonObject, type SqlFields } from '../../database/json-sql';

const fields: SqlFields<StatementDto> = {
  ...columns('statement', 'number', 'version', 'text'),
  issuedAt: isoInstant('statement.issued_at'),
  agreedAt: isoInstant('statement.agreed_at'),
};

function issued(bookingId: string): string {
  return `from statement where booking_id = ${bookingId} and issued_at is not null`;
}

export function latestStatementJson(bookingId: string): string {
  return `(select ${jsonObject(fields)} ${issued(bookingId)} order by number desc limit 1)`;
}

export const ALL_STATEMENTS = `select ${jsonObject(fields)} as statement ${issued('$1')} order by number`;

const NEXT_NUMBER = `(select count(*) + 1 ${issued('$1')})`;

export const AGREE = `insert into statement (id, booking_id, number, version, agreed_at)
  values (gen_random_uuid(), $1, ${NEXT_NUMBER}, $2, $3)
  on conflict (booking_id, number) do update set version = excluded.version, agreed_at = excluded.agreed_at`;

/** A consent to any other version is no consent to this one. */
export const ISSUE = `insert into statement (id, booking_id, number, version, text, issued_at)
  values (gen_random_uuid(), $1, ${NEXT_NUMBER}, $2, $3, $4)
  on conflict (booking_id, number) do update
    set version = excluded.version, text = excluded.text, issued_at = excluded.issued_at,
      agreed_at = case when statement.version = excluded.version then statement.agreed_at end`;
