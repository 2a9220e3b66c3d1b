import {
  type DepartureOfferDto,
  extraTotal,
  FORMATS,
  localized,
  PRODUCT_TYPES,
  type TripDto,
} from '@travel-booking/contract';
import { readFile } from 'node:fs/promises';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import type { DemoServer } from './support/demo-server';
import { findTrip, findTrips, seatsOf } from './support/departures';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';

const PARTY = { adults: 2, children: 0 };
const { yen } = FORMATS.en;

/** A departure with another train or flight open each way, and a dearer room that has an allotment. */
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
      (legs) =>
        legs.findLast((leg) => !leg.isDefault && (leg.seatsLeft ?? 2) >= 2),
    );
    const room = offer.roomPlans.find(
      (plan) => plan.extraPerAdult > 0 && (plan.roomsLeft ?? 0) >= 2,
    );
    if (outbound && back && room) return { trip, offer, outbound, back, room };
  }
  throw new Error(`The demo has no ${type} trip with choices.`);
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

      for (const type of ['stay_rail', 'stay_flight'] as const) {
        // From 8 to 20 days ahead, cancelling costs 20%.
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

        const choose = (group: string, position: number) =>
          page
            .getByRole('radiogroup', { name: group })
            .getByRole('radio')
            .nth(position)
            .click();
        await choose(
          words.options.outbound,
          offer.outboundLegs.indexOf(outbound),
        );
        await choose(words.options.return, offer.returnLegs.indexOf(back));
        await choose(words.options.room, offer.roomPlans.indexOf(room));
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
          page.getByText(localized(room, 'name', locale)).first(),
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

        const fee = Math.floor(total * 0.2);
        await page.goto(`/app/trips/${id}/cancel`);
        await expect(
          page.getByText(words.cancel.feeAt.replace('{{percent}}', '20')),
        ).toBeVisible();
        await expect(
          page.getByText(yen(total - fee), { exact: true }),
        ).toBeVisible();
        await button(words.cancel.action).click();
        await button(words.cancel.yes).click();
        await expect(page.getByText(words.cancel.done)).toBeVisible();
        await server.runJobs();
        await expect(
          page.getByText(
            words.refund.succeeded.replace('{{amount}}', yen(total - fee)),
          ),
        ).toBeVisible();
        expect((await seatsOf(server, trip.departure.id)).seatsLeft).toBe(
          trip.departure.seatsLeft,
        );
      }
    });
  });
}

test('a room that sells out while it is on screen leaves the rest of the hold standing', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const agent = await server.as('agent@example.com');
  const steps = bookingSteps(page);
  const { trip, offer, room } = await tripWithUpgrades(server, 'stay_rail', 90);
  const position = offer.roomPlans.indexOf(room);
  const rooms = page
    .getByRole('radiogroup', { name: 'Room' })
    .getByRole('radio');
  await openAs(page, member, trip.bookPath);
  await steps.enterNames([HANA, KEN]);
  await steps.enterContact();
  await expect(rooms.nth(position)).toContainText('left');

  const [night] = offer.nightDates;
  await agent.post('/staff/room-allotments/range', {
    ownerId: room.id,
    dateFrom: night,
    dateTo: night,
    total: 0,
    overwrite: true,
  });
  await rooms.nth(position).click();
  await expect(page.getByText('That choice has just sold out')).toBeVisible();
  await expect(rooms.nth(position)).toContainText('Sold out');
  await expect(rooms.first()).toBeChecked();
  expect((await member.get('/holds')).items).toMatchObject([
    { totalYen: trip.totalYen },
  ]);
});

test('the other seven product types are booked through the same steps', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const types = PRODUCT_TYPES.filter(
    (type) => type !== 'stay_rail' && type !== 'stay_flight',
  );
  for (const type of types) {
    await openAs(page, member, (await findTrip(server, { type })).bookPath);
    await bookingSteps(page).complete();
  }
  const { items } = await member.get('/bookings?status=upcoming');
  expect(items.map((booking: TripDto) => booking.product.type).sort()).toEqual(
    [...types].sort(),
  );
});

test('a booking gives a receipt and a calendar file, and a name can be corrected', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const steps = bookingSteps(page);
  await openAs(page, member, (await findTrip(server)).bookPath);
  const number = await steps.complete();
  await expectAccessible(page);

  const download = async (label: string) => {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      steps.button(label).click(),
    ]);
    return readFile(await file.path(), 'utf8');
  };
  expect(await download('Add to calendar')).toContain('BEGIN:VEVENT');
  await steps.button('Receipt').click();
  await steps.field('Made out to (optional)').fill('Sato & Sons');
  expect(await download('Save or share')).toContain('Sato &amp; Sons');
  await steps.button('Print').click();
  await expect
    .poll(() => page.locator('iframe').getAttribute('srcdoc'))
    .toContain(number);
  await steps.button('Close').click();

  await steps.button('View trip').click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await steps.button('Correct a name').click();
  await steps.button('SATO HANA').click();
  await steps.field('Family name').fill('Satoh');
  await steps.button('Save').click();
  await expect(page.getByText('SATOH HANA')).toBeVisible();
});
