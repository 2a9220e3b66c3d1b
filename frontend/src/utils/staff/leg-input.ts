import {
  checkDto,
  LegInputDto,
  legMinutes,
  plainWidth,
  readTime,
} from '@travel-booking/contract';

export const BLANK_LEG: LegInputDto = {
  ...new LegInputDto(),
  mode: 'rail',
  carrier: '',
  serviceNumber: '',
  travelClass: '',
  fromName: '',
  departureTime: '',
  toName: '',
  arrivalTime: '',
};

/** A train's form hides a flight's codes, and a flight's its stops, so what was typed in them is neither checked nor saved. */
export function withoutUnusedFields(leg: LegInputDto): LegInputDto {
  if (leg.mode === 'flight') return { ...leg, stops: [] };
  return {
    ...leg,
    carrierCode: null,
    checkInUrl: null,
    fromAirport: null,
    fromTerminal: null,
    toAirport: null,
    toTerminal: null,
  };
}

/** The same carrier and class between the same places, the other way. Its number and times are left to type. */
export function theWayBack(leg: LegInputDto): Partial<LegInputDto> {
  const ends = (
    ['Name', 'NameJa', 'Airport', 'Terminal', 'Zone'] as const
  ).flatMap((part) => [
    [`from${part}`, leg[`to${part}`]],
    [`to${part}`, leg[`from${part}`]],
  ]);
  return {
    ...Object.fromEntries(ends),
    code: null,
    stops: [...leg.stops].reverse().map((stop) => ({
      ...stop,
      time: '',
      use: stop.use === 'board' ? 'alight' : 'board',
    })),
    serviceNumber: '',
    serviceNumberJa: null,
    departureTime: '',
    arrivalTime: '',
    arrivalDayOffset: 0,
  };
}

const TIMETABLE = [
  'fromZone',
  'departureTime',
  'toZone',
  'arrivalTime',
] as const;

/** How long a leg takes as it is typed; null until its times and zones can be read, and it arrives after it leaves. */
export function typedMinutes(typed: LegInputDto, date: string): number | null {
  const { fields = {} } = checkDto(LegInputDto, typed);
  if (TIMETABLE.some((name) => name in fields)) return null;
  const minutes = legMinutes(
    {
      fromZone: plainWidth(typed.fromZone),
      departureTime: readTime(typed.departureTime),
      toZone: plainWidth(typed.toZone),
      arrivalTime: readTime(typed.arrivalTime),
      arrivalDayOffset: typed.arrivalDayOffset,
    },
    date,
  );
  return minutes > 0 ? minutes : null;
}
