import type { Page } from '@playwright/test';
import type { DemoServer } from './demo-server';

export async function placeNamed(server: DemoServer, name: string) {
  return (await server.guest.get(`/destinations?q=${name}`)).items[0];
}

export const articleText = (page: Page) =>
  page.locator('.article-body:not(.ProseMirror)').filter({ visible: true });

export const chipFor = (name: string) => ({
  name: new RegExp(`^Find trips: ${name}`),
});

export const destinationField = (page: Page, name: string) =>
  page.getByRole('button', { name: `Destination: ${name}` });
