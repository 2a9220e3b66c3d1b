import { addDays, FORMATS, todayInJapan } from '@travel-booking/contract';
import { consoleSteps, DESK } from './support/console-steps';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { signUp, submitPassword } from './support/sign-in-page';

const { yen } = FORMATS.en;
const KYOTO = 'Kyoto townhouse inn and kaiseki, by Shinkansen from Tokyo';

test.use({ viewport: DESK });

test('Acceptance check 3: a store booking that an agent records is in the member’s Trips, with channel store', async ({
  page,
  server,
  newWindow,
}) => {
  const agent = await server.as('agent@example.com');
  const { button, radio, heading, group, field, text, fill, pick, save } =
    consoleSteps(page);
  await openAs(page, agent, 'staff/bookings');
  await button('Record a booking').click();
  await fill({ 'Member’s e-mail': 'Hana.Sato@Example.com' });
  await expect(text('No account with this address yet')).toBeVisible();
  await pick(/^Product:/, KYOTO, 'townhouse tokyo');
  await fill({
    'Show dates from': addDays(todayInJapan(server.clock.now()), 9),
  });
  await radio(/20 of 20 left/)
    .first()
    .click();
  await button('Children: one more').click();
  await group('Adult 1')
    .getByLabel('Name in Latin letters')
    .fill('ＳＡＴＯ　ＨＡＮＡ');
  await group('Adult 1').getByLabel('Date of birth').fill('19900423');
  await group('Child 1').getByLabel('Name in Latin letters').fill('Sato Yui');
  await group('Child 1').getByLabel('Date of birth').fill('20000101');
  await button('Confirm booking').click();
  await expect(group('Child 1').getByText(/12 or older/)).toBeVisible();
  await expectAccessible(page);
  await group('Child 1')
    .getByLabel('Date of birth')
    .fill(addDays(todayInJapan(server.clock.now()), -2000));
  await save('Confirm booking');

  const [booking] = (await agent.get('/staff/bookings?q=hana.sato')).items;
  await expect(heading(`Booking ${booking.number}`)).toBeVisible();
  await expectAccessible(page);
  expect(
    await agent.get(`/staff/departures/${booking.departureId}`),
  ).toMatchObject({ seatsSold: 2 });

  // The address opens nothing until its owner has proved it.
  const phone = await newWindow();
  await phone.setViewportSize({ width: 390, height: 844 });
  await phone.goto('/app/trips');
  await phone.getByRole('button', { name: 'Sign in', exact: true }).click();
  await submitPassword(phone, 'hana.sato@example.com');
  await expect(phone.getByRole('alert')).toBeVisible();
  await signUp(phone, server, 'hana.sato@example.com');
  await expect(phone.getByRole('button', { name: KYOTO })).toContainText(
    'Booked in store',
  );

  await button('Cancel this booking').click();
  await expect(text('Cancellation fee (20%)')).toBeVisible();
  await field('Waive the fee').check();
  await save('Yes, cancel it');
  await expect(
    text(`Refund of ${yen(booking.totalYen)} pending`),
  ).toBeVisible();

  await page.goto('/app/staff/refunds');
  await fill({ 'Number, e-mail or name': booking.number });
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
