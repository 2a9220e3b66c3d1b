import { expect, type Page } from '@playwright/test';

export const DESK = { width: 1280, height: 800 };

/** The console's controls, on whichever screen or sheet is on top. */
export function consoleSteps(page: Page) {
  const named =
    (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
      page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const [button, radio, checkbox, tab, heading, group] = (
    ['button', 'radio', 'checkbox', 'tab', 'heading', 'group'] as const
  ).map(named);
  const field = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const text = (words: string | RegExp) =>
    page.getByText(words).filter({ visible: true });
  const sheet = page.getByRole('dialog');

  async function fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values))
      await field(label).fill(value);
  }

  /** Opens a picker and takes the row that starts with `choice`. */
  async function pick(
    opener: string | RegExp,
    choice: string,
    search?: string,
  ) {
    await button(opener).click();
    if (search) await sheet.getByRole('textbox').fill(search);
    await sheet.getByRole('button', { name: new RegExp(`^${choice}`) }).click();
    await expect(sheet).toBeHidden();
  }

  /** Saves, and waits for the server to take it. */
  async function save(label: string | RegExp = 'Save') {
    const reply = page.waitForResponse(
      (response) =>
        response.url().includes('/staff/') &&
        response.request().method() !== 'GET',
    );
    await button(label).click();
    expect((await reply).ok(), await (await reply).text()).toBe(true);
  }

  /** Presses the button; the server takes the write, and its reply is lost. */
  async function loseReplyTo(label: string | RegExp) {
    // What brings the button up, such as a preview, must get its own reply.
    await button(label).waitFor();
    await page.route(
      (url) => !url.pathname.startsWith('/app/'),
      async (route) => {
        if (route.request().method() === 'GET') return route.fallback();
        expect((await route.fetch()).ok()).toBe(true);
        await route.abort();
      },
    );
    const lost = page.waitForEvent(
      'requestfailed',
      (request) => request.method() !== 'GET',
    );
    await button(label).click();
    await lost;
    await page.unrouteAll({ behavior: 'wait' });
  }

  async function backTo(title: string) {
    await button('Back').click();
    await expect(heading(title).first()).toBeVisible();
  }

  return {
    button,
    radio,
    checkbox,
    tab,
    heading,
    group,
    field,
    text,
    sheet,
    fill,
    pick,
    save,
    loseReplyTo,
    backTo,
  };
}
