import {
  addDays,
  todayInJapan,
  toItineraryInput,
  type ItineraryItemInputDto,
  type TicketInputDto,
} from '@travel-booking/contract';
import fc from 'fast-check';
import { boardingPassText, passLegOf } from '../../test/support/barcode-files';
import type { TestApp, TestPerson } from '../../test/support/test-app';
import {
  withTicketDesk,
  type TicketFixtures,
} from '../../test/support/ticket-fixtures';
import { Database } from '../database/database';
import { TicketsService } from './tickets.service';

let app: TestApp;
let agent: TestPerson;
let desk: TicketFixtures;

withTicketDesk(undefined, (ready) => ({ app, agent, desk } = ready));

let tripsMade = 0;

/** A trip, and the edits that can be made to its first traveller's first leg. */
async function editableTrip(adults = 1) {
  // A day and a ticket number of its own, since bookings may share neither seats nor numbers.
  const nth = tripsMade++;
  const departure = {
    date: addDays(todayInJapan(app.clock.now()), 30 + 2 * nth),
  };
  const { trip, legs, member } = await desk.bookedTrip(
    { departure },
    { adults },
  );
  const issued = async () =>
    (await agent.http.get('/staff/tickets').query({ bookingId: trip.id })).body
      .items[0];
  const { id: legId, date } = trip.options.outboundLeg!;
  const saveRun = (edit: object) =>
    agent.http.put(`/staff/legs/${legId}/runs/${date}`).send(edit);
  return {
    trip,
    legs,
    member,
    issued,
    shown: async () =>
      (await member.http.get(`/bookings/${trip.id}`)).body.tickets[0],
    /** Keeps the barcode and seat unless `change` says otherwise. */
    async reissue(change: Partial<TicketInputDto>) {
      const { version, barcode, seat } = (await issued()) ?? {};
      return desk.issue(trip, {
        itineraryItemId: legs[0].id,
        version,
        barcodeId: barcode?.id,
        seat,
        ticketNumber: `205${nth}`,
        ...change,
      });
    },
    async editLeg(change: Partial<ItineraryItemInputDto>) {
      const { body } = await agent.http.get(`/staff/itineraries/${trip.id}`);
      const items = toItineraryInput(body).items.map((item) =>
        item.id === legs[0].id
          ? { ...item, endDate: null, endTime: null, ...change }
          : item,
      );
      await agent.http
        .put(`/staff/itineraries/${trip.id}`)
        .send({ version: body.version, items, contacts: [] })
        .expect(200);
    },
    setRunCancelled: (cancelled: boolean) =>
      saveRun({ status: cancelled ? 'cancelled' : 'running' }).expect(200),
    retimeRun: (minutes: number) =>
      saveRun({ departureTime: `08:${minutes}`, arrivalTime: '11:30' }),
    // Behind the back of every service: the rule must hold whoever writes.
    rename: (name: string) =>
      app
        .get(Database)
        .query(
          'update traveller set name_latin = $2, ticket_name = $2 where id = $1',
          [trip.travellers[0].id, name],
        ),
  };
}

async function ticketed(code: 'pass' | 'other') {
  const editable = await editableTrip();
  const text =
    code === 'pass'
      ? boardingPassText('SATO/HANA', passLegOf(editable.legs[0]))
      : 'KIOSK 23A';
  const barcode = await desk.paste(text);
  expect(
    (await editable.reissue({ barcodeId: barcode.id, seat: '23A' })).status,
  ).toBe(201);
  return { ...editable, text, barcode };
}

describe.each(['pass', 'other'] as const)('a barcode (%s)', (code) => {
  it('is withheld when only the seat is reissued, until the agent confirms it', async () => {
    const { member, text, barcode, reissue, shown, issued } =
      await ticketed(code);
    await reissue({ seat: '30C' });
    expect(await shown()).toMatchObject({
      seat: '30C',
      barcode: null,
      barcodeImageUrl: null,
      barcodeWithheld: ['seat'],
    });
    await member.http.get(barcode.barcodeImageUrl).expect(403);
    expect((await issued()).barcode.id).toBe(barcode.id);
    expect((await desk.noticesTo(member, 'ticket_issued'))[0].body).toMatch(
      /SATO HANA.*hidden/,
    );

    await reissue({ barcodeId: (await desk.paste(text)).id });
    expect((await shown()).barcodeWithheld).toEqual(['seat']);
    await reissue({ mismatchConfirmed: true });
    await reissue({ gate: '7' });
    await member.http.get((await shown()).barcodeImageUrl).expect(200);
  });

  it('outlasts a new time, and is withheld for another flight or day', async () => {
    const { trip, barcode, editLeg, shown } = await ticketed(code);
    await editLeg({ startTime: '23:55' });
    expect((await shown()).barcode.id).toBe(barcode.id);
    await editLeg({
      serviceNumber: 'NH 999',
      startDate: addDays(trip.departureDate, 1),
    });
    expect(await shown()).toMatchObject({
      barcode: null,
      barcodeWithheld: ['flight', 'date'],
    });
  });
});

it("withholds a cancelled run's barcodes whatever the agent confirms, until the leg is another", async () => {
  const { member, barcode, setRunCancelled, editLeg, reissue, shown } =
    await ticketed('other');
  await setRunCancelled(true);
  await reissue({ mismatchConfirmed: true });
  expect(await shown()).toMatchObject({
    barcode: null,
    barcodeWithheld: ['cancelled'],
  });
  await member.http.get(barcode.barcodeImageUrl).expect(403);
  await editLeg({ serviceNumber: 'NH 999' });
  expect((await shown()).barcodeWithheld).toEqual(['flight']);
});

it('shows a pass that came before the itinerary caught up with it', async () => {
  const { legs, reissue, editLeg, rename, shown } = await editableTrip();
  const { id } = await desk.paste(
    boardingPassText('SATOH/HANAMS', {
      ...passLegOf(legs[0]),
      flight: 'NH 999',
    }),
  );
  await reissue({ barcodeId: id, mismatchConfirmed: true });
  await editLeg({ serviceNumber: 'nh999' });
  await rename('SATOH HANA');
  expect((await shown()).barcode.id).toBe(id);
});

it('never gives a member a barcode that contradicts its ticket unconfirmed, whatever is edited', async () => {
  const VALUES = {
    name: ['SATO HANA', 'KATO MAI'],
    flight: ['NH 17', 'NH 23'],
    day: [0, 1],
    seat: ['23A', '30C'],
  };
  type Facts = Record<keyof typeof VALUES, number>;
  const KINDS = Object.keys(VALUES) as (keyof Facts)[];
  const either = fc.constantFrom(0, 1);
  const edit = fc.record({
    kind: fc.constantFrom(...KINDS, 'retime', 'delay', 'run', 'pass', 'other'),
    value: either,
    slip: fc.option(fc.constantFrom(...KINDS), { freq: 2 }),
    mismatchConfirmed: fc.constantFrom(false, false, true),
  });
  const seen = { shown: 0, withheld: 0 };
  let serial = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(edit, { minLength: 14, maxLength: 14 }),
      async (edits) => {
        const {
          trip,
          legs,
          member,
          setRunCancelled,
          retimeRun,
          reissue,
          editLeg,
          rename,
          shown,
          issued,
        } = await editableTrip();
        expect(legs[0].serviceNumber).toBe(VALUES.flight[0]);
        let isRunCancelled = false;
        const now: Facts = { name: 0, flight: 0, day: 0, seat: 0 };
        // What the code was made for, and then each state in which the agent vouched for it.
        let fits: Facts[] = [];

        for (const { kind, value, slip, mismatchConfirmed } of [
          { ...edits[0], kind: 'pass', slip: null },
          ...edits,
        ]) {
          if (kind === 'name') await rename(VALUES.name[(now.name = value)]);
          if (kind === 'flight')
            await editLeg({
              serviceNumber: VALUES.flight[(now.flight = value)],
            });
          if (kind === 'day')
            await editLeg({
              startDate: addDays(trip.departureDate, (now.day = value)),
            });
          if (kind === 'run')
            await setRunCancelled((isRunCancelled = value === 1));
          if (kind === 'delay')
            await retimeRun(10 + value).expect(isRunCancelled ? 409 : 200);
          if (kind === 'retime')
            await editLeg({ startTime: value ? '00:05' : '23:50' });
          if (
            kind === 'seat' &&
            (await reissue({ seat: VALUES.seat[value], mismatchConfirmed })).ok
          ) {
            now.seat = value;
            if (mismatchConfirmed) fits.push({ ...now });
          }
          if (kind === 'pass' || kind === 'other') {
            const made = {
              ...now,
              ...(kind === 'pass' && slip && { [slip]: 1 - now[slip] }),
            };
            const leg = passLegOf({
              ...legs[0],
              start: new Date(
                Date.parse(legs[0].start) + made.day * 86_400_000,
              ).toISOString(),
            });
            const pass = boardingPassText(
              VALUES.name[made.name].replace(' ', '/'),
              {
                ...leg,
                flight: VALUES.flight[made.flight],
                seat: VALUES.seat[made.seat],
              },
            );
            const { id } = await desk.paste(
              `${kind === 'pass' ? pass : 'KIOSK'} ${serial++}`,
              'QR',
            );
            if (
              (
                await reissue({
                  barcodeId: id,
                  seat: VALUES.seat[now.seat],
                  mismatchConfirmed,
                })
              ).ok
            )
              fits = mismatchConfirmed ? [made, { ...now }] : [made];
          }

          const ticket = await shown();
          const { status } = await member.http.get(
            (await issued()).barcodeImageUrl,
          );
          expect(status).toBe(ticket.barcode ? 200 : 403);
          const isCancelled =
            isRunCancelled && now.flight === 0 && now.day === 0;
          expect(ticket.barcodeWithheld.includes('cancelled')).toBe(
            isCancelled,
          );
          expect(ticket.barcodeWithheld.length > 0).toBe(!ticket.barcode);
          if (
            KINDS.some((fact) => !fits.some((fit) => fit[fact] === now[fact]))
          )
            expect(ticket.barcode).toBeNull();
          if (
            KINDS.every((fact) => fits.at(-1)![fact] === now[fact]) &&
            fits.length === 1 &&
            !isCancelled
          )
            expect(ticket.barcode).not.toBeNull();
          seen[ticket.barcode ? 'shown' : 'withheld']++;
        }
      },
    ),
    { seed: 18, numRuns: 8, endOnFailure: true },
  );
  expect(Math.min(seen.shown, seen.withheld)).toBeGreaterThan(15);
}, 120_000);

it('questions one seat or ticket number for two people', async () => {
  const { trip, legs } = await editableTrip(2);
  const mine = { seat: '23A', ticketNumber: '205-1234567890' };
  const theirs = {
    travellerId: trip.travellers[1].id,
    seat: '023a',
    ticketNumber: '2051234567890',
  };
  await desk
    .issue(trip, mine, { ...mine, itineraryItemId: legs[1].id })
    .expect(201);
  expect((await desk.issue(trip, theirs).expect(409)).body).toMatchObject({
    code: 'ticket_clash',
    fields: {
      'tickets.0.seat': 'ticket_clash',
      'tickets.0.ticketNumber': 'ticket_clash',
    },
  });
  await desk.issue(trip, { ...theirs, mismatchConfirmed: true }).expect(201);
});

it('names who has no ticket after a withdrawal, in the notice and the trip', async () => {
  const { trip, legs, member, issued } = await ticketed('pass');
  const { id, travellerId } = await issued();
  await agent.http
    .post(`/staff/tickets/${id}/withdraw`)
    .send({ version: 1 })
    .expect(204);
  expect((await desk.noticesTo(member, 'ticket_issued'))[0].body).toContain(
    'SATO HANA now has no ticket',
  );
  expect((await desk.readTrip(trip.id)).withdrawnTickets).toEqual([
    { itineraryItemId: legs[0].id, travellerId },
  ]);
});

it('voids only the tickets of the given travellers and legs', async () => {
  const { trip, legs } = await editableTrip(2);
  const [hana, taro] = trip.travellers.map(({ id }) => id);
  const all = legs.flatMap(({ id }) =>
    [hana, taro].map((travellerId) => ({
      itineraryItemId: id,
      travellerId,
      reservationNumber: 'A',
    })),
  );
  await desk.issue(trip, ...all).expect(201);
  expect(
    await app
      .get(TicketsService)
      .voidFor(trip.id, { travellerIds: [taro], itemIds: [legs[0].id] }),
  ).toBe(3);
  expect((await desk.readTrip(trip.id)).tickets).toMatchObject([
    { itineraryItemId: legs[1].id, travellerId: hana },
  ]);
});
