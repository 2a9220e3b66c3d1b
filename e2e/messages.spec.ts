import {
  addDays,
  instantInZone,
  toItineraryInput,
} from '@travel-booking/contract';
import { expect, expectAccessible, test } from './support/fixtures';
import { loseNextReply } from './support/lose-reply';
import {
  bubble,
  button,
  field,
  memberWithTrip,
  write,
} from './support/message-steps';
import { openAs } from './support/sign-in';
import { submitPassword } from './support/sign-in-page';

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
  const thread = button(page, new RegExp(trip.number));
  await expect(thread).toBeVisible();
  await context.setOffline(true);
  await expect(
    page.getByText('You’re offline').filter({ visible: true }).last(),
  ).toBeVisible();
  await thread.click();
  await write(page, 'A private matter');
  await expect(page.getByText('Earlier messages will appear')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 message has not been sent')).toBeVisible();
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
  await loseNextReply(desk, '**/staff/notices');
  await button(desk, 'Send').click();
  await expect(desk.getByText('We couldn’t reach the server')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Text' }).fill('Or 30 minutes.');
  await button(desk, 'Review and send').click();
  await button(desk, 'Send').click();
  await expect(desk.getByText('Your earlier try was sent')).toBeVisible();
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
  await expect(
    page.getByText(input.items[0].title).filter({ visible: true }).last(),
  ).toBeVisible();
  input.items[0].title = 'A later train';
  await agent.put(`/staff/itineraries/${trip.id}`, {
    ...input,
    version: itinerary.version,
  });
  await expect(
    page.getByText('A later train').filter({ visible: true }).last(),
  ).toBeVisible();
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

test('an expired session shows on every screen, and a reset elsewhere keeps the pending message', async ({
  page,
  server,
}) => {
  const { member, trip, stored } = await memberWithTrip(server);
  await openAs(page, member, `trips/${trip.id}`);
  await expect(page.getByText('Saved for offline')).toBeVisible();
  // Closed meanwhile, or a request still under way might be the one to learn of the expiry.
  await page.goto('about:blank');
  await server
    .get('database/database', 'Database')
    .query('update session set expires_at = $2 where user_id = $1', [
      member.user.id,
      new Date(0),
    ]);
  await page.goto(`/app/trips/${trip.id}`);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  for (const path of ['home', 'messages', 'notices', `messages/${trip.id}`]) {
    await page.goto(`/app/${path}`);
    await expect(button(page, /^Not updated since .*\d/)).toBeVisible();
  }
  await write(page, 'Is my train running?');
  await expectAccessible(page);

  const { email } = member.user;
  const credentials = server.get(
    'auth/credentials.service',
    'CredentialsService',
  );
  await credentials.mailCode(email, 'en', '');
  const [{ text }] = await server.mailTo(email);
  const code = /\d{6}/.exec(text)![0];
  const password = 'a new password';
  await credentials.setPassword({
    email,
    code,
    password,
    locale: 'en',
    visit: '',
  });
  await page.reload();
  await expect(page.getByText('your password was changed')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(page.locator('#email')).toHaveValue(email);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.waitForURL(/view=reset/);
  await expect(page.locator('#email')).toHaveValue(email);
  await page.getByRole('link', { name: 'Back to sign-in' }).click();
  await page.waitForURL(/view=sign-in/);
  await submitPassword(page, email, password);
  await expect(bubble(page, 'Is my train running?')).toContainText('Sent');
  expect(await stored()).toEqual(['Is my train running?']);
});
