import type { FieldProblems } from '../common/problems';
import {
  alightingStations,
  boardedLeg,
  boardingStations,
  retimed,
  type RunTimes,
  type StoppingLeg,
} from './stops';
import { legMinutes, type Timetable } from './timetable';

type Service = StoppingLeg & Timetable;

/** A journey that grows by more than this is taken for a slip, unless its day of arrival is stated. */
const MAX_EXTRA_MINUTES = 8 * 60;
const DAY_OFFSETS = [-1, 0, 1, 2];

export function hasSameTimes(one: RunTimes, other: RunTimes): boolean {
  return (
    one.departureTime === other.departureTime &&
    one.arrivalTime === other.arrivalTime &&
    one.arrivalDayOffset === other.arrivalDayOffset
  );
}

/** The times of a run as an agent typed them, with its day of arrival worked out. */
export function readRunTimes(
  leg: Service,
  date: string,
  typed: Omit<RunTimes, 'arrivalDayOffset'> & Partial<RunTimes>,
): { times: RunTimes; problems: FieldProblems } {
  const { departureTime, arrivalTime } = typed;
  const usual = legMinutes(leg, date);
  const extra = (arrivalDayOffset: number): number =>
    legMinutes({ ...leg, departureTime, arrivalTime, arrivalDayOffset }, date) -
    usual;
  const offsets = DAY_OFFSETS.filter(
    (offset) => offset >= leg.arrivalDayOffset || usual + extra(offset) > 0,
  );
  const arrivalDayOffset =
    typed.arrivalDayOffset ??
    offsets.reduce((best, offset) =>
      Math.abs(extra(offset)) < Math.abs(extra(best)) ? offset : best,
    );
  const times = { departureTime, arrivalTime, arrivalDayOffset };
  const run = retimed(leg, times);
  const shortestRide = boardedLeg(
    run,
    boardingStations(run).at(-1)?.name,
    alightingStations(run)[0].name,
  );
  const problems: FieldProblems = {};
  if (legMinutes(shortestRide, date) <= 0)
    problems.arrivalTime = 'arrives_before_leaving';
  else if (
    typed.arrivalDayOffset === undefined &&
    extra(arrivalDayOffset) > MAX_EXTRA_MINUTES
  )
    problems.arrivalDayOffset = 'required';
  return { times, problems };
}

/** A party's ride as the run now goes, between the same stations. Null where it is so already. */
export function rideOnRun<Ride extends Omit<StoppingLeg, 'stops'>>(
  ride: Ride,
  run: StoppingLeg,
): Ride | null {
  const now = boardedLeg(run, ride.fromName, ride.toName);
  if (hasSameTimes(ride, now)) return null;
  return {
    ...ride,
    fromName: now.fromName,
    fromNameJa: now.fromNameJa,
    departureTime: now.departureTime,
    toName: now.toName,
    toNameJa: now.toNameJa,
    arrivalTime: now.arrivalTime,
    arrivalDayOffset: now.arrivalDayOffset,
  };
}
