import type { Page } from '@playwright/test';
import { addDays, FORMATS, todayInJapan } from '@travel-booking/contract';
import type { DemoServer } from './demo-server';
import { expect } from './fixtures';

/** The first of the results for Kyoto by rail from Tokyo on a day three or four weeks ahead. */
export async function kyotoTrip(server: DemoServer) {
  const [kyoto] = (await server.guest.get('/destinations?q=Kyoto')).items;
  const tokyo = (await server.guest.get('/departure-areas')).items.find(
    ({ name }: { name: string }) => name.startsWith('Tokyo'),
  );
  const dateFrom = addDays(todayInJapan(server.clock.now()), 21);
  const query = `type=stay_rail&destinationId=${kyoto.id}&departureAreaId=${tokyo.id}&dateFrom=${dateFrom}&adults=5&sort=departure`;
  return (await server.guest.get(`/products?${query}`)).items[0];
}

export async function searchKyoto(page: Page, date: string) {
  await page.goto('/app/');
  await page
    .getByRole('button', { name: 'Search places, dates and trips' })
    .click();
  await page.getByRole('button', { name: /^Destination/ }).click();
  await page
    .getByRole('textbox', { name: 'City, region or inn' })
    .fill('kyoto');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Kyoto/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Departure date/ }).click();
  await page.getByRole('radio', { name: 'Exact day' }).click();
  await page.getByLabel('Or go straight to a date').fill(date);
  await page
    .getByRole('button', { name: `Use ${FORMATS.en.date(date)}` })
    .click();
  await expect(page.getByRole('group', { name: 'Adults' })).toContainText('2');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}
