import express from 'express';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { Ledger } from './ledger';
import { SandboxGateway } from './sandbox-gateway';
import { sandboxRouter } from './sandbox-router';

const folder = mkdtempSync(join(tmpdir(), 'travel-booking-sandbox-'));
const file = join(folder, 'ledger.jsonl');
afterAll(() => rmSync(folder, { recursive: true }));

const ORDER = {
  amountYen: 48_600,
  reference: 'EX6MTPGF',
  description: '<b>Fish & "chips"</b>',
  locale: 'ja',
  expiresAt: '2027-01-01T01:15:00Z',
};

function startSandbox() {
  const gateway = new SandboxGateway({
    ledger: new Ledger(file),
    publicUrl: '',
    now: () => new Date('2027-01-01T01:00:00Z'),
    notify: async () => {},
  });
  return supertest
    .agent(express().use(sandboxRouter(gateway, 'key')))
    .auth('key', { type: 'bearer' });
}

async function paid(id: string) {
  const sandbox = startSandbox();
  const { body } = await sandbox.put(`/payments/${id}`).send(ORDER).expect(200);
  await sandbox
    .post(body.checkoutUrl)
    .type('form')
    .send({ outcome: 'paid' })
    .expect(200);
  return sandbox;
}

it('refuses calls without the key', async () => {
  await startSandbox()
    .put('/payments/a')
    .auth('other', { type: 'bearer' })
    .send(ORDER)
    .expect(401);
});

it('shows the order in the member’s language, as text, and asks for no card', async () => {
  const sandbox = startSandbox();
  const { body } = await sandbox.put('/payments/b').send(ORDER);
  const { text } = await sandbox.get(body.checkoutUrl).expect(200);
  for (const part of ['lang="ja"', '¥48,600', '10:15', '&lt;b&gt;Fish &amp;'])
    expect(text).toContain(part);
  expect(text).not.toContain('<input');
  await sandbox
    .post(body.checkoutUrl)
    .type('form')
    .send({ outcome: 'constructor' })
    .expect(400);
});

it('makes each refund once, and never more than was paid', async () => {
  const sandbox = await paid('c');
  const refund = (id: string, amountYen: number) =>
    sandbox.put(`/payments/c/refunds/${id}`).send({ amountYen });
  await refund('first', 40_000).expect(200);
  await refund('first', 40_000).expect(200);
  await refund('second', 8601).expect(409);
  await refund('second', 8600).expect(200);
});

it('keeps its ledger over a restart, even after a half-written line', async () => {
  await paid('d');
  appendFileSync(file, '{"id":"torn');
  await paid('e');
  for (const id of ['d', 'e'])
    expect(
      (await startSandbox().post(`/payments/${id}/void`).expect(200)).body
        .status,
    ).toBe('paid');
});
