import type { Page } from '@playwright/test';

/** The next request to `url` reaches the server, and its reply never comes back. */
export function loseNextReply(page: Page, url: string) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
