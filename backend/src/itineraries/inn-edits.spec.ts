import { FORMATS, toItineraryInput } from '@travel-booking/contract';
import { catalogFixtures } from '../../test/support/catalog-fixtures';
import type { TestApp, TestPerson } from '../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../test/support/ticket-fixtures';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;
withTicketDesk(undefined, (ready) => ({ app, agent, desk } = ready));

async function editInn(id: string, changes: object) {
  const path = `/staff/accommodations/${id}`;
  const { body } = await agent.http.get(path).expect(200);
  const { id: _id, updatedBy, updatedAt, ...input } = body;
  await agent.http
    .put(path)
    .send({ ...input, ...changes })
    .expect(200);
}

const stays = async (id: string) =>
  (await desk.readTrip(id)).itinerary
    .filter(({ kind }) => kind === 'stay')
    .map(
      ({ start, startZone, title, titleJa }) =>
        `${FORMATS.en.time(start, startZone)} ${title} / ${titleJa}`,
    );

test('sold trips follow an inn’s new name and hours, but for what a train or an agent has fixed', async () => {
  const make = catalogFixtures(app);
  const sale = await make.trip();
  const departureId = sale.departure.id;
  const late = await make.extraLeg(sale, 'outbound', {
    leg: { departureTime: '17:30', arrivalTime: '19:44' },
  });
  const plain = await desk.bookedTrip({}, { departureId });
  const evening = await desk.bookedTrip(
    {},
    { departureId, options: { outboundLegId: late.id } },
  );
  const path = `/staff/itineraries/${plain.trip.id}`;
  const opened = (await agent.http.get(path)).body;
  const innId = plain.trip.accommodations[0].id;

  await editInn(innId, { phone: '075-000-1111' });
  await editInn(innId, {
    name: 'Kamogawa Inn Annex',
    nameJa: '鴨川別館',
    checkInTime: '16:00',
  });

  expect(await stays(plain.trip.id)).toEqual([
    '16:00 Check in at Kamogawa Inn Annex / 鴨川別館 チェックイン',
    '10:00 Check out of Kamogawa Inn Annex / 鴨川別館 チェックアウト',
  ]);
  expect((await stays(evening.trip.id))[0]).toBe(
    '20:14 Check in at Kamogawa Inn Annex / 鴨川別館 チェックイン',
  );
  expect(await desk.noticesTo(plain.member, 'itinerary_changed')).toHaveLength(
    1,
  );
  expect(await desk.noticesTo(evening.member, 'itinerary_changed')).toEqual([]);
  // A form opened before the edit would put the old name back.
  await agent.http
    .put(path)
    .send({ ...toItineraryInput(opened), version: opened.version })
    .expect(409);
});

test('the calendar file has the flight number, the terminal and the hotel’s address', async () => {
  const { trip, member, legs } = await desk.bookedTrip();
  await app.db.query(`update itinerary_item set terminal = '2' where id = $1`, [
    legs[0].id,
  ]);
  const { body } = await member.http
    .get(`/bookings/${trip.id}/calendar`)
    .expect(200);
  const calendar = body.content.replaceAll('\r\n ', '').replaceAll('\\,', ',');
  expect(calendar).toContain(`SUMMARY:${legs[0].serviceNumber} `);
  expect(calendar).toContain(`LOCATION:${legs[0].fromName}, Terminal 2`);
  expect(calendar).toContain(
    `LOCATION:Kamogawa Inn, ${trip.accommodations[0].address}`,
  );
});
