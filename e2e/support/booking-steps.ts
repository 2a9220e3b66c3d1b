import { expect, type Page } from '@playwright/test';
import type { Locale } from '@travel-booking/contract';
import { booking as en } from '../../frontend/src/locales/en/booking';
import { common as commonEn } from '../../frontend/src/locales/en/common';
import { booking as ja } from '../../frontend/src/locales/ja/booking';
import { common as commonJa } from '../../frontend/src/locales/ja/common';

export const HANA = { family: 'Sato', given: 'Hana', born: '19900423' };
export const KEN = { family: 'Sato', given: 'Ken', born: '19880912' };
export type Person = typeof HANA;

/** Drives the steps that follow the Book button. `await bookingSteps(page).complete([HANA, KEN])` does them all. */
export function bookingSteps(page: Page, locale: Locale = 'en') {
  const [words, common] = locale === 'ja' ? [ja, commonJa] : [en, commonEn];
  const button = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const field = (name: string) =>
    page.getByRole('textbox', { name, exact: true });
  const expectStep = (step: keyof typeof words.steps) =>
    expect(
      page.getByRole('heading', { level: 1, name: words.steps[step] }),
    ).toBeVisible();

  async function fillNames(people: Person[]) {
    await expectStep('names');
    for (const [index, { family, given, born }] of people.entries()) {
      await field(words.names.family).nth(index).fill(family);
      await field(words.names.given).nth(index).fill(given);
      await field(words.names.birthDate).nth(index).fill(born);
    }
  }

  async function enterNames(people: Person[]) {
    await fillNames(people);
    await button(common.continue).click();
    await expectStep('contact');
  }

  async function enterContact(phone = '090-1234-5678') {
    await field(words.contact.phone).fill(phone);
    await button(common.continue).click();
    await expectStep('options');
  }

  const sheet = page.getByRole('dialog');

  /** Opens a way's timetable, taps each of `narrowings` (a day, station or class), then a service by its name or place. */
  async function chooseLeg(
    direction: 'outbound' | 'return',
    service: RegExp | number,
    ...narrowings: string[]
  ) {
    await page
      .getByRole('button', {
        name: new RegExp(`^${words.options[direction]} · `),
      })
      .click();
    await pickService(service, ...narrowings);
  }

  async function pickService(
    service: RegExp | number,
    ...narrowings: string[]
  ) {
    for (const name of narrowings)
      await sheet.getByRole('radio', { name, exact: true }).click();
    const rows = sheet.getByRole('radio', { name: /→/, disabled: false });
    await (
      typeof service === 'number'
        ? rows.nth(service)
        : rows.filter({ hasText: service })
    ).click();
    await expect(sheet).toBeHidden();
  }

  /** The room's row is the one that begins with the inn's name. */
  const openRooms = (inn: string) =>
    page.getByRole('button', { name: `${inn} · ` }).click();

  const putInRoom = (name: string, room: number) =>
    sheet
      .getByRole('radiogroup', { name })
      .getByRole('radio')
      .nth(room - 1)
      .click();

  const expectTotal = (total: string) =>
    expect(
      button(words.price.showDetails.replace('{{total}}', total)),
    ).toBeVisible();

  async function review() {
    await button(words.options.review).click();
    await expectStep('payment');
  }

  async function pay(outcome: 'paid' | 'failed' = 'paid') {
    await button(words.payment.pay).click();
    await page.locator(`button[value=${outcome}]`).click();
  }

  const bookingNumber = () => page.getByTestId('booking-number').innerText();

  /** Ends on the confirmation and returns the booking number. */
  async function complete(people: Person[] = [HANA]) {
    await enterNames(people);
    await enterContact();
    await review();
    await pay();
    return bookingNumber();
  }

  return {
    words,
    common,
    button,
    field,
    expectStep,
    fillNames,
    enterNames,
    enterContact,
    sheet,
    chooseLeg,
    pickService,
    openRooms,
    putInRoom,
    expectTotal,
    review,
    pay,
    bookingNumber,
    complete,
  };
}
