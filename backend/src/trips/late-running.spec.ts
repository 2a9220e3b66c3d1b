import { HOUR_MS, MINUTE_MS, toItineraryInput } from '@travel-booking/contract';
import type { TestApp, TestPerson } from '../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../test/support/ticket-fixtures';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(
  '2027-03-01T03:00:00Z',
  (ready) => ({ app, agent, desk } = ready),
);

it('syncs a trip until 12 hours after its last ticketed leg, and tells a cancelled trip from one that is over', async () => {
  const sale = { departure: { date: '2027-03-05' } };
  const { trip, legs, member } = await desk.bookedTrip(sale);
  // With no ticket, this one leaves the sync at midnight.
  await desk.bookedTrip(sale, {}, member);
  const cancelled = (await desk.bookedTrip(sale, {}, member)).trip;
  await member.http.post(`/bookings/${cancelled.id}/cancel`).expect(200);
  const { items } = toItineraryInput({ items: trip.itinerary, contacts: [] });
  const late = items.map((item) =>
    item.id === legs[1].id
      ? { ...item, startTime: '22:00', endTime: '23:40' }
      : item,
  );
  const { body } = await agent.http
    .put(`/staff/itineraries/${trip.id}`)
    .send({ version: 1, items: late, contacts: [] })
    .expect(200);
  const { id, barcodeImageUrl } = await desk.paste('KIOSK');
  await desk
    .issue(trip, {
      itineraryItemId: legs[1].id,
      barcodeId: id,
      ticketNumber: '1',
    })
    .expect(201);
  const sync = async () => (await member.http.get('/trips').expect(200)).body;

  app.clock.advance(
    Date.parse(body.items.at(-1).end) +
      25 * MINUTE_MS -
      app.clock.now().getTime(),
  );
  expect(await sync()).toMatchObject({
    trips: [
      { id: trip.id, status: 'completed', tickets: [{ barcodeImageUrl }] },
    ],
    cancelledIds: [cancelled.id],
  });
  app.clock.advance(12 * HOUR_MS - 26 * MINUTE_MS);
  expect((await sync()).trips).toHaveLength(1);
  app.clock.advance(MINUTE_MS);
  expect((await sync()).trips).toEqual([]);
});
