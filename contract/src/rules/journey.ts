import type { LegDirection, LegMode } from '../catalog/catalog-codes';
import type { OutlineItem } from '../catalog/product.dto';
import { instantInZone, MINUTE_MS } from './calendar';
import { checkOutDay } from './product-shape';
import { dateOfTripDay, legInstants, type Timetable } from './timetable';

export interface JourneyLeg extends Timetable {
  direction: LegDirection;
  mode: LegMode;
  /** The day of the trip on which it leaves, from 1. */
  day: number;
  /** A run's own local date, which comes before `day`. */
  date?: string;
}

/** A product on one date, with the trains or flights that were chosen. */
export interface Journey<Leg extends JourneyLeg = JourneyLeg> {
  departureDate: string;
  /** The destination's. */
  timeZone: string;
  product: { nights: number; checkInDay: number };
  outline: OutlineItem[];
  /** The legs that the outline was written for. */
  includedLegs: JourneyLeg[];
  outboundLeg: Leg | null;
  returnLeg: Leg | null;
  returnDaysLater: number;
}

export interface InnHours {
  checkInTime: string;
  checkOutTime: string;
}

/** Instants are epoch milliseconds. */
interface Span {
  start: number;
  end: number | null;
}
type ItemStep = Span & { kind: 'item'; item: OutlineItem };
export type JourneyStep<Leg extends JourneyLeg = JourneyLeg> =
  | ItemStep
  | (Span & { kind: 'leg'; leg: Leg })
  | (Span & { kind: 'checkIn' | 'checkOut' });

/** The outline, fitted to the chosen legs. */
export interface FittedOutline {
  kept: ItemStep[];
  missed: OutlineItem[];
  /** The earliest that the party can be at the inn, and the latest that it can stay there. */
  reachesInn: number;
  leavesInn: number;
}

const minutes = (count: number): number => count * MINUTE_MS;

/** Between a train or flight and anything at the destination. */
const LEEWAY = {
  outbound: { rail: minutes(30), flight: minutes(60) },
  return: { rail: minutes(45), flight: minutes(150) },
};
/** Staff have timed the outline to the included legs, so one that is no worse needs only this. */
const LEAST_LEEWAY = minutes(15);
/** A step this near an included leg belongs to it, and follows the chosen one. */
const CONNECTS_WITHIN = { outbound: minutes(180), return: minutes(300) };
const AT_HOME_WITHIN = minutes(180);
/** For steps that state no end. */
const USUAL_LENGTH = { activity: minutes(90), ride: minutes(45) };
const TO_CHECK_OUT = minutes(15);

interface Ride {
  start: number;
  end: number;
}

/** One way of the trip. Without a leg, it lies infinitely far off. */
interface Way {
  chosen: Ride;
  included: Ride | null;
  leeway: number;
}

export function journeyInstant(
  { departureDate, timeZone }: Journey,
  day: number,
  time: string,
): number {
  const date = dateOfTripDay(departureDate, day);
  return instantInZone(date, time, timeZone).getTime();
}

function rideOf({ departureDate }: Journey, leg: JourneyLeg): Ride {
  const date = leg.date ?? dateOfTripDay(departureDate, leg.day);
  const { start, end } = legInstants(leg, date);
  return { start: start.getTime(), end: end.getTime() };
}

function wayOf(journey: Journey, direction: LegDirection): Way {
  const leg = journey[`${direction}Leg`];
  if (!leg) {
    const never = direction === 'outbound' ? -Infinity : Infinity;
    return { chosen: { start: never, end: never }, included: null, leeway: 0 };
  }
  const included = journey.includedLegs.find(
    (one) => one.direction === direction,
  );
  return {
    chosen: rideOf(journey, leg),
    included: included ? rideOf(journey, included) : null,
    leeway: LEEWAY[direction][leg.mode],
  };
}

function asWritten(journey: Journey, item: OutlineItem): ItemStep {
  const { day, time, endTime } = item;
  return {
    kind: 'item',
    item,
    start: journeyInstant(journey, day, time),
    end: endTime
      ? journeyInstant(journey, endTime < time ? day + 1 : day, endTime)
      : null,
  };
}

function shifted(step: ItemStep, by: number): ItemStep {
  return { ...step, start: step.start + by, end: step.end && step.end + by };
}

const isActivity = ({ item }: ItemStep): boolean => item.kind === 'activity';

function endOf(step: ItemStep): number {
  const length = USUAL_LENGTH[isActivity(step) ? 'activity' : 'ride'];
  return step.end ?? step.start + length;
}

/** Such as meeting the escort at the airport, or the bus home. */
function atHome(step: ItemStep, out: Way, back: Way): ItemStep | null {
  const isNear = (gap: number): boolean =>
    gap > 0 && (gap <= AT_HOME_WITHIN || !isActivity(step));
  if (out.included && isNear(out.included.start - step.start))
    return shifted(step, out.chosen.start - out.included.start);
  if (back.included && isNear(step.start - back.included.end + 1))
    return shifted(step, back.chosen.end - back.included.end);
  return null;
}

/** A coach or car that follows the arrival, at its time after the chosen leg. */
function fromArrival(step: ItemStep, out: Way): ItemStep | null {
  const { chosen, included, leeway } = out;
  const wait = step.start - (included?.end ?? -Infinity);
  if (wait >= 0 && wait <= CONNECTS_WITHIN.outbound)
    return shifted(step, chosen.end + wait - step.start);
  const early = chosen.end + leeway - step.start;
  return early > 0 || wait < 0 ? shifted(step, early) : null;
}

/** One that leads to the return, at its time before the chosen leg. */
function toReturn(step: ItemStep, back: Way): ItemStep | null {
  const { chosen, included, leeway } = back;
  const lead = (included?.start ?? Infinity) - step.start;
  if (lead > 0 && lead <= CONNECTS_WITHIN.return)
    return shifted(step, chosen.start - lead - step.start);
  const late = (step.end ?? step.start) - (chosen.start - leeway);
  return late > 0 || lead <= 0 ? shifted(step, -late) : null;
}

/** A coach leaves from the inn's door, and a car has first to be driven back. */
function leavesInnFor({ item, start }: ItemStep): number {
  return start - (item.kind === 'car' ? USUAL_LENGTH.ride : TO_CHECK_OUT);
}

/** Rides follow the chosen legs. An activity keeps its hour, and is missed if the party can't be there. */
export function fitOutline(journey: Journey): FittedOutline {
  const [out, back] = [wayOf(journey, 'outbound'), wayOf(journey, 'return')];
  const fitted: FittedOutline = {
    kept: [],
    missed: [],
    reachesInn: out.chosen.end + out.leeway,
    leavesInn: back.chosen.start - back.leeway,
  };
  const keepRide = (step: ItemStep): void => {
    const first = fromArrival(step, out);
    const last = first ? null : toReturn(step, back);
    if (first) fitted.reachesInn = Math.max(fitted.reachesInn, endOf(first));
    if (last && journey.returnDaysLater > 0) {
      // The stay ends as written: its car goes back then, and its coach meets nobody.
      if (step.item.kind === 'transfer') fitted.missed.push(step.item);
      else fitted.kept.push(step);
      return;
    }
    if (last) fitted.leavesInn = Math.min(fitted.leavesInn, leavesInnFor(last));
    fitted.kept.push(first ?? last ?? step);
  };
  const activities: ItemStep[] = [];
  for (const item of journey.outline) {
    const step = asWritten(journey, item);
    const home = atHome(step, out, back);
    if (home) fitted.kept.push(home);
    else if (isActivity(step)) activities.push(step);
    else keepRide(step);
  }

  const arrivesAsWritten = out.included && out.chosen.end <= out.included.end;
  const leavesAsWritten =
    back.included && back.chosen.start >= back.included.start;
  for (const step of activities) {
    const isThere =
      step.start >=
      (arrivesAsWritten ? out.chosen.end + LEAST_LEEWAY : fitted.reachesInn);
    const hasTime = leavesAsWritten
      ? (step.end ?? step.start) <= back.chosen.start - LEAST_LEEWAY
      : endOf(step) <= fitted.leavesInn;
    if (isThere && hasTime) fitted.kept.push(step);
    else fitted.missed.push(step.item);
  }
  return fitted;
}

function staySteps(
  journey: Journey,
  inn: InnHours,
  { kept, reachesInn, leavesInn }: FittedOutline,
): JourneyStep<never>[] {
  const { product } = journey;
  const lastDay = checkOutDay(product);
  const lastMorning = journeyInstant(journey, lastDay, '00:00');
  const inOrder = [...kept].sort((a, b) => a.start - b.start);
  let checkIn = Math.max(
    journeyInstant(journey, product.checkInDay, inn.checkInTime),
    reachesInn,
  );
  for (const { start, end } of inOrder)
    if (start < checkIn && end !== null) checkIn = Math.max(checkIn, end);
  let checkOut = Math.min(
    journeyInstant(journey, lastDay, inn.checkOutTime),
    leavesInn,
  );
  // What the party isn't back from by then, it checks out for.
  for (const step of inOrder.reverse()) {
    const isAway = !isActivity(step) || endOf(step) > checkOut;
    if (isAway && step.start >= lastMorning && step.start < checkOut)
      checkOut = leavesInnFor(step);
  }
  return [
    { kind: 'checkIn', start: checkIn, end: null },
    { kind: 'checkOut', start: Math.max(checkIn, checkOut), end: null },
  ];
}

/** The legs, the inn and the outline in the order in which they happen. */
export function journeySteps<Leg extends JourneyLeg>(
  journey: Journey<Leg>,
  inn: InnHours | null,
): JourneyStep<Leg>[] {
  const fitted = fitOutline(journey);
  const legStep = (leg: Leg | null): JourneyStep<Leg>[] =>
    leg ? [{ kind: 'leg', leg, ...rideOf(journey, leg) }] : [];
  const stays = inn && journey.product.nights > 0;
  return [
    ...legStep(journey.outboundLeg),
    ...(stays ? staySteps(journey, inn, fitted) : []),
    ...fitted.kept,
    ...legStep(journey.returnLeg),
  ].sort((a, b) => a.start - b.start);
}
