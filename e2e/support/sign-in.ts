import type { Page } from '@playwright/test';
import type { SessionDto } from '@travel-booking/contract';

/**
 * Opens `path` (below `/app/`) already signed in, without the sign-in page:
 * `await openAs(page, await server.as('member@example.com'), 'trips')`.
 */
export async function openAs(
  page: Page,
  { token, user }: SessionDto,
  path = '',
) {
  await page.goto('/health');
  await page.evaluate(
    (session) => {
      localStorage.setItem('session-token', session.token);
      localStorage.setItem('session-user', JSON.stringify(session.user));
    },
    { token, user },
  );
  await page.goto(`/app/${path}`);
}
