import type { BookingDto, RunDto } from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Agency } from '../frame/agency';
import type { Drill, Stage } from '../frame/drill';
import { eventually } from '../frame/eventually';

const SELLERS = 4;

interface Train {
  path: string;
  token: string;
  bookingIds: string[];
}

async function fillTrain(agency: Agency, seats: number): Promise<Train> {
  const { make, buyers } = agency;
  const [{ token }] = await agency.signIn(1, 'agent');
  const { departure, outboundLeg } = await make.trip({
    departure: { seatsTotal: seats, date: make.inDays(10) },
  });
  const members = await agency.signIn(seats);
  const bookingIds: string[] = [];
  const sell = async (): Promise<void> => {
    for (let member; (member = members.pop());) {
      const { id } = await buyers.call<BookingDto>({
        method: 'POST',
        path: '/staff/bookings',
        token,
        body: {
          email: member.email,
          channel: 'store',
          departureId: departure.id,
          ...{ adults: 1, children: 0 },
          travellers: [{ nameLatin: 'SATO HANA', birthDate: '1990-04-01' }],
        },
      });
      bookingIds.push(id);
    }
  };
  await Promise.all(Array.from({ length: SELLERS }, sell));
  const path = `/staff/legs/${outboundLeg!.id}/runs/${departure.date}`;
  return { path, token, bookingIds };
}

/** Kills every node once some bookings have been told of `edit` and some have not. Gives how many had. */
async function killHalfway(
  { agency, isShort }: Stage,
  { path, token, bookingIds }: Train,
  edit: object,
  title: string,
): Promise<number> {
  const told = async (): Promise<{ bookings: number; notices: number }> =>
    (
      await agency.query<{ bookings: number; notices: number }>(
        'select count(distinct booking_id) as bookings, count(*) as notices from notice where booking_id = any ($1) and title like $2',
        [bookingIds, title],
      )
    )[0];
  const headers = { 'Idempotency-Key': randomUUID() };
  // The last booking's lock holds up the last batch.
  const { sent, before } = await agency.db.transaction(async () => {
    await agency.query('select from booking where id = $1 for update', [
      [...bookingIds].sort().at(-1),
    ]);
    const request = {
      method: 'PUT',
      path,
      token,
      headers,
      body: edit,
    } as const;
    const sent = agency.buyers.call(request);
    await eventually(async () => assert.ok((await told()).bookings > 0), 20);
    await Promise.all(agency.nodes.map((node) => node.kill()));
    return { sent, before: (await told()).bookings };
  });
  assert.ok(before < bookingIds.length, 'The kill came too late.');
  if (isShort)
    await agency.query(
      'update run_update set due_at = now() where not is_done',
    );
  await Promise.all(agency.nodes.map((node) => node.start()));
  await sent;
  await eventually(async () => {
    const run = await agency.buyers.call<RunDto>({ path, token });
    assert.ok(run.updates.every(({ isDone }) => isDone));
  });
  const all = bookingIds.length;
  assert.deepEqual(await told(), { bookings: all, notices: all });
  return before;
}

export const drill: Drill = {
  name: 'a train retimed and cancelled under kills',
  async run(stage) {
    const { agency, isShort } = stage;
    const train = await fillTrain(agency, isShort ? 210 : 1000);
    const { bookingIds } = train;
    const times = { departureTime: '09:10', arrivalTime: '11:30' };
    const retimed = await killHalfway(stage, train, times, 'New times%');
    assert.deepEqual(
      await agency.query(
        `select distinct outbound_leg ->> 'departureTime' as booked, to_char(item.starts_at at time zone start_zone, 'HH24:MI') as shown
         from booking join itinerary_item item on booking_id = booking.id and leg_id::text = outbound_leg ->> 'id'
         where booking.id = any ($1)`,
        [bookingIds],
      ),
      [{ booked: times.departureTime, shown: times.departureTime }],
    );
    const cancelled = await killHalfway(
      stage,
      train,
      { status: 'cancelled' },
      '% is cancelled',
    );
    return `${bookingIds.length} bookings told once each, with every node killed after ${retimed} of the retime and ${cancelled} of the cancellation`;
  },
};
