import type { StaffTicketDto } from '@travel-booking/contract';
import type { Database } from '../database/database';
import { parseBoardingPass } from './barcodes/boarding-pass';
import { staffTicketsJson } from './ticket-sql';

/** A valid ticket that the agency issued, with the bytes of its barcode. */
export type StandingTicket = StaffTicketDto & { payload: Buffer | null };

type StaffTicketRow = Omit<StaffTicketDto, 'boardingPass'> & {
  payloadHex: string | null;
};

const STANDING = `select ${staffTicketsJson('booking')} as tickets from booking where id = any ($1)`;

/** One list for each of the bookings that exists. */
export async function readStandingTickets(
  db: Database,
  bookingIds: string[],
): Promise<StandingTicket[][]> {
  const rows = await db.query<{ tickets: StaffTicketRow[] }>(STANDING, [
    bookingIds,
  ]);
  return rows.map(({ tickets }) =>
    tickets.map(({ payloadHex, ...ticket }) => {
      const payload = payloadHex ? Buffer.from(payloadHex, 'hex') : null;
      return {
        ...ticket,
        payload,
        boardingPass: payload && parseBoardingPass(payload),
      };
    }),
  );
}

export function toStaffTicket({
  payload: _payload,
  ...ticket
}: StandingTicket): StaffTicketDto {
  return ticket;
}
