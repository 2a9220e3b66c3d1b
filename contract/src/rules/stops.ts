import type { LegStop, LegSummaryDto } from '../catalog/leg.dto';
import type { FieldProblems } from '../common/problems';
import { minuteOfDay } from './timetable';

const DAY_MINUTES = 24 * 60;

export type RunTimes = Pick<
  LegSummaryDto,
  'departureTime' | 'arrivalTime' | 'arrivalDayOffset'
>;

type Ends = Pick<
  LegSummaryDto,
  'fromName' | 'fromNameJa' | 'toName' | 'toNameJa'
>;

export interface StoppingLeg extends RunTimes, Ends {
  stops: LegStop[];
}

/** Where one may get on, in the order of the journey. */
export function boardingStations(leg: StoppingLeg): LegStop[] {
  const { fromName: name, fromNameJa: nameJa, departureTime: time } = leg;
  return [
    { name, nameJa, time, use: 'board' },
    ...leg.stops.filter(({ use }) => use === 'board'),
  ];
}

/** Where one may get off, in the order of the journey. */
export function alightingStations(leg: StoppingLeg): LegStop[] {
  const { toName: name, toNameJa: nameJa, arrivalTime: time } = leg;
  return [
    ...leg.stops.filter(({ use }) => use === 'alight'),
    { name, nameJa, time, use: 'alight' },
  ];
}

/** One gets on on the day that the train leaves, and off within a day of its arrival. */
function dayOffsetAt(leg: RunTimes, { use, time }: LegStop): number {
  if (use === 'board') return 0;
  return leg.arrivalDayOffset - Number(time > leg.arrivalTime);
}

function minutesIntoRun(leg: RunTimes, stop: LegStop): number {
  return dayOffsetAt(leg, stop) * DAY_MINUTES + minuteOfDay(stop.time);
}

function arrivalMinutes(leg: RunTimes): number {
  return leg.arrivalDayOffset * DAY_MINUTES + minuteOfDay(leg.arrivalTime);
}

/** The leg as ridden between two of its stations. A station that it doesn't have means that end of the line. */
export function boardedLeg<Leg extends StoppingLeg>(
  leg: Leg,
  from?: string,
  to?: string,
): Leg {
  const [ons, offs] = [boardingStations(leg), alightingStations(leg)];
  const on = ons.find(({ name }) => name === from) ?? ons[0];
  const off = offs.find(({ name }) => name === to) ?? offs[offs.length - 1];
  return {
    ...leg,
    fromName: on.name,
    fromNameJa: on.nameJa,
    departureTime: on.time,
    toName: off.name,
    toNameJa: off.nameJa,
    arrivalTime: off.time,
    arrivalDayOffset: dayOffsetAt(leg, off),
  };
}

function clockTime(minutes: number): string {
  const ofDay = ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(ofDay / 60), ofDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A run at other times. Stops to get on at move with the departure, and those to get off at with the arrival. */
export function retimed<Leg extends RunTimes & { stops: LegStop[] }>(
  leg: Leg,
  times: RunTimes,
): Leg {
  const moved = {
    board: minuteOfDay(times.departureTime) - minuteOfDay(leg.departureTime),
    alight: arrivalMinutes(times) - arrivalMinutes(leg),
  };
  return {
    ...leg,
    departureTime: times.departureTime,
    arrivalTime: times.arrivalTime,
    arrivalDayOffset: times.arrivalDayOffset,
    stops: leg.stops.map((stop) => {
      const minutes = minutesIntoRun(leg, stop) + moved[stop.use];
      return {
        ...stop,
        // A run has one date, so a stop pushed past midnight is given as that day's last minute.
        time: clockTime(
          stop.use === 'board' ? Math.min(minutes, DAY_MINUTES - 1) : minutes,
        ),
      };
    }),
  };
}

/** Stops follow the journey: those to get on at, then those to get off at, each later than the last. */
export function stopProblems(leg: StoppingLeg): FieldProblems {
  const problems: FieldProblems = {};
  const names = [leg.fromName, leg.toName];
  let last = minuteOfDay(leg.departureTime);
  for (const [index, stop] of leg.stops.entries()) {
    const minutes = minutesIntoRun(leg, stop);
    if (names.includes(stop.name))
      problems[`stops.${index}.name`] = 'listed_twice';
    if (stop.use === 'board' && leg.stops[index - 1]?.use === 'alight')
      problems[`stops.${index}.use`] = 'boards_after_alighting';
    if (minutes <= last || minutes >= arrivalMinutes(leg))
      problems[`stops.${index}.time`] = 'stop_out_of_order';
    else last = minutes;
    names.push(stop.name);
  }
  return problems;
}
