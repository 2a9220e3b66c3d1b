import { addDays, todayInJapan } from '@travel-booking/contract';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { consoleSteps, DESK } from './support/console-steps';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { signUp } from './support/sign-in-page';

test.use({ viewport: DESK });

test.describe('from an empty database', () => {
  test.use({ emptyAgency: true });

  test('an agent builds and publishes a stay+rail product, and a new member signs up and books it', async ({
    page,
    server,
    newWindow,
  }) => {
    const inDays = (days: number) =>
      addDays(todayInJapan(server.clock.now()), days);
    const {
      button,
      tab,
      heading,
      group,
      field,
      text,
      fill,
      pick,
      save,
      loseReplyTo,
      backTo,
    } = consoleSteps(page);
    const saveAndClose = async (list: string) => {
      await save();
      await expect(text(/^Last saved by agent@example.com/)).toBeVisible();
      await backTo(list);
    };
    expect((await server.guest.get('/products')).items).toEqual([]);
    await openAs(page, await server.as('agent@example.com'), 'account');
    await button(/^Staff console/).click();

    await button(/^Destinations/).click();
    await button('New destination').click();
    await fill({
      Name: 'Kyoto',
      'Name in Japanese': '京都',
      'Other names': 'きょうと、Gion',
      Region: 'Kansai',
    });
    await save();
    await expect(button(/^Kyoto 京都 · きょうと · Gion/)).toBeVisible();
    await backTo('Staff console');

    await button(/^Departure areas/).click();
    await button('New departure area').click();
    await fill({ Name: 'Tokyo' });
    await save();
    await expect(button('Tokyo')).toBeVisible();
    await backTo('Staff console');

    await button(/^Hotels and inns/).click();
    await button('New hotel or inn').click();
    await fill({
      Name: 'Kamogawa Inn',
      Address: '1-2 Kiyamachi, Kyoto',
      Phone: '０７５－０００－００００',
      Access: '3 min from Kyoto station',
    });
    await save();
    await button('Room plans').click();
    await button('New room plan').click();
    await fill({ Name: 'Tatami room' });
    await field('Limited by an allotment').check();
    await save();
    await button('Room allotment').click();
    await button('Set up dates').click();
    await fill({
      'First date': inDays(10),
      'Last date': inDays(19),
      Rooms: '3',
    });
    await save('Save 10 dates');
    await backTo('Room plan');
    await button('Same room, other meals').click();
    await expect(button('Same rooms as: Tatami room')).toBeVisible();
    await fill({ Name: 'With dinner' });
    await save();
    await button('Room allotment').click();
    await expect(text('3 of 3 left')).toHaveCount(10);
    await backTo('Room plan');
    await backTo('Room plan');
    await backTo('Room plans');
    await backTo('Hotel or inn');
    await backTo('Hotels and inns');
    await backTo('Staff console');

    await button(/^Trains and flights/).click();
    const train = { Carrier: 'JR Central', Class: 'Reserved seat' };
    await button('New train or flight').click();
    await fill({
      ...train,
      'Service number': 'Nozomi 36',
      From: 'Kyoto',
      'Leaves at': '1601',
      To: 'Tokyo',
      'Arrives at': '18:15',
    });
    await saveAndClose('Trains and flights');
    await button('New train or flight').click();
    await fill({
      ...train,
      'Service number': 'Nozomi 21',
      From: 'Tokyo',
      'Leaves at': '930',
      To: 'Kyoto',
      'Arrives at': '11:44',
    });
    await button('Add a stop').click();
    await fill({ Station: 'Shin-Yokohama', Time: '1248' });
    await button('Save').click();
    await expect(text(/^Enter a time after the stop before/)).toBeVisible();
    await fill({ Time: '948' });
    await save();
    await button('Duplicate').click();
    await expect(heading('New train or flight')).toBeVisible();
    await fill({ Class: 'Green Car' });
    await field('Limited by an allotment').check();
    await save();
    await button('Seat allotment').click();
    await button('Set up dates').click();
    await fill({
      'First date': inDays(10),
      'Last date': inDays(16),
      Seats: '4',
    });
    await save('Save 7 dates');
    await expect(text('4 of 4 left')).toHaveCount(7);

    await page.goto('/app/staff/products');
    await button('New product').click();
    await fill({ Title: 'Kyoto by bullet train' });
    await pick(/^Destination:/, 'Kyoto');
    await pick(/^Departure area:/, 'Tokyo');
    await field('Published').check();
    await button('Save').click();
    await expect(text('Add this before publishing.')).toBeVisible();
    await expectAccessible(page);
    await pick(/^Hotel or inn:/, 'Kamogawa Inn');
    await pick('Add a room plan', 'Tatami room');
    await button('Add an amount').click();
    await fill({ 'Each adult (¥)': '8,000' });
    await tab('Trains (check)').click();
    await pick('Add an outbound train', 'Nozomi 36');
    await pick('Add a return train', 'Nozomi 21 · Reserved seat');
    await button('Save').click();
    await expect(text(/^This runs the wrong way/)).toHaveCount(2);
    await button('Stop offering this').last().click();
    await button('Stop offering this').click();
    await pick('Add an outbound train', 'Nozomi 21 · Reserved seat');
    await pick('Add an outbound train', 'Nozomi 21 · Green Car', 'green');
    await group('Nozomi 21 · Green Car')
      .getByLabel('Adult extra (¥)')
      .fill('3,900円');
    await pick('Add a return train', 'Nozomi 36');
    await tab('Basics').click();
    await fill({ Nights: '2' });
    await tab('Day by day').click();
    await button('Add a step').click();
    await fill({
      'Day of the trip': '2',
      Starts: '10:00',
      Heading: 'Fushimi Inari walk',
    });
    await tab('Pictures').click();
    const chooser = page.waitForEvent('filechooser');
    await button('Cover: Choose a picture').click();
    await (await chooser).setFiles('frontend/assets/icon.png');
    await expect(button('Cover: Remove')).toBeVisible();
    await save();

    await button('Departures').click();
    await button('Set up dates').click();
    await fill({
      'First date': inDays(10),
      'Last date': inDays(16),
      'Adult price (¥)': '¥48,600',
      'Child price (¥)': '３２４００',
      Seats: '5',
    });
    await expectAccessible(page);
    await save('Save 7 dates');
    await expect(text('5 of 5 left')).toHaveCount(7);
    await button('Stop or resume sales').click();
    await expect(text('No dates are stopped.')).toBeVisible();
    await fill({ 'First date': inDays(15), 'Last date': inDays(16) });
    await loseReplyTo('Stop 2 dates');
    await expect(text('No dates are stopped.')).toBeHidden();
    await save('Stop 2 dates');
    await button('Change prices').click();
    await fill({
      'First date': inDays(14),
      'Last date': inDays(16),
      'Adult price (¥)': '52000',
    });
    await save('Change prices');
    await expect(button(/¥52,000 · child ¥32,400 Sales stopped/)).toHaveCount(
      2,
    );
    await expect(button(/¥52,000 · child ¥32,400 5 of 5 left/)).toHaveCount(1);

    const phone = await newWindow();
    await phone.setViewportSize({ width: 390, height: 844 });
    await phone.goto('/app/');
    await phone.getByRole('button', { name: /^Domestic/ }).click();
    await phone.getByRole('button', { name: /^Departure date/ }).click();
    await phone.getByLabel('Or go straight to a date').fill(inDays(13));
    await phone.getByRole('button', { name: /^Use / }).click();
    await phone.getByRole('button', { name: 'Search', exact: true }).click();
    await phone
      .getByTestId('result-card')
      .filter({ hasText: 'Kyoto by bullet train', visible: true })
      .click();
    await phone.getByRole('button', { name: 'Book', exact: true }).click();
    await phone.getByRole('button', { name: 'Sign in', exact: true }).click();
    await signUp(phone, server, 'new.member@example.com');
    const booking = bookingSteps(phone);
    await booking.enterNames([HANA, KEN]);
    await booking.enterContact();
    await booking.chooseLeg('outbound', 0, 'Green Car');
    await expect(
      phone.getByText('¥105,000').filter({ visible: true }).first(),
    ).toBeVisible();
    await booking.review();
    await booking.pay();
    const number = await booking.bookingNumber();
    await booking.button('View trip').click();
    await expect(
      phone.getByText('Fushimi Inari walk').filter({ visible: true }),
    ).toBeVisible();

    await page.reload();
    await button(/3 of 5 left/).click();
    await fill({ Seats: '1' });
    await button('Save').click();
    await expect(
      text('2 are already held or sold, so enter at least that.'),
    ).toBeVisible();
    await button('Bookings on this departure').click();
    await button(new RegExp(`^${number} · SATO HANA`)).click();
    await expect(text('Nozomi 21 · Green Car').first()).toBeVisible();
  });
});

test('two agents edit one record: neither’s change is lost, and leaving unsaved work asks first', async ({
  page,
  server,
  newWindow,
}) => {
  const agent = await server.as('agent@example.com');
  const [{ id }] = (await agent.get('/staff/accommodations?q=Tsukikage')).items;
  const other = await newWindow();
  const [mine, theirs] = [consoleSteps(page), consoleSteps(other)];
  await openAs(page, agent, 'staff/accommodations');
  await mine.fill({ 'Search by name or address': '月かげ' });
  await mine.button(/^Higashiyama Tsukikage/).click();
  await mine.fill({ Name: 'Tsukikage Annex', Phone: '075-000-1111' });

  await openAs(
    other,
    await server.addAccount('colleague@example.com', 'agent'),
    `staff/accommodations/${id}`,
  );
  await theirs.fill({ 'Check-in': '16:00', Phone: '075-000-2222' });
  await theirs.save();

  await mine.button('Save').click();
  await expect(
    mine.text(/Not saved yet: colleague@example.com changed this/),
  ).toBeVisible();
  await expect(
    mine.text('They changed this too. Saving again keeps your value.'),
  ).toBeVisible();
  await expect(mine.field('Check-in')).toHaveValue('16:00');
  expect(await agent.get(`/staff/accommodations/${id}`)).toMatchObject({
    name: 'Higashiyama Tsukikage',
    phone: '075-000-2222',
  });

  await mine.button('Back').click();
  await mine.button('Keep editing').click();
  await page.goBack();
  await mine.button('Keep editing').click();
  await mine.save();
  expect(await agent.get(`/staff/accommodations/${id}`)).toMatchObject({
    name: 'Tsukikage Annex',
    phone: '075-000-1111',
    checkInTime: '16:00',
  });

  await mine.button('Delete this hotel or inn').click();
  await mine.sheet.getByRole('button', { name: 'Delete' }).click();
  await expect(mine.text(/can’t be deleted, because/)).toBeVisible();
  await mine.backTo('Hotels and inns');
  await expect(mine.button(/^Tsukikage Annex/)).toBeVisible();
});
