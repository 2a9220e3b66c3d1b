import type { Page } from '@playwright/test';
import type { DemoServer } from './demo-server';
import { expect } from './fixtures';
import { bookTrip } from './trip-scenes';

const EMAIL = 'yui@example.com';

export async function memberWithTrip(server: DemoServer) {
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
export async function allowNotifications(page: Page) {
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

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page) =>
  page.getByRole('textbox', { name: 'Message', exact: true });
export const bubble = (page: Page, text: string) =>
  page.getByTestId('message').filter({ hasText: text });

export async function write(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
  await expect(bubble(page, text)).toBeVisible();
}
