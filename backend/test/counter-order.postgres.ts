import { submitCheckout } from './support/booking-fixtures';
import { untilHoldingUpAnother } from './support/locks';
import { startShop, type Shop } from './support/shop';

let shop: Shop;
beforeAll(async () => {
  shop = await startShop();
});
afterAll(() => shop.close());

// Two sales that lock the same counters in different orders can deadlock.
describe.each([
  { legHasBlock: false, roomHasBlock: false },
  { legHasBlock: false, roomHasBlock: true },
  { legHasBlock: true, roomHasBlock: false },
  { legHasBlock: true, roomHasBlock: true },
])('with %o', ({ legHasBlock, roomHasBlock }) => {
  it.each(['hold', 'sale', 'release'])(
    'a %s locks its rooms after its trains',
    async (step) => {
      const { app, book, make } = shop;
      const member = await app.signIn();
      const sale = await make.trip();
      const leg = await make.extraLeg(sale, 'outbound', {
        seats: legHasBlock ? 9 : undefined,
      });
      const plan = await make.extraRoomPlan(sale, {
        rooms: roomHasBlock ? 9 : undefined,
      });
      const order = {
        departureId: sale.departure.id,
        options: { outboundLegId: leg.id, roomPlanId: plan.id },
      };
      const held = await book.holdBooking(member, order);
      const take = async () => {
        if (step === 'hold') await book.holdBooking(member, order);
        else if (step === 'release')
          await member.http.post(`/bookings/${held.id}/release`).expect(200);
        else {
          await submitCheckout(await book.openCheckout(member, held), 'paid');
          await member.http
            .post(`/bookings/${held.id}/check-payment`)
            .expect(200);
        }
      };

      const { taking, freeNights } = await app.db.transaction(async () => {
        await app.db.query(
          'select from leg_allotment where leg_id = $1 for update',
          [leg.id],
        );
        const taking = take();
        await untilHoldingUpAnother(app.db);
        const freeNights = await app.db.query(
          'select from room_allotment where room_plan_id = $1 for update skip locked',
          [plan.id],
        );
        return { taking, freeNights };
      });
      await taking;
      expect(freeNights).toHaveLength(sale.product.nights);
    },
  );
});
