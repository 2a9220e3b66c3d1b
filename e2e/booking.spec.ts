import type { Locator } from '@playwright/test';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { expect, test } from './support/fixtures';
import { openAs } from './support/sign-in';

test('from Home, a returning member books for two in at most 9 taps, typing only the companion’s name', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const user = await member.patch('/me', {
    nameLatin: 'SATO HANA',
    birthDate: '1990-04-23',
    phone: '090-1234-5678',
  });
  const { button, field, bookingNumber } = bookingSteps(page);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript(
    "addEventListener('pointerdown', () => countTap(), true)",
  );

  await openAs(page, { ...member, user });
  await page
    .getByRole('button', { name: /^Kyoto/ })
    .first()
    .click();
  await button('Search').click();
  await page.getByTestId('result-card').first().click();
  await button('Book').click();
  await field('Family name').nth(1).fill(KEN.family);
  await field('Given name').nth(1).fill(KEN.given);
  await field('Date of birth').nth(1).fill(KEN.born);
  // Whatever steps there are get walked, so that a new one adds to the count.
  const action = page.getByTestId('step-action');
  const paid = page.locator('button[value=paid]');
  await expect(action).toBeVisible();
  while (await action.isVisible()) {
    const pressed = (await action.elementHandle())!;
    await pressed.click();
    await expect.poll(() => pressed.isVisible().catch(() => false)).toBe(false);
    await expect(action.or(paid)).toBeVisible();
  }
  await paid.click();
  await bookingNumber();

  expect(taps).toBeGreaterThan(5);
  expect(taps).toBeLessThanOrEqual(9);
  expect((await member.get('/bookings')).items).toMatchObject([
    {
      status: 'confirmed',
      travellers: [{ nameLatin: 'SATO HANA' }, { nameLatin: 'SATO KEN' }],
    },
  ]);
});

test('a booking can be made by keyboard alone', async ({ page, server }) => {
  const member = await server.addAccount('traveller@example.com');
  const { button, field, expectStep, bookingNumber } = bookingSteps(page);
  async function tabTo(target: Locator) {
    await expect(target).toBeEnabled();
    for (let presses = 0; presses < 80; presses++) {
      if (
        await target.evaluate((element) => element === document.activeElement)
      )
        return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${target}`);
  }
  const press = (target: Locator, key = 'Enter') =>
    tabTo(target).then(() => page.keyboard.press(key));
  const type = (label: string, text: string) =>
    tabTo(field(label)).then(() => page.keyboard.type(text));

  await openAs(page, member);
  await press(page.getByRole('button', { name: /^Kyoto/ }).first());
  await press(button('Adults: one fewer'), 'Space');
  await press(button('Search'));
  await press(page.getByTestId('result-card').first());
  await press(button('Book'));
  await type('Family name', HANA.family);
  await type('Given name', HANA.given);
  await type('Date of birth', HANA.born);
  await press(button('Continue'));
  await expectStep('contact');
  await type('Phone', '09012345678');
  await page.keyboard.press('Enter');
  await press(page.getByRole('radio', { name: 'Aisle' }), 'Space');
  await press(button('Review'));
  await press(button('Pay now'));
  await press(page.locator('button[value=paid]'));
  await bookingNumber();

  expect((await member.get('/bookings')).items).toMatchObject([
    { status: 'confirmed', options: { seatPreference: 'aisle' } },
  ]);
});
