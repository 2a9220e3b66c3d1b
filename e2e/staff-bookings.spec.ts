import { addDays, FORMATS, todayInJapan } from '@travel-booking/contract';
import { consoleSteps, DESK } from './support/console-steps';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';

const { fullDate, yen } = FORMATS.en;

test.use({ viewport: DESK });

test('an agent records a family in two rooms, corrects, changes and cancels it, waives the fee and records the refund', async ({
  page,
  server,
}) => {
  const agent = await server.as('agent@example.com');
  const date = addDays(todayInJapan(server.clock.now()), 12);
  const [place] = (await server.guest.get('/destinations?q=Kyoto')).items;
  const { items } = await server.guest.get(
    `/products?type=stay_rail&destinationId=${place.id}&adults=2&children=1&infants=1&rooms=2&dateFrom=${date}&dateTo=${date}`,
  );
  const trip = items[0];
  const {
    button,
    radio,
    group,
    field,
    text,
    sheet,
    fill,
    pick,
    save,
    loseReplyTo,
  } = consoleSteps(page);
  const stored = async () =>
    (await agent.get('/staff/bookings?q=abe taro')).items[0];

  await openAs(page, agent, 'staff/new-booking');
  await fill({ 'Member’s e-mail': 'abe@exmaple.com' });
  await pick(/^Product:/, trip.title, trip.title);
  await fill({ 'Show dates from': date });
  await radio(new RegExp(`^${fullDate(date)}`)).click();
  for (const more of ['Adults', 'Children', 'Infants'])
    await group(more).getByRole('button').last().click();
  const family = {
    'Adult 1': ['ABE TARO', '19800102'],
    'Adult 2': ['ABE YUKI', '19820304'],
    'Child 1': ['ABE RIN', addDays(date, -2500)],
    'Infant 1': ['ABE MEI', addDays(date, -200)],
  };
  for (const [who, [name, born]] of Object.entries(family)) {
    await group(who).getByLabel('Name in Latin letters').fill(name);
    await group(who).getByLabel('Date of birth').fill(born);
  }
  for (const who of ['Child 1', 'Infant 1'])
    await group(who).getByRole('radio', { name: 'Room 2' }).click();
  await save('Confirm booking');
  await expect(
    text('Room 2: ABE YUKI, ABE RIN (child), ABE MEI (infant)').first(),
  ).toBeVisible();
  await expectAccessible(page);

  await button('Correct details').click();
  await group('ABE YUKI').getByLabel('Name in Latin letters').fill('');
  await button('Save').click();
  await expect(text(/^Some details need correcting/)).toBeVisible();
  await group('ABE YUKI').getByLabel('Name in Latin letters').fill('ABE YUI');
  await loseReplyTo('Save');
  await fill({ 'Member’s e-mail': 'abe@example.com' });
  await button('Save').click();
  await expect(text('Your earlier save went through')).toBeVisible();
  await save();
  await expect(text(/^Room 2: ABE YUI,/).first()).toBeVisible();
  const sold = await stored();

  await button('Change trip').click();
  await button('Remove: ABE RIN').click();
  await button('See the price').click();
  await button(/^(Change and refund|Record)/).click();
  await expect(text('The trip is changed')).toBeVisible();
  await button('Done').click();
  await expect(text('Room 2: ABE YUI, ABE MEI (infant)').first()).toBeVisible();
  const { member, number, totalYen, feesYen } = await stored();
  expect(member.email).toBe('abe@example.com');

  await button('Cancel this booking').click();
  await expect(text('Cancellation fee (20%)')).toBeVisible();
  await field('Waive the fee').check();
  await fill({ 'Amount to waive (¥)': '1,000円' });
  await save('Yes, cancel it');
  await expect(sheet).toBeHidden();
  const feeYen = Math.floor(totalYen / 5) - 1000;
  await expect(
    text(`Refund of ${yen(totalYen - feeYen)} pending`),
  ).toBeVisible();

  await button('Waive a fee').click();
  await loseReplyTo('Waive and refund');
  await save('Waive and refund');
  await expect(
    text(`Refund of ${yen(feeYen + feesYen)} pending`),
  ).toBeVisible();

  await button('Refund owed').click();
  for (const left of [3, 2, 1]) {
    await expect(group(`Booking ${number}`)).toHaveCount(left);
    await button('Mark as refunded').first().click();
    await save('Yes, it has');
  }
  await expect(group(`Booking ${number}`)).toHaveCount(0);
  expect(await stored()).toMatchObject({
    feesYen: 0,
    payments: [{ refundedYen: sold.totalYen }],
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
