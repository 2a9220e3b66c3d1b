import {
  legMinutes,
  stopProblems,
  type FieldProblems,
  type LegInputDto,
} from '@travel-booking/contract';

const FLIGHT_CODES = ['carrierCode', 'fromAirport', 'toAirport'] as const;

export interface LegUse {
  isOffered: boolean;
  isPublished: boolean;
}

export type UsedLeg = LegUse &
  Pick<LegInputDto, 'mode' | 'fromName' | 'toName'>;

/** SQL for the `LegUse` of `leg`. */
export const LEG_USE_COLUMNS = `exists (select from product_leg where leg_id = leg.id) as "isOffered",
  exists (select from product_leg join product on product.id = product_id where leg_id = leg.id and published) as "isPublished"`;

/** What is wrong with a leg whose fields are each valid. An edit passes the leg as it was. */
export function legProblems(
  input: LegInputDto,
  today: string,
  before?: UsedLeg,
): FieldProblems {
  const problems = stopProblems(input);
  if (
    input.stops.length > 0 &&
    (input.mode !== 'rail' || input.fromZone !== input.toZone)
  )
    problems.stops = 'not_for_type';
  if (input.firstDate && input.lastDate && input.lastDate < input.firstDate)
    problems.lastDate = 'before_first_date';
  for (const code of FLIGHT_CODES)
    if (input.mode === 'flight' && !input[code]) problems[code] = 'required';
  if (legMinutes(input, today) <= 0)
    problems.arrivalTime = 'arrives_before_leaving';
  if (before?.isOffered && before.mode !== input.mode)
    problems.mode = 'fixed_by_products';
  if (
    before?.isPublished &&
    (input.fromName === before.toName || input.toName === before.fromName)
  )
    problems.fromName = 'wrong_way';
  return problems;
}
