import { serverNow } from '../../services/server-clock';
import { type TimedBooking, useHolds } from '../booking/use-booking';

/** The member's live holds that `match`. Their seats are out of stock, so search would call them gone. */
export function useOwnHolds(
  match: (hold: TimedBooking) => boolean,
): TimedBooking[] {
  return (
    useHolds().data?.filter(
      (hold) =>
        Date.parse(hold.holdExpiresAt ?? '') > serverNow() && match(hold),
    ) ?? []
  );
}
