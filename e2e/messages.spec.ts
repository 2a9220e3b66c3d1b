import type { Page } from '@playwright/test';
import {
  addDays,
  instantInZone,
  toItineraryInput,
} from '@travel-booking/contract';
import type { DemoServer } from './support/demo-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { submitPassword } from './support/sign-in-page';
import { appIsKeptOffline, bookTrip } from './support/trip-scenes';

const EMAIL = 'yui@example.com';

async function memberWithTrip(server: DemoServer) {
  const [member, agent] = [
    await server.addAccount(EMAIL),
    await server.as('agent@example.com'),
  ];
  const trip = await bookTrip(server, agent, {
    email: EMAIL,
    place: 'Kyoto',
    type: 'stay_rail',
  });
  await member.post('/notices/read');
  const stored = async () =>
    (await agent.get(`/bookings/${trip.id}/messages?after=0`)).items.map(
      ({ body }: any) => body,
    );
  return { member, agent, trip, stored };
}

/** Keeps hold of the browser's real notifications, which no page element shows. */
async function allowNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(`
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(...args) { super(...args); window.raised.push(this); }
    };`);
  return {
    bodies: () => page.evaluate<string[]>('raised.map(({ body }) => body)'),
    tapLatest: () =>
      page.evaluate(`raised.at(-1).dispatchEvent(new Event('click'))`),
  };
}

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page) =>
  page.getByRole('textbox', { name: 'Message', exact: true });
const bubble = (page: Page, text: string) =>
  page.getByTestId('message').filter({ hasText: text });

async function write(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
  await expect(bubble(page, text)).toBeVisible();
}

test('Acceptance check 4: the member writes, the agent replies, and the member gets a push and sees the reply', async ({
  page,
  server,
  newWindow,
}) => {
  const { member, agent, trip } = await memberWithTrip(server);
  const pushes = await allowNotifications(page);
  const desk = await newWindow();
  await openAs(desk, agent, 'staff');
  await button(desk, /Inbox/).click();

  await openAs(page, member, `trips/${trip.id}`);
  await button(page, 'Message agency').click();
  await expect(
    page.getByText(/Staff reply \d\d:\d\d–\d\d:\d\d/).last(),
  ).toBeVisible();
  await write(page, 'Can we check in <b>late</b>?');
  await expect(bubble(page, 'check in')).toContainText('Sent');

  const waiting = button(desk, /Can we check in <b>late<\/b>\?/);
  await expect(waiting).toContainText('Unanswered');
  await expectAccessible(desk);
  await waiting.click();
  await expect(desk.getByText(trip.number).last()).toBeVisible();
  await expect(bubble(page, 'check in')).toContainText('Read');

  await button(page, 'Back').last().click();
  await button(page, 'Back').click();
  await write(desk, 'Yes, until 22:00.');
  await expect.poll(pushes.bodies).toEqual(['Yes, until 22:00.']);
  await expect(
    page.getByRole('tab', { name: 'Messages, 1 unread' }),
  ).toBeVisible();
  await pushes.tapLatest();
  await expect(bubble(page, 'Yes, until 22:00.')).toBeVisible();
  await expect(bubble(desk, 'Yes, until 22:00.')).toContainText('Read');
  await expectAccessible(page);
});

test('Acceptance check 5: a message sent offline is pending, and is sent after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const { member, agent, trip, stored } = await memberWithTrip(server);
  await openAs(page, member, `messages/${trip.id}`);
  await write(page, 'Online');
  await expect(bubble(page, 'Online')).toContainText('Sent');
  await appIsKeptOffline(page);

  await context.setOffline(true);
  await write(page, 'From the tunnel');
  await write(page, 'Still in it');
  await field(page).fill('Half a thou');
  await agent.post(`/bookings/${trip.id}/messages`, {
    body: 'Missed while away',
    clientId: 'missed',
  });
  await page.reload();
  await expect(bubble(page, 'From the tunnel')).toContainText('Pending');
  await expect(field(page)).toHaveValue('Half a thou');
  expect(await stored()).toEqual(['Online', 'Missed while away']);

  await context.setOffline(false);
  await expect(bubble(page, 'From the tunnel')).toContainText('Sent');
  await expect(bubble(page, 'Still in it')).toContainText('Sent');
  await expect(bubble(page, 'Missed while away')).toBeVisible();
  expect(await stored()).toEqual([
    'Online',
    'Missed while away',
    'From the tunnel',
    'Still in it',
  ]);
});

test('a message whose ack is lost is shown once, and one that is too long is kept in the field', async ({
  page,
  server,
}) => {
  const { member, trip, stored } = await memberWithTrip(server);
  let sends = 0;
  await page.routeWebSocket('**/socket', (app) => {
    const real = app.connectToServer();
    app.onMessage((frame) => {
      if (String(frame).includes('message.send')) sends++;
      real.send(frame);
    });
    real.onMessage((frame) =>
      sends === 1 && String(frame).includes('"message.')
        ? app.close()
        : app.send(frame),
    );
  });
  await openAs(page, member, `messages/${trip.id}`);

  await write(page, 'Only once');
  await write(page, 'And the next');
  await expect(bubble(page, 'And the next')).toContainText('Sent');
  await expect(bubble(page, 'Only once')).toHaveCount(1);
  expect([sends, await stored()]).toEqual([3, ['Only once', 'And the next']]);

  await field(page).fill('a'.repeat(2001));
  await expect(page.getByText('Use at most 2000 characters.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('pending messages go with their member’s sign-out, and are never sent as the next', async ({
  page,
  context,
  server,
}) => {
  const { member, trip, stored } = await memberWithTrip(server);
  await openAs(page, member, 'messages');
  await button(page, new RegExp(trip.number)).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await context.setOffline(true);
  await write(page, 'A private matter');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out').last().click();
  await expect(button(page, 'Sign in')).toBeVisible();

  // An agent may write on any booking, so the server would not refuse a leaked message.
  await context.setOffline(false);
  await button(page, 'Sign in').click();
  await submitPassword(page, 'agent@example.com');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.goto(`/app/staff/inbox/${trip.id}`);
  await write(page, 'From the agent');
  await expect(bubble(page, 'From the agent')).toContainText('Sent');
  expect(await stored()).toEqual(['From the agent']);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'private matter',
  );
});

test('a notice from the composer and a reminder are listed without permission, and the trip they open follows its changes', async ({
  page,
  server,
  newWindow,
}) => {
  const { member, agent, trip } = await memberWithTrip(server);
  await openAs(page, member, 'account');
  await button(page, /^Notices/).click();

  const desk = await newWindow();
  await openAs(desk, agent, 'staff/notice');
  await desk.getByRole('textbox', { name: 'Booking number' }).fill('ZZZZ9999');
  await desk.getByRole('textbox', { name: 'Title' }).fill('Snow at Maibara');
  await desk
    .getByRole('textbox', { name: 'Text' })
    .fill('Trains may run 20 minutes late.');
  await button(desk, 'Review and send').click();
  await expect(desk.getByText('Nobody matches this.')).toBeVisible();
  await desk
    .getByRole('textbox', { name: 'Booking number' })
    .fill(trip.number.toLowerCase());
  await button(desk, 'Review and send').click();
  await expect(desk.getByText('Send to 1 member?')).toBeVisible();
  await button(desk, 'Send').click();
  await expect(button(page, /Snow at Maibara/)).toContainText(
    '20 minutes late',
  );

  server.clock.set(
    instantInZone(addDays(trip.departureDate, -1), '09:00', 'Asia/Tokyo'),
  );
  await server.runJobs();
  const reminder = button(page, /Your trip starts tomorrow/);
  await expect(reminder).toBeVisible();
  await expectAccessible(page);
  await reminder.click();
  await expect(page).toHaveURL(new RegExp(`trips/${trip.id}`));

  const itinerary = await agent.get(`/staff/itineraries/${trip.id}`);
  const input = toItineraryInput(itinerary);
  await expect(page.getByText(input.items[0].title).last()).toBeVisible();
  input.items[0].title = 'A later train';
  await agent.put(`/staff/itineraries/${trip.id}`, {
    ...input,
    version: itinerary.version,
  });
  await expect(page.getByText('A later train').last()).toBeVisible();
});

test('an editor’s new coupon reaches the trips to its destination', async ({
  page,
  server,
}) => {
  const { member, trip } = await memberWithTrip(server);
  await openAs(page, await server.as('editor@example.com'), 'staff/coupons');
  await button(page, 'New coupon').click();
  await button(page, /^Destination/).click();
  await page
    .getByRole('textbox', { name: 'Search', exact: true })
    .fill('Kansai');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Kansai' })
    .click();
  await page
    .getByRole('textbox', { name: 'Title', exact: true })
    .fill('Free locker');
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill('LOCKER');
  await page
    .getByRole('textbox', { name: 'Conditions', exact: true })
    .fill('One day.');
  await page.getByLabel('Valid from').fill('2020-01-01');
  await page.getByLabel('Valid to').fill('2019-01-01');
  await button(page, 'Save').click();
  await expect(page.getByText('on or after the first valid day')).toBeVisible();
  await page.getByLabel('Valid to').fill('2099-01-01');
  await button(page, 'Save').click();

  await expect(button(page, /Free locker/)).toContainText('Valid');
  expect((await member.get(`/bookings/${trip.id}`)).coupons).toContainEqual(
    expect.objectContaining({ code: 'LOCKER' }),
  );
});
