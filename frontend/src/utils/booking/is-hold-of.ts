import type { BookingDto, HoldSeatsDto } from '@travel-booking/contract';

/** Whether a hold has the party and every choice that is asked for. A choice left out may be any. */
export function isHoldOf(hold: BookingDto, wanted: HoldSeatsDto): boolean {
  const { outboundLeg, returnLeg, roomPlan, returnDaysLater } = hold.options;
  const { options = {} } = wanted;
  return [
    [wanted.departureId, hold.departureId],
    [wanted.adults, hold.adults],
    [wanted.children, hold.children],
    [wanted.infants ?? 0, hold.infants],
    [options.returnDaysLater ?? 0, returnDaysLater],
    [options.roomCount, hold.rooms.length],
    [options.roomPlanId, roomPlan?.id],
    [options.outboundLegId, outboundLeg?.id],
    [options.outboundFrom, outboundLeg?.fromName],
    [options.outboundTo, outboundLeg?.toName],
    [options.returnLegId, returnLeg?.id],
    [options.returnFrom, returnLeg?.fromName],
    [options.returnTo, returnLeg?.toName],
  ].every(([asked, held]) => asked === undefined || asked === held);
}
