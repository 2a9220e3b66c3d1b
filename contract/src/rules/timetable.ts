import { addDays, instantInZone, MINUTE_MS } from './calendar';

export interface Timetable {
  fromZone: string;
  departureTime: string;
  toZone: string;
  arrivalTime: string;
  arrivalDayOffset: number;
}

/** Day 1 is the departure date. */
export function dateOfTripDay(departureDate: string, day: number): string {
  return addDays(departureDate, day - 1);
}

/** When a leg that leaves on the local `date` starts and ends. */
export function legInstants(
  leg: Timetable,
  date: string,
): { start: Date; end: Date } {
  return {
    start: instantInZone(date, leg.departureTime, leg.fromZone),
    end: instantInZone(
      addDays(date, leg.arrivalDayOffset),
      leg.arrivalTime,
      leg.toZone,
    ),
  };
}

export function legMinutes(leg: Timetable, date: string): number {
  const { start, end } = legInstants(leg, date);
  return (end.getTime() - start.getTime()) / MINUTE_MS;
}

/** The day on which the travellers are back: 5 for three nights and an overnight flight home. */
export function lastTripDay(
  product: { nights: number; checkInDay: number },
  returnLeg: { day: number; arrivalDayOffset: number } | null | undefined,
): number {
  const checkOutDay = product.checkInDay + product.nights;
  return Math.max(
    checkOutDay,
    returnLeg ? returnLeg.day + returnLeg.arrivalDayOffset : 0,
  );
}

/** Minutes since midnight. */
export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Possible on a day trip, where both ways are chosen from one day's timetable. */
export function returnsBeforeArriving(
  outbound: Timetable & { date: string },
  back: Timetable & { date: string },
): boolean {
  return (
    legInstants(back, back.date).start <=
    legInstants(outbound, outbound.date).end
  );
}
