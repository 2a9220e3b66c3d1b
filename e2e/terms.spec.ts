import { addDays, todayInJapan } from '@travel-booking/contract';
import { readFile } from 'node:fs/promises';
import { bookingSteps, HANA, KEN } from './support/booking-steps';
import { expect, expectAccessible, test } from './support/fixtures';
import { openAs } from './support/sign-in';
import { appIsKeptOffline } from './support/trip-scenes';

test('a late train’s lost dinner is told, a changed statement is shown anew, and the agreed one prints offline', async ({
  page,
  context,
  server,
}) => {
  const member = await server.addAccount('traveller@example.com');
  const { items: places } = await server.guest.get('/destinations?q=Kanazawa');
  const dateFrom = addDays(todayInJapan(server.clock.now()), 30);
  const { items } = await server.guest.get(
    `/products?type=stay_rail&adults=2&destinationId=${places[0].id}&dateFrom=${dateFrom}`,
  );
  const { id, departure } = items.find(
    ({ meals }: any) => meals === 'half_board',
  );
  const offer = await server.guest.get(`/departures/${departure.id}`);
  const late = offer.outboundLegs.find(
    ({ arrivalTime }: any) => arrivalTime === '18:56',
  );
  const steps = bookingSteps(page);
  const warning = page
    .getByRole('alert')
    .filter({ hasText: /you will miss.*Dinner/, visible: true });

  await openAs(
    page,
    member,
    `products/${id}?departureId=${departure.id}&adults=2&children=0&outboundLegId=${late.id}`,
  );
  await expect(warning).toBeVisible();
  await steps.button('Book').click();
  await steps.enterNames([HANA, KEN]);
  await steps.enterContact();
  await expect(warning).toBeVisible();
  await steps.review();
  await expect(warning).toBeVisible();
  await expect(page.getByText('Minimum party')).toBeVisible();
  await expectAccessible(page);

  server.get('common/settings', 'Settings').agency.phone = '03-0000-9999';
  await steps.button('Pay now').click();
  await expect(page.getByText(/statement of terms has changed/)).toBeVisible();
  await expect(page.getByText('Telephone: 03-0000-9999')).toBeVisible();
  await steps.pay();
  const number = await steps.bookingNumber();

  await page.getByRole('button', { name: /^Statement of terms/ }).click();
  await expect(page.getByText(/Agreed in the app/)).toBeVisible();
  await appIsKeptOffline(page);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Telephone: 03-0000-9999')).toBeVisible();
  const saving = page.waitForEvent('download');
  await steps.button('Save or share').click();
  const printed = await context.newPage();
  await printed.setContent(await readFile(await (await saving).path(), 'utf8'));
  await expect(printed.locator('h1')).toHaveText([
    'Statement of terms and contract',
    'Final itinerary',
  ]);
  await expect(printed.locator('section').last()).toContainText(number);
  await expect(printed.locator('section').last()).toContainText(
    late.serviceNumber,
  );
  const pdf = await printed.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1')).toMatch(/MediaBox \[0 0 59[45]\S* 84[12]/);
});
