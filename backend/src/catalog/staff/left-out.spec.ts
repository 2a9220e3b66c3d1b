import { catalogFixtures } from '../../../test/support/catalog-fixtures';
import { startTestApp, type TestApp } from '../../../test/support/test-app';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

/** A record that was read, as an edit without the fields named, at any depth. */
function without(record: any, ...fields: string[]) {
  const { id, updatedBy, updatedAt, market, ...edit } = record;
  return JSON.parse(
    JSON.stringify(edit, (key, value) =>
      fields.includes(key) ? undefined : value,
    ),
  );
}

it('keeps the fields that an edit by the first release’s API can’t send, and clears those sent empty', async () => {
  const make = catalogFixtures(app);
  const agent = await app.signIn('agent');
  const trip = await make.trip();
  const { product, roomPlan, outboundLeg } = trip;
  const sameRoom = await make.extraRoomPlan(trip, {});
  const read = async (path: string) =>
    (await agent.http.get(path).expect(200)).body;
  const save = async (path: string, edit: object) => {
    const reply = await agent.http.put(path).send(edit);
    expect([reply.status, reply.body.fields]).toEqual([200, undefined]);
    return reply.body;
  };
  const productPath = `/staff/products/${product.id}`;
  const amountsByGuests = [{ guests: 1, perAdult: 9000, perChild: 0 }];
  const roomPlans = (await read(productPath)).roomPlans.map((plan: object) => ({
    ...plan,
    amountsByGuests,
  }));

  for (const [path, later, fields] of [
    [
      productPath,
      { infantAgeLimit: 3, infantsPerAdult: 1, roomPlans },
      ['infantAgeLimit', 'infantsPerAdult', 'amountsByGuests'],
    ],
    [`/staff/legs/${outboundLeg!.id}`, { weekdays: [1, 2] }, ['weekdays']],
    [
      `/staff/room-plans/${sameRoom.id}`,
      { sameRoomAsId: roomPlan!.id },
      ['sameRoomAsId'],
    ],
    [
      `/staff/accommodations/${product.accommodationId}`,
      { paidOnSpot: 'Bath tax' },
      ['paidOnSpot'],
    ],
  ] as const) {
    const before = await read(path);
    const saved = await save(path, { ...without(before), ...later });
    const kept = await save(path, without(saved, ...fields));
    expect(kept).toMatchObject(later);
    const { version } = kept;
    expect(await save(path, { ...without(before), version })).toMatchObject({
      ...without(before),
      version: version + 1,
    });
  }
});
