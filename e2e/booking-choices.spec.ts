import {
  daysBetween,
  type DepartureOfferDto,
  extraTotal,
  FORMATS,
  localized,
  MINUTE_MS,
  todayInJapan,
  type TripDto,
} from '@travel-booking/contract';
import { dayPartOf } from '../frontend/src/utils/search/timetable';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { built, type DemoServer } from './support/demo-server';
import { findTrip, findTrips, seatsOf } from './support/departures';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';

const PARTY = { adults: 2, children: 0 };
const { yen } = FORMATS.en;

/** A departure with another train or flight open each way, and a dearer room that has an allotment of its own. */
async function tripWithUpgrades(
  server: DemoServer,
  type: 'stay_rail' | 'stay_flight',
  inDays: number,
) {
  for (const trip of await findTrips(server, { type, inDays, ...PARTY })) {
    const offer = await server.guest.get<DepartureOfferDto>(
      `/departures/${trip.departure.id}`,
    );
    const [outbound, back] = [offer.outboundLegs, offer.returnLegs].map(
      (legs) => {
        const usual = legs.find(({ isDefault }) => isDefault)!;
        // The timetable opens at the included one's class and, for trains, its time of day.
        return legs.findLast(
          (leg) =>
            leg !== usual &&
            leg.travelClass === usual.travelClass &&
            (leg.mode === 'flight' ||
              dayPartOf(leg.departureTime) ===
                dayPartOf(usual.departureTime)) &&
            (leg.seatsLeft ?? 2) >= 2,
        );
      },
    );
    const room = offer.roomPlans.find(
      (plan) =>
        plan.extraPerAdult > 0 &&
        plan.blockId !== offer.roomPlans[0].blockId &&
        (plan.roomsLeft ?? 0) >= 2,
    );
    if (outbound && back && room) return { trip, offer, outbound, back, room };
  }
  throw new Error(`The demo has no ${type} trip with choices.`);
}

/** Until the returned function is called, the payment service takes no refund. */
function failRefunds(server: DemoServer) {
  const gateway = server.get(
    'checkout/payments/gateway-client',
    'GatewayClient',
  );
  gateway.refund = async () => {
    throw built('checkout/checkout-error').checkoutError('gateway_unavailable');
  };
  return () => delete gateway.refund;
}

for (const locale of ['en', 'ja'] as const) {
  test.describe(() => {
    test.use({ locale });

    test(`books stay+rail and stay+flight with other choices, and cancels with a fee (${locale})`, async ({
      page,
      server,
    }) => {
      const member = await server.addAccount('traveller@example.com');
      await member.patch('/me', { locale });
      const steps = bookingSteps(page, locale);
      const { words, button } = steps;
      const sold = [];

      for (const type of ['stay_rail', 'stay_flight'] as const) {
        // From 8 to 20 days ahead, cancelling costs 20%, and from 7 days 30%.
        const { trip, offer, outbound, back, room } = await tripWithUpgrades(
          server,
          type,
          12,
        );
        const total = [outbound, back, room].reduce(
          (sum, choice) => sum + extraTotal(choice, PARTY),
          trip.totalYen,
        );
        await openAs(
          page,
          { ...member, user: await member.get('/me') },
          trip.bookPath,
        );
        await steps.enterNames([HANA, KEN]);
        await steps.enterContact();

        for (const leg of [outbound, back])
          await steps.chooseLeg(
            leg.direction,
            new RegExp(`^\\W*${leg.departureTime}`),
          );
        await steps.openRooms(localized(trip.accommodation!, 'name', locale));
        await steps.sheet
          .getByRole('radio')
          .nth(offer.roomPlans.indexOf(room))
          .click();
        await page.getByRole('radio', { name: words.seats.window }).click();
        await steps
          .field(words.options.requestToInn)
          .fill('No buckwheat, please');
        await expect(
          button(words.price.showDetails.replace('{{total}}', yen(total))),
        ).toBeVisible();
        if (type === 'stay_rail') await expectAccessible(page);

        await steps.review();
        await expect(
          page
            .getByText(localized(room, 'name', locale))
            .filter({ visible: true })
            .first(),
        ).toBeVisible();
        await expect(
          page
            .getByText(`${localized(trip.accommodation!, 'name', locale)} · `)
            .filter({ visible: true })
            .first(),
        ).toBeVisible();
        await steps.pay();
        const number = await steps.bookingNumber();
        const { id } = (
          await member.get('/bookings?status=upcoming')
        ).items.find((booking: TripDto) => booking.number === number);
        const booked = await member.get<TripDto>(`/bookings/${id}`);
        expect(booked).toMatchObject({
          totalYen: total,
          options: {
            outboundLeg: { id: outbound.id },
            returnLeg: { id: back.id },
            roomPlan: { id: room.id },
            seatPreference: 'window',
            request: 'No buckwheat, please',
          },
        });
        expect(booked.itinerary.map((item) => item.serviceNumber)).toEqual(
          expect.arrayContaining([outbound.serviceNumber, back.serviceNumber]),
        );

        sold.push({ id, total, departure: trip.departure });
      }

      const [{ id, total, departure }] = sold;
      const feeAt = (percent: number) =>
        page.getByText(words.cancel.feeAt.replace('{{percent}}', `${percent}`));
      const cancel = async () => {
        await button(words.cancel.action).dblclick();
        await button(words.cancel.yes).dblclick();
        await expect(page.getByRole('dialog')).toBeHidden();
      };
      await page.goto(`/app/trips/${id}/cancel`);
      await expect(feeAt(20)).toBeVisible();

      const daysLeft = daysBetween(
        todayInJapan(server.clock.now()),
        departure.date,
      );
      server.clock.advance((daysLeft - 7) * 24 * 60 * MINUTE_MS);
      await cancel();
      await expect(page.getByText(words.errors.fee_changed)).toBeVisible();
      await expect(feeAt(30)).toBeVisible();
      const refund = yen(total - Math.floor(total * 0.3));
      await expect(page.getByText(refund, { exact: true })).toBeVisible();

      const refundLine = (status: 'pending' | 'succeeded') =>
        page.getByText(words.refund[status].replace('{{amount}}', refund));
      const restoreRefunds = failRefunds(server);
      await cancel();
      await expect(refundLine('pending')).toBeVisible();
      expect((await seatsOf(server, departure.id)).seatsLeft).toBe(
        departure.seatsLeft,
      );
      restoreRefunds();
      server.clock.advance(MINUTE_MS);
      await server.runJobs();
      await expect(refundLine('succeeded')).toBeVisible();
    });
  });
}

test('a room that sells out after a hold has expired, or while it is on screen, leaves the rest standing', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const agent = await server.as('agent@example.com');
  const steps = bookingSteps(page);
  const { trip, offer, room } = await tripWithUpgrades(server, 'stay_rail', 90);
  const position = offer.roomPlans.indexOf(room);
  const rooms = steps.sheet.getByRole('radio');
  const openRooms = () => steps.openRooms(trip.accommodation!.name);
  await openAs(page, member, trip.bookPath);
  await steps.enterNames([HANA, KEN]);
  await steps.enterContact();
  const [night] = offer.nightDates;
  const setRooms = (total: number) =>
    agent.post('/staff/room-allotments/range', {
      ownerId: room.id,
      dateFrom: night,
      dateTo: night,
      total,
      overwrite: true,
    });
  await openRooms();
  await rooms.nth(position).click();
  await steps.review();

  server.clock.advance(15 * MINUTE_MS);
  await server.runJobs();
  await setRooms(0);
  await page.reload();
  await steps.button('Hold again').click();
  await steps.expectStep('options');
  await expect(page.getByRole('alert')).toContainText(
    'Your room is no longer available',
  );
  await expect(page.getByRole('alert')).toContainText(
    `is now ${yen(trip.totalYen)}`,
  );

  await setRooms(2);
  await page.reload();
  await openRooms();
  await expect(rooms.nth(position)).toContainText('2 rooms left');
  await setRooms(0);
  await rooms.nth(position).click();
  await expect(page.getByText('That choice has just sold out')).toBeVisible();
  await openRooms();
  await expect(rooms.nth(position)).toContainText('Sold out');
  await expect(rooms.first()).toBeChecked();
  expect((await member.get('/holds')).items).toMatchObject([
    { totalYen: trip.totalYen },
  ]);
});

test('a stay with no train, and a flight with no room, are booked through the same steps', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const types = ['stay', 'flight'] as const;
  for (const type of types) {
    await openAs(page, member, (await findTrip(server, { type })).bookPath);
    await bookingSteps(page).complete();
  }
  const { items } = await member.get('/bookings?status=upcoming');
  expect(items.map((booking: TripDto) => booking.product.type).sort()).toEqual(
    [...types].sort(),
  );
});
