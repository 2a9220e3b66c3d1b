import type { Page } from '@playwright/test';
import {
  addDays,
  FORMATS,
  todayInJapan,
  type DestinationDto,
  type SearchResultPageDto,
} from '@travel-booking/contract';
import type { DemoServer } from './demo-server';
import { expect } from './fixtures';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });
export const cards = (page: Page) =>
  page.getByTestId('result-card').filter({ visible: true });

export async function placeId(server: DemoServer, q: string) {
  return (
    await server.guest.get<{ items: DestinationDto[] }>(`/destinations?q=${q}`)
  ).items[0].id;
}

export async function tokyoId(server: DemoServer): Promise<string> {
  return (await server.guest.get('/departure-areas')).items[0].id;
}

export const query = (params: Record<string, string | number>) =>
  String(new URLSearchParams(params as Record<string, string>));
export const findTrips = (
  server: DemoServer,
  params: Record<string, string | number>,
) => server.guest.get<SearchResultPageDto>(`/products?${query(params)}`);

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
  await page.getByLabel('Or go straight to a date').fill(date);
  await page
    .getByRole('button', { name: `Use ${FORMATS.en.date(date)}` })
    .click();
  await expect(page.getByRole('group', { name: 'Adults' })).toContainText('2');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}
