import {
  addDays,
  alightingStations,
  boardedLeg,
  boardingStations,
  DAY_PART_HOURS,
  DAY_PARTS,
  type DayPart,
  type DepartureOfferDto,
  type LegChoiceDto,
  type LegDirection,
  legInstants,
  type LegStop,
  todayInJapan,
  type TripOptionsDto,
} from '@travel-booking/contract';

/** Stations by their `name`. */
export interface Ride {
  from?: string;
  to?: string;
}

export interface Timetable {
  ons: LegStop[];
  /** Those that can be reached from `from`. */
  offs: LegStop[];
  from: string;
  to: string;
  /** The services that call at both, with their times there, the earliest first. */
  legs: LegChoiceDto[];
}

export function dayPartOf(time: string): DayPart {
  return (
    DAY_PARTS.findLast((part) => time >= DAY_PART_HOURS[part].from) ?? 'early'
  );
}

export function legsOf(
  offer: DepartureOfferDto,
  direction: LegDirection,
): LegChoiceDto[] {
  return offer[`${direction}Legs`];
}

/** The chosen or included train or flight, between the chosen stations. */
export function chosenLeg(
  offer: DepartureOfferDto,
  direction: LegDirection,
  options: TripOptionsDto,
): LegChoiceDto | undefined {
  const id = options[`${direction}LegId`];
  const leg = legsOf(offer, direction).find((each) =>
    id ? each.id === id : each.isDefault,
  );
  return (
    leg &&
    boardedLeg(leg, options[`${direction}From`], options[`${direction}To`])
  );
}

/** Zoned times are slow to work out, so the date is asked first. */
export function hasLeft(leg: LegChoiceDto, now: Date): boolean {
  return (
    leg.date <= addDays(todayInJapan(now), 1) &&
    legInstants(leg, leg.date).start <= now
  );
}

/** Whether the picker has anything to offer: another service, station or day. */
export function hasOtherRides(
  offer: DepartureOfferDto,
  direction: LegDirection,
): boolean {
  const legs = legsOf(offer, direction);
  return (
    legs.length > 1 ||
    legs.some(({ stops }) => stops.length > 0) ||
    (direction === 'return' && offer.returnWithinDays > 0)
  );
}

const calls = (stations: LegStop[], wanted: string | undefined): boolean =>
  stations.some(({ name }) => name === wanted);

export function serves(leg: LegChoiceDto, { from, to }: Ride): boolean {
  return (
    (!from || calls(boardingStations(leg), from)) &&
    (!to || calls(alightingStations(leg), to))
  );
}

/** The longest line first, so that its stations keep the order of the journey. */
function stationsOf(lines: LegStop[][]): LegStop[] {
  const all = [...lines].sort((a, b) => b.length - a.length).flat();
  return [...new Map(all.map((stop) => [stop.name, stop])).values()];
}

/** A day's services between two stations. A station that none of them calls at gives way to the end of the line. */
export function timetableOf(
  offered: LegChoiceDto[],
  wanted: Ride,
): Timetable | undefined {
  const running = offered.filter(({ status }) => status !== 'not_running');
  if (running.length === 0) return undefined;
  const ons = stationsOf(running.map(boardingStations));
  const from = calls(ons, wanted.from) ? wanted.from! : running[0].fromName;
  const boardable = running.filter((leg) => serves(leg, { from }));
  const offs = stationsOf(boardable.map(alightingStations));
  const to = calls(offs, wanted.to) ? wanted.to! : boardable[0].toName;
  const legs = boardable
    .filter((leg) => serves(leg, { to }))
    .map((leg) => boardedLeg(leg, from, to))
    .sort(
      (a, b) =>
        Number(a.departureTime > b.departureTime) -
        Number(a.departureTime < b.departureTime),
    );
  return { ons, offs, from, to, legs };
}

/** `options` with one way replaced. A station is named only where it isn't the end of the line. */
export function withLeg(
  options: TripOptionsDto,
  whole: LegChoiceDto,
  { from, to }: Ride,
): TripOptionsDto {
  const { direction } = whole;
  return {
    ...options,
    [`${direction}LegId`]: whole.id,
    [`${direction}From`]: from === whole.fromName ? undefined : from,
    [`${direction}To`]: to === whole.toName ? undefined : to,
  };
}
