import { DAY_MS } from '@travel-booking/contract';
import { gzipSync } from 'node:zlib';
import { findTrip } from './support/departures';
import { expect, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { submitPassword } from './support/sign-in-page';

const FIRST_LOAD_LIMIT = 700_000;

test.describe(() => {
  test.use({ readOnly: true });

  test('the first load is within its limit, and the keyboard and Back stay with the open screen', async ({
    page,
    server,
  }) => {
    const sizes: Promise<number>[] = [];
    page.on('response', (response) => {
      if (
        ['document', 'script', 'stylesheet', 'font'].includes(
          response.request().resourceType(),
        )
      )
        sizes.push(response.body().then((body) => gzipSync(body).length));
    });
    await page.goto('/app/');
    await page.getByRole('tab', { name: 'Account' }).click();
    await page.evaluate(() => document.fonts.ready);
    await page.removeAllListeners('response', { behavior: 'wait' });
    expect(sizes.length).toBeGreaterThan(2);
    expect(
      (await Promise.all(sizes)).reduce((sum, size) => sum + size),
    ).toBeLessThan(FIRST_LOAD_LIMIT);

    for (let presses = 0; presses < 12; presses++) {
      await page.keyboard.press('Shift+Tab');
      expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    }

    await page.goto(`/app/products/${(await findTrip(server)).id}`);
    await page.getByRole('tab', { name: 'Itinerary' }).hover();
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('heading', { level: 1 })).not.toBeInViewport();
    await expect(page.getByRole('button', { name: 'Back' })).toBeInViewport();
  });

  test('signing out in one tab signs the other out too', async ({
    page,
    server,
    context,
  }) => {
    await openAs(page, await server.as('member@example.com'), 'account');
    const other = await context.newPage();
    await other.goto('/app/notices');
    await expect(other.getByRole('heading', { name: 'Notices' })).toBeVisible();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
    await expect(
      other.getByRole('heading', { name: 'Sign in to continue' }),
    ).toBeVisible();
  });
});

test('refusals, a lost connection and an expired token each lead somewhere', async ({
  page,
  server,
  context,
}) => {
  const [{ id: othersBooking }] = (
    await (await server.as('member@example.com')).get('/bookings')
  ).items;
  const member = await server.addAccount('traveller@example.com');
  const heading = (name: string) => page.getByRole('heading', { name });

  await openAs(page, member, `booking/${othersBooking}`);
  await expect(heading('Access refused')).toBeVisible();
  await page.goto('/app/staff');
  await expect(heading('Access refused')).toBeVisible();

  await page.goto(`/app/${(await findTrip(server)).bookPath}`);
  await expect(heading('Travellers')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Booking needs a connection')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Continue', exact: true }),
  ).toBeDisabled();
  await context.setOffline(false);

  // Closed meanwhile, or a request still under way might be the one to learn of the expiry.
  const address = page.url();
  await page.goto('about:blank');
  server.clock.advance(100 * DAY_MS);
  await page.goto(address);
  await expect(heading('Please sign in again')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitPassword(page, 'traveller@example.com');
  await expect(heading('Your hold has expired')).toBeVisible();
});
