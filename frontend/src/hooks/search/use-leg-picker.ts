import type { UseQueryResult } from '@tanstack/react-query';
import {
  addDays,
  DAY_PARTS,
  extraTotal,
  legHasRoom,
  returnsBeforeArriving,
  type ChoiceExtra,
  type DayPart,
  type DepartureOfferDto,
  type LegChoiceDto,
  type LegDirection,
  type Party,
  type TripOptionsDto,
} from '@travel-booking/contract';
import { useState } from 'react';
import {
  chosenLeg,
  dayPartOf,
  hasLeft,
  legsOf,
  type Ride,
  type Timetable,
  timetableOf,
  withLeg,
} from '../../utils/search/timetable';
import { useDepartureOffer } from './use-catalog';

/** A shorter day is listed whole. */
const LONG_DAY = 10;

export interface LegQuestion {
  departureId: string;
  direction: LegDirection;
  party: Party;
  /** The trip as it is chosen now. */
  options: TripOptionsDto;
  /** What price differences count from; the leg in `options` unless given. */
  baseline?: ChoiceExtra;
  /** The party already has its seats on the run in `options`. */
  hasSeats?: boolean;
  /** In place of a cancelled run, no other costs more. */
  neverDearer?: boolean;
  /** Runs that have left by then can't be chosen. */
  now?: Date;
}

/** Why a run can't be chosen. */
export type LegObstacle =
  'full' | 'stopped' | 'cancelled' | 'overlaps' | 'departed';

export interface LegRowFacts {
  leg: LegChoiceDto;
  isChosen: boolean;
  differenceYen: number;
  obstacle: LegObstacle | undefined;
  /** The whole trip with this leg. */
  options: TripOptionsDto;
}

interface Narrowing extends Ride {
  daysLater?: number;
  travelClass?: string;
  part?: DayPart;
}

export interface LegPicking {
  offer: UseQueryResult<DepartureOfferDto>;
  current: LegChoiceDto | undefined;
  /** By days later than usual; empty when the day is fixed. */
  returnDates: string[];
  daysLater: number;
  timetable: Timetable | undefined;
  /** One leg of each class. */
  classes: LegChoiceDto[];
  travelClass: string | undefined;
  /** Empty when the day is listed whole. */
  parts: DayPart[];
  part: DayPart | undefined;
  rows: LegRowFacts[];
  /** The present train or flight, if it can be had between these stations on this day. */
  kept: LegRowFacts | undefined;
  narrow: (changes: Narrowing) => void;
}

export function useLegPicker(question: LegQuestion): LegPicking {
  const { departureId, direction, party, options, hasSeats } = question;
  const [asked, setAsked] = useState<Narrowing>({});
  const ownDays = options.returnDaysLater ?? 0;
  const daysLater = asked.daysLater ?? ownDays;
  const own = useDepartureOffer(departureId, ownDays).data;
  const offer = useDepartureOffer(departureId, daysLater);
  const current = own && chosenLeg(own, direction, options);
  const offered = offer.data ? legsOf(offer.data, direction) : [];
  const timetable = timetableOf(offered, {
    from: asked.from ?? current?.fromName,
    to: asked.to ?? current?.toName,
  });
  const otherWay =
    offer.data &&
    chosenLeg(
      offer.data,
      direction === 'outbound' ? 'return' : 'outbound',
      options,
    );
  const baseline = question.baseline ?? current;

  const obstacleTo = (leg: LegChoiceDto): LegObstacle | undefined => {
    if (leg.status === 'cancelled') return 'cancelled';
    if (question.now && hasLeft(leg, question.now)) return 'departed';
    if (hasSeats && leg.id === current?.id && daysLater === ownDays)
      return undefined;
    if (leg.status === 'stopped') return 'stopped';
    if (!legHasRoom(leg, party)) return 'full';
    if (!otherWay) return undefined;
    const [out, back] =
      direction === 'outbound' ? [leg, otherWay] : [otherWay, leg];
    // Only a short trip can overlap, and zoned times are slow to work out.
    return back.day - out.day <= 1 && returnsBeforeArriving(out, back)
      ? 'overlaps'
      : undefined;
  };
  const factsOf = (leg: LegChoiceDto): LegRowFacts => ({
    leg,
    isChosen: leg.id === current?.id && leg.status !== 'cancelled',
    differenceYen: Math.min(
      extraTotal(leg, party) - (baseline ? extraTotal(baseline, party) : 0),
      question.neverDearer ? 0 : Infinity,
    ),
    obstacle: obstacleTo(leg),
    options: withLeg(
      { ...options, returnDaysLater: daysLater || undefined },
      offered.find(({ id }) => id === leg.id)!,
      { from: leg.fromName, to: leg.toName },
    ),
  });

  const day = timetable?.legs ?? [];
  const classes = [
    ...new Map(day.map((leg) => [leg.travelClass, leg])).values(),
  ].sort((a, b) => a.extraPerAdult - b.extraPerAdult);
  const names = classes.map((leg) => leg.travelClass);
  // The list opens on a class in which something can be chosen.
  const travelClass =
    names.find((name) => name === asked.travelClass) ??
    [current?.travelClass, ...names].find((name) =>
      day.some((leg) => leg.travelClass === name && !obstacleTo(leg)),
    ) ??
    names[0];
  const inClass = day.filter((leg) => leg.travelClass === travelClass);
  const partOf = (leg: LegChoiceDto): DayPart => dayPartOf(leg.departureTime);
  const parts =
    inClass.length > LONG_DAY
      ? DAY_PARTS.filter((part) => inClass.some((leg) => partOf(leg) === part))
      : [];
  const same = day.find(({ id }) => id === current?.id);
  const near = same ?? current;
  const part =
    parts.find((each) => each === (asked.part ?? (near && partOf(near)))) ??
    parts[0];
  const usualReturn =
    own?.returnLegs[0] &&
    addDays((current ?? own.returnLegs[0]).date, -ownDays);

  return {
    offer,
    current,
    returnDates:
      direction === 'return' && usualReturn && own.returnWithinDays > 0
        ? Array.from({ length: own.returnWithinDays + 1 }, (_, days) =>
            addDays(usualReturn, days),
          )
        : [],
    daysLater,
    timetable,
    classes,
    travelClass,
    parts,
    part,
    rows: inClass.filter((leg) => !part || partOf(leg) === part).map(factsOf),
    kept: same && !obstacleTo(same) ? factsOf(same) : undefined,
    narrow: (changes) => setAsked({ ...asked, ...changes }),
  };
}
