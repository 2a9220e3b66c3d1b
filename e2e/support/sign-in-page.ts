import type { Page } from '@playwright/test';
import type { SessionDto } from '@travel-booking/contract';
import { DEMO_PASSWORD, type DemoServer } from './demo-server';

// These drive the server's own page, once the app has opened it, in either language.

export async function submitPassword(
  page: Page,
  email: string,
  password = DEMO_PASSWORD,
) {
  await page.waitForURL(/\/auth\//);
  await page.locator('#email').fill(email);
  await page.locator('#password').fill(password);
  await page.locator('#password').press('Enter');
}

export async function signUp(page: Page, server: DemoServer, email: string) {
  await page
    .getByRole('link', { name: /Create an account|新規会員登録/ })
    .click();
  await page.waitForURL(/view=sign-up/);
  await page.locator('#email').fill(email);
  await page.locator('#email').press('Enter');
  await page.locator('#code').waitFor();
  const [mail] = await server.mailTo(email.toLowerCase());
  await page.locator('#code').fill(/\d{6}/.exec(mail.text)![0]);
  await page.locator('#password').fill(DEMO_PASSWORD);
  await page.locator('#password').press('Enter');
}

export async function expireSignIn(server: DemoServer, { user }: SessionDto) {
  await server
    .get('database/database', 'Database')
    .query('update session set expires_at = $2 where user_id = $1', [
      user.id,
      new Date(0),
    ]);
}

/** A page with unsaved work signs in through a window of its own. */
export async function signInBeside(page: Page, email: string) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await submitPassword(await popup, email);
}
