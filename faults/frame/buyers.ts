import type {
  BookingDto,
  ChangeDto,
  ChangeRequestDto,
  CheckoutDto,
  ConfirmedChangeDto,
  ErrorDto,
  OptionsInputDto,
} from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Query } from '../../backend/test/support/sales-audit';
import { headersOf, type HttpRequest } from '../../bench/frame/load';
import { eventually } from './eventually';

export interface Order {
  token: string;
  departureId: string;
  options?: OptionsInputDto;
  /** A card is declined first. */
  declinedOnce?: boolean;
  /** What follows the payment: `vanish` never comes back to the app. */
  then?: 'check' | 'cancel' | 'vanish' | 'change';
}

const TRAVELLER = { nameLatin: 'SATO HANA', birthDate: '1990-04-01' };
const COMPANION = { nameLatin: 'SATO KEN', birthDate: '1988-09-12' };

/** What each kind of acknowledgement promises about a row of `booking`. */
const PROMISES = {
  held: 'true',
  named: `exists (select from traveller where booking_id = booking.id and name_latin = '${TRAVELLER.nameLatin}')`,
  confirmed: 'confirmed_at is not null',
  joined: `jsonb_array_length(history) >= 1`,
  left: `jsonb_array_length(history) = 2 and adults = 1`,
  cancelled: `status = 'cancelled'`,
};

async function submitCheckout(url: string, outcome: string): Promise<void> {
  const body = new URLSearchParams({ outcome });
  const page = await fetch(url, { method: 'POST', body });
  assert.equal(page.status, 200, await page.text());
}

export class Refusal extends Error {
  constructor(readonly reply: ErrorDto) {
    super(`${reply.statusCode} ${reply.code}: ${reply.message}`);
  }
}

/** Members who book as the app does, repeat what gets no answer, and remember what they were told. */
export class Buyers {
  /** Requests that got no answer or a 503, and were sent again. */
  retries = 0;
  private readonly acknowledged: Record<keyof typeof PROMISES, string[]> = {
    held: [],
    named: [],
    confirmed: [],
    joined: [],
    left: [],
    cancelled: [],
  };

  constructor(private readonly pickUrl: () => string) {}

  /** Any refusal but a 503 throws a `Refusal`. */
  async call<Reply>(request: HttpRequest): Promise<Reply> {
    const { path, method = 'GET', body } = request;
    let tries = 0;
    const { isOk, reply } = await eventually(async () => {
      if (tries++ > 0) this.retries++;
      const response = await fetch(this.pickUrl() + path, {
        method,
        headers: headersOf(request),
        body: body && JSON.stringify(body),
      });
      const text = await response.text();
      assert.notEqual(
        response.status,
        503,
        `${method} ${path} stayed unavailable`,
      );
      return {
        isOk: response.ok,
        reply: (text ? JSON.parse(text) : undefined) as unknown,
      };
    });
    if (!isOk) throw new Refusal(reply as ErrorDto);
    return reply as Reply;
  }

  /** One seat, from hold to confirmation. Null if it is sold out. */
  async buy({
    token,
    departureId,
    options,
    declinedOnce,
    then = 'check',
  }: Order): Promise<BookingDto | null> {
    const held = await this.hold(token, departureId);
    if (!held) return null;
    const path = `/bookings/${held.id}`;
    const post = <Reply>(action: string, body?: object): Promise<Reply> =>
      this.call({ method: 'POST', path: `${path}/${action}`, token, body });
    const { totalYen } = await this.call<BookingDto>({
      method: 'PATCH',
      path,
      token,
      body: { travellers: [TRAVELLER], options },
    });
    this.acknowledged.named.push(held.id);

    for (const outcome of declinedOnce ? ['failed', 'paid'] : ['paid']) {
      const { checkoutUrl } = await post<CheckoutDto>('pay', { totalYen });
      await submitCheckout(checkoutUrl!, outcome);
    }
    if (then === 'vanish') return held;

    const confirmed = await eventually(async () => {
      const booking = await post<BookingDto>('check-payment');
      assert.equal(booking.status, 'confirmed');
      return booking;
    });
    this.acknowledged.confirmed.push(held.id);
    if (then === 'check') return confirmed;
    if (then === 'change') {
      const joined = await this.change(token, path, {
        addTravellers: [COMPANION],
      });
      this.acknowledged.joined.push(held.id);
      const left = await this.change(token, path, {
        removeTravellerIds: [joined.travellers[1].id],
      });
      this.acknowledged.left.push(held.id);
      return left;
    }
    const cancelled = await post<BookingDto>('cancel');
    this.acknowledged.cancelled.push(held.id);
    return cancelled;
  }

  /** Acknowledged writes that the database does not have. */
  async lostWrites(query: Query): Promise<string[]> {
    const lost: string[] = [];
    for (const [kind, ids] of Object.entries(this.acknowledged)) {
      const rows = await query<{ told: string }>(
        `select told from unnest($1::uuid[]) told
         where not exists (select from booking where id = told and ${PROMISES[kind as keyof typeof PROMISES]})`,
        [ids],
      );
      lost.push(
        ...rows.map(({ told }) => `acknowledged as ${kind}, and lost: ${told}`),
      );
    }
    return lost;
  }

  /** From the quote to the changed booking, paying any difference. */
  private async change(
    token: string,
    path: string,
    request: ChangeRequestDto,
  ): Promise<BookingDto> {
    const post = <Reply>(action: string, body?: object): Promise<Reply> =>
      this.call({ method: 'POST', path: `${path}/${action}`, token, body });
    const { id, dueYen } = await post<ChangeDto>('changes', request);
    const { checkoutUrl } = await post<ConfirmedChangeDto>(
      `changes/${id}/confirm`,
      { dueYen },
    );
    if (checkoutUrl) await submitCheckout(checkoutUrl, 'paid');
    return eventually(async () => {
      const booking = await post<BookingDto>('check-payment');
      assert.equal(booking.history.at(-1)?.id, id);
      return booking;
    });
  }

  private async hold(
    token: string,
    departureId: string,
  ): Promise<BookingDto | null> {
    const headers = { 'Idempotency-Key': randomUUID() };
    try {
      const held = await this.call<BookingDto>({
        method: 'POST',
        path: '/bookings',
        token,
        headers,
        body: { departureId, adults: 1, children: 0 },
      });
      this.acknowledged.held.push(held.id);
      return held;
    } catch (error) {
      if (error instanceof Refusal && error.reply.code === 'sold_out')
        return null;
      throw error;
    }
  }
}
