import {
  DAY_PART_HOURS,
  DAY_PARTS,
  minuteOfDay,
  type AccommodationCardDto,
  type LegSummaryDto,
  type RoomPlanNameDto,
} from '@travel-booking/contract';
import type { Database } from '../../../database/database';
import {
  columns,
  jsonObject,
  type SqlFields,
} from '../../../database/json-sql';
import { textOf } from '../../../database/word-search';
import {
  accommodationSummaryFields,
  destinationFields,
  legSummaryFields,
} from '../../catalog-sql';
import { RUN_TIMES } from '../../departures/stock-sql';
import { OPEN_ENDED } from '../../sale-window';
import type { Inn, Leg, Place, Plan, Service } from './catalog-copy';
import { daySql, MINUTES_A_DAY, type Day } from './days';
import { print } from './printed';

// The records that products share. `ids` are those to read, or null for all.

function isAmongIds(column: string): string {
  return `($1::uuid[] is null or ${column} = any ($1))`;
}

/** With no products yet. */
export async function readPlaces(db: Database): Promise<Map<string, Place>> {
  const rows = await db.query<Pick<Place, 'card' | 'regionKey'>>(
    `select ${jsonObject(destinationFields('place'))} as card, region_key as "regionKey" from destination place order by name, id`,
  );
  const places = new Map<string, Place>(
    rows.map(({ card, regionKey }) => {
      const { id, name, nameJa } = card;
      const printed = print({ destination: { id, name, nameJa } });
      return [id, { card, printed, regionKey, children: [], products: [] }];
    }),
  );
  for (const place of places.values())
    if (place.card.parent)
      places.get(place.card.parent.id)!.children.push(place);
  return places;
}

const innFields: SqlFields<AccommodationCardDto> = {
  ...accommodationSummaryFields('inn'),
  ...columns('inn', 'access', 'accessJa', 'paidOnSpot', 'paidOnSpotJa'),
  ...columns('inn', 'pictureId'),
};

export async function readInns(
  db: Database,
  ids: string[] | null,
): Promise<[string, Inn][]> {
  const rows = await db.query<{ card: AccommodationCardDto; names: string }>(
    `select ${jsonObject(innFields)} as card, ${textOf('name', 'name_ja')} as names from accommodation inn where ${isAmongIds('id')}`,
    [ids],
  );
  return rows.map(({ card, names }) => [
    card.id,
    {
      printed: print({ accommodation: card }),
      facilities: card.facilities,
      searchText: names.toLowerCase(),
    },
  ]);
}

interface PlanRow extends Omit<Plan, 'printed'> {
  roomPlan: RoomPlanNameDto;
}

export async function readPlans(
  db: Database,
  ids: string[] | null,
  firstDate: string,
): Promise<[string, Plan][]> {
  const fields: SqlFields<PlanRow> = {
    ...columns('plan', 'id', 'meals', 'sleeps'),
    roomPlan: jsonObject(columns('plan', 'name', 'nameJa')),
    blockId: 'case when has_allotment then coalesce(same_room_as_id, id) end',
    stoppedNights: `array(select ${daySql('date')} from stopped_night where accommodation_id = plan.accommodation_id and date >= $2)`,
  };
  const rows = await db.query<{ plan: PlanRow }>(
    `select ${jsonObject(fields)} as plan from room_plan plan where ${isAmongIds('id')} or ${isAmongIds('accommodation_id')}`,
    [ids, firstDate],
  );
  return rows.map(({ plan }) => {
    const { id, roomPlan, meals, sleeps, blockId, stoppedNights } = plan;
    const printed = print({ roomPlan, meals });
    return [id, { id, printed, meals, sleeps, blockId, stoppedNights }];
  });
}

function serviceOf(card: LegSummaryDto, isOnSale: boolean): Service {
  const { departureTime, arrivalTime, arrivalDayOffset } = card;
  return {
    card,
    printed: print(card),
    isOnSale,
    dayPart: DAY_PARTS.find(
      (part) => departureTime < DAY_PART_HOURS[part].until,
    )!,
    leavesAt: minuteOfDay(departureTime),
    arrivesAt: arrivalDayOffset * MINUTES_A_DAY + minuteOfDay(arrivalTime),
  };
}

interface LegRow extends Omit<Leg, 'usual' | 'runs' | 'services'> {
  card: LegSummaryDto;
  runs: [Day[], Partial<LegSummaryDto>, isOnSale: boolean][] | null;
}

/** Dates that are alike come together: a stop of sales leaves a row for each of its dates, also once it is lifted. */
const RUNS = `(select json_agg(alike) from (
  select json_build_array(array_agg(${daySql('date')}), ${jsonObject(RUN_TIMES)}, not (cancelled or stopped)) as alike
  from run where leg_id = leg.id and date >= $2
  group by run.departure_time, run.arrival_time, run.arrival_day_offset, cancelled or stopped) runs)`;

export async function readLegs(
  db: Database,
  ids: string[],
  firstDate: string,
): Promise<[string, Leg][]> {
  const fields: SqlFields<LegRow> = {
    ...columns('leg', 'id', 'weekdays', 'hasAllotment'),
    card: jsonObject(legSummaryFields('leg')),
    firstDay: daySql('coalesce(first_date, $2)'),
    lastDay: daySql(`coalesce(last_date, date '${OPEN_ENDED}' + 365)`),
    runs: RUNS,
  };
  const rows = await db.query<{ leg: LegRow }>(
    `select ${jsonObject(fields)} as leg from leg where id = any ($1)`,
    [ids, firstDate],
  );
  return rows.map(({ leg }) => {
    const { id, card, runs, firstDay, lastDay, weekdays, hasAllotment } = leg;
    const usual = serviceOf(card, true);
    const services = [usual];
    const byDay = new Map<Day, Service>();
    for (const [days, times, isOnSale] of runs ?? []) {
      const service = serviceOf({ ...card, ...times }, isOnSale);
      services.push(service);
      for (const day of days) byDay.set(day, service);
    }
    return [
      id,
      {
        id,
        usual,
        runs: runs && byDay,
        services,
        firstDay,
        lastDay,
        weekdays,
        hasAllotment,
      },
    ];
  });
}
