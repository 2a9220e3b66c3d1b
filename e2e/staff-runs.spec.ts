import { addDays, FORMATS, todayInJapan } from '@travel-booking/contract';
import { consoleSteps } from './support/console-steps';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';

test('an agent writes to a train, retimes it, moves its timetable and cancels it', async ({
  page,
  server,
}) => {
  const agent = await server.as('agent@example.com');
  const member = await server.as('member2@example.com');
  const date = addDays(todayInJapan(server.clock.now()), 40);
  const [place] = (await server.guest.get('/destinations?q=Kyoto')).items;
  const { items } = await server.guest.get(
    `/products?type=stay_rail&destinationId=${place.id}&adults=2&rooms=2&dateFrom=${date}&dateTo=${date}`,
  );
  const sell = (email: string, nameLatin: string) =>
    agent.post('/staff/bookings', {
      email,
      channel: 'store',
      departureId: items[0].departure.id,
      adults: 1,
      children: 0,
      options: { ...items[0].options, roomCount: undefined },
      travellers: [{ nameLatin, birthDate: '1980-01-02' }],
    });
  const booking = await sell('member2@example.com', 'ABE TARO');
  const other = await sell('kato@example.com', 'KATO MAI');
  const leg = booking.options.outboundLeg;
  const earlier = (minutes: number) =>
    FORMATS.en.time(
      Date.parse(`${date}T${leg.departureTime}+09:00`) - minutes * 60_000,
      'Asia/Tokyo',
    );
  const told = async () =>
    (await member.get('/notices')).items
      .filter(({ bookingId }: any) => bookingId === booking.id)
      .map(({ title }: any) => title);
  const { button, text, sheet, fill, save, loseReplyTo } = consoleSteps(page);

  await openAs(page, agent, `staff/legs/${leg.id}`);
  await expect(text(/sold trips have this service/)).toBeVisible();
  await fill({ 'Leaves at': earlier(3) });
  await save();
  await sheet.getByLabel('From this date on').fill(date);
  await expect(sheet).toContainText('This touches 2 bookings.');
  await save('Retime and tell them');
  await expect(sheet).toBeHidden();

  await button('Passengers by date').click();
  await button(new RegExp(`^${FORMATS.en.fullDate(date)}`)).click();
  await expect(text('2 bookings · 2 people')).toBeVisible();
  await expect(button(/ABE TARO/)).toContainText(earlier(3));
  await expectAccessible(page);

  await button('Write to all').click();
  await fill({ Title: 'Snow is forecast', Message: 'Leave home early.' });
  await page.evaluate(() => history.back());
  await button('Keep editing').click();
  await loseReplyTo('Send');
  await save('Send');
  // A covered element still counts as visible, so this asks what is drawn over the toast.
  const isBehindPage = await text(/^Sent$/).evaluate((toast) => {
    toast.style.pointerEvents = 'auto';
    const { x, y } = toast.getBoundingClientRect();
    const layers = document.elementsFromPoint(x + 1, y + 1);
    return layers.find((layer) => layer.closest('#root')) !== toast;
  });
  expect.soft(isBehindPage).toBe(false);
  await expect(text('Wrote: Snow is forecast')).toHaveCount(1);

  await button('Retime').click();
  await sheet.getByLabel(/^Leaves /).fill(earlier(20).replace(':', ''));
  await save('Retime and tell them');
  await expect(button(/ABE TARO/)).toContainText(earlier(20));

  await button('Cancel this date').click();
  await expect(sheet).toContainText('This touches 2 bookings.');
  await expectAccessible(page);
  await save('Cancel it and tell them');
  await expect(text('2 of 2 still to choose')).toBeVisible();
  await agent.post(`/staff/bookings/${other.id}/cancel`, { feeYen: 0 });
  await page.reload();
  await expect(text('1 of 2 still to choose')).toBeVisible();
  await expect(button(/KATO MAI/)).toBeHidden();

  const { twins } = await agent.get(`/staff/legs/${leg.id}/runs/${date}`);
  expect(new Set(twins.map(({ status }: any) => status))).toEqual(
    new Set(['cancelled']),
  );
  expect((await told()).slice(0, -1)).toEqual([
    expect.stringMatching(/is cancelled$/),
    expect.stringMatching(/^New times/),
    'Snow is forecast',
    expect.stringMatching(/^New times/),
  ]);
});
