import {
  addDays,
  type BookingDto,
  type CreateStaffBookingDto,
  type OptionsInputDto,
  type RoomPartyDto,
  type StaffBookingDto,
  type TravellerInputDto,
} from '@travel-booking/contract';
import { catalogFixtures } from './catalog-fixtures';
import type { TestApp, TestPerson } from './test-app';

export interface BookingOrder {
  /** A new stay+rail product's departure, 30 days ahead, unless given. */
  departureId?: string;
  /** As many as `travellers` names, or one. */
  adults?: number;
  children?: number;
  infants?: number;
  rooms?: RoomPartyDto[];
  travellers?: TravellerInputDto[];
  options?: OptionsInputDto;
}

const GIVEN_NAMES = [
  'HANA',
  'TARO',
  'YUI',
  'REN',
  'AOI',
  'SOTA',
  'MEI',
  'KAI',
  'RIN',
];

/** Presses a button on the sandbox's checkout page. */
export function submitCheckout(
  checkoutUrl: string,
  outcome: 'paid' | 'failed',
) {
  return fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome }),
    redirect: 'manual',
  });
}

/** Bookings made through the real routes. The first traveller is SATO HANA, the second SATO TARO. */
export function bookingFixtures(app: TestApp) {
  const catalog = catalogFixtures(app);

  function travellersFor(
    adults: number,
    children = 0,
    infants = 0,
  ): TravellerInputDto[] {
    return Array.from(
      { length: adults + children + infants },
      (_, position) => ({
        nameLatin: `SATO ${GIVEN_NAMES[position % GIVEN_NAMES.length]}`,
        birthDate:
          position < adults
            ? '1990-04-01'
            : addDays(
                catalog.inDays(0),
                position < adults + children ? -2000 : -200,
              ),
      }),
    );
  }

  async function complete(order: BookingOrder) {
    const {
      children = 0,
      infants = 0,
      adults = order.travellers
        ? order.travellers.length - children - infants
        : 1,
    } = order;
    return {
      departureId: order.departureId ?? (await catalog.trip()).departure.id,
      adults,
      children,
      infants,
      rooms: order.rooms,
      travellers: order.travellers ?? travellersFor(adults, children, infants),
      options: order.options,
    };
  }

  /** Held, with names and contact entered. */
  async function holdBooking(
    member: TestPerson,
    order: BookingOrder = {},
  ): Promise<BookingDto> {
    const { travellers, ...seats } = await complete(order);
    const { body: held } = await member.http
      .post('/bookings')
      .send(seats)
      .expect(201);
    const contact = { email: member.email, phone: '090-1234-5678' };
    return (
      await member.http
        .patch(`/bookings/${held.id}`)
        .send({ travellers, contact })
        .expect(200)
    ).body;
  }

  async function openCheckout(
    member: TestPerson,
    { id, totalYen }: BookingDto,
  ): Promise<string> {
    return (
      await member.http
        .post(`/bookings/${id}/pay`)
        .send({ totalYen })
        .expect(200)
    ).body.checkoutUrl;
  }

  /** Paid through the sandbox, and confirmed. */
  async function paidBooking(
    member: TestPerson,
    order: BookingOrder = {},
  ): Promise<BookingDto> {
    const held = await holdBooking(member, order);
    await submitCheckout(await openCheckout(member, held), 'paid');
    const { body } = await member.http
      .post(`/bookings/${held.id}/check-payment`)
      .expect(200);
    expect(body.status).toBe('confirmed');
    return body;
  }

  /** Recorded by an agent for an e-mail address, and confirmed. */
  async function storeBooking(
    agent: TestPerson,
    email: string,
    order: BookingOrder & Partial<CreateStaffBookingDto> = {},
  ): Promise<StaffBookingDto> {
    const body = {
      email,
      channel: 'store',
      ...order,
      ...(await complete(order)),
    };
    return (await agent.http.post('/staff/bookings').send(body).expect(201))
      .body;
  }

  return {
    travellersFor,
    holdBooking,
    openCheckout,
    paidBooking,
    storeBooking,
  };
}

export type BookingFixtures = ReturnType<typeof bookingFixtures>;
