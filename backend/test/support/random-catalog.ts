import {
  addDays,
  MEAL_PLANS,
  PRODUCT_SHAPES,
  type Facility,
  type LegDirection,
  type ProductType,
} from '@travel-booking/contract';
import fc from 'fast-check';
import {
  LegAllotment,
  RoomAllotment,
  Run,
  StoppedNight,
  type Accommodation,
  type Departure,
  type Leg,
  type Product,
  type ProductLeg,
  type ProductRoomPlan,
  type RoomPlan,
} from '../../src/catalog/entities';
import { catalogFixtures } from './catalog-fixtures';
import type { TestApp } from './test-app';

export const FIRST_DATE = '2027-01-08';
export const TYPES: ProductType[] = [
  'stay',
  'stay_rail',
  'stay_flight',
  'flight',
  'hotel',
];
export const SOME_FACILITIES: Facility[] = ['wifi', 'hot_spring', 'pool'];
const TIMES = ['06:00', '08:59', '09:00', '12:00', '16:59', '17:00', '21:30'];
const DAYS = 10;
const STOCKED_DAYS = DAYS + 6;

export type RandomCatalog = Awaited<ReturnType<typeof randomCatalog>>;

/** Products that share a few inns and services, with every kind of gap in their stock. Few amounts, so that ties are common. */
export async function randomCatalog(app: TestApp, seed: number) {
  const make = catalogFixtures(app);
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 20_000 });
  const below = (limit: number) => rolls.pop()! % limit;
  const oneIn = (odds: number) => below(odds) === 0;
  const pick = <Value>(values: readonly Value[]) =>
    values[below(values.length)];
  const some = <Value>(values: readonly Value[]) => {
    const first = pick(values);
    return [first, ...values.filter((value) => value !== first && oneIn(2))];
  };
  const day = (offset: number) => addDays(FIRST_DATE, offset);
  const days = Array.from({ length: STOCKED_DAYS }, (_, offset) => day(offset));
  const counters = () => ({
    total: oneIn(12) ? null : 2 + below(7),
    held: below(2),
    sold: below(3),
  });
  const extras = (isDefault: boolean) => ({
    isDefault,
    extraPerAdult: isDefault ? 0 : pick([0, 1000, 6000]),
    extraPerChild: isDefault ? 0 : pick([0, 1000, 9000]),
  });
  const inTwoHours = (time: string) =>
    `${String(Number(time.slice(0, 2)) + 2).padStart(2, '0')}${time.slice(2)}`;
  const times = () => {
    const departureTime = pick(TIMES);
    return {
      departureTime,
      arrivalTime: inTwoHours(departureTime),
      arrivalDayOffset: oneIn(5) ? 1 : 0,
    };
  };

  const kansai = await make.destination({ name: 'Kansai' });
  const kyoto = await make.destination({ parentId: kansai.id });
  const made = {
    places: [
      kansai,
      kyoto,
      await make.destination({ name: 'Uji', parentId: kyoto.id }),
      await make.destination({ name: 'Naha' }),
    ],
    areas: [
      await make.departureArea(),
      await make.departureArea({ name: 'Osaka' }),
    ],
    inns: [] as Accommodation[],
    plans: [] as RoomPlan[],
    legs: [] as Leg[],
    runs: [] as Run[],
    stoppedNights: [] as StoppedNight[],
    seats: [] as LegAllotment[],
    rooms: [] as RoomAllotment[],
    products: [] as Product[],
    legLinks: [] as ProductLeg[],
    planLinks: [] as ProductRoomPlan[],
    departures: [] as Departure[],
  };

  for (const name of ['Kamogawa Inn', 'Gion Inn', 'Hotel Uji', 'Hotel Naha']) {
    const inn = await make.accommodation({
      name,
      facilities: some(SOME_FACILITIES),
    });
    made.inns.push(inn);
    made.stoppedNights.push(
      await make.save(StoppedNight, {
        accommodationId: inn.id,
        date: pick(days),
      }),
    );
    for (let kind = 0; kind < 2; kind++) {
      const room = { hasAllotment: !oneIn(3), sleeps: 2 + below(3) };
      const plan = await make.roomPlan(inn.id, {
        ...room,
        meals: pick(MEAL_PLANS),
      });
      made.plans.push(
        plan,
        await make.roomPlan(inn.id, {
          ...room,
          meals: pick(MEAL_PLANS),
          sameRoomAsId: plan.id,
        }),
      );
      for (const date of days.filter(() => !oneIn(15)))
        made.rooms.push(
          await make.save(RoomAllotment, {
            roomPlanId: plan.id,
            date,
            ...counters(),
          }),
        );
    }
  }

  const services: Record<LegDirection, Leg[]> = { outbound: [], return: [] };
  for (let count = 0; count < 12; count++) {
    const leg = await make.leg({
      ...times(),
      serviceNumber: `Nozomi ${count}`,
      hasAllotment: oneIn(2),
      toZone: pick(['Asia/Tokyo', 'Asia/Taipei']),
      firstDate: oneIn(5) ? day(4) : null,
      lastDate: oneIn(5) ? day(9) : null,
      weekdays: oneIn(4) ? some([0, 1, 2, 3, 4, 5, 6]) : [0, 1, 2, 3, 4, 5, 6],
    });
    made.legs.push(leg);
    services[count % 2 ? 'return' : 'outbound'].push(leg);
    for (const date of days) {
      if (!oneIn(15))
        made.seats.push(
          await make.save(LegAllotment, { legId: leg.id, date, ...counters() }),
        );
      const change = pick([
        { cancelled: true },
        { stopped: true },
        { ...times(), stops: [] },
      ]);
      if (oneIn(4))
        made.runs.push(
          await make.save(Run, { legId: leg.id, date, ...change }),
        );
    }
  }

  for (let count = 0; count < 40; count++) {
    const type = pick(TYPES);
    const { legMode, stay } = PRODUCT_SHAPES[type];
    const inn = stay === 'none' ? null : pick(made.inns);
    const product = await make.product({
      type,
      nights: inn ? 1 + below(2) : below(2),
      published: !oneIn(10),
      destinationId: pick(made.places).id,
      departureAreaId: legMode ? pick(made.areas).id : null,
      accommodationId: inn?.id ?? null,
      infantAgeLimit: 2,
      infantsPerAdult: below(3),
      returnWithinDays: legMode ? below(3) : 0,
    });
    made.products.push(product);
    const directions: LegDirection[] = !legMode
      ? []
      : inn || !oneIn(4)
        ? ['outbound', 'return']
        : ['outbound'];
    for (const direction of directions)
      for (const [index, leg] of some(services[direction]).entries())
        made.legLinks.push(
          await make.offerLeg(product, leg.id, direction, extras(index === 0)),
        );
    const plans = inn
      ? some(made.plans.filter((plan) => plan.accommodationId === inn.id))
      : [];
    for (const [index, plan] of plans.entries()) {
      const amountsByGuests = [1, 2, 3, 4]
        .filter(() => oneIn(2))
        .map((guests) => ({
          guests,
          perAdult: pick([7000, 1000, -2000]),
          perChild: pick([3000, 0, -2000]),
        }));
      made.planLinks.push(
        await make.offerRoomPlan(product, plan.id, {
          ...extras(index === 0),
          amountsByGuests,
        }),
      );
    }
    for (const date of some(days.slice(0, DAYS)))
      made.departures.push(
        await make.departure(product.id, {
          date,
          pricePerAdult: pick([30_000, 31_000, 40_000]),
          pricePerChild: pick([0, 1500, 20_000]),
          seatsTotal: 9,
          seatsHeld: below(4),
          seatsSold: below(4),
          stopped: oneIn(12),
        }),
      );
  }
  return made;
}
