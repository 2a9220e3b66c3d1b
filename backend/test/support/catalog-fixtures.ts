import type { EntityClass, RequiredEntityData } from '@mikro-orm/core';
import {
  addDays,
  marketOfType,
  todayInJapan,
  usesDepartureArea,
  type LegDirection,
  type ProductType,
} from '@travel-booking/contract';
import {
  Accommodation,
  Departure,
  DepartureArea,
  Destination,
  Leg,
  LegAllotment,
  Product,
  ProductLeg,
  ProductRoomPlan,
  RoomAllotment,
  RoomPlan,
} from '../../src/catalog/entities';
import { StaffRecord } from '../../src/database/row';
import { keepPictures } from '../../src/media/keep-pictures';
import type { TestApp } from './test-app';

type Extras = { extraPerAdult?: number; extraPerChild?: number };

const TOKYO = 'Asia/Tokyo';

export const HONOLULU = {
  name: 'Honolulu',
  nameJa: 'ホノルル',
  country: 'US',
  region: 'Hawaii',
  timeZone: 'Pacific/Honolulu',
};

const station = (name: string, nameJa: string) => ({
  name,
  nameJa,
  zone: TOKYO,
  airport: null as string | null,
});
const airport = (name: string, code: string, zone = TOKYO) => ({
  name,
  nameJa: null,
  zone,
  airport: code,
});
type Stop = ReturnType<typeof station> | ReturnType<typeof airport>;

function service(
  serviceNumber: string,
  from: Stop,
  departureTime: string,
  to: Stop,
  arrivalTime: string,
): Partial<Leg> {
  const vehicle: Partial<Leg> = from.airport
    ? {
        mode: 'flight',
        carrier: 'ANA',
        carrierCode: 'NH',
        travelClass: 'Economy',
      }
    : { mode: 'rail', carrier: 'JR Central', travelClass: 'Reserved seat' };
  return {
    ...vehicle,
    serviceNumber,
    ...{
      fromName: from.name,
      fromNameJa: from.nameJa,
      fromAirport: from.airport,
      fromZone: from.zone,
      departureTime,
    },
    ...{
      toName: to.name,
      toNameJa: to.nameJa,
      toAirport: to.airport,
      toZone: to.zone,
      arrivalTime,
    },
  };
}

const [tokyo, kyoto] = [station('Tokyo', '東京'), station('Kyoto', '京都')];
const [haneda, itami] = [airport('Haneda', 'HND'), airport('Itami', 'ITM')];
const honolulu = airport('Honolulu', 'HNL', HONOLULU.timeZone);

const RAIL = [
  service('Nozomi 21', tokyo, '09:30', kyoto, '11:44'),
  service('Nozomi 36', kyoto, '16:01', tokyo, '18:15'),
];
const AIR = [
  service('NH 17', haneda, '09:00', itami, '10:05'),
  service('NH 34', itami, '17:00', haneda, '18:15'),
];
const PACIFIC = [
  service('NH 186', haneda, '19:50', honolulu, '08:00'),
  {
    ...service('NH 185', honolulu, '13:30', haneda, '17:25'),
    arrivalDayOffset: 1,
  },
];

const ROUTES: Partial<Record<ProductType, Partial<Leg>[]>> = {
  stay_rail: RAIL,
  stay_flight: AIR,
  tour: PACIFIC,
  flight: PACIFIC,
  flight_hotel: PACIFIC,
  escorted_tour: PACIFIC,
};

/** Catalog rows with sensible defaults; each maker takes the fields that matter to the test. */
export function catalogFixtures(app: Pick<TestApp, 'db' | 'clock'>) {
  function save<Entity extends object>(
    entity: EntityClass<Entity>,
    data: Partial<Entity>,
  ): Promise<Entity> {
    return app.db.transaction(async (em) => {
      const stamp = entity.prototype instanceof StaffRecord && {
        updatedBy: 'agent@example.com',
        updatedAt: app.clock.now(),
      };
      return em.create(entity, {
        ...stamp,
        ...data,
      } as RequiredEntityData<Entity>) as Entity;
    });
  }

  const inDays = (days: number) => addDays(todayInJapan(app.clock.now()), days);

  const destination = (data: Partial<Destination> = {}) =>
    save(Destination, {
      name: 'Kyoto',
      nameJa: data.name ? null : '京都',
      country: 'JP',
      region: 'Kansai',
      timeZone: TOKYO,
      ...data,
    });

  const departureArea = (data: Partial<DepartureArea> = {}) =>
    save(DepartureArea, { name: 'Tokyo', ...data });

  const accommodation = (data: Partial<Accommodation> = {}) =>
    save(Accommodation, {
      name: 'Kamogawa Inn',
      address: '1-2 Kiyamachi, Nakagyo-ku, Kyoto',
      phone: '075-000-0000',
      checkInTime: '15:00',
      facilities: ['wifi', 'public_bath'],
      ...data,
    });

  const leg = (data: Partial<Leg> = {}) => save(Leg, { ...RAIL[0], ...data });

  const roomPlan = (accommodationId: string, data: Partial<RoomPlan> = {}) =>
    save(RoomPlan, {
      accommodationId,
      name: 'Standard twin',
      meals: 'breakfast',
      sleeps: 2,
      ...data,
    });

  /** A published product with no departure, leg or room. */
  async function product(data: Partial<Product> = {}) {
    const type = data.type ?? 'stay_rail';
    const market = marketOfType(type);
    const destinationId =
      data.destinationId ??
      (await destination(market === 'overseas' ? HONOLULU : {})).id;
    await keepPictures(app.db, app.clock.now(), {
      ids: data.pictureIds ?? [],
      isPublic: data.published ?? true,
    });
    return save(Product, {
      title: 'Kyoto temples by bullet train',
      nights: 2,
      published: true,
      ...data,
      type,
      market,
      destinationId,
    });
  }

  /** 30 days from the test clock's today, with 5 seats, unless told otherwise. */
  const departure = (productId: string, data: Partial<Departure> = {}) =>
    save(Departure, {
      productId,
      date: inDays(30),
      pricePerAdult: 48_600,
      pricePerChild: 32_400,
      seatsTotal: 5,
      ...data,
    });

  const offerLeg = (
    of: Product,
    legId: string,
    direction: LegDirection,
    data: Partial<ProductLeg> = {},
  ) =>
    save(ProductLeg, {
      productId: of.id,
      legId,
      direction,
      day: direction === 'outbound' ? 1 : of.checkInDay + of.nights,
      ...data,
    });

  const offerRoomPlan = (
    of: Product,
    roomPlanId: string,
    data: Partial<ProductRoomPlan> = {},
  ) => save(ProductRoomPlan, { productId: of.id, roomPlanId, ...data });

  const legAllotment = (legId: string, date: string, total: number) =>
    save(LegAllotment, { legId, date, total });

  const roomAllotment = (roomPlanId: string, date: string, total: number) =>
    save(RoomAllotment, { roomPlanId, date, total });

  /** A whole bookable product of any type: its default legs and room, an outline and one departure. */
  async function trip(
    options: {
      product?: Partial<Product>;
      departure?: Partial<Departure>;
      accommodation?: Partial<Accommodation>;
      roomPlan?: Partial<RoomPlan>;
      outboundLeg?: Partial<Leg>;
    } = {},
  ) {
    const type = options.product?.type ?? 'stay_rail';
    const hotel =
      type === 'flight' ? null : await accommodation(options.accommodation);
    const made = await product({
      accommodationId: hotel?.id ?? null,
      departureAreaId:
        usesDepartureArea(type) && !options.product?.departureAreaId
          ? (await departureArea()).id
          : null,
      outline: [
        {
          day: 2,
          time: '10:00',
          endTime: '12:00',
          kind: 'activity',
          title: 'Guided walk',
          titleJa: 'まち歩き',
          detail: '',
          detailJa: null,
        },
      ],
      ...options.product,
    });
    const route = ROUTES[type];
    const outboundLeg = route
      ? await leg({ ...route[0], ...options.outboundLeg })
      : null;
    const returnLeg = route ? await leg(route[1]) : null;
    const plan = hotel && (await roomPlan(hotel.id, options.roomPlan));
    if (outboundLeg)
      await offerLeg(made, outboundLeg.id, 'outbound', { isDefault: true });
    if (returnLeg)
      await offerLeg(made, returnLeg.id, 'return', { isDefault: true });
    if (plan) await offerRoomPlan(made, plan.id, { isDefault: true });
    return {
      product: made,
      departure: await departure(made.id, options.departure),
      accommodation: hotel,
      outboundLeg,
      returnLeg,
      roomPlan: plan,
    };
  }

  type Sale = { product: Product; departure: Departure };

  /** Offers another train or flight; `seats` gives it an allotment on that departure. */
  async function extraLeg(
    sale: Sale,
    direction: LegDirection,
    {
      seats,
      leg: data,
      ...extras
    }: Extras & { seats?: number; leg?: Partial<Leg> } = {},
  ) {
    const usual = (ROUTES[sale.product.type] ?? RAIL)[
      direction === 'outbound' ? 0 : 1
    ];
    const made = await leg({
      ...usual,
      travelClass: 'Premium',
      hasAllotment: seats !== undefined,
      ...data,
    });
    const { day } = await offerLeg(sale.product, made.id, direction, extras);
    if (seats !== undefined)
      await legAllotment(made.id, addDays(sale.departure.date, day - 1), seats);
    return made;
  }

  /** Offers another room plan; `rooms` gives it an allotment on each night of that departure. */
  async function extraRoomPlan(
    sale: Sale,
    {
      rooms,
      roomPlan: data,
      ...extras
    }: Extras & { rooms?: number; roomPlan?: Partial<RoomPlan> } = {},
  ) {
    const { accommodationId, nights, checkInDay } = sale.product;
    const made = await roomPlan(accommodationId!, {
      name: 'Garden suite',
      meals: 'half_board',
      hasAllotment: rooms !== undefined,
      ...data,
    });
    await offerRoomPlan(sale.product, made.id, extras);
    for (let night = 0; rooms !== undefined && night < nights; night++) {
      await roomAllotment(
        made.id,
        addDays(sale.departure.date, checkInDay - 1 + night),
        rooms,
      );
    }
    return made;
  }

  /** The departure's row as it is now. */
  const reloadDeparture = (id: string) =>
    app.db.em.findOneOrFail(Departure, id);

  return {
    save,
    inDays,
    destination,
    departureArea,
    accommodation,
    leg,
    roomPlan,
    product,
    departure,
    offerLeg,
    offerRoomPlan,
    legAllotment,
    roomAllotment,
    trip,
    extraLeg,
    extraRoomPlan,
    reloadDeparture,
  };
}

export type CatalogFixtures = ReturnType<typeof catalogFixtures>;
export type TripFixture = Awaited<ReturnType<CatalogFixtures['trip']>>;
