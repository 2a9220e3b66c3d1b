import { FORMATS } from '@travel-booking/contract';
import { walletPass } from '../backend/test/support/barcode-files';
import { consoleSteps, DESK } from './support/console-steps';
import { expect, test } from './support/fixtures';
import { loseNextReply } from './support/lose-reply';
import { openAs } from './support/sign-in';
import { expireSignIn, signInBeside } from './support/sign-in-page';
import { bookForMember, chooseFiles, passesFor } from './support/ticket-steps';
import { bookTrip, FAMILY } from './support/trip-scenes';

test.use({ viewport: DESK });

test('after lost replies and a colleague’s edits, the console stores each thing once and says what happened', async ({
  page,
  server,
}) => {
  let agent = await server.as('agent@example.com');
  const colleague = await server.addAccount('colleague@example.com', 'agent');
  const {
    field,
    sheet,
    button,
    radio,
    tab,
    heading,
    group,
    text,
    fill,
    pick,
    save,
    loseReplyTo,
  } = consoleSteps(page);
  const found = async (list: string) =>
    (await agent.get(`/staff/${list}`)).items;

  await test.step('a new record, changed before the retry', async () => {
    await openAs(page, agent, 'staff/destinations/new');
    await fill({ Name: 'Tsuwno', Region: 'Chugoku' });
    await loseReplyTo('Save');
    await fill({ Name: 'Tsuwano' });
    await button('Save').click();
    await expect(text('Your earlier save went through')).toBeVisible();
    await loseReplyTo('Save');
    await save();
    // The form was opened by its address, and still leads back to its list.
    await expect(heading('Destinations').first()).toBeVisible();
    expect(await found('destinations?q=tsuw')).toMatchObject([
      { name: 'Tsuwano', version: 2 },
    ]);
    await button('Back').click();
    await expect(heading('Staff console').first()).toBeVisible();
  });

  const [{ id, title }] = (
    await found('products?q=kyoto&published=true')
  ).filter(({ type }: any) => type === 'stay_rail');

  await test.step('a store booking, changed and signed in again before the retry', async () => {
    await page.goto('/app/staff/new-booking');
    await fill({ 'Member’s e-mail': 'abe@example.com' });
    await pick(/^Product:/, title, title);
    await radio(/left/)
      .and(page.locator(':not([aria-disabled=true])'))
      .first()
      .click();
    await fill({
      'Name in Latin letters': 'ABE TARO',
      'Date of birth': '19800102',
    });
    await loseReplyTo('Confirm booking');
    await fill({ 'Name in Latin letters': 'ABE JIRO' });
    await page.route(
      '**/staff/bookings',
      async (route) => {
        await expireSignIn(server, agent);
        await route.fallback();
      },
      { times: 1 },
    );
    await button('Confirm booking').click();
    // The browser blocks the first sign-in window.
    await page.evaluate(() => {
      const { open } = window;
      window.open = () => ((window.open = open), null);
    });
    await button('Sign in').click();
    await expect(text(/blocked the sign-in window/)).toBeVisible();
    await signInBeside(page, 'agent@example.com');
    agent = await server.as('agent@example.com');
    await expect(field('Name in Latin letters')).toHaveValue('ABE JIRO');
    await button('Confirm booking').click();
    await expect(text(/was confirmed for ABE TARO/)).toBeVisible();
    await button('Open that booking').click();
    await expect(heading(/^Booking \w{8}$/).first()).toBeVisible();
    expect(await found('bookings?q=abe@example.com')).toHaveLength(1);
  });

  await test.step('each of two agents adds a step', async () => {
    await page.goto(`/app/staff/products/${id}`);
    await tab('Day by day').click();
    const opened = await agent.get(`/staff/products/${id}`);
    await button('Add a step').click();
    const step = group(`Step ${opened.outline.length + 1}`);
    await step.getByLabel('Starts').fill('0800');
    await step.getByLabel('Heading', { exact: true }).fill('Morning bath');
    const {
      id: _id,
      updatedBy: _by,
      updatedAt: _at,
      market: _market,
      departureCount: _count,
      ...fields
    } = opened;
    await colleague.put(`/staff/products/${id}`, {
      ...fields,
      outline: [
        ...opened.outline,
        { day: 1, time: '20:00', kind: 'activity', title: 'Night walk' },
      ],
    });
    await button('Save').click();
    await expect(text(/^Not saved yet: colleague@example.com/)).toBeVisible();
    await save();
    const titles = (await agent.get(`/staff/products/${id}`)).outline.map(
      (row: any) => row.title,
    );
    expect(titles).toHaveLength(opened.outline.length + 2);
    expect(titles).toEqual(
      expect.arrayContaining(['Morning bath', 'Night walk']),
    );

    await button('Delete this product').click();
    await expect(
      text(`Its ${opened.departureCount} departures are deleted too`),
    ).toBeVisible();
  });

  await test.step('a cancellation and a cash refund that a colleague made first', async () => {
    const booking = await bookTrip(server, agent, {
      email: 'hana@example.com',
      place: 'Kyoto',
      type: 'stay_rail',
    });
    await page.goto(`/app/staff/bookings/${booking.id}`);
    await button('Cancel this booking').click();
    await field('Waive the fee').check();
    const { refunds, cancellation } = await colleague.post(
      `/staff/bookings/${booking.id}/cancel`,
      {},
    );
    await button('Yes, cancel it').click();
    await expect(sheet.getByText(/already cancelled/)).toBeVisible();
    await expect(
      sheet.getByText(FORMATS.en.yen(-cancellation.feeYen)),
    ).toBeVisible();

    await page.goto(`/app/staff/refunds?q=${booking.number}`);
    await button('Mark as refunded').click();
    await colleague.post(`/staff/refunds/${refunds[0].id}/complete`);
    await button('Yes, it has').click();
    await expect(text(/^colleague@example.com recorded it/)).toBeVisible();
  });

  await test.step('a hold that is paid while Cancel is open', async () => {
    const member = await server.addAccount('late@example.com');
    const [{ departure, options }] = (
      await member.get('/products?type=stay&adults=1')
    ).items;
    const { id, totalYen } = await member.post('/bookings', {
      departureId: departure.id,
      adults: 1,
      children: 0,
      options,
    });
    await member.patch(`/bookings/${id}`, {
      travellers: [{ nameLatin: 'MORI KEN', birthDate: '1990-04-01' }],
      contact: { email: 'late@example.com', phone: '090-1234-5678' },
    });
    await page.goto(`/app/staff/bookings/${id}`);
    await button('Cancel this booking').click();
    await expect(text(/^Nothing has been paid/)).toBeVisible();
    const { checkoutUrl } = await member.post(`/bookings/${id}/pay`, {
      totalYen,
    });
    await page.request.post(checkoutUrl, {
      form: { outcome: 'paid' },
      maxRedirects: 0,
    });
    await member.post(`/bookings/${id}/check-payment`);
    await button('Yes, cancel it').click();
    await expect(text(/^Nothing was done/)).toBeVisible();
    await expect(
      sheet
        .getByText(FORMATS.en.yen(totalYen))
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    expect((await member.get(`/bookings/${id}`)).status).toBe('confirmed');

    await server
      .get('users/users.service', 'UsersService')
      .anonymise(member.user.id);
    await page.reload();
    await expect(text('Erased member')).toBeVisible();
    await expect(button(/^(Send a notice|Correct details)$/)).toHaveCount(0);
  });
});

test('a day’s passes and a sheet’s preview outlive an expired sign-in', async ({
  page,
  server,
}) => {
  const { agent, trip } = await bookForMember(server, { names: FAMILY });
  const { button, text } = consoleSteps(page);
  const [hana, taro] = passesFor(trip.itinerary[0], ['SATO/HANA', 'SATO/TARO']);
  const expireAt = (url: string) =>
    page.route(
      url,
      (route) => expireSignIn(server, agent).then(() => route.fallback()),
      { times: 1 },
    );

  await openAs(page, agent, 'staff/tickets');
  await expireAt('**/staff/barcodes');
  await chooseFiles(page, 'Choose files', {
    'hana.pkpass': walletPass(hana),
    'taro.pkpass': walletPass(taro),
  });
  await expect(page.getByText('hana.pkpass and 1 more')).toBeAttached();
  await signInBeside(page, agent.user.email);
  await button('Try again').click();
  await button('Issue 2 tickets').click();
  await expect(text('Issued 2 tickets')).toBeVisible();

  await page.goto('/app/staff/sheets');
  await loseNextReply(page, '**/staff/sheets/*');
  await chooseFiles(page, 'Choose a file', {
    'prices.csv': Buffer.from(
      `商品コード,出発日,大人料金\nP-1,${trip.departureDate},98700`,
    ),
  });
  await button('Try again').click();
  await button('Apply 1 row').waitFor();
  await expireAt('**/staff/sheets/*');
  await button('Apply 1 row').click();
  await signInBeside(page, agent.user.email);
  await button('Apply 1 row').click();
  await expect(text('1 row was stored.')).toBeVisible();
});
