import { FORMATS } from '@travel-booking/contract';
import { consoleSteps, DESK } from './support/console-steps';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { bookTrip } from './support/trip-scenes';

const { yen } = FORMATS.en;

test.use({ viewport: DESK });

test('an agent cancels a store booking, waives the fee and records the refund', async ({
  page,
  server,
}) => {
  const agent = await server.as('agent@example.com');
  const booking = await bookTrip(server, agent, {
    email: 'hana@example.com',
    place: 'Kyoto',
    type: 'stay_rail',
  });
  const { button, group, field, text, fill, save } = consoleSteps(page);
  await openAs(page, agent, `staff/bookings/${booking.id}`);

  await button('Cancel this booking').click();
  await expect(text('Cancellation fee (20%)')).toBeVisible();
  await field('Waive the fee').check();
  await save('Yes, cancel it');
  await expect(
    text(`Refund of ${yen(booking.totalYen)} pending`),
  ).toBeVisible();

  await page.goto('/app/staff/refunds');
  await fill({ 'Number, name, e-mail, phone or trip': booking.number });
  await expect(button('Mark as refunded')).toHaveCount(1);
  await group(`Booking ${booking.number}`)
    .getByRole('button', { name: 'Mark as refunded' })
    .click();
  await save('Yes, it has');
  await expect(group(`Booking ${booking.number}`)).toBeHidden();
  expect(await agent.get(`/staff/bookings/${booking.id}`)).toMatchObject({
    cancellation: { feeYen: 0 },
    refunds: [{ status: 'succeeded', amountYen: booking.totalYen }],
  });
});

test('an editor sees only content, and is refused the agents’ screens', async ({
  page,
  server,
}) => {
  const { button, heading } = consoleSteps(page);
  await openAs(page, await server.as('editor@example.com'), 'staff');
  await expect(button(/^Coupons/)).toBeVisible();
  await expect(button(/^(Bookings|Products)/)).toHaveCount(0);
  await expectAccessible(page);
  await page.goto('/app/staff/bookings');
  await expect(heading('Access refused').last()).toBeVisible();
});
